import { startTestServer } from '../testing';
import { manualClock } from '../testing/helpers';
import { REPEAT_MS } from './sessions';

const ATTEMPT = 'a'.repeat(32);
const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

async function mailedTo(email) {
  await server.request('POST', '/auth/otp/request', { email });
  const body = { email, code: server.mailedCode(email), attemptId: ATTEMPT };
  return async (changes = {}) =>
    (await server.request('POST', '/auth/otp/verify', { ...body, ...changes }))
      .body;
}

test('only the same attempt gets its token again, and only briefly', async () => {
  const verify = await mailedTo('repeat@example.com');
  const [first, second] = await Promise.all([verify(), verify()]);
  expect(second).toEqual({ token: first.token });
  for (const changes of [
    { attemptId: undefined },
    { attemptId: 'b'.repeat(32) },
    { email: 'other@example.com' },
  ]) {
    expect((await verify(changes)).code).toBe('code_expired');
  }
  expect((await verify({ attemptId: 'short' })).field).toBe('attemptId');
  clock.advance(REPEAT_MS);
  expect((await verify()).code).toBe('code_expired');
});

test('a repeat does not undo signing out', async () => {
  const verify = await mailedTo('gone@example.com');
  const headers = { Authorization: `Bearer ${(await verify()).token}` };
  await server.request('POST', '/auth/sign-out', undefined, headers);
  expect((await verify()).code).toBe('code_expired');
});
