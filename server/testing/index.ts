import { startMailbox } from '../../simulator/mailbox';
import type { Clock } from '../clock';
import type { Settings } from '../settings';
import { startServer } from '../start';
import { jsonClient } from './client';
import { customerHelpers } from './customers';
import { createTestStorage } from './storage';

export const TEST_SETTINGS = {
  host: '127.0.0.1',
  port: 0,
  deskToken: 'desk-token-for-tests',
  secretKey: '5e'.repeat(32),
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server on a loopback port, with an empty database of its own unless
 * `dataDir` or `databaseUrl` is given.
 */
export async function startTestServer({
  clock,
  ...overrides
}: Partial<Settings> & { clock?: Clock } = {}) {
  const storage =
    overrides.dataDir || overrides.databaseUrl
      ? undefined
      : await createTestStorage();
  const mailbox = await startMailbox();
  const settings: Settings = {
    ...TEST_SETTINGS,
    dataDir: storage?.dataDir ?? '',
    databaseUrl: storage?.databaseUrl,
    smtpUrl: mailbox.url,
    publicUrl: 'http://localhost',
    ...overrides,
  };
  const logs: string[] = [];
  const surroundings = {
    clock,
    logTo: { write: (line: string) => logs.push(line) },
  };
  let server = await startServer(settings, surroundings).catch(async error => {
    await mailbox.close();
    await storage?.remove();
    throw error;
  });
  const { url } = server;
  const desk = jsonClient(url, {
    Authorization: `Bearer ${settings.deskToken}`,
  });
  let removing: Promise<void> | undefined;

  return {
    url,
    settings,
    logs,
    request: jsonClient(url),
    desk,
    mailbox,
    ...customerHelpers(url, desk, mailbox),
    /** Stops and starts again, on the same port and data. */
    async restart() {
      await server.close();
      const port = Number(new URL(url).port);
      server = await startServer({ ...settings, port }, surroundings);
    },
    async close() {
      await server.close();
      await mailbox.close();
      await (removing ??= storage?.remove());
    },
  };
}
