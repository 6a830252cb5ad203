import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('promotions')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('promotion', 'jsonb', column => column.notNull())
    .execute();
}
