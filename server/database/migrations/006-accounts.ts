import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('accounts')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('created_at', 'timestamptz', column => column.notNull())
    .execute();
  await db.schema
    .createTable('links')
    .addColumn('contract_id', 'text', column =>
      column.primaryKey().references('contracts.id'),
    )
    .addColumn('account_id', 'text', column =>
      column.notNull().unique().references('accounts.id'),
    )
    .execute();
  await db.schema
    .createTable('sign_in_codes')
    .addColumn('email_hash', 'text', column => column.primaryKey())
    .addColumn('code_hash', 'text', column => column.notNull())
    .addColumn('tries_left', 'integer', column => column.notNull())
    .addColumn('expires_at', 'timestamptz', column => column.notNull())
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', column => column.primaryKey())
    .addColumn('account_id', 'text', column =>
      column.notNull().references('accounts.id'),
    )
    .addColumn('created_at', 'timestamptz', column => column.notNull())
    .addColumn('expires_at', 'timestamptz', column => column.notNull())
    .execute();
  for (const table of ['sign_in_codes', 'sessions']) {
    await db.schema
      .createIndex(`${table}_by_expiry`)
      .on(table)
      .column('expires_at')
      .execute();
  }
}
