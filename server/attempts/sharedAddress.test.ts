import { probePath } from '../../contract/probe';
import { FEEDBACK_PER_ADDRESS } from '../feedback/routes';
import { CODES_PER_EMAIL, TRIES_PER_CODE } from '../signIn/codes';
import { CODES_PER_ADDRESS } from '../signIn/routes';
import { startTestServer } from '../testing';
import { sampleCase } from '../testing/cases';
import { jsonClient } from '../testing/client';
import { manualClock, sampleFeedback } from '../testing/helpers';

let server;
beforeAll(async () => {
  server = await startTestServer({
    trustProxy: ['127.0.0.1'],
    clock: manualClock(),
  });
});
afterAll(() => server.close());

/** Connects on loopback; the address is only what a proxy would report. */
const behind = address =>
  jsonClient(server.url, { 'X-Forwarded-For': address });

async function statusesOf(count, call) {
  const statuses = [];
  for (let n = 0; n < count; n++) {
    statuses.push((await call(n)).status);
  }
  return statuses;
}

test('many customers behind one address sign in and open cases', async () => {
  const replies = await Promise.all(
    Array.from({ length: 40 }, async () =>
      (await server.addCustomer()).request('POST', '/cases', sampleCase()),
    ),
  );
  expect(replies.map(({ status }) => status)).toEqual(Array(40).fill(200));
});

test("one phone's limits leave its neighbours alone", async () => {
  const request = behind('192.0.2.1');
  const ask = email => request('POST', '/auth/otp/request', { email });
  const verify = (email, code) =>
    request('POST', '/auth/otp/verify', { email, code });
  const [stuck, neighbour] = ['stuck@example.com', 'next@example.com'];

  const asked = await statusesOf(CODES_PER_ADDRESS.attempts, () => ask(stuck));
  expect(asked.indexOf(429)).toBe(CODES_PER_EMAIL.attempts);
  const wrong = server.mailedCode(stuck) === '000000' ? '000001' : '000000';
  expect(
    await statusesOf(TRIES_PER_CODE + 1, () => verify(stuck, wrong)),
  ).toContain(429);

  expect((await ask(neighbour)).status).toBe(200);
  expect((await verify(neighbour, server.mailedCode(neighbour))).status).toBe(
    200,
  );
});

test('an address at its limit stops no other, and no connection check', async () => {
  const send = (address, id) =>
    behind(address)('POST', '/feedback', sampleFeedback({ id }));
  // The proxy appends the true address to whatever the client has claimed.
  const statuses = await statusesOf(FEEDBACK_PER_ADDRESS.attempts + 1, n =>
    send(`198.51.100.${n % 250}, 192.0.2.2`, `f${n}`),
  );
  expect(statuses.indexOf(429)).toBe(FEEDBACK_PER_ADDRESS.attempts);
  expect((await send('192.0.2.3', 'other')).status).toBe(200);

  const headers = { 'X-Forwarded-For': '192.0.2.2' };
  for (const path of ['/status/outage', probePath('a'.repeat(16), 'small')]) {
    expect((await fetch(server.url + path, { headers })).status).toBe(200);
  }
});
