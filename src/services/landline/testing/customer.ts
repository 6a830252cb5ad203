import { manualClock } from '../../../../server/testing/helpers';
import { startTestServer } from '../../../../server/testing';
import { createSimulatedDevice } from '../../../../simulator/device';
import { instantTimings } from '../../../../simulator/router';
import { createFakeClock } from '../../../../testing/fakeClock';
import { startTestHome } from '../../../../testing/testHome';
import { provider } from '../../../config/provider';
import { createServices } from '../..';

export const HOUR_MS = 3_600_000;

export const NEIGHBOUR = {
  index: 0,
  registrar: 'sip.other.example',
  number: '089555000',
  username: 'someone',
  password: 'their-secret',
  outboundProxy: '',
  stunServer: '',
};

let secondNumbers = 1000;

/** A number belongs to one contract only, so each call gives another. */
export const secondNumber = () => ({
  phone_number: `030999${(secondNumbers += 1)}`,
  sip_user: `second${secondNumbers}`,
  sip_password: 'second-secret',
});

/** The router's entry for a row of the contract. */
export const entryFor = (row, changes = {}) => ({
  ...NEIGHBOUR,
  registrar: row.sip_registrar,
  number: row.phone_number,
  username: row.sip_user,
  password: row.sip_password,
  ...changes,
});

export const writesTo = (home, pattern = /(Add|Del|Set)VoIP/) =>
  home.router.calls.filter(
    ({ action, result }) => pattern.test(action) && result === 'ok',
  );

/** Resolves when the step shows that stage. */
export const stageReached = ({ view }, name) =>
  new Promise(resolve => {
    const stop = view.subscribe(() => {
      if (view.get().stage.name === name) {
        stop();
        resolve(view.get().stage);
      }
    });
  });

/** Leaves a fifth of each wait for registration, which saves many polls. */
function shortenWaits({ landline: { view }, home }) {
  let shortened;
  view.subscribe(() => {
    const { stage } = view.get();
    if (stage.name === 'registering' && stage !== shortened) {
      shortened = stage;
      home.clock.advance(48_000);
    }
  });
}

export async function passTestCall(landline) {
  for (const step of ['plug_in', 'call_out', 'call_in']) {
    await landline.passTestStep(step);
  }
}

/** One server for the file. Its clock moves only when a test moves it. */
export function withProvider() {
  const clock = manualClock();
  const homes = [];
  let server;
  beforeAll(async () => {
    server = await startTestServer({ clock });
  });
  afterEach(() => Promise.all(homes.splice(0).map(home => home.close())));
  afterAll(() => server.close());

  async function launch(home, memory, alter = device => device) {
    const device = alter(createSimulatedDevice(home, { memory }));
    const app = await createServices(device, provider);
    if (home.clock.advance) {
      shortenWaits({ ...app, home });
    }
    const view = () => app.landline.view.get();
    const stage = () => view().stage;
    return { ...app, home, memory: device.memory, view, stage };
  }

  async function signIn({ account }, contract) {
    await account.requestCode(contract.email);
    await account.verifyCode(contract.email, server.mailedCode(contract.email));
    await account.linkCustomerNumber(contract.customer_number);
  }

  async function logIn({ router, home }) {
    const client = await router.find();
    if (client.configurable) {
      await router.logIn(client, home.router.state.login.password);
    }
  }

  async function moveIn({ router = {}, ...options } = {}) {
    const home = await startTestHome(server, {
      clock: createFakeClock(),
      router: { timings: instantTimings, ...router },
      ...options,
    });
    homes.push(home);
    return home;
  }

  /** Signed in, linked and logged in to the router, before the code. */
  async function arrive({ contract: columns, more = [], ...options } = {}) {
    const contract = await server.addContract(columns, ...more);
    const app = await launch(await moveIn(options));
    await signIn(app, contract);
    await logIn(app);
    const sendCode = () => app.landline.submitCode(contract.activation_code);
    return { ...app, contract, sendCode };
  }

  async function arriveActive(options) {
    const app = await arrive(options);
    await app.sendCode();
    await passTestCall(app.landline);
    expect(app.stage().name).toBe('done');
    return app;
  }

  return {
    server: () => server,
    clock,
    dayIn: days =>
      new Date(clock.now() + days * 24 * HOUR_MS).toLocaleDateString('sv'),
    launch,
    relaunch: (app, alter) => launch(app.home, app.memory, alter),
    signIn,
    logIn,
    moveIn,
    arrive,
    arriveActive,
  };
}

/** For `launch`: the phone's requests go through `send(request, pass)`. */
export const intercepting = send => device => ({
  ...device,
  send: request => send(request, () => device.send(request)),
});

export const held = ({ home }) => home.router.state.phone.accounts;
export const hold = ({ home }, ...accounts) =>
  home.router.update({ phone: { accounts } });
