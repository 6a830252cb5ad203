import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('activations')
    .addColumn('contract_id', 'text', column =>
      column.primaryKey().references('contracts.id'),
    )
    .addColumn('router_serial', 'text', column => column.notNull())
    .addColumn('status', 'text', column => column.notNull())
    .addColumn('changed_at', 'timestamptz', column => column.notNull())
    .execute();
}
