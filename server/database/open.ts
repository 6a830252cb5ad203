import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { withDeadlines } from './deadlines';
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

const createDb = (pool: PostgresPool): Db =>
  new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  log: Log,
): Promise<Database> {
  const { events, listener, stop } = createEvents(log);
  const connection = databaseUrl
    ? await connectPostgres(databaseUrl, listener, log)
    : await connectEmbedded(dataDir, listener);
  const { pool } = connection;
  const db = createDb(databaseUrl ? withDeadlines(pool, log) : pool);

  async function close() {
    stop();
    await connection.close();
  }

  try {
    // Without deadlines: a step may take long on a large table.
    await migrate(createDb(pool));
  } catch (error) {
    await close();
    throw error;
  }
  return { db, events, close };
}
