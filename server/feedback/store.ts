import type { Feedback } from '../../contract/feedback';
import type { Context } from '../context';
import type { Db } from '../database/tables';

const PAGE_SIZE = 200;

export async function hasFeedback(db: Db, id: string) {
  const row = await db
    .selectFrom('feedback')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function saveFeedback({ db, clock }: Context, feedback: Feedback) {
  await db
    .insertInto('feedback')
    .values({
      ...feedback,
      at: new Date(feedback.at),
      receivedAt: new Date(clock.now()),
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
}

/** Newest first. `next` is the following page's `before`. */
export async function listFeedback(db: Db, before?: string) {
  const all = db.selectFrom('feedback').selectAll();
  const rows = await (before ? all.where('position', '<', before) : all)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = rows.slice(0, PAGE_SIZE);
  return {
    feedback: page.map(row => ({
      ...row,
      at: row.at.toISOString(),
      receivedAt: row.receivedAt.toISOString(),
    })),
    next: (rows.length > PAGE_SIZE && page.at(-1)?.position) || null,
  };
}
