import { accountSchema } from '../../contract/account';
import { clearLocalData, signOut } from './clearLocalData';
import { passTestCall, withProvider } from './landline/testing/customer';
import { promotion, publish } from './promotions/testing/publish';
import { readHomeNetworks } from './wifiSettings/networks';

const { arrive, arriveActive, relaunch, server } = withProvider();

const KEPT = ['installed', 'account', 'postcode', 'theme', 'welcomeSeen'];

const holdsSomething = value =>
  typeof value === 'object' && value !== null
    ? Object.values(value).some(holdsSomething)
    : Boolean(value);

/** The keys in storage, beyond the sign-in and settings, that hold anything. */
const filledKeys = ({ memory }) =>
  [...memory.storage]
    .filter(([key]) => !KEPT.includes(key))
    .filter(
      ([key, text]) =>
        key.startsWith('damaged/') || holdsSomething(JSON.parse(text).data),
    )
    .map(([key]) => key);

async function useEverything() {
  const app = await arrive({ stubborn: true, lineMbps: 10 });
  const { home, router, measurements, support } = app;
  const client = await router.find();
  await app.theme.set('dark');
  await app.sendCode();
  await passTestCall(app.landline);

  await publish(server(), promotion('fibre'));
  await app.promotions.refresh();
  await app.help.refresh();

  const sessionId = await measurements.create('Flat');
  const roomId = await measurements.addRoom(sessionId, 'Kitchen');
  await measurements.measure(sessionId, roomId);

  const guests = { ssid: 'Visitors', password: 'for-visitors', timer: 'day' };
  await app.shares.start(client, guests);

  await home.setFaults(['no_session']);
  await app.analysis.run();
  await app.fixes.apply('reconnect', { client, onProgress() {} });
  await app.analysis.confirmHomeWifi();

  const [run] = app.analysis.history.get();
  const form = { topic: 'Internet', description: 'Nothing works at all.' };
  await support.openCase({ ...form, callbackPhone: null }, { run, notes: [] });
  await support.drafts.write('new', 'Half a sentence');

  const [network] = await readHomeNetworks(client);
  await app.wifiSettings.save(client, network, {
    ssid: network.ssid,
    password: 'a-new-password',
    radiosOn: network.radios.map(radio => radio.instance),
  });
  return app;
}

test('clearing leaves only the sign-in and the theme', async () => {
  const app = await useEverything();
  const account = app.account.current.get();
  expect(filledKeys(app)).toEqual(
    expect.arrayContaining([
      ...['analyses', 'failedFixes', 'help', 'homeWifi', 'landline'],
      ...['measurementSessions', 'promotions', 'router', 'shares'],
      ...['supportDrafts', 'outbox'],
    ]),
  );
  expect([...app.memory.keychain.values()].join()).toMatch(
    /for-visitors.*a-new-password/,
  );

  await clearLocalData(app);
  expect(filledKeys(app)).toEqual([]);
  expect([...app.memory.keychain.keys()]).toEqual([`session.${account.id}`]);
  expect(app.router.saved.get()).toBeNull();
  expect(app.analysis.history.get()).toEqual([]);
  expect(app.wifiSettings.change.get()).toBeNull();
  expect(app.support.unsentCount.get()).toBe(0);

  const restarted = await relaunch(app);
  expect(restarted.theme.get()).toBe('dark');
  expect(restarted.analysis.postcode.get()).toBe(app.contract.postcode);
  expect(
    await restarted.account.call({ path: '/account', reply: accountSchema }),
  ).toEqual(account);
}, 60_000);

test('damaged data goes too, with the passwords that it named', async () => {
  const before = await arrive();
  const { storage, keychain } = before.memory;
  storage.set('router', storage.get('router').slice(0, -5));
  storage.set('measurementSessions', '{"format":1,"data":"Kitchen');

  const app = await relaunch(before);
  await clearLocalData(app);
  expect(filledKeys(app)).toEqual([]);
  expect([...keychain.keys()]).toEqual([expect.stringMatching(/^session\./)]);
  expect(app.storage.damagedKeys.get()).toEqual([]);
});

test('the session token is in the keychain at every moment of clearing', async () => {
  const before = await arrive();
  const { keychain } = before.memory;
  const name = `session.${before.account.current.get().id}`;
  const [removed, emptied] = ['delete', 'clear'].map(method =>
    jest.spyOn(keychain, method),
  );
  await clearLocalData(before);
  expect([...keychain.keys()]).toEqual([name]);
  expect(removed).not.toHaveBeenCalledWith(name);
  expect(emptied).not.toHaveBeenCalled();
});

test('a session that was left offline is still revoked after clearing', async () => {
  const app = await arrive();
  const token = await app.account.readToken(app.account.current.get().id);
  app.home.phone.update({ airplaneMode: true });
  await signOut(app);
  await expect(app.account.refresh()).rejects.toThrow();
  await clearLocalData(app);
  app.home.phone.update({ airplaneMode: false });
  await app.account.refresh();
  const reply = await server().request('GET', '/account', undefined, {
    Authorization: `Bearer ${token}`,
  });
  expect(reply.status).toBe(401);
  expect(app.memory.keychain.size).toBe(0);
});

test('signing out leaves nothing of the account or its landline', async () => {
  const app = await arriveActive();
  const { email, customer_number, phone_number, sip_user } = app.contract;
  const onPhone = () =>
    JSON.stringify([...app.memory.storage, ...app.memory.keychain]);
  expect(onPhone()).toContain(sip_user);
  await signOut(app);
  for (const value of [email, customer_number, phone_number, sip_user]) {
    expect(onPhone()).not.toContain(value);
  }
});
