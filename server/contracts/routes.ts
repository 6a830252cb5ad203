import { type InferType, object, string } from 'yup';
import type { Context } from '../context';
import { takeTurns } from '../database/takeTurns';
import type { App } from '../http/createApp';
import { MAX_FILE_BYTES, MAX_JSON_BYTES } from './limits';
import { checkStoredEmails, checkStoredOwners } from './owners';
import { problemList } from './problems';
import { readContracts } from './readContracts';
import { CONTRACTS_PATH, importedSchema } from './replies';
import { saveContracts } from './store';

const querystring = object({
  changeEmails: string().oneOf(['true', 'false'], 'Use true or false.'),
});

async function importContracts(
  { db, settings }: Context,
  body: unknown,
  query: InferType<typeof querystring>,
) {
  // A file may be an old one; rows sent as JSON are the back office's latest.
  const changeEmails = query.changeEmails
    ? query.changeEmails === 'true'
    : !Buffer.isBuffer(body);
  const { contracts, ignoredColumns } = await readContracts(body);
  const counts = await takeTurns(db, 'contracts', async transaction => {
    const problems = problemList();
    await checkStoredOwners(
      transaction,
      settings.secretKey,
      contracts,
      problems,
    );
    if (!changeEmails) {
      await checkStoredEmails(transaction, contracts, problems);
    }
    problems.refuseIfAny();
    return saveContracts(transaction, settings, contracts);
  });
  return { ...counts, ignoredColumns };
}

export function contractRoutes(app: App, context: Context) {
  // A scope of its own, so that no other route takes files or large bodies.
  app.register(async (scope: App) => {
    scope.addContentTypeParser(
      'text/csv',
      { parseAs: 'buffer', bodyLimit: MAX_FILE_BYTES },
      (_request, bytes, done) => done(null, bytes),
    );
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string', bodyLimit: MAX_JSON_BYTES },
      scope.getDefaultJsonParser('error', 'error'),
    );
    scope.post(
      CONTRACTS_PATH,
      {
        config: { access: 'desk' },
        schema: {
          querystring,
          response: { 200: importedSchema },
        },
      },
      ({ body, query }) => importContracts(context, body, query),
    );
  });
}
