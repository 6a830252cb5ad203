import { atHome, expectFailure, launch, loggedIn } from './testing/home';
import { loginHeader } from './tr064/headers';

const PASSWORD = 'maple1234';
const refusals = router =>
  router.calls.filter(({ login }) => login === 'refused');

async function paused() {
  const setting = await atHome();
  const { access } = setting;
  const client = await access.find();
  await expectFailure(access.logIn(client, 'one'), 'wrong_password', {
    triesLeft: 2,
  });
  await expectFailure(access.logIn(client, 'two'), 'wrong_password', {
    triesLeft: 1,
  });
  await expectFailure(access.logIn(client, 'three'), 'login_paused', {
    pausedUntil: expect.any(Number),
  });
  return { ...setting, client };
}

test('the proof matches the published test vector', () => {
  const header = loginHeader(
    { user: 'admin', password: 'gurkensalat' },
    { nonce: 'F758BE72FB999CEA', realm: 'F!Box SOAP-Auth' },
  );
  expect(header).toContain('<Auth>b4f67585f22b0af7c4615db5a18faa14</Auth>');
});

test('the password stays in the keychain, and logins use TLS only', async () => {
  const password = 'Grüße <&> 1';
  const { home, device, sent } = await loggedIn({ login: { password } });
  const again = await launch(home, { memory: device.memory });
  expect(
    (await (await again.access.find()).getInfo()).uptimeSeconds,
  ).toBeGreaterThan(0);
  expect([...device.memory.keychain.values()]).toEqual([password]);
  expect(JSON.stringify([sent, [...device.memory.storage]])).not.toContain(
    'Grüße',
  );
  const logins = sent.filter(({ body }) => body?.includes('<UserID>'));
  expect(new Set(logins.map(({ url }) => new URL(url).protocol))).toEqual(
    new Set(['https:']),
  );
});

test('a dead TLS port is not replaced by plain HTTP, nor counted as a wrong try', async () => {
  const { home, router } = await atHome();
  const { access } = await launch(home, {
    send: async request =>
      request.selfSigned
        ? { failure: 'unreachable' }
        : home.phone.ports.send(request),
  });
  const client = await access.find();
  for (let tries = 0; tries < 4; tries++) {
    await expectFailure(access.logIn(client, PASSWORD), 'unreachable');
  }
  expect(router.calls.filter(({ login }) => login !== 'none')).toEqual([]);
});

test.each([
  [{ users: ['anna', 'box1'], lastUser: 'box1' }, 'box1'],
  [{ users: ['anna'], lastUser: null }, 'anna'],
  [{ users: [], lastUser: null }, 'dslf-config'],
])('the user name is found among %j', async (login, adminUser) => {
  const { access } = await loggedIn({ login });
  expect(access.saved.get().adminUser).toBe(adminUser);
});

test('with several users and no hint, the customer is asked', async () => {
  const users = ['anna', 'ben'];
  const { access } = await atHome({ login: { users, lastUser: null } });
  const client = await access.find();
  await expectFailure(access.logIn(client, PASSWORD), 'user_needed', {
    userNames: users,
  });
  await access.logIn(client, PASSWORD, 'ben');
  expect(await access.hasPassword(client)).toBe(true);
});

test('three wrong passwords pause logins for 60 s, across a restart', async () => {
  const { home, router, device } = await paused();
  const { access } = await launch(home, { memory: device.memory });
  const client = await access.find();
  await expectFailure(access.logIn(client, PASSWORD), 'login_paused', {
    pausedUntil: access.pausedUntil.get(),
  });
  expect(refusals(router)).toHaveLength(3);
  home.clock.advance(60_000);
  await access.logIn(client, PASSWORD);
  await expectFailure(access.logIn(client, 'wrong'), 'wrong_password', {
    triesLeft: 2,
  });
  expect(await client.getInfo()).toMatchObject({ firmware: '100.08.02' });
});

test('a clock set back neither ends nor stretches the pause', async () => {
  const { home, device } = await paused();
  const clock = { ...home.clock, now: () => home.clock.now() - 86_400_000 };
  const { access } = await launch(home, { memory: device.memory, clock });
  const client = await access.find();
  await expectFailure(access.logIn(client, PASSWORD), 'login_paused');
  home.clock.advance(60_000);
  await expect(access.logIn(client, PASSWORD)).resolves.toBeUndefined();
});

test('subscribers hear when the pause ends', async () => {
  const { access } = await paused();
  expect(access.pausedUntil.get()).not.toBeNull();
  let unsubscribe;
  await new Promise(resolve => {
    unsubscribe = access.pausedUntil.subscribe(
      () => access.pausedUntil.get() ?? resolve(),
    );
  });
  unsubscribe();
  expect(access.pausedUntil.get()).toBeNull();
});

test('simultaneous guesses cannot pass the limit', async () => {
  const { router, access } = await atHome();
  const client = await access.find();
  await Promise.allSettled(
    [...'abcdef'].map(guess => access.logIn(client, guess)),
  );
  expect(refusals(router)).toHaveLength(3);
});

test('a saved password that stops working is tried once', async () => {
  const { home, router, access, client } = await loggedIn();
  home.clock.advance(60_000);
  router.update({ login: { password: 'changed' } });
  const other = await access.find();
  await Promise.all(
    [client.getInfo(), other.getInfo(), client.getWifiNetworks()].map(call =>
      expectFailure(call, 'password_needed'),
    ),
  );
  expect(refusals(router)).toHaveLength(1);
  expect(await access.hasPassword(client)).toBe(false);
  await access.logIn(client, 'changed');
  expect(await other.getInfo()).toMatchObject({ firmware: '100.08.02' });
});

test('a throttling router is busy, and the password is kept', async () => {
  const { router, access, client } = await loggedIn();
  router.update({ faults: { loginThrottled: true } });
  await expectFailure(client.getInfo(), 'busy');
  expect(await access.hasPassword(client)).toBe(true);
});
