import { once } from 'node:events';
import {
  CASES_SOCKET_PATH,
  FRAMES_PER_HEARTBEAT,
  HEARTBEAT_MS,
  MAX_FRAME_BYTES,
  MESSAGE_MAX,
  SOCKET_CLOSE,
  SOCKETS_PER_ACCOUNT,
} from '../../contract/cases';
import { SESSION_MS } from '../signIn/sessions';
import { startTestServer } from '../testing';
import { openCaseSocket, sampleCase } from '../testing/cases';
import { manualClock, rawConnection } from '../testing/helpers';

const DROPPED = 1006;
const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

async function connected(options?) {
  const customer = await server.addCustomer();
  const { body } = await customer.request('POST', '/cases', sampleCase());
  const desk = `/desk/cases/${body.caseNumber}`;
  const live = await openCaseSocket(server.url, customer.token, options);
  return {
    ...customer,
    ...live,
    desk,
    say: (clientId, text = 'Hello') =>
      live.send({ caseId: 'case-1', clientId, body: text }),
    reply: (id, text = 'Good day') =>
      server.desk('POST', `${desk}/messages`, { id, body: text }),
  };
}

test("replies and statuses reach the owner's sockets and no other", async () => {
  const [owner, other] = [await connected(), await connected()];
  const tablet = await openCaseSocket(server.url, owner.token);
  const { body } = await owner.reply('r1');
  await owner.reply('r1');
  await server.desk('PUT', `${owner.desk}/status`, { status: 'closed' });
  await tablet.received(1, 'status');
  expect(tablet.events).toMatchObject([
    { type: 'catch_up' },
    { type: 'message', ...body },
    { type: 'status', caseId: 'case-1', status: 'closed', revision: 2 },
  ]);
  expect(await owner.received(1, 'message')).toHaveLength(1);

  await other.reply('r2');
  expect(await other.received(1, 'message')).toMatchObject([{ id: 'r2' }]);
});

test('answers each frame in order, and stores a repeat once', async () => {
  const { say, send, socket, received, request } = await connected();
  say('a');
  say('a');
  say('empty', ' ');
  send({ caseId: 'unknown', clientId: 'lost', body: 'Hello' });
  socket.send('{');
  say('longest', '\u0001'.repeat(MESSAGE_MAX));
  expect(await received(6, 'ack', 'refused')).toMatchObject([
    { type: 'ack', clientId: 'a', message: { seq: 1, from: 'customer' } },
    { type: 'ack', clientId: 'a', message: { seq: 1 } },
    { clientId: 'empty', code: 'invalid', field: 'body' },
    { clientId: 'lost', code: 'not_found' },
    { clientId: null, code: 'malformed' },
    { type: 'ack', message: { seq: 2 } },
  ]);
  const overHttp = await request('POST', '/cases/case-1/messages', {
    clientId: 'a',
    body: 'Hello',
  });
  expect(overHttp.body.seq).toBe(1);
  expect(await received(2, 'message')).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});

test('takes the token only as a header, and hangs up after a refusal', async () => {
  const { token, request } = await server.addCustomer();
  await expect(openCaseSocket(server.url, 'wrong')).rejects.toThrow('401');
  expect((await request('GET', CASES_SOCKET_PATH)).status).toBe(426);
  for (const [path, code] of [
    [`${CASES_SOCKET_PATH}?token=${token}`, 'sign_in_required'],
    ['/cases/%zz', 'malformed'],
    ['/health', '"ok"'],
  ]) {
    const { socket, reply } = rawConnection(server.url);
    socket.write(
      `GET ${path} HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    expect(await reply).toContain(code);
  }
});

test('signing out closes only the sockets of that session', async () => {
  const phone = await connected();
  const { token } = await server.signIn(phone.contract.email);
  const tablet = await openCaseSocket(server.url, token);
  await phone.request('POST', '/auth/sign-out');
  expect(await phone.closed).toBe(SOCKET_CLOSE.signedOut);
  await phone.reply('r');
  expect(await tablet.received(1, 'message')).toHaveLength(1);
});

test('closes when the session expires', async () => {
  const { closed, reply, ofType } = await connected();
  clock.advance(SESSION_MS);
  await reply('r');
  expect(await closed).toBe(SOCKET_CLOSE.signedOut);
  expect(ofType('message')).toEqual([]);
});

test('beats, and drops a socket that does not answer', async () => {
  const [live, dead] = [
    await connected(),
    await connected({ autoPong: false }),
  ];
  clock.advance(HEARTBEAT_MS);
  await Promise.all([live, dead].map(each => each.received(1, 'heartbeat')));
  live.say('after-the-pong');
  await live.received(1, 'ack');
  clock.advance(HEARTBEAT_MS);
  expect(await dead.closed).toBe(DROPPED);
  expect(await live.received(2, 'heartbeat')).toHaveLength(2);
});

test('closes on a frame that is too large', async () => {
  const { socket, closed } = await connected();
  socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await closed).toBe(SOCKET_CLOSE.frameTooLarge);
});

test.each(['send', 'ping', 'pong'])('closes on too many of %s', async kind => {
  const { socket, closed } = await connected();
  for (let n = 0; n <= FRAMES_PER_HEARTBEAT; n++) {
    socket[kind]('{}');
    if (kind === 'ping') {
      await once(socket, 'pong'); // `ws` itself drops a burst of pings.
    }
  }
  expect(await closed).toBe(SOCKET_CLOSE.tooFast);
});

test('one socket too many replaces the oldest', async () => {
  const { token, closed, reply } = await connected();
  const later = [];
  for (let n = 0; n < SOCKETS_PER_ACCOUNT; n++) {
    later.push(await openCaseSocket(server.url, token));
  }
  expect(await closed).toBe(SOCKET_CLOSE.replaced);
  await reply('r');
  await Promise.all(later.map(each => each.received(1, 'message')));
});

test('says goodbye on shutdown, and waits for no deaf socket', async () => {
  const [polite, deaf] = [await connected(), await connected()];
  deaf.socket.pause();
  await server.restart();
  expect(await polite.closed).toBe(SOCKET_CLOSE.goingAway);
  deaf.socket.terminate();
  await once(deaf.socket, 'close');
});
