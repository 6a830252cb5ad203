import { array, object, string } from 'yup';
import { createLog } from '../log';
import { TEST_SETTINGS } from '../testing';
import { jsonClient } from '../testing/client';
import { eventually, rawConnection } from '../testing/helpers';
import { clientAddress } from './clientAddress';
import { createApp } from './createApp';

const SECRET = 'hunter2';
const open = { access: 'public' };
const apps = [];

async function startApp(overrides = {}) {
  const logs = [];
  const held = [];
  const settings = { ...TEST_SETTINGS, ...overrides };
  const log = createLog({ write: line => logs.push(line) });
  const app = await createApp({ settings, log }, {});
  apps.push(app);
  const items = object({
    items: array(object({ name: string().required() })).required(),
  });
  app.get('/undeclared', async () => ({}));
  app.get('/desk/thing/:id', { config: { access: 'desk' } }, async () => ({}));
  app.post(
    '/echo',
    { config: open, schema: { body: items } },
    async request => request.body,
  );
  app.get(
    '/row',
    { config: open, schema: { response: { 200: items } } },
    async () => ({ items: [{ name: 'a', password: SECRET }] }),
  );
  app.get('/address', { config: open }, async request => [
    clientAddress(request),
  ]);
  app.get(
    '/held',
    { config: open },
    () => new Promise(resolve => held.push(resolve)),
  );
  app.get('/broken', { config: open }, async () => {
    throw new Error(`cannot store\n    at ${SECRET}`);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { app, url, logs, held, request: jsonClient(url) };
}

let server;
beforeAll(async () => {
  server = await startApp();
});
afterAll(() => Promise.all(apps.map(app => app.close())));

const deskHeader = { Authorization: `Bearer ${TEST_SETTINGS.deskToken}` };

test('a route that declares no access is closed', async () => {
  expect(await server.request('GET', '/undeclared')).toMatchObject({
    status: 401,
    body: { code: 'sign_in_required' },
  });
});

test.each([
  [deskHeader.Authorization, 200],
  [`${deskHeader.Authorization}x`, 401],
  [TEST_SETTINGS.deskToken, 401],
  ['Bearer ', 401],
  ['', 401],
])('a desk route answers "%s" with %i', async (Authorization, status) => {
  expect(
    await server.request('GET', '/desk/thing/1', undefined, { Authorization }),
  ).toMatchObject({ status });
});

const post = (body, type = 'application/json') => ({
  method: 'POST',
  body,
  headers: { 'Content-Type': type },
});

test.each([
  ['an unknown path', `/${SECRET}?code=${SECRET}`, {}, 404, 'not_found'],
  ['a wrong method', '/echo', { method: 'PUT' }, 404, 'not_found'],
  ['a broken escape', `/desk/thing/${SECRET}%zz`, {}, 400, 'malformed'],
  ['an endless id', `/desk/thing/${SECRET.repeat(50)}`, {}, 414, 'too_large'],
  [
    'huge headers',
    '/row',
    { headers: { Pad: SECRET.repeat(3000) } },
    431,
    'too_large',
  ],
  ['no body', '/echo', { method: 'POST' }, 400, 'invalid'],
  ['empty JSON', '/echo', post(''), 400, 'malformed'],
  ['broken JSON', '/echo', post(`{${SECRET}`), 400, 'malformed'],
  ['plain text', '/echo', post(SECRET, 'text/plain'), 415, 'not_json'],
  ['an odd type', '/echo', post('{}', `text/${SECRET}`), 415, 'not_json'],
  ['null', '/echo', post('null'), 400, 'invalid'],
  ['a bare string', '/echo', post(`"${SECRET}"`), 400, 'invalid'],
  ['a wrong type', '/echo', post(`{"items":"${SECRET}"}`), 400, 'invalid'],
  ['a prototype key', '/echo', post('{"__proto__":{"a":1}}'), 400, 'malformed'],
  [
    'deep nesting',
    '/echo',
    post(`{"items":${'['.repeat(20_000)}${']'.repeat(20_000)}}`),
    400,
    'invalid',
  ],
  [
    'a body over the limit',
    '/echo',
    post(`"${SECRET.repeat(10_000)}"`),
    413,
    'too_large',
  ],
  [
    'a fault of ours',
    '/broken',
    { headers: { Authorization: SECRET } },
    500,
    'server_error',
  ],
])(
  'refuses %s, quoting it nowhere',
  async (_what, path, init, status, code) => {
    const response = await fetch(server.url + path, init);
    const text = await response.text();
    expect([response.status, JSON.parse(text)]).toMatchObject([
      status,
      { code, message: expect.any(String) },
    ]);
    expect(text + server.logs.join()).not.toContain(SECRET);
  },
);

test('logs where a fault happened', async () => {
  await server.request('GET', '/broken');
  expect(server.logs.join()).toMatch(/createApp\.test\.ts.*"route":"\/broken"/);
});

test('refuses bytes that are not HTTP', async () => {
  const { socket, reply } = rawConnection(server.url);
  socket.write('\x16\x03\x01 hello\r\n\r\n');
  expect(await reply).toMatch(/^HTTP\/1.1 400[^]*"code":"malformed"/);
});

test('names the bad field and converts nothing', async () => {
  const { body } = await server.request('POST', '/echo', {
    items: [{ name: 1 }],
  });
  expect(body).toMatchObject({ code: 'invalid', field: 'items[0].name' });
});

test('drops undeclared fields from requests and replies', async () => {
  const expected = { items: [{ name: 'a' }] };
  const sent = { constructor: 1, items: [{ name: 'a', admin: true }] };
  expect((await server.request('POST', '/echo', sent)).body).toEqual(expected);
  expect((await server.request('GET', '/row')).body).toEqual(expected);
});

test('believes X-Forwarded-For only as far as trusted proxies wrote it', async () => {
  const proxied = await startApp({ trustProxy: ['127.0.0.1'] });
  const seenBy = async ({ request }, forwarded) =>
    (
      await request('GET', '/address', undefined, {
        'X-Forwarded-For': forwarded,
      })
    ).body[0];

  expect(await seenBy(server, '192.0.2.1')).toBe('127.0.0.1');
  expect(await seenBy(proxied, '192.0.2.9, 192.0.2.1')).toBe('192.0.2.1');
  expect(await seenBy(proxied, '::ffff:192.0.2.1')).toBe('192.0.2.1');
  expect(await seenBy(proxied, '192.0.2.1:50123')).toBe('192.0.2.1');
  expect(await seenBy(proxied, '2001:db8::1')).toBe(
    await seenBy(proxied, '[2001:db8::2]:50123'),
  );
  expect(await seenBy(proxied, '2001:db8::1')).not.toBe(
    await seenBy(proxied, '2001:db8:0:1::1'),
  );
});

test('closing lets a request under way finish', async () => {
  const { app, request, held } = await startApp();
  const answer = request('GET', '/held');
  await eventually(() => expect(held).toHaveLength(1));
  const closing = app.close();
  await eventually(() => expect(app.server.listening).toBe(false));
  held[0]({ done: true });
  expect((await answer).body).toEqual({ done: true });
  await closing;
});
