import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '../server/testing';
import { sampleNotice } from '../server/testing/helpers';
import {
  spawnCommand,
  spawnServe,
  startServerProcess,
} from '../server/testing/process';
import { createEmbeddedStorage } from '../server/testing/storage';

const STACK = /^\s+at /m;
let storage;
const servers = [];
beforeAll(async () => {
  storage = await createEmbeddedStorage();
});
afterAll(async () => {
  await Promise.all(servers.map(server => server.stop('SIGKILL')));
  await storage.remove();
});

async function serve(DATA_DIR) {
  const server = await startServerProcess({ DATA_DIR });
  servers.push(server);
  return server;
}

test.each([
  [['--help'], 0, /demo\|serve\|check/],
  [['serve', '--help'], 0, /SECRET_KEY/],
  [[], 2, /Usage/],
  [['constructor'], 2, /Unknown command/],
  [['serve', '--port=1'], 2, /Unknown option/],
  [['serve'], 1, /DESK_TOKEN is missing[^]*SECRET_KEY is missing/],
])('%j exits with %i and no stack', async (args, expectedCode, text) => {
  const { code, stdout, stderr } = await spawnCommand(args).ended;
  expect(code).toBe(expectedCode);
  expect(code === 0 ? stdout : stderr).toMatch(text);
  expect(stderr).not.toMatch(STACK);
});

test('a folder has one server at a time, and survives kill -9', async () => {
  const first = await serve(storage.dataDir);
  await first.desk('PUT', '/desk/outages/kept', sampleNotice());

  // Suspended, it cannot renew anything, and must keep the folder all the same.
  first.child.kill('SIGSTOP');
  const second = await spawnServe({ DATA_DIR: storage.dataDir }).ended;
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another server'),
  });

  await first.stop('SIGKILL');
  const third = await serve(storage.dataDir);
  expect((await third.desk('GET', '/status/outage')).body.outage).toBe(true);
  await expect(startTestServer(storage)).rejects.toThrow('Another server');
  expect(await third.stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
});

test('starts in a deep folder where a first start was cut short', async () => {
  const dataDir = join(storage.dataDir, 'a long name '.repeat(12));
  await mkdir(join(dataDir, 'database.new'), { recursive: true });
  await writeFile(join(dataDir, 'database.new/PG_VERSION'), '');
  const server = await serve(dataDir);
  expect((await server.desk('GET', '/health')).status).toBe(200);
  expect((await server.stop('SIGINT')).code).toBe(0);
});

test('names a port that is taken, and leaves the folder free', async () => {
  const other = await startTestServer();
  const port = Number(new URL(other.url).port);
  const refusal = await startTestServer({ ...storage, port }).catch(
    error => error,
  );
  await other.close();
  expect(refusal.message).toMatch(/PORT.*EADDRINUSE/);
  await (await startTestServer(storage)).close();
});
