import { Migrator, sql } from 'kysely';
import { StartError } from '../errors';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Instances may start together: the migrator holds a lock while it works. */
export async function migrate(db: Db) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) {
    return;
  }
  if (await hasUnknownStep(db).catch(() => false)) {
    throw new StartError(
      'The database was written by a later release. Run that release, or restore a backup.',
    );
  }
  throw error;
}

async function hasUnknownStep(db: Db) {
  const applied = sql<{ name: string }>`select name from kysely_migration`;
  const { rows } = await applied.execute(db);
  return rows.some(({ name }) => !(name in migrations));
}
