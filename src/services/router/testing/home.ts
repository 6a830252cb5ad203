import { createSimulatedDevice } from '../../../../simulator/device';
import { startHome } from '../../../../simulator/home';
import { instantTimings } from '../../../../simulator/router';
import { createFakeClock } from '../../../../testing/fakeClock';
import { provider } from '../../../config/provider';
import { openStorage } from '../../storage/storage';
import { createRouterAccess } from '../access';

const homes = [];
afterEach(() => Promise.all(homes.splice(0).map(home => home.close())));

/** Starts the app on the home's phone; with `memory`, starts it again. */
export async function launch(home, { memory, ...overrides } = {}) {
  const phone = { ...createSimulatedDevice(home, { memory }), ...overrides };
  const sent = [];
  const device = {
    ...phone,
    send(request) {
      sent.push(request);
      return phone.send(request);
    },
  };
  const access = createRouterAccess(device, await openStorage(device));
  const discover = async signal =>
    access.discover((await device.network.read()).wifi, signal);
  return { device, access, sent, discover };
}

export async function atHome(router = {}, options = {}) {
  const home = await startHome({
    // No test here reaches the provider's server.
    serverUrl: 'http://127.0.0.1:1',
    desk: async () => undefined,
    provider,
    clock: createFakeClock(),
    router: { timings: instantTimings, ...router },
    ...options,
  });
  homes.push(home);
  return { home, router: home.router, ...(await launch(home)) };
}

export async function loggedIn(router, options) {
  const setting = await atHome(router, options);
  const client = await setting.access.find();
  await setting.access.logIn(client, setting.router.state.login.password);
  return { ...setting, client };
}

export const expectFailure = (promise, kind, details = {}) =>
  expect(promise).rejects.toMatchObject({ kind, details });

export const callsTo = (router, pattern) =>
  router.calls.filter(
    call => pattern.test(call.action) && call.result !== 'challenged',
  );

export const soapReply = (action, outputs) =>
  `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body><u:${action}Response xmlns:u="urn:x">` +
  Object.entries(outputs)
    .map(([name, value]) => {
      const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      return `<${name}>${text}</${name}>`;
    })
    .join('') +
  `</u:${action}Response></s:Body></s:Envelope>`;

export const actionOf = request =>
  /#(.*)"/.exec(request.headers?.SOAPAction ?? '')?.[1];

/**
 * The app on a phone whose replies are altered by action or path: `hang`, or
 * a function from the router's body to another.
 */
export const launchAltered = (home, alterations, options = {}) =>
  launch(home, {
    ...options,
    async send(request) {
      const alter =
        alterations[actionOf(request) ?? new URL(request.url).pathname];
      if (alter === 'hang') {
        await home.clock.sleep(5000, request.signal);
        return { failure: 'timeout' };
      }
      const reply = await home.phone.ports.send(request);
      return alter && !reply.failure
        ? { ...reply, body: alter(reply.body) }
        : reply;
    },
  });

export const withOutput = (name, value) => body =>
  body.replace(new RegExp(`(<${name}>)[^<]*`), `$1${value}`);

export const ACCOUNT = {
  number: '0301234567',
  registrar: 'sip.example.net',
  user: 'user0301234567',
  password: 'Sip4Secret9',
  proxy: '',
};
