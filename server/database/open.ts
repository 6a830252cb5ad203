import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { connectEmbedded } from './embedded';
import { createEvents, type Events } from './events';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import type { Db } from './tables';

export interface Database {
  db: Db;
  events: Events;
  close(): Promise<void>;
}

export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  log: Log,
): Promise<Database> {
  const { events, listener, stop } = createEvents(log);
  const connection = databaseUrl
    ? await connectPostgres(databaseUrl, listener, log)
    : await connectEmbedded(dataDir, listener);
  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool: connection.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  async function close() {
    stop();
    await connection.close();
  }

  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, events, close };
}
