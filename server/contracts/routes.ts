import type { Context } from '../context';
import { takeTurns } from '../database/takeTurns';
import type { App } from '../http/createApp';
import { MAX_FILE_BYTES, MAX_JSON_BYTES } from './limits';
import { checkStoredOwners } from './owners';
import { problemList } from './problems';
import { readContracts } from './readContracts';
import { CONTRACTS_PATH, importedSchema } from './replies';
import { saveContracts } from './store';

async function importContracts({ db, settings }: Context, body: unknown) {
  const { contracts, ignoredColumns } = await readContracts(body);
  const counts = await takeTurns(db, 'contracts', async transaction => {
    const problems = problemList();
    await checkStoredOwners(
      transaction,
      settings.secretKey,
      contracts,
      problems,
    );
    problems.refuseIfAny();
    return saveContracts(transaction, settings, contracts);
  });
  return { ...counts, ignoredColumns };
}

export function contractRoutes(app: App, context: Context) {
  // A scope of its own, so that no other route takes files or large bodies.
  app.register(async scope => {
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
        schema: { response: { 200: importedSchema } },
      },
      request => importContracts(context, request.body),
    );
  });
}
