import { decryptSipPassword, hashActivationCode } from '../secrets';
import { startTestServer, TEST_SETTINGS } from '../testing';
import { openTestDatabase, rawConnection } from '../testing/helpers';
import { createTestStorage } from '../testing/storage';
import { MAX_FILE_BYTES, MAX_JSON_BYTES } from './limits';
import { csvOf, sampleRow } from './testing/samples';

const { deskToken, secretKey } = TEST_SETTINGS;
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const send = (rows, to = server) =>
  to.desk('POST', '/desk/contracts', { rows });
const counts = async (rows, to = server) => {
  const { body } = await send(rows, to);
  return body.problems ?? [body.added, body.changed, body.unchanged];
};
const sendFile = (body, path = '/desk/contracts') =>
  fetch(server.url + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${deskToken}`,
      'Content-Type': 'text/csv; charset=utf-8',
    },
    body,
  });

test('only the desk may import', async () => {
  const reply = await server.request('POST', '/desk/contracts', { rows: [] });
  expect(reply.status).toBe(401);
});

test('a file and JSON store the same, and again changes nothing', async () => {
  const rows = [sampleRow(1), sampleRow(2)];
  expect(await (await sendFile(csvOf(rows))).json()).toEqual({
    added: 2,
    changed: 0,
    unchanged: 0,
    ignoredColumns: [],
  });
  expect(await counts([...rows, sampleRow(3)])).toEqual([1, 0, 2]);
});

test('a change in any column is stored', async () => {
  let row = sampleRow(10);
  await send([row]);
  const other = sampleRow(11, {
    customer_number: '0000-0010',
    postcode: '10115',
    sip_registrar: 'voice.example.com',
    sip_proxy: 'proxy.example.com:5060',
    country_code: '43',
    area_code: '1',
    starts_on: '',
    expires_on: '2098-01-01',
  });
  for (const [column, value] of Object.entries(other)) {
    row = { ...row, [column]: value };
    expect([column, await counts([row])]).toEqual([column, [0, 1, 0]]);
    expect([column, await counts([row])]).toEqual([column, [0, 0, 1]]);
  }
});

test('one bad row keeps the good ones out', async () => {
  const good = sampleRow(20);
  const reply = await send([good, sampleRow(21, { sip_password: 'no way' })]);
  expect(reply).toMatchObject({
    status: 400,
    body: {
      code: 'bad_contracts',
      problems: [{ row: 2, column: 'sip_password' }],
    },
  });
  expect(await counts([good])).toEqual([1, 0, 0]);
});

test.each([
  ['phone_number', 30],
  ['activation_code', 40],
])('a stored %s moves only with its contract', async (column, n) => {
  const [a, b] = [sampleRow(n), sampleRow(n + 1)];
  await send([a, b]);
  const taker = { ...b, [column]: a[column] };
  expect(await counts([sampleRow(n + 2), taker])).toEqual([
    { row: 2, column, message: expect.stringContaining(a.customer_number) },
  ]);
  const giver = { ...a, [column]: b[column] };
  expect(await counts([taker, sampleRow(n + 2), giver])).toEqual([1, 2, 0]);
});

test.each([
  ['03070001', '+49 30 70001'],
  ['+493070002', '030/70002'],
  ['00493070003', '+493070003'],
  ['+390670004', '0670004'],
  ['0170005', '+353170005'],
])('%s and %s are one number', async (one, other) => {
  const n = 60 + 2 * Number(one.at(-1));
  const a = sampleRow(n, { phone_number: one, country_code: '' });
  const b = sampleRow(n + 1, { phone_number: other });
  const clash = row => [
    expect.objectContaining({ row, column: 'phone_number' }),
  ];
  expect(await counts([a, b])).toEqual(clash(2));
  expect(await counts([a, { ...a, phone_number: other }])).toEqual(clash(2));
  await send([a]);
  expect(await counts([b])).toEqual(clash(1));
  expect(await counts([{ ...a, phone_number: other }])).toEqual([0, 1, 0]);
});

test('numbers that only end alike are two', async () => {
  await send([sampleRow(80, { phone_number: '0301234567' })]);
  const other = sampleRow(81, { phone_number: '+49401234567' });
  expect(await counts([other])).toEqual([1, 0, 0]);
});

test('an old file does not undo a corrected e-mail unless told to', async () => {
  const row = sampleRow(90);
  const file = csvOf([sampleRow(91), row]);
  const email = 'corrected@example.com';
  await sendFile(file);
  await server.desk('PUT', `/desk/contracts/${row.customer_number}/email`, {
    email,
  });
  expect(await (await sendFile(file)).json()).toMatchObject({
    problems: [{ row: 3, column: 'email' }],
  });
  expect(await counts([{ ...row, email }])).toEqual([0, 0, 1]);
  const forced = await sendFile(file, '/desk/contracts?changeEmails=true');
  expect(await forced.json()).toMatchObject({ changed: 1, unchanged: 1 });
});

test('of simultaneous imports that claim one number, one wins', async () => {
  const replies = await Promise.all(
    [50, 51, 52, 53].map(n => send([sampleRow(n, { phone_number: '030555' })])),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 400, 400, 400,
  ]);
});

test('many batches are all stored', async () => {
  const rows = Array.from({ length: 2600 }, (_, n) => sampleRow(1000 + n));
  expect(await counts(rows)).toEqual([2600, 0, 0]);
  expect(await counts(rows)).toEqual([0, 0, 2600]);
});

test.each([
  ['text/csv', MAX_FILE_BYTES],
  ['application/json', MAX_JSON_BYTES],
])('too much %s is refused before it is sent', async (type, limit) => {
  const { socket, reply } = rawConnection(server.url);
  socket.write(
    `POST /desk/contracts HTTP/1.1\r\nHost: server\r\nAuthorization: Bearer ${deskToken}\r\n` +
      `Content-Type: ${type}\r\nContent-Length: ${limit + 1}\r\n\r\n`,
  );
  expect(await reply).toMatch(/^HTTP\/1.1 413 .*too_large/s);
});

test('no other route takes a file', async () => {
  expect((await sendFile('a,b', '/feedback')).status).toBe(415);
});

test('a changed contract keeps its link and activation, and secrets stay hidden', async () => {
  const storage = await createTestStorage();
  const withDb = async work => {
    const { db, close } = await openTestDatabase(storage);
    return work(db).finally(close);
  };
  const importOnce = async (rows, key = secretKey) => {
    const { dataDir, databaseUrl } = storage;
    const own = await startTestServer({ dataDir, databaseUrl, secretKey: key });
    const result = await counts(rows, own).finally(own.close);
    expect(own.logs.join('')).not.toMatch(/Secret|KMPXW/);
    return result;
  };
  const row = sampleRow(1);
  const contractId = row.customer_number;
  const second = { ...row, phone_number: '0351999', sip_password: 'Secret2' };
  try {
    await importOnce([row, second], 'ab'.repeat(32));
    await withDb(async db => {
      const [now, accountId] = [new Date(), 'a'];
      await db
        .insertInto('accounts')
        .values({ id: accountId, email: row.email, createdAt: now })
        .execute();
      await db.insertInto('links').values({ contractId, accountId }).execute();
      await db
        .insertInto('activations')
        .values({
          contractId,
          routerSerial: 'A1',
          status: 'active',
          changedAt: now,
        })
        .execute();
    });
    expect(await importOnce([second])).toEqual([0, 1, 0]);

    const [contracts, numbers, links, activations] = await withDb(db =>
      Promise.all(
        ['contracts', 'contractNumbers', 'links', 'activations'].map(table =>
          db.selectFrom(table).selectAll().execute(),
        ),
      ),
    );
    expect([links, activations]).toMatchObject([
      [{ contractId }],
      [{ contractId, status: 'active' }],
    ]);
    expect(contracts).toMatchObject([
      {
        postcode: '01067',
        activationCodeHash: hashActivationCode(secretKey, row.activation_code),
      },
    ]);
    expect(numbers).toMatchObject([{ position: 0, phoneNumber: '0351999' }]);
    expect(decryptSipPassword(secretKey, numbers[0].sipPasswordEncrypted)).toBe(
      'Secret2',
    );
    expect(JSON.stringify([contracts, numbers])).not.toMatch(/Secret|KMPXW/);
  } finally {
    await storage.remove();
  }
});
