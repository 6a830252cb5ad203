import type { CaseStatus } from '../../contract/cases';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { notFound } from '../http/refusals';
import { publishChange } from './changes';
import type { CaseRow } from './tables';

/** A customer names a case within the account, and the desk by its number. */
export type CaseKey = { accountId: string; id: string } | { number: number };

export const selectCase = (db: Db, key: CaseKey) =>
  db
    .selectFrom('cases')
    .selectAll()
    .where(where => where.and(key));

export const getCase = (db: Db, key: CaseKey): Promise<CaseRow> =>
  selectCase(db, key).executeTakeFirstOrThrow(notFound);

/** One writer at a time, so a case's messages are committed in `seq` order. */
export const withCase = <T>(
  context: Context,
  key: CaseKey,
  work: (inTurn: Context, row: CaseRow) => Promise<T>,
) =>
  context.db.transaction().execute(async db => {
    const row = await selectCase(db, key)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    return work({ ...context, db }, row);
  });

/** Call it within `withCase`. */
export async function reviseCase(
  inTurn: Context,
  row: CaseRow,
  changes: Partial<Pick<CaseRow, 'status' | 'lastSeq'>>,
) {
  const revision = {
    ...changes,
    revision: row.revision + 1,
    updatedAt: new Date(inTurn.clock.now()),
  };
  await inTurn.db
    .updateTable('cases')
    .set(revision)
    .where('number', '=', row.number)
    .execute();
  const revised = { ...row, ...revision };
  if (revised.lastSeq !== row.lastSeq) {
    await publishChange(inTurn, row, revised.lastSeq);
  }
  if (revised.status !== row.status) {
    await publishChange(inTurn, row);
  }
  return revised;
}

export const setStatus = (context: Context, key: CaseKey, status: CaseStatus) =>
  withCase(context, key, async (inTurn, row) =>
    row.status === status ? row : reviseCase(inTurn, row, { status }),
  );
