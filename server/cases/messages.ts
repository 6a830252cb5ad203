import { type InferType, object } from 'yup';
import {
  type Message,
  type MessagePage,
  MESSAGES_PER_PAGE,
  type NewMessage,
} from '../../contract/cases';
import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { invalid, Refused } from '../http/refusals';
import { wholeNumberText } from '../http/schemas';
import { describeMessage } from './replies';
import { type CaseKey, getCase, reviseCase, withCase } from './store';
import type { CaseRow, MessageRow } from './tables';

export const MESSAGES_PER_ACCOUNT: Limit = {
  name: 'messages',
  attempts: 300,
  windowMs: 10 * 60_000,
};

const MAX_SEQ = 2 ** 31 - 1;

export const pageQuerySchema = object({
  after: wholeNumberText(MAX_SEQ),
  before: wholeNumberText(MAX_SEQ),
});

type Draft = Pick<MessageRow, 'id' | 'sender' | 'body'>;

const caseClosed = () =>
  new Refused(409, {
    code: 'case_closed',
    message: 'This case is closed. Please open a new one.',
  });

async function findRepeat(db: Db, row: CaseRow, { sender, id }: Draft) {
  const stored = await db
    .selectFrom('messages')
    .selectAll()
    .where(where => where.and({ caseNumber: row.number, sender, id }))
    .executeTakeFirst();
  return stored && describeMessage(row.id, stored);
}

/** A repeat gets the stored message, even if the case was closed since. */
export const addMessage = (context: Context, key: CaseKey, draft: Draft) =>
  withCase(context, key, async (inTurn, row): Promise<Message> => {
    const repeat = await findRepeat(inTurn.db, row, draft);
    if (repeat) {
      return repeat;
    }
    if (row.status === 'closed') {
      throw caseClosed();
    }
    const endsWait =
      draft.sender === 'customer' && row.status === 'waiting_customer';
    const { lastSeq, updatedAt } = await reviseCase(inTurn, row, {
      lastSeq: row.lastSeq + 1,
      status: endsWait ? 'in_progress' : row.status,
    });
    const message = {
      ...draft,
      caseNumber: row.number,
      seq: lastSeq,
      sentAt: updatedAt,
    };
    await inTurn.db.insertInto('messages').values(message).execute();
    return describeMessage(row.id, message);
  });

/** Only new messages count towards the limit. */
export async function sendAsCustomer(
  context: Context,
  key: { accountId: string; id: string },
  { clientId, body }: NewMessage,
) {
  const { db, limiter } = context;
  const draft = { id: clientId, sender: 'customer', body } as const;
  const repeat = await findRepeat(db, await getCase(db, key), draft);
  if (repeat) {
    return repeat;
  }
  await limiter.take(MESSAGES_PER_ACCOUNT, key.accountId);
  return addMessage(context, key, draft);
}

/** `seq` has no holes, so a page is a range of it. */
export async function listMessages(
  db: Db,
  key: CaseKey,
  { after, before }: InferType<typeof pageQuerySchema>,
): Promise<MessagePage> {
  if (after && before) {
    throw invalid('Use either "after" or "before".', 'before');
  }
  const { id, number, lastSeq } = await getCase(db, key);
  const last = Math.min(
    lastSeq,
    after ? Number(after) + MESSAGES_PER_PAGE : Number(before ?? MAX_SEQ) - 1,
  );
  const skipped = after ? Number(after) : last - MESSAGES_PER_PAGE;
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('caseNumber', '=', number)
    .where('seq', '>', skipped)
    .where('seq', '<=', last)
    .orderBy('seq')
    .execute();
  const later = last < lastSeq ? last : null;
  const earlier = skipped > 0 ? skipped + 1 : null;
  return {
    messages: rows.map(row => describeMessage(id, row)),
    next: after ? later : earlier,
  };
}
