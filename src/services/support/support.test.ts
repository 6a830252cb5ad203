import { MESSAGE_MAX } from '../../../contract/cases';
import { startWorld } from '../../../testing/world';
import { provider } from '../../config/provider';
import { createServices } from '..';
import { systemClock } from '../clock';
import { StorageError } from '../storage/storage';
import { MAX_UNSENT } from './outbox';
import {
  eventually,
  hurriedClock,
  openPlainCase,
  shownBy,
} from './testing/customer';
import { createScriptedSocket } from './testing/scriptedSocket';

let world, stop;
let replies = 0;
beforeAll(async () => {
  world = await startWorld({ clock: systemClock });
});
beforeEach(() => world.reset());
afterEach(() => stop());
afterAll(() => world.close());

async function launch(changes = _device => ({})) {
  stop?.();
  const { device } = await world.launchApp();
  const app = await createServices({ ...device, ...changes(device) }, provider);
  stop = app.support.keepConnected();
  return app;
}

async function signIn({ account }, { email }) {
  await account.requestCode(email);
  await account.verifyCode(email, world.server.mailedCode(email));
}

async function launchWithCase(changes?) {
  const app = await launch(changes);
  const contract = await world.server.addContract();
  await signIn(app, contract);
  await app.account.linkCustomerNumber(contract.customer_number);
  const id = await openPlainCase(app, 'No internet since noon.');
  await app.support.flush();
  const desk = `/desk/cases/${shownBy(app).cases[0].caseNumber}`;
  return { app, contract, id, desk };
}

const airplane = airplaneMode => world.home.phone.update({ airplaneMode });
const agentSays = (desk, body) =>
  world.server.desk('POST', `${desk}/messages`, { id: `r${++replies}`, body });
const setStatus = (desk, status) =>
  world.server.desk('PUT', `${desk}/status`, { status });
const bodiesIn = (app, id) =>
  shownBy(app)
    .thread(id)
    .map(({ body }) => body);
const expectThread = (app, id, bodies) =>
  eventually(() => expect(bodiesIn(app, id)).toEqual(bodies));
const expectAllSent = app =>
  eventually(() => expect(app.support.unsentCount.get()).toBe(0));
const numbered = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => `No. ${from + index}`);

test('the scripted socket acknowledges and replies, and odd frames are ignored', async () => {
  const socket = createScriptedSocket(['Which light is on?', 'Thank you.']);
  const { app, id } = await launchWithCase(() => socket);
  ['', 'null', '{"type":"toString"}', '{"type":"message"}'].forEach(
    socket.emitText,
  );
  await app.support.sendMessage(id, 'Hello');
  await app.support.sendMessage(id, 'Power');
  await expectThread(app, id, [
    'Hello',
    'Which light is on?',
    'Power',
    'Thank you.',
  ]);
  await expectAllSent(app);
});

test('replies and the status arrive live', async () => {
  const { app, id, desk } = await launchWithCase();
  await agentSays(desk, 'Is it back?');
  await setStatus(desk, 'waiting_customer');
  await expectThread(app, id, ['Is it back?']);
  await eventually(() =>
    expect(shownBy(app).cases[0].status).toBe('waiting_customer'),
  );
});

test('where sockets are blocked, HTTP carries both ways', async () => {
  const { app, id, desk } = await launchWithCase(() => ({
    clock: hurriedClock,
    openSocket: () => ({ send() {}, close() {} }),
  }));
  await app.support.sendMessage(id, 'Hello');
  await expectAllSent(app);
  await agentSays(desk, 'Good day');
  await expectThread(app, id, ['Hello', 'Good day']);
});

test('the network’s return ends the pause at once', async () => {
  const { app, id, desk } = await launchWithCase(() => ({
    clock: { ...systemClock, sleep: (_, end) => systemClock.sleep(1e6, end) },
  }));
  await app.support.openThread(id);
  airplane(true);
  await agentSays(desk, 'Missed');
  await app.support.sendMessage(id, 'Queued');
  await expect(app.support.flush()).rejects.toMatchObject({ retryable: true });
  airplane(false);
  await expectThread(app, id, ['Missed', 'Queued']);
  await expectAllSent(app);
});

test('a thread that was first opened offline is read once the network is back', async () => {
  const { app, id, desk } = await launchWithCase();
  airplane(true);
  await agentSays(desk, 'Missed');
  await expect(app.support.openThread(id)).rejects.toMatchObject({
    retryable: true,
  });
  airplane(false);
  await expectThread(app, id, ['Missed']);
});

test('catching up reads the newest page, and scrolling back the rest', async () => {
  const { app, id, desk } = await launchWithCase();
  await agentSays(desk, 'No. 1');
  await expectThread(app, id, ['No. 1']);
  airplane(true);
  for (const body of numbered(2, 110)) {
    await agentSays(desk, body);
  }
  airplane(false);
  await expectThread(app, id, numbered(61, 110));
  await app.support.readOlder(id);
  await app.support.readOlder(id);
  await expectThread(app, id, numbered(1, 110));

  airplane(true);
  const offline = await launch();
  expect(shownBy(offline).cases).toMatchObject([{ id, status: 'open' }]);
  expect(bodiesIn(offline, id)).toEqual(numbered(61, 110));
});

test('a refused message keeps its text, blocks nothing, and can be sent again', async () => {
  const { app, id, desk } = await launchWithCase();
  airplane(true);
  await app.support.sendMessage(id, 'Too late');
  const second = await openPlainCase(app, 'The phone is dead too.');
  await app.support.sendMessage(second, 'Behind a queued case');
  await setStatus(desk, 'closed');
  airplane(false);
  await eventually(() => expect(app.support.unsentCount.get()).toBe(1));
  expect(bodiesIn(app, second)).toEqual(['Behind a queued case']);
  const [refused] = shownBy(app).thread(id);
  expect(refused).toMatchObject({
    body: 'Too late',
    refusal: expect.stringContaining('closed'),
  });

  await setStatus(desk, 'open');
  await app.support.retry(refused.id);
  await expectAllSent(app);
  expect(bodiesIn(app, id)).toEqual(['Too late']);
});

test('a case past the hourly limit is refused, and holds back only its own messages', async () => {
  const { app, id } = await launchWithCase();
  let last;
  for (const text of numbered(2, 31)) {
    last = await openPlainCase(app, `Problem ${text}`);
  }
  await app.support.sendMessage(last, 'Waits');
  await app.support.sendMessage(id, 'Passes');
  await app.support.flush();
  expect(shownBy(app).cases[0]).toMatchObject({ id: last, status: 'refused' });
  expect(shownBy(app).thread(last)).toMatchObject([{ pending: true }]);
  expect(shownBy(app).thread(id)).toMatchObject([{ pending: false }]);
  await app.support.remove(last);
  expect(app.support.unsentCount.get()).toBe(0);
});

test('closing sends what is waiting first', async () => {
  const { app, id, desk } = await launchWithCase();
  await app.support.sendMessage(id, 'Solved, thanks');
  await app.support.closeCase(id);
  expect((await world.server.desk('GET', desk)).body).toMatchObject({
    status: 'closed',
    lastSeq: 1,
  });
});

test('the next account sees no case, draft or queue of the last one', async () => {
  const { app, id, contract } = await launchWithCase();
  airplane(true);
  await app.support.sendMessage(id, 'Mine');
  await app.support.drafts.write('reply', 'Half a thought');
  await app.account.signOut();
  airplane(false);
  await signIn(app, (await world.server.addCustomer()).contract);
  await app.support.refresh();
  await app.support.flush();
  expect(shownBy(app).cases).toEqual([]);
  expect(app.support.drafts.read('reply')).toBeUndefined();
  expect(app.support.unsentCount.get()).toBe(1);
  expect(world.memory.storage.get('cases')).not.toContain('since noon');

  await app.account.signOut();
  await signIn(app, contract);
  await expectAllSent(app);
  expect(app.support.drafts.read('reply')).toBe('Half a thought');
});

test('a session that the server ends signs out and keeps the queue', async () => {
  const { app, id } = await launchWithCase();
  airplane(true);
  await app.support.sendMessage(id, 'Keep me');
  const [token] = world.memory.keychain.values();
  const headers = { Authorization: `Bearer ${token}` };
  await world.server.request('POST', '/auth/sign-out', {}, headers);
  airplane(false);
  await eventually(() => expect(app.account.current.get()).toBeNull());
  expect(app.support.outbox.get()).toMatchObject([{ refusal: null }]);
});

test('what cannot be sent or saved is refused at once, and clearing empties the phone', async () => {
  let full = false;
  const { app, id } = await launchWithCase(({ keyValues }) => ({
    keyValues: {
      ...keyValues,
      write: (key, value) =>
        full ? Promise.reject(new Error('Full')) : keyValues.write(key, value),
    },
  }));
  const send = text => app.support.sendMessage(id, text);
  airplane(true);
  await expect(send(' \n')).rejects.toThrow('Write a message.');
  await expect(send('x'.repeat(MESSAGE_MAX + 1))).rejects.toThrow('at most');
  full = true;
  await expect(send('Unsaved')).rejects.toThrow(StorageError);
  full = false;
  for (const text of numbered(1, MAX_UNSENT)) {
    await send(text);
  }
  await expect(send('One more')).rejects.toThrow('already waiting');

  await app.support.clear();
  expect(app.support.unsentCount.get()).toBe(0);
  expect([...world.memory.storage.values()].join()).not.toMatch(/noon|No\. /);
});
