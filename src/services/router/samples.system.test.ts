import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { sendOverNode } from '../../../cli/nodeHttp';
import { systemClock } from '../clock';
import {
  ACCOUNT,
  actionOf,
  atHome,
  launch,
  loggedIn,
  soapReply,
} from './testing/home';
import { childAt, childrenOf, parseXml, textAt } from './xml';

const folder = process.env.ROUTER_SAMPLES;
if (!folder) {
  throw new Error(
    'Set ROUTER_SAMPLES to the folder of captured router descriptions.',
  );
}
const files = readdirSync(folder, { recursive: true });
const sample = path => readFileSync(join(folder, path), 'utf8');
const descriptions = files.filter(
  path => path.endsWith('.xml') && /<root[\s>]/.test(sample(path)),
);

const servers = [];
afterEach(() => servers.splice(0).forEach(server => server.close()));

/** Serves a captured description, and replies by action or `path#action`. */
async function connectToSample(path, replies) {
  const server = createServer(({ method, url, headers }, response) => {
    const action = /#(.*)"/.exec(headers.soapaction)?.[1];
    const body =
      method === 'GET'
        ? url === '/desc.xml' &&
          sample(path).replace(/(<URLBase>)[^<]*/, `$1${origin}`)
        : (replies[`${url}#${action}`] ?? replies[action]);
    response
      .writeHead(body ? 200 : 404, { Connection: 'close' })
      .end(body || '');
  }).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const { access } = await launch((await atHome()).home, {
    clock: systemClock,
    // The captures are of contents; the simulator's tests cover TLS.
    send: request =>
      sendOverNode({ ...request, url: origin + new URL(request.url).pathname }),
  });
  return { access, client: await access.connectTo(`${origin}/desc.xml`) };
}

const repliesOf = outputsByAction =>
  Object.fromEntries(
    Object.entries(outputsByAction).map(([key, outputs]) => [
      key,
      soapReply(key.split('#').pop(), outputs),
    ]),
  );
const captured = name =>
  JSON.parse(sample(`fritzbox-7690-os8.25-replies/${name}.json`)).out;
const miniupnpd = state => ({
  GetCommonLinkProperties: sample(
    `miniupnpd-2.3.1/GetCommonLinkProperties.${state}.xml`,
  ),
  GetStatusInfo: sample(`miniupnpd-2.3.1/GetStatusInfo.${state}.xml`),
});

test('the folder holds descriptions', () => {
  expect(descriptions.length).toBeGreaterThanOrEqual(7);
});

test.each(descriptions)('%s is read, and its line with it', async path => {
  const { client } = await connectToSample(path, {
    ...miniupnpd('up'),
    ...repliesOf({
      'X_AVM-DE_GetDSLInfo': {
        ...captured('DSL-GetInfo'),
        NewLinkStatus: 'Up',
      },
    }),
  });
  const isTr064 = path.endsWith('tr64desc.xml');
  expect(client).toMatchObject({
    configurable: isTr064,
    hasTelephony: isTr064,
  });
  expect(client.identity.model).not.toBe('');
  expect(sample(path)).toContain(`<modelName>${client.identity.model}<`);
  expect(client.identity.firmware).toMatch(
    isTr064 ? /^\d+\.\d\d\.\d\d$/ : /^$/,
  );
  expect(await client.getLineStatus()).toMatchObject(
    isTr064
      ? { link: 'up', noiseMarginDb: 7, downKbps: 274_793 }
      : { link: 'up', session: 'connected', downKbps: 100_000 },
  );
});

test.each([
  [miniupnpd('admin-down'), { link: 'down', session: 'disconnected' }],
  [
    {
      ...miniupnpd('up'),
      GetStatusInfo: sample('other-igd/GetStatusInfo-text-uptime.xml'),
    },
    { link: 'up', session: 'connected', sessionUptimeSeconds: null },
  ],
])('captured IGD replies are read (%#)', async (replies, expected) => {
  const { client } = await connectToSample(
    'miniupnpd-2.3.1/rootDesc-igd2.xml',
    replies,
  );
  expect(await client.getLineStatus()).toMatchObject(expected);
});

test('captured TR-064 replies are read', async () => {
  const { access, client } = await connectToSample(
    'fritzbox-7530-os8.02/tr64desc.xml',
    repliesOf({
      GetSecurityPort: { NewSecurityPort: '49443' },
      'X_AVM-DE_GetCurrentUser': {},
      GetInfo: captured('WLAN3-GetInfo'),
      'X_AVM-DE_GetWLANExtInfo': captured('WLAN3-X_AVM-DE_GetWLANExtInfo'),
      'X_AVM-DE_GetVoIPAccounts': captured('X_AVM-DE_GetVoIPAccounts'),
      'X_AVM-DE_GetVoIPStatus': captured('X_AVM-DE_GetVoIPStatus@1'),
    }),
  );
  await access.logIn(client, 'unused', 'unused');
  expect((await client.getWifiNetworks())[2]).toMatchObject({
    role: 'guest',
    band: null,
    enabled: false,
    secured: true,
    ssidLimits: {
      maxLength: 32,
      allowedCharacters: captured('WLAN3-GetInfo').NewAllowedCharsSSID,
    },
  });
  expect(await client.getPhoneAccounts()).toMatchObject({
    accounts: [{ slot: 1, number: 'phone-1', registration: 'registered' }],
    freeSlots: [0, 2, 3, 4, 5, 6, 7, 8, 9],
  });
  expect(await client.getPhoneRegistration(1)).toBe('registered');
});

/** `type#action` to its input names in order. The newer capture wins. */
function capturedInputs() {
  const inputs = {};
  const add = (type, action, args) => {
    inputs[`${type}#${action}`] = args
      .filter(({ direction }) => direction === 'in')
      .map(({ name }) => name);
  };
  const servicesOf = device => [
    ...device.services,
    ...device.devices.flatMap(servicesOf),
  ];
  const dump = JSON.parse(sample('fritzbox-7590-igd/description.json'));
  for (const { attributes, scpd } of dump.flatMap(({ device }) =>
    servicesOf(device),
  )) {
    const { serviceType, SCPDURL } = attributes;
    scpd.actions.forEach(action =>
      add(serviceType, action.name, action.arguments),
    );
    const newer = join('fritzbox-7530-os8.02', SCPDURL);
    const list = files.includes(newer)
      ? childAt(parseXml(sample(newer), 'scpd'), 'actionList')
      : undefined;
    for (const action of childrenOf(list, 'action')) {
      const args = childrenOf(childAt(action, 'argumentList'), 'argument');
      add(
        serviceType,
        textAt(action, 'name'),
        args.map(arg => ({
          name: textAt(arg, 'name'),
          direction: textAt(arg, 'direction'),
        })),
      );
    }
  }
  return inputs;
}

async function requestsOfEveryMethod(state) {
  const { home, router, device } = await loggedIn({
    ...state,
    wifi: { guest: { beaconType: 'None' } },
  });
  const { access, sent } = await launch(home, {
    memory: device.memory,
    // Without this answer, the phone is looked up by its address as well.
    send: async request => {
      const reply = await device.send(request);
      return actionOf(request) === 'X_AVM-DE_GetWLANConnectionInfo'
        ? { ...reply, status: 404 }
        : reply;
    },
  });
  const client = await access.find();
  await access.logIn(client, router.state.login.password);
  const argumentsByMethod = {
    getLineStatus: [],
    getInfo: [],
    getWifiNetworks: [],
    getWifiPassword: [1],
    getPhoneLink: ['127.0.178.20'],
    getPhoneSignal: [],
    setWifi: [1, { enabled: false }],
    setGuest: [{ enabled: true, ssid: 'Guests', password: 'for-our-guests' }],
    getPhoneAccounts: [],
    writePhone: [0, ACCOUNT],
    getPhoneRegistration: [0],
    getDiallingCodes: [],
    setDiallingCodes: [{ countryCode: '43', areaCode: '1' }],
    reconnect: [],
    restart: [],
    startConfirmation: [],
    getConfirmationState: [],
    stopConfirmation: [],
  };
  const methods = Object.keys(client).filter(
    key => typeof client[key] === 'function',
  );
  expect(Object.keys(argumentsByMethod).sort()).toEqual(methods.sort());
  for (const [method, args] of Object.entries(argumentsByMethod)) {
    router.update({
      secondFactor: {
        mode: /Confirmation/.test(method) ? 'all_writes' : 'off',
      },
    });
    await client[method](...args);
  }
  return sent.filter(actionOf);
}

test('every request matches the captured SCPDs', async () => {
  const inputs = capturedInputs();
  const requests = [
    ...(await requestsOfEveryMethod({ kind: 'dsl' })),
    ...(await requestsOfEveryMethod({ kind: 'cable', oldFirmware: true })),
  ];
  for (const { headers, body } of requests) {
    const key = JSON.parse(headers.SOAPAction);
    const [action] = childAt(parseXml(body, 'Envelope'), 'Body').children;
    expect([key, action.children.map(({ name }) => name)]).toEqual([
      `${key.split('#')[0]}#${action.name}`,
      inputs[key],
    ]);
  }
  expect(new Set(requests.map(actionOf)).size).toBe(32);
});
