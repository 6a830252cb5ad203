import type { AddressInfo } from 'node:net';
import { isIPv6 } from 'node:net';
import type { DestinationStream } from 'pino';
import { buildApp } from './app';
import { createLimiter } from './attempts/limiter';
import type { Clock } from './clock';
import { openDatabase } from './database/open';
import { StartError } from './errors';
import type { App } from './http/createApp';
import { createLog } from './log';
import type { Settings } from './settings';

export interface Surroundings {
  clock?: Clock;
  /** Standard output unless given. */
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  /** Lets requests under way finish, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  { clock = Date, logTo }: Surroundings = {},
): Promise<RunningServer> {
  const log = createLog(logTo);
  const database = await openDatabase(settings, log);
  const { db, events } = database;
  const limiter = createLimiter(db, clock, settings.secretKey);

  let app: App | undefined;
  let closing: Promise<void> | undefined;
  async function shutDown() {
    await app?.close();
    await database.close();
  }

  try {
    app = await buildApp({ settings, db, events, limiter, clock, log });
    const url = await listen(app, settings);
    return { url, close: () => (closing ??= shutDown()) };
  } catch (error) {
    await shutDown();
    throw error;
  }
}

async function listen(app: App, { host, port }: Settings) {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    throw new StartError(
      `Cannot listen on HOST ${host} and PORT ${port} (${cause.code}).`,
      { cause },
    );
  });
  const bound = app.server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
}
