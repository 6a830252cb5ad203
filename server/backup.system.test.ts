import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from './testing';
import { sampleAnalysis, sampleCase } from './testing/cases';
import { jsonClient } from './testing/client';
import { sampleNotice, samplePromotion } from './testing/helpers';
import { startPostgres } from './testing/postgres';
import { removeFolder } from './testing/storage';

const REPLIES = '/desk/cases/C-100001/messages';
const servers = [];
let lost, spare, folder, customer, before, dumped;

async function serve({ url }, settings = {}) {
  const server = await startTestServer({ databaseUrl: url, ...settings });
  servers.push(server);
  return server;
}

const asCustomer = ({ url }) =>
  jsonClient(url, { Authorization: `Bearer ${customer.token}` });

const everything = server =>
  Promise.all(
    [
      ...['/account', '/landline', '/cases', '/cases/case-1/messages'],
      ...['/status/outage', '/promotions'],
      ...['/desk/cases/C-100001', '/desk/cases?changedAfter=0'],
    ].map(async path => {
      const call = path.startsWith('/desk') ? server.desk : asCustomer(server);
      const { status, body } = await call('GET', path);
      expect([path, status]).toEqual([path, 200]);
      return body;
    }),
  );

beforeAll(async () => {
  [lost, spare] = await Promise.all([startPostgres(), startPostgres()]);
  folder = await mkdtemp(join(tmpdir(), 'test-backup-'));
  const server = await serve(lost);
  customer = await server.addCustomer();
  const { request, contract } = customer;
  await request('POST', '/landline/activate', {
    activationCode: contract.activation_code,
    routerSerial: 'AB12',
  });
  await request('POST', '/analyses', sampleAnalysis());
  await request('POST', '/cases', sampleCase({ analysisId: 'analysis-1' }));
  await server.desk('POST', REPLIES, { id: 'r1', body: 'Grüße 👋' });
  await server.desk('PUT', '/desk/outages/cable', sampleNotice());
  await server.desk('PUT', '/desk/promotions/fibre', samplePromotion());
  before = await everything(server);

  // The commands in docs/operations.md, with the server running.
  const file = join(folder, 'helper.dump');
  await lost.tool('pg_dump', '--format=custom', `--file=${file}`, lost.url);
  await server.close();
  await lost.stop();
  await spare.tool(
    'pg_restore',
    ...['--single-transaction', '--no-owner', `--dbname=${spare.url}`, file],
  );
  dumped = (await spare.tool('pg_restore', '--file=-', file)).stdout;
}, 180_000);

afterAll(async () => {
  await Promise.all(servers.map(server => server.close()));
  await Promise.all([lost?.remove(), spare?.remove(), removeFolder(folder)]);
});

test('a restored server answers as before, and counts on', async () => {
  const server = await serve(spare);
  expect(await everything(server)).toEqual(before);
  expect(before[1].settings[0].password).toBe(customer.contract.sip_password);

  const reply = await server.desk('POST', REPLIES, { id: 'r2', body: 'Hi' });
  expect(reply.body.seq).toBe(2);
  await asCustomer(server)('POST', '/cases', sampleCase({ id: 'case-2' }));
  const changes = `/desk/cases?changedAfter=${before.at(-1).next}`;
  expect((await server.desk('GET', changes)).body.cases).toMatchObject([
    { caseNumber: 'C-100001' },
    { caseNumber: 'C-100002' },
  ]);
});

test('the backup holds no readable secret', () => {
  const { token, contract } = customer;
  expect(dumped).toContain(contract.email);
  expect(
    [token, contract.sip_password, contract.activation_code].filter(secret =>
      dumped.includes(secret),
    ),
  ).toEqual([]);
});

test('without SECRET_KEY it takes a new sign-in and a new import', async () => {
  const server = await serve(spare, { secretKey: 'a7'.repeat(32) });
  expect((await asCustomer(server)('GET', '/account')).status).toBe(401);
  const { request } = await server.signIn(customer.contract.email);
  expect((await request('GET', '/landline')).status).toBe(500);
  await server.desk('POST', '/desk/contracts', { rows: [customer.contract] });
  expect((await request('GET', '/landline')).body).toEqual(before[1]);
});
