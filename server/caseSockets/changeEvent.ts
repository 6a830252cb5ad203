import type { ServerEvent } from '../../contract/cases';
import type { CaseChange } from '../cases/changes';
import { describeMessage } from '../cases/replies';
import { getCase } from '../cases/store';
import type { Db } from '../database/tables';

/** What the case's owner is told about a change. */
export async function readChangeEvent(
  db: Db,
  { number, seq }: CaseChange,
): Promise<ServerEvent> {
  if (seq === undefined) {
    const { id, status, revision, updatedAt } = await getCase(db, { number });
    return {
      type: 'status',
      caseId: id,
      status,
      revision,
      updatedAt: updatedAt.toISOString(),
    };
  }
  const row = await db
    .selectFrom('messages')
    .innerJoin('cases', 'cases.number', 'messages.caseNumber')
    .selectAll('messages')
    .select('cases.id as caseId')
    .where('caseNumber', '=', number)
    .where('seq', '=', seq)
    .executeTakeFirstOrThrow();
  return { type: 'message', ...describeMessage(row.caseId, row) };
}
