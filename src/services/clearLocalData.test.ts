import { accountSchema } from '../../contract/account';
import { clearLocalData } from './clearLocalData';
import { passTestCall, withProvider } from './landline/testing/customer';
import { promotion, publish } from './promotions/testing/publish';
import { readHomeNetworks } from './wifiSettings/networks';

const { arrive, relaunch, server } = withProvider();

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
