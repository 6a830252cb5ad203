import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('outages')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('notice', 'json', column => column.notNull())
    .execute();
}
