import { atHome, callsTo, expectFailure, loggedIn } from '../testing/home';

const writes = router => callsTo(router, /^Set/);

test.each([
  [{ radioCount: 2 }, ['2.4', '5']],
  [{ radioCount: 3 }, ['2.4', '5', '6']],
  [{ oldFirmware: true }, ['2.4', '5']],
])('with %j the guest network is found by its type', async (state, bands) => {
  const { router, client } = await loggedIn(state);
  const networks = await client.getWifiNetworks();
  expect(networks.map(({ role, band }) => band ?? role)).toEqual([
    ...bands,
    'guest',
  ]);
  expect(networks[0].ssidLimits).toMatchObject({ minLength: 1, maxLength: 32 });

  const before = router.state.wifi;
  const [ssid, password] = [' <a>&amp;"\' 007 ', '</NewKeyPassphrase>&#1;'];
  await client.setGuest({ enabled: true, ssid, password });
  expect(router.state.wifi).toMatchObject({
    ...before,
    guest: { enabled: true, ssid, key: password },
  });
  expect(await client.getWifiPassword(bands.length + 1)).toBe(password);
});

test('a password secures an open guest network before it opens', async () => {
  const { router, client } = await loggedIn({
    wifi: { guest: { beaconType: 'None' } },
  });
  expect((await client.getWifiNetworks())[2].secured).toBe(false);
  await client.setGuest({ enabled: true, password: 'for-our-guests' });
  expect(writes(router).map(({ action }) => action)).toEqual([
    'SetSecurityKeys',
    'SetBeaconType',
    'SetEnable',
  ]);
});

test('the last radio stays on, also when two changes race', async () => {
  const { router, client } = await loggedIn({
    wifi: { guest: { enabled: true } },
  });
  const first = client.setWifi(1, { enabled: false });
  await expectFailure(client.setWifi(2, { enabled: false }), 'last_radio');
  await first;
  expect(router.state.wifi).toMatchObject({
    ghz2: { enabled: false },
    ghz5: { enabled: true },
  });
});

test.each([
  { ssid: '' },
  { ssid: 'x'.repeat(33) },
  { ssid: 'Küche', password: 'long-enough' },
  { password: 'abc' },
])('%j is refused before any write', async change => {
  const { router, client } = await loggedIn();
  await expectFailure(client.setWifi(1, change), 'invalid_value');
  expect(writes(router)).toEqual([]);
});

test('a write that the router ignores is not applied', async () => {
  const { client } = await loggedIn({ faults: { ignoreWrites: true } });
  await expectFailure(client.setWifi(1, { ssid: 'New' }), 'not_applied');
  await expectFailure(
    client.setGuest({ password: 'new-password' }),
    'not_applied',
  );
});

test('a lost reply is unconfirmed, and repeating the change settles it', async () => {
  const { router, client } = await loggedIn({
    faults: { loseWriteReplies: true },
  });
  await expectFailure(client.setWifi(1, { ssid: 'New' }), 'unconfirmed');
  await client.setWifi(1, { ssid: 'New' });
  expect(writes(router)).toHaveLength(1);
});

test('a change that drops the phone is unconfirmed until it rejoins', async () => {
  const { home, router, client } = await loggedIn({
    wifi: { ghz2: { enabled: false } },
  });
  const change = { ssid: 'New', password: 'new-password' };
  await expectFailure(client.setWifi(2, change), 'unconfirmed');
  home.phone.update({
    joined: { ssid: router.state.wifi.ghz5.ssid, key: change.password },
  });
  await expectFailure(client.setWifi(2, change), 'unconfirmed');
  home.phone.update({ joined: { ssid: change.ssid, key: change.password } });
  await client.setWifi(2, change);
  expect(writes(router)).toHaveLength(2);
});

test('the router tells which radio the phone uses, without a password', async () => {
  const { access } = await atHome({}, { phone: { signalDbm: -60 } });
  expect(await (await access.find()).getPhoneLink('127.0.178.20')).toEqual({
    instance: 2,
    band: '5',
    signalPercent: 80,
  });
});
