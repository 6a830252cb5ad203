import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { ContractRow } from '../contracts/tables';
import type { Db } from '../database/tables';

/** The id of the account with this verified e-mail, made on first sign-in. */
export async function ensureAccount({ db, clock }: Context, email: string) {
  const { id } = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, createdAt: new Date(clock.now()) })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Compares the e-mails on each read, since an import may change a contract's. */
export const findLinkedContract = (
  db: Db,
  accountId: string,
): Promise<ContractRow | undefined> =>
  db
    .selectFrom('links')
    .innerJoin('accounts', 'accounts.id', 'links.accountId')
    .innerJoin('contracts', 'contracts.id', 'links.contractId')
    .selectAll('contracts')
    .where('links.accountId', '=', accountId)
    .whereRef('contracts.email', '=', 'accounts.email')
    .executeTakeFirst();
