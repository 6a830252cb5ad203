import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('count', 'integer', column => column.notNull())
    .addColumn('resets_at', 'timestamptz', column => column.notNull())
    .execute();
  await db.schema
    .createIndex('attempts_by_reset')
    .on('attempts')
    .column('resets_at')
    .execute();
}
