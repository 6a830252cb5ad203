import {
  atHome,
  expectFailure,
  launch,
  launchAltered,
  loggedIn,
} from './testing/home';

const OTHER_SERIAL = '02005E1000FF';
const unanswered = home =>
  home.requests.filter(({ outcome }) => outcome === 'timeout');

test('the first router is found over WiFi without waiting, and saved', async () => {
  const { home, access, discover, sent } = await atHome();
  expect(await discover()).toMatchObject({
    client: { configurable: true, hasTelephony: true },
    isOther: false,
    probablyDenied: false,
  });
  expect(access.saved.get()).toMatchObject({
    serial: home.router.state.serial,
    host: home.routerAddress,
    firmware: '100.08.02',
    adminPasswordRef: null,
  });
  expect(unanswered(home)).toEqual([]);
  expect(new Set(sent.map(({ via }) => via))).toEqual(new Set(['wifi']));
});

test('a router that moved is found by its announcement, and its host kept fresh', async () => {
  const { home, access, discover } = await loggedIn();
  const before = access.saved.get();
  home.setSwitches({ mdnsOnly: true });
  const { client, isOther } = await discover();
  expect(isOther).toBe(false);
  expect(access.saved.get().host).toBe(home.routerAddress);
  expect(access.saved.get().host).not.toBe(before.host);
  expect(access.saved.get().lastSeenAt > before.lastSeenAt).toBe(true);
  expect(await access.hasPassword(client)).toBe(true);

  home.setSwitches({ mdnsOnly: false });
  await discover();
  expect(access.saved.get().host).toBe(before.host);
  expect(unanswered(home)).toEqual([]);
});

test('with TR-064 switched off it is still the same router', async () => {
  const { router, access, discover } = await loggedIn();
  router.update({ tr064Enabled: false });
  const { client, isOther } = await discover();
  expect([client.configurable, isOther]).toEqual([false, false]);
  expect(access.saved.get().firmware).toBe('100.08.02');
  await expectFailure(client.restart(), 'unsupported');
  await expectFailure(access.logIn(client, 'anything'), 'unsupported');
});

test.each([
  ['/tr64desc.xml', false],
  ['/igddesc.xml', true],
])('a hanging %s does not hide the router', async (path, configurable) => {
  const { home } = await atHome();
  const { access } = await launchAltered(home, { [path]: 'hang' });
  const client = await access.find();
  expect(client.configurable).toBe(configurable);
  expect((await client.getLineStatus()).link).toBe('up');
});

test('a repeater is not taken for the router', async () => {
  const { home } = await atHome({ igdEnabled: false });
  const { discover } = await launchAltered(home, {
    '/tr64desc.xml': body => body.replaceAll(':service:WAN', ':service:LAN'),
  });
  expect((await discover()).client).toBeNull();
});

test('another router gets no password until it is adopted and logged in to', async () => {
  const { router, access, discover, device, sent } = await loggedIn();
  const savedId = access.saved.get().id;
  router.update({ serial: OTHER_SERIAL });
  const { client, isOther } = await discover();
  expect([isOther, access.saved.get().id]).toEqual([true, savedId]);
  sent.length = 0;
  await expectFailure(client.getInfo(), 'password_needed');
  expect(sent).toEqual([]);

  await access.adopt(client);
  expect(access.saved.get().serial).toBe(OTHER_SERIAL);
  expect(device.memory.keychain.size).toBe(0);
});

test('forgetting removes the router and its password', async () => {
  const { access, client, device } = await loggedIn();
  await access.forget();
  expect([access.saved.get(), device.memory.keychain.size]).toEqual([null, 0]);
  await expectFailure(client.getInfo(), 'password_needed');
});

test('a silent network is told from a denied one', async () => {
  const { home, access, discover } = await atHome(
    {},
    { phone: { platform: 'ios' } },
  );
  await home.setFaults(['router_not_found']);
  expect(await discover()).toEqual({
    client: null,
    isOther: false,
    probablyDenied: false,
  });
  await expectFailure(access.find(), 'unreachable');
  await home.setFaults(['permission_denied']);
  expect((await discover()).probablyDenied).toBe(true);
  await home.setFaults(['no_wifi']);
  await expectFailure(access.find(), 'unreachable');
});

test('cancelling ends the search and all its requests', async () => {
  const { home, discover, sent } = await atHome();
  await home.setFaults(['router_not_found']);
  const cancel = new AbortController();
  const search = discover(cancel.signal);
  await home.clock.sleep(200);
  cancel.abort();
  expect(await search).toMatchObject({ client: null, probablyDenied: false });
  expect(new Set(sent.map(({ signal }) => signal.aborted))).toEqual(
    new Set([true]),
  );
});

test('a full disk does not hide the router', async () => {
  const { home, device } = await atHome();
  const { discover } = await launch(home, {
    memory: device.memory,
    keyValues: {
      ...device.keyValues,
      write: () => Promise.reject(new Error('full')),
    },
  });
  expect((await discover()).client).not.toBeNull();
});

test.each([
  '127.0.178.77',
  ' HTTP://127.0.178.77/ ',
  '127. 0. 178. 77:49000',
  '127,0,178,77:80',
  'http://127.0.178.77:49000/igddesc.xml',
])('the typed address "%s" is found and saved', async typed => {
  const { access } = await atHome({}, { mdnsOnly: true });
  expect((await access.findAt(typed)).configurable).toBe(true);
  expect(access.saved.get().host).toBe('127.0.178.77');
});

test('an address outside the home is refused before anything is sent', async () => {
  const { access, sent } = await atHome();
  await expectFailure(access.findAt('router.example'), 'invalid_address');
  await expectFailure(
    access.connectTo('http://192.0.2.1/rootDesc.xml'),
    'invalid_address',
  );
  expect(sent).toEqual([]);
});

test.each([
  ['hang', 'timeout'],
  ['drop', 'unreachable'],
  ['html', 'bad_reply'],
  ['broken_xml', 'bad_reply'],
  ['wrong_shape', 'bad_reply'],
  ['oversized', 'bad_reply'],
])('a router that answers with %s gives %s', async (how, kind) => {
  const { router, access, client, discover } = await loggedIn();
  router.update({ faults: { soap: how, description: how } });
  await Promise.all([
    expectFailure(client.getLineStatus(), kind),
    expectFailure(client.getInfo(), kind),
    expectFailure(access.connectTo(client.identity.descriptionUrl), kind),
    expect(discover()).resolves.toMatchObject({
      client: null,
      probablyDenied: false,
    }),
  ]);
  expect(await access.hasPassword(client)).toBe(true);
});
