import type { Db } from '../database/tables';

export const listPasskeys = (db: Db, accountId: string) =>
  db
    .selectFrom('passkeys')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** Says whether the account had such a passkey. */
export async function deletePasskey(db: Db, accountId: string, id: string) {
  const { numDeletedRows } = await db
    .deleteFrom('passkeys')
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
