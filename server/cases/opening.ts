import type { AnalysisRun } from '../../contract/analysis';
import type { NewCase } from '../../contract/cases';
import { findLinkedContract } from '../accounts/store';
import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { Refused } from '../http/refusals';
import { publishChange } from './changes';
import { getCase, selectCase } from './store';

export const CASES_PER_ACCOUNT: Limit = {
  name: 'cases',
  attempts: 30,
  windowMs: 3_600_000,
};

const ANALYSES_PER_ACCOUNT: Limit = {
  name: 'analyses',
  attempts: 60,
  windowMs: 3_600_000,
};

const notLinked = () =>
  new Refused(403, {
    code: 'not_linked',
    message: 'Add your customer number to your account first.',
  });

const unknownAnalysis = () =>
  new Refused(400, {
    code: 'unknown_analysis',
    message: 'The attached analysis has not reached us.',
    field: 'analysisId',
  });

async function requireCustomerNumber(db: Db, accountId: string) {
  const contract = await findLinkedContract(db, accountId);
  if (!contract) {
    throw notLinked();
  }
  return contract.customerNumber;
}

export async function findAnalysis(db: Db, accountId: string, id: string) {
  const row = await db
    .selectFrom('analyses')
    .select('run')
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.run;
}

/** The first copy stays, whatever is sent under its id later. */
export async function saveAnalysis(
  { db, limiter }: Context,
  accountId: string,
  run: AnalysisRun,
) {
  if (await findAnalysis(db, accountId, run.id)) {
    return;
  }
  await requireCustomerNumber(db, accountId);
  await limiter.take(ANALYSES_PER_ACCOUNT, accountId);
  await db
    .insertInto('analyses')
    .values({ accountId, id: run.id, run: JSON.stringify(run) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** A repeat passes no rule or limit again, so it never turns into a refusal. */
export async function openCase(
  context: Context,
  accountId: string,
  request: NewCase,
) {
  const { id, analysisId, attachment } = request;
  const key = { accountId, id };
  const known = await selectCase(context.db, key).executeTakeFirst();
  if (known) {
    return known;
  }
  const customerNumber = await requireCustomerNumber(context.db, accountId);
  if (analysisId && !(await findAnalysis(context.db, accountId, analysisId))) {
    throw unknownAnalysis();
  }
  await context.limiter.take(CASES_PER_ACCOUNT, accountId);
  return context.db.transaction().execute(async db => {
    const now = new Date(context.clock.now());
    const opened = await db
      .insertInto('cases')
      .values({
        ...request,
        accountId,
        customerNumber,
        attachment: attachment && JSON.stringify(attachment),
        createdAt: now,
        updatedAt: now,
      })
      .onConflict(conflict => conflict.columns(['accountId', 'id']).doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!opened) {
      return getCase(db, key);
    }
    await publishChange({ ...context, db }, opened);
    return opened;
  });
}
