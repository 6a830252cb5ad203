import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '../server/contracts/limits';
import { csvOf, sampleRow } from '../server/contracts/testing/samples';
import { startTestServer } from '../server/testing';
import { spawnCommand } from '../server/testing/process';

const SAMPLE = 'docs/sample-contracts.csv';
let server;
let folder;
beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'import-test-'));
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const runImport = (path, env = {}) =>
  spawnCommand(['import', path], {
    SERVER_URL: `${server.url}/`,
    DESK_TOKEN: server.settings.deskToken,
    ...env,
  }).ended;

async function fileWith(content) {
  const path = join(folder, 'contracts.csv');
  await writeFile(path, content);
  return path;
}

test('imports the sample, and again without harm', async () => {
  expect(await runImport(SAMPLE)).toEqual({
    code: 0,
    stdout: 'Contracts: 3 added, 0 changed, 0 unchanged.\n',
    stderr: '',
  });
  expect((await runImport(SAMPLE)).stdout).toContain(
    '0 added, 0 changed, 3 unchanged',
  );
});

test('prints each problem with its row', async () => {
  const rows = [
    sampleRow(1, { starts_on: '01/02/2027' }),
    sampleRow(2, { email: '' }),
  ];
  expect(await runImport(await fileWith(csvOf(rows)))).toEqual({
    code: 1,
    stdout: '',
    stderr:
      'Row 2, starts_on: 01/02/2027 can be read in two ways. Write 2027-02-01 or 2027-01-02.\n' +
      'Row 3, email: This must be filled in.\nNothing was imported.\n',
  });
});

test.each([
  [
    { SERVER_URL: '', DESK_TOKEN: '' },
    SAMPLE,
    /^SERVER_URL is missing.\nDESK_TOKEN is missing.\n$/,
  ],
  [
    { DESK_TOKEN: 'not-the-desk-token' },
    SAMPLE,
    /^The server does not accept this DESK_TOKEN.\n$/,
  ],
  [{}, 'no-such.csv', /^Cannot read no-such.csv: .*\n$/],
])('names what is wrong with %j and %s', async (env, path, message) => {
  expect(await runImport(path, env)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
});

test('refuses a file past the limit', async () => {
  const path = await fileWith(Buffer.alloc(MAX_FILE_BYTES + 1));
  expect(await runImport(path)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('larger than 32 MiB'),
  });
});

test('says so when the server is not running', async () => {
  const stopped = await startTestServer();
  await stopped.close();
  expect(await runImport(SAMPLE, { SERVER_URL: stopped.url })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('ECONNREFUSED'),
  });
});
