import { isOnAir, isOnline, isRunning, linkStatus } from '.';
import { startWithClient } from './testing/soapClient';

const PHONE = 'X_VoIP:1';
const AUTH = 'X_AVM-DE_Auth:1';
const ADD = 'X_AVM-DE_AddVoIPAccount';
const timings = {
  shutdownMs: 1000,
  restartMs: 60_000,
  syncMs: 30_000,
  radioMs: 10_000,
  reconnectMs: 5000,
  registrationMs: 3000,
};
const account = (index, password = 'right') => ({
  NewVoIPAccountIndex: index,
  NewVoIPRegistrar: 'sip.example',
  NewVoIPNumber: `03012${index}`,
  NewVoIPUsername: 'user1',
  NewVoIPPassword: password,
  NewVoIPOutboundProxy: '',
  NewVoIPSTUNServer: '',
});
const registrar = async ({ password }) => password === 'right';
const statusOf = async (call, NewVoIPAccountIndex) =>
  (await call(PHONE, 'X_AVM-DE_GetVoIPStatus', { NewVoIPAccountIndex })).get(
    'X_AVM-DE_VoIPStatus',
  );

test('a reboot answers briefly, goes silent, returns and syncs later', async () => {
  const { call, post, advance, events } = await startWithClient({ timings });
  const uptime = async () =>
    (await call('DeviceInfo:1', 'GetInfo')).get('UpTime');
  await call('DeviceConfig:1', 'Reboot');
  expect(await uptime()).toBe('259200');
  advance(1000);
  const signal = AbortSignal.timeout(100);
  await expect(
    post('DeviceInfo:1', 'GetSecurityPort', {}, { signal }),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(linkStatus(advance(62_000))).toBe('initializing');
  expect(await uptime()).toBe('2');
  advance(38_000);
  const session = await call('WANPPPConnection:1', 'GetStatusInfo');
  expect(session.get('Uptime')).toBe('10');
  expect(events.map(({ type }) => type)).toEqual([
    'shut_down',
    'restarted',
    'synced',
  ]);
});

test('a reboot can be ignored, but not a pulled plug', async () => {
  const faults = { ignoreReboot: true };
  const { router, call, advance } = await startWithClient({ timings, faults });
  expect((await call('DeviceConfig:1', 'Reboot')).status).toBe(200);
  expect(isRunning(advance(2000))).toBe(true);
  router.powerCycle();
  expect(isRunning(router.state)).toBe(false);
});

test('a reconnect gives 707, and a listener can cure the session', async () => {
  const session = { status: 'Disconnected' };
  const { router, call, advance } = await startWithClient({ timings, session });
  router.onChange(({ type }) => {
    if (type === 'reconnected') {
      router.update({ session: { status: 'Connected' } });
    }
  });
  const idle = await call('WANIPConnection:1', 'GetStatusInfo');
  expect(idle.get('ConnectionStatus')).toBe('Unconfigured');
  const order = await call('WANPPPConnection:1', 'ForceTermination');
  expect(order.fault).toBe('707');
  expect(isOnline(advance(4999))).toBe(false);
  expect(isOnline(advance(1))).toBe(true);
});

test('a listener may answer every change with the same update', async () => {
  const { router } = await startWithClient();
  router.onChange(() => router.update({ noiseMarginDb: 1 }));
  router.update({ link: 'down' });
  expect(router.state.noiseMarginDb).toBe(1);
});

test('the guest network is last, and only one radio knows the phone', async () => {
  const association = { instance: 2, address: '127.0.0.1', signalPercent: 55 };
  const { call, post, advance, events } = await startWithClient({
    timings,
    radioCount: 3,
    association,
  });
  const typeOf = async n =>
    (await call(`WLANConfiguration:${n}`, 'X_AVM-DE_GetWLANExtInfo')).get(
      'X_AVM-DE_APType',
    );
  const signalOn = n =>
    post(`WLANConfiguration:${n}`, 'X_AVM-DE_GetWLANConnectionInfo');
  expect([await typeOf(3), await typeOf(4)]).toEqual(['normal', 'guest']);
  expect((await signalOn(1)).fault).toBe('714');
  expect((await signalOn(2)).get('X_AVM-DE_SignalStrength')).toBe('55');

  await call('WLANConfiguration:2', 'SetSSID', { NewSSID: 'New name' });
  expect(isOnAir(advance(9999), 'ghz5')).toBe(false);
  expect(isOnAir(advance(1), 'ghz5')).toBe(true);
  expect(events).toEqual([
    { type: 'wifi_changed', instance: 2 },
    { type: 'radio_up', instance: 2 },
  ]);
});

test('writes can lose their reply, be ignored or be refused', async () => {
  const { router, call } = await startWithClient();
  router.update({ faults: { ignoreWrites: true } });
  expect((await call(PHONE, ADD, account(0))).status).toBe(200);
  router.update({ faults: { ignoreWrites: false, refusePhoneWrites: true } });
  expect((await call(PHONE, ADD, account(0))).fault).toBe('606');
  expect(router.state.phone.accounts).toEqual([]);
  router.update({
    faults: { refusePhoneWrites: false, loseWriteReplies: true },
  });
  await expect(call(PHONE, ADD, account(0))).rejects.toThrow('fetch failed');
  expect(router.state.phone.accounts).toHaveLength(1);
});

test('accounts have gaps, are overwritten, and register only while online', async () => {
  const { router, call, advance } = await startWithClient(
    { timings },
    registrar,
  );
  expect((await call(PHONE, ADD, account(10))).fault).toBe('501');
  await call(PHONE, ADD, account(3, 'wrong'));
  advance(3000);
  expect(await statusOf(call, 3)).toBe('not registered');
  await call(PHONE, ADD, account(3));
  expect(await statusOf(call, 3)).toBe('not registered');
  advance(3000);
  const list = await call(PHONE, 'X_AVM-DE_GetVoIPAccounts');
  expect(list.xml.match(/(?<=VoIPStatus&gt;)\d/g).join('')).toBe('0002000000');

  router.update({ link: 'down' });
  advance(3000);
  expect(await statusOf(call, 3)).toBe('not registered');
  router.update({ link: 'up' });
  const { session } = advance(3000);
  expect(await statusOf(call, 3)).toBe('registered');
  expect(router.state.phone.registrations[3].registeredAt).toBe(
    session.since + 3000,
  );
  router.factoryReset();
  expect(router.state.phone.accounts).toEqual([]);
});

test("the registrar's late answer about replaced settings is ignored", async () => {
  const answers = [];
  const { call } = await startWithClient(
    {},
    () => new Promise(resolve => answers.push(resolve)),
  );
  await call(PHONE, ADD, account(0));
  await call(PHONE, ADD, account(0, 'wrong'));
  answers[0](true);
  expect(await statusOf(call, 0)).toBe('not registered');
});

test('the second factor needs the button and the token', async () => {
  const secondFactor = { mode: 'phone_writes' };
  const { router, call, advance } = await startWithClient({ secondFactor });
  const start = () => call(AUTH, 'SetConfig', { NewAction: 'start' });
  const stateOf = async token =>
    (await call(AUTH, 'GetState', {}, token)).get('State');
  const rename = () => call('WLANConfiguration:1', 'SetSSID', { NewSSID: 'a' });
  expect((await rename()).status).toBe(200);
  expect((await call(PHONE, ADD, account(0))).fault).toBe('866');

  const expiring = await start();
  expect(expiring.get('Methods')).toBe('button,dtmf;*14048');
  expect((await start()).fault).toBe('868');
  advance(120_000);
  router.pressButton();
  expect(await stateOf(expiring.get('Token'))).toBe('stopped');

  const token = (await start()).get('Token');
  expect(await stateOf(token)).toBe('waitingforauth');
  router.pressButton();
  expect(await stateOf(token)).toBe('authenticated');
  expect((await call(PHONE, ADD, account(0))).fault).toBe('866');
  expect((await call(PHONE, ADD, account(0), token)).status).toBe(200);

  router.update({ secondFactor: { mode: 'all_writes' } });
  expect((await rename()).fault).toBe('866');
  router.update({ secondFactor: { obstacle: 'blocked' } });
  expect((await start()).fault).toBe('867');
});
