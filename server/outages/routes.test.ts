import { outageStatusSchema } from '../../contract/outage';
import { startTestServer } from '../testing';
import { manualClock, sampleNotice } from '../testing/helpers';
import { MAX_NOTICE_BYTES } from './store';

const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterEach(async () => {
  for (const { id } of (await server.desk('GET', '/desk/outages')).body
    .notices) {
    await server.desk('DELETE', `/desk/outages/${id}`);
  }
});
afterAll(() => server.close());

const publish = (id, changes) =>
  server.desk('PUT', `/desk/outages/${id}`, sampleNotice(changes));
const status = async () =>
  outageStatusSchema.validateSync(
    (await server.request('GET', '/status/outage')).body,
    { strict: true },
  );

test('the status is public, briefly cacheable and not logged', async () => {
  const { body, headers } = await server.request('GET', '/status/outage?x=1');
  expect(body).toEqual({ outage: false, notices: [] });
  expect(headers.get('Cache-Control')).toBe('public, max-age=10');
  expect(server.logs.join()).not.toContain('/status');
});

test('shows a notice at once, after a restart too, until it is deleted', async () => {
  const changes = { text: `Straße <b>'"\\ 🚧` };
  await publish('cut');
  await publish('cut', changes);
  const expected = {
    outage: true,
    notices: [{ id: 'cut', ...sampleNotice(changes) }],
  };
  expect(await status()).toEqual(expected);
  await server.restart();
  expect(await status()).toEqual(expected);
  expect((await server.desk('DELETE', '/desk/outages/cut')).body).toEqual({
    deleted: true,
  });
  expect(await status()).toEqual({ outage: false, notices: [] });
  expect((await server.desk('DELETE', '/desk/outages/cut')).body).toEqual({
    deleted: false,
  });
});

test('a local or phone notice is listed but is no general outage', async () => {
  await publish('local', { postcodes: ['01067'] });
  await publish('phone', { service: 'phone' });
  expect(await status()).toMatchObject({
    outage: false,
    notices: [{ postcodes: ['01067'] }, { id: 'phone' }],
  });
});

test('a planned notice appears at its start and outlasts its expected end', async () => {
  const inMs = ms => new Date(clock.now() + ms).toISOString();
  await publish('planned', { startsAt: inMs(1000), expectedEndAt: inMs(2000) });
  clock.advance(999);
  expect((await status()).notices).toEqual([]);
  clock.advance(1);
  expect((await status()).outage).toBe(true);
  clock.advance(-1);
  expect((await status()).outage).toBe(false);
  clock.advance(5000);
  expect((await status()).outage).toBe(true);
});

test('simultaneous notices cannot outgrow the public reply', async () => {
  const postcodes = Array.from({ length: 2000 }, (_, n) => String(1e9 + n));
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, n) => publish(`n${n}`, { postcodes })),
  );
  const refusals = replies.filter(reply => reply.status !== 200);
  expect(refusals.map(({ body }) => body.code)).toEqual(
    Array(3).fill('too_many_notices'),
  );
  const shown = await status();
  expect(shown.notices).toHaveLength(9);
  expect(JSON.stringify(shown).length).toBeLessThan(MAX_NOTICE_BYTES);
});

test.each([
  ['id', { id: 'another' }],
  ['postcodes', { postcodes: undefined }],
  ['postcodes[0]', { postcodes: [1067] }],
  ['postcodes[0]', { postcodes: ['?'] }],
  ['service', { service: 'tv' }],
  ['startsAt', { startsAt: 'today' }],
  ['startsAt', { startsAt: '2020-01-01T08:00:00' }],
  ['startsAt', { startsAt: '2020-02-30T08:00:00Z' }],
  ['expectedEndAt', { expectedEndAt: '2019-01-01T08:00:00Z' }],
  ['text', { text: 'a\0b' }],
  ['text', { text: '\ud800' }],
  ['text', { text: 'x'.repeat(1001) }],
])('refuses a bad %s (%#)', async (field, changes) => {
  expect(await publish('bad', changes)).toMatchObject({
    status: 400,
    body: { code: 'invalid', field },
  });
  expect((await status()).notices).toEqual([]);
});

test.each([
  ['GET', '/desk/outages'],
  ['PUT', '/desk/outages/a'],
  ['DELETE', '/desk/outages/a'],
])('%s %s needs the desk token', async (method, path) => {
  expect((await server.request(method, path)).status).toBe(401);
});
