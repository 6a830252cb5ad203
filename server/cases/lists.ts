import { CASES_PER_PAGE, type CaseStatus } from '../../contract/cases';
import type { Db } from '../database/tables';
import { describeCase, parseCaseNumber } from './replies';
import type { CaseRow } from './tables';

/** The app reads at most 1 MB, which a few long attachments would pass. */
const PAGE_BYTES = 500_000;

interface Filter {
  accountId?: string;
  status?: CaseStatus;
}

const selectPage = (db: Db, { accountId, status }: Filter) =>
  db
    .selectFrom('cases')
    .selectAll()
    .where(where => where.and({ accountId, status }))
    .limit(CASES_PER_PAGE + 1);

function fitPage(rows: CaseRow[]) {
  let bytes = 0;
  return rows
    .slice(0, CASES_PER_PAGE)
    .map(describeCase)
    .filter(each => {
      bytes += Buffer.byteLength(JSON.stringify(each));
      return bytes <= PAGE_BYTES;
    });
}

/** Newest first. Reads no message, so their number does not matter. */
export async function listCases(db: Db, filter: Filter, before?: string) {
  const all = selectPage(db, filter).orderBy('number', 'desc');
  const rows = await (
    before ? all.where('number', '<', parseCaseNumber(before)) : all
  ).execute();
  const cases = fitPage(rows);
  const hasMore = rows.length > cases.length;
  return { cases, next: (hasMore && cases.at(-1)?.caseNumber) || null };
}

/** Oldest change first. `next` is never null: poll with it. */
export async function listChangedCases(db: Db, filter: Filter, after: string) {
  const rows = await selectPage(db, filter)
    .where('change', '>', after)
    .orderBy('change')
    .execute();
  const cases = fitPage(rows);
  return { cases, next: cases.at(-1)?.change ?? after };
}
