import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('help')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('content', 'json', column => column.notNull())
    .execute();
}
