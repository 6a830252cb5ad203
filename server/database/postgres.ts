import { setTimeout as sleep } from 'node:timers/promises';
import { Client, type ClientConfig, Pool } from 'pg';
import { StartError } from '../errors';
import type { Log } from '../log';
import { CHANNEL, type ChannelListener, type Connection } from './connection';

const TIMEOUT_MS = 4000;
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 10_000;

export async function connectPostgres(
  url: string,
  listener: ChannelListener,
  log: Log,
): Promise<Connection> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: HEARTBEAT_MS,
  };
  const stopListening = await keepListening(config, listener, log);
  const pool = new Pool({ ...config, max: 10 });
  // Unheard, a lost connection ends the process. Its query fails by itself.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return {
    pool,
    async close() {
      // A database that has gone silent never confirms the goodbye.
      await Promise.race([
        Promise.all([stopListening(), pool.end()]),
        sleep(TIMEOUT_MS, undefined, { ref: false }),
      ]);
    },
  };
}

async function keepListening(
  config: ClientConfig,
  listener: ChannelListener,
  log: Log,
) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function reconnect() {
    while (!signal.aborted) {
      try {
        await sleep(RECONNECT_MS, undefined, { signal });
        return await listen(config, listener);
      } catch {
        // Still down, or we are stopping.
      }
    }
  }

  async function supervise(client: Client | undefined) {
    while (client) {
      await untilLost(client, signal);
      if (signal.aborted) {
        return;
      }
      log.warn('database connection lost');
      client = await reconnect();
      if (client) {
        log.info('database connection restored');
        listener.onResumed();
      }
    }
  }

  const first = await listen(config, listener).catch(
    (cause: NodeJS.ErrnoException) => {
      throw new StartError(
        `Cannot connect to DATABASE_URL: ${cause.message || cause.code}`,
      );
    },
  );
  const supervising = supervise(first);
  return async () => {
    stopping.abort();
    await supervising;
  };
}

async function listen(config: ClientConfig, listener: ChannelListener) {
  const client = new Client({ ...config, query_timeout: TIMEOUT_MS });
  client.on('error', () => {});
  client.on('notification', ({ payload = '' }) =>
    listener.onNotification(payload),
  );
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** The heartbeat finds a connection that died silently, as in a failover. */
async function untilLost(client: Client, signal: AbortSignal) {
  let lost = () => {};
  const heartbeat = setInterval(
    () => client.query('select 1').catch(lost),
    HEARTBEAT_MS,
  );
  await new Promise<void>(resolve => {
    lost = () => resolve();
    client.once('error', lost).once('end', lost);
    signal.addEventListener('abort', lost);
    if (signal.aborted) {
      lost();
    }
  });
  clearInterval(heartbeat);
  signal.removeEventListener('abort', lost);
  await client.end();
}
