import { sql } from 'kysely';
import type { OutageNotice } from '../../contract/outage';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { takeTurns } from '../database/takeTurns';
import { Refused } from '../http/refusals';

export const OUTAGES_TOPIC = 'outages';

/** The app reads at most 1 MB, and may be on weak mobile data. */
export const MAX_NOTICE_BYTES = 250_000;

export async function listNotices(db: Db) {
  const rows = await db
    .selectFrom('outages')
    .select('notice')
    .orderBy('id')
    .execute();
  return rows.map(row => row.notice);
}

export function saveNotice({ db, events }: Context, notice: OutageNotice) {
  const row = { id: notice.id, notice: JSON.stringify(notice) };
  return takeTurns(db, OUTAGES_TOPIC, async transaction => {
    await transaction
      .insertInto('outages')
      .values(row)
      .onConflict(conflict => conflict.column('id').doUpdateSet(row))
      .execute();
    if ((await storedBytes(transaction)) > MAX_NOTICE_BYTES) {
      throw new Refused(409, {
        code: 'too_many_notices',
        message: `All notices together may hold ${MAX_NOTICE_BYTES / 1000} kB. Delete old ones, or publish one notice without postcodes.`,
      });
    }
    await events.publish(transaction, OUTAGES_TOPIC);
  });
}

/** Says whether there was such a notice. */
export function deleteNotice({ db, events }: Context, id: string) {
  return db.transaction().execute(async transaction => {
    const { numDeletedRows } = await transaction
      .deleteFrom('outages')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await events.publish(transaction, OUTAGES_TOPIC);
    return numDeletedRows > 0;
  });
}

async function storedBytes(db: Db) {
  const { bytes } = await db
    .selectFrom('outages')
    .select(sql<number>`sum(octet_length(notice::text))::int`.as('bytes'))
    .executeTakeFirstOrThrow();
  return bytes;
}
