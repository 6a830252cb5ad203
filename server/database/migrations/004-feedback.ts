import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('feedback')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('position', 'bigserial', column => column.notNull().unique())
    .addColumn('instruction_id', 'text', column => column.notNull())
    .addColumn('helped', 'boolean', column => column.notNull())
    .addColumn('at', 'timestamptz', column => column.notNull())
    .addColumn('received_at', 'timestamptz', column => column.notNull())
    .execute();
}
