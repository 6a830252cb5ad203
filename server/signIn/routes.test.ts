import { once } from 'node:events';
import { createServer } from 'node:net';
import { accountSchema } from '../../contract/account';
import { startTestServer } from '../testing';
import { manualClock } from '../testing/helpers';
import {
  CODE_MINUTES,
  CODES_PER_EMAIL,
  TRIES_PER_CODE,
  WRONG_CODES_PER_EMAIL,
} from './codes';
import { SESSION_MS } from './sessions';

const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({
    clock,
    publicUrl: 'https://help.example.com',
  });
});
afterAll(() => server.close());

const ask = (email, at = server) =>
  at.request('POST', '/auth/otp/request', { email });
const verify = (email, code, at = server) =>
  at.request('POST', '/auth/otp/verify', { email, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');
const outcome = ({ body }) => body.code ?? 'ok';
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (replies, name) =>
  replies.filter(reply => outcome(reply) === name).length;

async function freshCode(email) {
  await ask(email);
  return server.mailedCode(email);
}

test('signs in with a mailed code, however address and code are typed', async () => {
  await ask(' Some.One@Example.COM\u200b ');
  expect(server.mailbox.messages.at(-1)).toMatchObject({
    from: 'no-reply@help.example.com',
    to: 'some.one@example.com',
    subject: 'Your sign-in code',
  });
  const code = server.mailedCode('some.one@example.com');
  const { body } = await verify(
    'SOME.ONE@example.com',
    `${code.slice(0, 3)} ${code.slice(3)}\n`,
  );
  const account = await server.request('GET', '/account', undefined, {
    Authorization: `Bearer ${body.token}`,
  });
  expect(accountSchema.validateSync(account.body)).toEqual({
    id: expect.any(String),
    email: 'some.one@example.com',
    customerNumber: null,
    postcode: null,
    signedInAt: new Date(clock.now()).toISOString(),
  });
  const again = await server.signIn('some.one@example.com');
  expect((await again.request('GET', '/account')).body.id).toBe(
    account.body.id,
  );
});

test('treats a customer and a stranger alike', async () => {
  const { email } = await server.addContract();
  async function seenBy(address) {
    const asked = await ask(address);
    const code = server.mailedCode(address);
    const mail = server.mailbox.messages.at(-1).text.replace(code, '');
    const wrong = await verify(address, otherThan(code));
    return [asked.status, asked.body, mail, wrong.status, wrong.body];
  }
  expect(await seenBy('stranger@example.com')).toEqual(await seenBy(email));
});

test.each([
  '',
  'name',
  'name@example',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  '"a"<b@example.com>',
])('mails nothing to %j', async email => {
  const before = server.mailbox.messages.length;
  expect((await ask(email)).body).toMatchObject({
    code: 'invalid',
    field: 'email',
  });
  expect(server.mailbox.messages).toHaveLength(before);
});

test('a code works once, also when sent many times at once', async () => {
  const code = await freshCode('once@example.com');
  const replies = await times(10, () => verify('once@example.com', code));
  expect(countOf(replies, 'ok')).toBe(1);
  expect(countOf(replies, 'code_expired')).toBe(9);
});

test('a code is for one address, expires, and gives way to a newer one', async () => {
  const email = 'short@example.com';
  const older = await freshCode(email);
  expect(outcome(await verify('other@example.com', older))).toBe(
    'code_expired',
  );
  const newer = await freshCode(email);
  expect(outcome(await verify(email, older))).toBe('wrong_code');
  clock.advance(CODE_MINUTES * 60_000);
  expect(outcome(await verify(email, newer))).toBe('code_expired');
});

test('simultaneous guesses cannot exceed the tries of a code', async () => {
  const email = 'guessed@example.com';
  const code = await freshCode(email);
  const replies = await times(40, () => verify(email, otherThan(code)));
  expect(countOf(replies, 'wrong_code')).toBe(TRIES_PER_CODE);
  expect(outcome(await verify(email, code))).toBe('too_many_attempts');
  expect(outcome(await verify(email, await freshCode(email)))).toBe('ok');
});

test('new codes do not buy guesses without end', async () => {
  const email = 'patient@example.com';
  for (let n = 0; n < WRONG_CODES_PER_EMAIL.attempts / TRIES_PER_CODE; n++) {
    const code = await freshCode(email);
    await times(TRIES_PER_CODE, () => verify(email, otherThan(code)));
    clock.advance(CODES_PER_EMAIL.windowMs);
  }
  expect((await verify(email, await freshCode(email))).body.message).toBe(
    'Too many attempts. Please try again in 23 hours.',
  );
  clock.advance(WRONG_CODES_PER_EMAIL.windowMs);
  expect(outcome(await verify(email, await freshCode(email)))).toBe('ok');
});

test('limits the mails to one address in any spelling', async () => {
  const replies = await times(12, (_, n) =>
    ask(n % 2 ? 'flood@example.com' : ' FLOOD@example.com'),
  );
  expect(countOf(replies, 'too_many_attempts')).toBe(
    12 - CODES_PER_EMAIL.attempts,
  );
  expect(
    server.mailbox.messages.filter(({ to }) => to === 'flood@example.com'),
  ).toHaveLength(CODES_PER_EMAIL.attempts);
});

test('signing out ends one session, and time ends the others', async () => {
  const first = await server.signIn('two@example.com');
  const second = await server.signIn('two@example.com');
  for (const body of [undefined, {}]) {
    expect(await first.request('POST', '/auth/sign-out', body)).toMatchObject({
      status: 200,
    });
  }
  expect(outcome(await first.request('GET', '/account'))).toBe(
    'sign_in_required',
  );
  clock.advance(SESSION_MS - 1);
  expect(outcome(await second.request('GET', '/account'))).toBe('ok');
  clock.advance(1);
  expect(outcome(await second.request('GET', '/account'))).toBe(
    'sign_in_required',
  );
});

test.each([
  ['GET', '/account'],
  ['POST', '/account/customer-number'],
  ['GET', '/landline'],
  ['POST', '/landline/activate'],
  ['POST', '/landline/resume'],
])('%s %s is closed to guests and to the desk token', async (method, path) => {
  expect((await server.request(method, path)).status).toBe(401);
  expect((await server.desk(method, path)).status).toBe(401);
});

describe('without a working mail server', () => {
  const unavailable = { status: 503, body: { code: 'mail_unavailable' } };
  const email = 'waiting@example.com';
  let own;
  afterEach(() => own.close());

  test('a dead one costs neither attempts nor the earlier code', async () => {
    own = await startTestServer({ mailFrom: 'Help <help@example.com>' });
    await ask(email, own);
    expect(own.mailbox.messages[0].from).toBe('help@example.com');
    await own.mailbox.close();
    for (let n = 0; n <= CODES_PER_EMAIL.attempts; n++) {
      expect(await ask(email, own)).toMatchObject(unavailable);
    }
    expect(outcome(await verify(email, own.mailedCode(email), own))).toBe('ok');
  });

  test('a silent one is given up on', async () => {
    const silent = createServer().listen(0, '127.0.0.1');
    await once(silent, 'listening');
    own = await startTestServer({
      smtpUrl: `smtp://127.0.0.1:${silent.address().port}`,
    });
    const reply = await ask(email, own).finally(() => silent.close());
    expect(reply).toMatchObject(unavailable);
  });

  test('a missing SMTP_URL is named in the log', async () => {
    own = await startTestServer({ smtpUrl: undefined });
    expect(await ask(email, own)).toMatchObject(unavailable);
    expect(own.logs.join()).toContain('SMTP_URL');
  });
});
