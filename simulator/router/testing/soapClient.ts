import { createHash } from 'node:crypto';
import { startRouter, instantTimings } from '..';

const running = [];
afterEach(() => Promise.all(running.splice(0).map(router => router.close())));

export const md5 = (...parts) =>
  createHash('md5').update(parts.join(':')).digest('hex');

export const field = (xml, name) =>
  new RegExp(`<${name}>([^<]*)</${name}>`).exec(xml)?.[1];

export const loginHeader = (name, fields) =>
  `<h:${name} xmlns:h="http://soap-authentication.org/digest/2001/10/" s:mustUnderstand="1">${elements(fields)}</h:${name}>`;

const elements = fields =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

const paths = {
  'DeviceInfo:1': 'deviceinfo',
  'DeviceConfig:1': 'deviceconfig',
  'WANDSLInterfaceConfig:1': 'wandslifconfig1',
  'WANPPPConnection:1': 'wanpppconn1',
  'WANIPConnection:1': 'wanipconnection1',
  'WLANConfiguration:1': 'wlanconfig1',
  'WLANConfiguration:2': 'wlanconfig2',
  'WLANConfiguration:3': 'wlanconfig3',
  'WLANConfiguration:4': 'wlanconfig4',
  'X_VoIP:1': 'x_voip',
  'X_AVM-DE_Auth:1': 'x_auth',
};

/** A router on a fake clock, and a bare SOAP client for it. Closed after each test. */
export async function startWithClient(state = {}, register = undefined) {
  let now = 1_800_000_000_000;
  const router = await startRouter({
    state: { timings: instantTimings, ...state },
    now: () => now,
    register,
  });
  running.push(router);
  const events = [];
  router.onChange(event => event.type !== 'changed' && events.push(event));

  async function post(service, action, args = {}, options = {}) {
    const {
      type = `urn:dslforum-org:service:${service}`,
      path = `/upnp/control/${paths[service]}`,
      element = `<u:${action} xmlns:u="${type}">${elements(args)}</u:${action}>`,
      header = '',
      headers = {},
      signal,
    } = options;
    const response = await fetch(`http://127.0.0.1:${router.port}${path}`, {
      method: 'POST',
      signal,
      headers: {
        'Content-Type': 'text/xml; charset="utf-8"',
        SOAPAction: `"${type}#${action}"`,
        ...headers,
      },
      body: `<?xml version="1.0"?><s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Header>${header}</s:Header><s:Body>${element}</s:Body></s:Envelope>`,
    });
    const xml = await response.text();
    return {
      status: response.status,
      challenge: response.headers.get('www-authenticate'),
      xml,
      fault: field(xml, 'errorCode'),
      get: name => field(xml, `New${name}`),
    };
  }

  async function clientAuth(password = router.state.login.password) {
    const UserID = router.state.login.lastUser;
    const header = loginHeader('InitChallenge', { UserID });
    const { xml } = await post('DeviceInfo:1', 'GetInfo', {}, { header });
    const [Nonce, Realm] = [field(xml, 'Nonce'), field(xml, 'Realm')];
    const Auth = md5(md5(UserID, Realm, password), Nonce);
    return loginHeader('ClientAuth', { Nonce, Auth, UserID, Realm });
  }

  async function call(service, action, args = {}, token = undefined) {
    const tokenHeader = token
      ? `<avm:token xmlns:avm="avm.de" s:mustUnderstand="1">${token}</avm:token>`
      : '';
    const header = (await clientAuth()) + tokenHeader;
    return post(service, action, args, { header });
  }

  return {
    router,
    events,
    post,
    call,
    clientAuth,
    get: path => fetch(`http://127.0.0.1:${router.port}${path}`),
    advance(ms) {
      now += ms;
      return router.state;
    },
  };
}
