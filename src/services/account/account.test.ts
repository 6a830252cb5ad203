import { accountSchema } from '../../../contract/account';
import { startWorld } from '../../../testing/world';
import { provider } from '../../config/provider';
import { createServices } from '..';
import { needsSignIn } from './tokens';

let world;
beforeAll(async () => {
  world = await startWorld();
});
beforeEach(() => world.reset());
afterAll(() => world.close());

const READ = { path: '/account', reply: accountSchema };
const secrets = () => [...world.memory.keychain.values()];
const bearer = token => ({ Authorization: `Bearer ${token}` });
const statusWith = async token =>
  (await world.server.request('GET', '/account', undefined, bearer(token)))
    .status;

/** `around(request, send)` stands between the app and the network. */
async function launch(around = (request, send) => send(request)) {
  const { device } = await world.launchApp();
  const send = request => around(request, device.send);
  return createServices({ ...device, send }, provider);
}

async function signIn({ account }, { email }) {
  await account.requestCode(email);
  return account.verifyCode(email, world.server.mailedCode(email));
}

async function launchLinked(around?) {
  const app = await launch(around);
  const contract = await world.server.addContract();
  await signIn(app, contract);
  await app.account.linkCustomerNumber(contract.customer_number);
  return { ...app, contract, token: secrets()[0] };
}

function deferred() {
  let resolve;
  const promise = new Promise(done => (resolve = done));
  return { promise, resolve };
}

/** Keeps back the reply to the next read of the account. */
function holdReply() {
  const arrived = deferred();
  const released = deferred();
  let armed = false;
  return {
    arm: () => (armed = true),
    arrived: arrived.promise,
    release: released.resolve,
    async around(request, send) {
      const held = armed && request.url.endsWith('/account');
      armed &&= !held;
      const result = await send(request);
      if (held) {
        arrived.resolve();
        await released.promise;
      }
      return result;
    },
  };
}

test('the account and postcode survive a restart, with the token only in the keychain', async () => {
  const { contract, token } = await launchLinked();
  const { account, analysis } = await launch();
  expect(account.current.get()).toMatchObject({
    email: contract.email,
    customerNumber: contract.customer_number,
  });
  expect(analysis.postcode.get()).toBe(contract.postcode);
  expect(await account.call(READ)).toEqual(account.current.get());
  expect([...world.memory.storage.values()].join()).not.toContain(token);
});

test('a used code is not lost when the account cannot be read', async () => {
  let cut = true;
  const app = await launch((request, send) =>
    cut && request.url.endsWith('/account')
      ? { failure: 'timeout' }
      : send(request),
  );
  const { email } = await world.server.addContract();
  await expect(signIn(app, { email })).rejects.toMatchObject({
    kind: 'timeout',
  });
  expect(app.account.current.get()).toBeNull();
  cut = false;
  await app.account.verifyCode(email, world.server.mailedCode(email));
  expect(app.account.current.get().email).toBe(email);
});

test('a used code is not lost with the reply to it', async () => {
  let cut = true;
  const app = await launch(async (request, send) => {
    const result = await send(request);
    return cut && request.url.endsWith('/verify')
      ? { failure: 'timeout' }
      : result;
  });
  const { email } = await world.server.addContract();
  await expect(signIn(app, { email })).rejects.toMatchObject({
    kind: 'timeout',
  });
  cut = false;
  await app.account.verifyCode(email, world.server.mailedCode(email));
  expect(app.account.current.get().email).toBe(email);
});

test('refresh picks up a link that support undid', async () => {
  const { account, analysis, contract } = await launchLinked();
  const path = `/desk/contracts/${contract.customer_number}/link`;
  await world.server.desk('DELETE', path);
  await account.refresh();
  expect(account.current.get().customerNumber).toBeNull();
  expect(analysis.postcode.get()).toBeNull();
});

test('a postcode that the customer typed outlasts an unlinked account', async () => {
  const app = await launch();
  await app.analysis.postcode.set('10115');
  await signIn(app, { email: 'unlinked@example.com' });
  await app.account.signOut();
  expect(app.analysis.postcode.get()).toBe('10115');
});

test('a link made on another phone is picked up when linking is refused', async () => {
  const app = await launch();
  const { email, customer_number } = await world.server.addContract();
  await signIn(app, { email });
  const { request } = await world.server.signIn(email);
  await request('POST', '/account/customer-number', {
    customerNumber: customer_number,
  });
  await expect(app.account.linkCustomerNumber('OTHER1')).rejects.toMatchObject({
    refusal: { code: 'already_linked' },
  });
  expect(app.account.current.get().customerNumber).toBe(customer_number);
});

test('signing out offline is revoked at the next contact, after a restart too', async () => {
  const { account, token } = await launchLinked();
  world.home.phone.update({ airplaneMode: true });
  await account.signOut();
  expect(account.current.get()).toBeNull();
  await expect(account.refresh()).rejects.toMatchObject({ retryable: true });
  expect(await statusWith(token)).toBe(200);

  world.home.phone.update({ airplaneMode: false });
  await (await launch()).account.refresh();
  expect(await statusWith(token)).toBe(401);
  expect(secrets()).toEqual([]);
});

test.each([
  [
    'the server has revoked it',
    token => world.server.request('POST', '/auth/sign-out', {}, bearer(token)),
  ],
  ['the keychain has lost it', () => world.memory.keychain.clear()],
])('the session ends with a notice when %s', async (_name, spoil) => {
  const { account, token } = await launchLinked();
  await spoil(token);
  expect(needsSignIn(await account.call(READ).catch(e => e))).toBe(true);
  expect(account.current.get()).toBeNull();
  expect(account.sessionEnded.get()).toBe(true);
  expect(secrets()).toEqual([]);
});

test.each([
  { failure: 'timeout' },
  { status: 503, headers: {}, body: '' },
  { status: 401, headers: {}, body: '<html>Log in to this WiFi</html>' },
  { status: 401, headers: {}, body: '{"code":"proxy","message":"Log in"}' },
])('%j signs nobody out', async result => {
  await launchLinked();
  const { account } = await launch(() => result);
  await expect(account.refresh()).rejects.toThrow();
  expect(account.current.get()).not.toBeNull();
  expect(account.sessionEnded.get()).toBe(false);
});

test('nothing is sent for an account that is not the one signed in', async () => {
  const app = await launchLinked();
  const accountId = app.account.current.get().id;
  await app.account.signOut();
  await signIn(app, await world.server.addContract());
  await app.account.refresh();
  const sent = world.home.requests.length;
  const error = await app.account.call({ ...READ, accountId }).catch(e => e);
  expect(needsSignIn(error)).toBe(true);
  expect(world.home.requests).toHaveLength(sent);
  expect(app.account.current.get()).not.toBeNull();
});

describe('a late reply', () => {
  async function overtake(reply, { account }, meanwhile) {
    reply.arm();
    const refreshing = account.refresh().catch(() => undefined);
    await reply.arrived;
    await meanwhile();
    reply.release();
    await refreshing;
    return account.current.get();
  }

  test('does not undo a link', async () => {
    const reply = holdReply();
    const app = await launch(reply.around);
    const contract = await world.server.addContract();
    await signIn(app, contract);
    const link = () => app.account.linkCustomerNumber(contract.customer_number);
    expect((await overtake(reply, app, link)).customerNumber).not.toBeNull();
  });

  test('does not undo a sign-out', async () => {
    const reply = holdReply();
    const app = await launchLinked(reply.around);
    expect(await overtake(reply, app, app.account.signOut)).toBeNull();
  });

  test('does not end a newer session', async () => {
    const reply = holdReply();
    const app = await launchLinked(reply.around);
    await world.server.request('POST', '/auth/sign-out', {}, bearer(app.token));
    const signInAgain = async () => {
      await app.account.signOut();
      await signIn(app, app.contract);
    };
    expect(await overtake(reply, app, signInAgain)).not.toBeNull();
  });
});
