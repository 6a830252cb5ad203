import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { takeTurns } from '../database/takeTurns';
import { notFound, Refused } from '../http/refusals';
import type { Session } from '../signIn/sessions';
import { findLinkedContract } from './store';

export const REFUSED_LINKS_PER_ACCOUNT: Limit = {
  name: 'refused links',
  attempts: 10,
  windowMs: 3_600_000,
};

const linkRefused = () =>
  new Refused(403, {
    code: 'link_refused',
    message:
      'This customer number and your e-mail address do not belong to the same contract. Check the number, or sign in with the address that you gave us.',
    field: 'customerNumber',
  });

const alreadyLinked = () =>
  new Refused(409, {
    code: 'already_linked',
    message:
      'Your account already has another customer number. Our hotline can change it.',
  });

/** An unknown number and another customer's take the same path. */
export async function linkContract(
  context: Context,
  { accountId, email }: Session,
  contractId: string,
) {
  const linked = await takeTurns(context.db, `link ${accountId}`, async db => {
    const current = await findLinkedContract(db, accountId);
    if (current) {
      if (current.id !== contractId) {
        throw alreadyLinked();
      }
      return current;
    }
    const contract = await db
      .selectFrom('contracts')
      .selectAll()
      .where('id', '=', contractId)
      .where('email', '=', email)
      .executeTakeFirst();
    const isOwn = contract !== undefined;
    await context.limiter.guess(
      db,
      REFUSED_LINKS_PER_ACCOUNT,
      accountId,
      isOwn,
    );
    if (isOwn) {
      // Any link that either side still has lapsed with a change of e-mail.
      await db.deleteFrom('links').where('accountId', '=', accountId).execute();
      await db
        .insertInto('links')
        .values({ contractId, accountId })
        .onConflict(conflict =>
          conflict.column('contractId').doUpdateSet({ accountId }),
        )
        .execute();
    }
    return contract;
  });
  if (!linked) {
    throw linkRefused();
  }
  return linked;
}

/** Returns whether there was a link. */
export async function unlinkContract(db: Db, contractId: string) {
  const contract = await db
    .selectFrom('contracts')
    .select('id')
    .where('id', '=', contractId)
    .executeTakeFirst();
  if (!contract) {
    throw notFound();
  }
  const { numDeletedRows } = await db
    .deleteFrom('links')
    .where('contractId', '=', contractId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Removes another address's link for good: an old file cannot revive it. */
export const correctEmail = (database: Db, contractId: string, email: string) =>
  database.transaction().execute(async db => {
    const contract = await db
      .updateTable('contracts')
      .set({ email })
      .where('id', '=', contractId)
      .returning(['customerNumber', 'email'])
      .executeTakeFirstOrThrow(notFound);
    const owner = db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', email);
    await db
      .deleteFrom('links')
      .where('contractId', '=', contractId)
      .where('accountId', 'not in', owner)
      .execute();
    return contract;
  });
