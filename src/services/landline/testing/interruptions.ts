import fc from 'fast-check';
import { createSimulatedDevice } from '../../../../simulator/device';
import { entryFor, NEIGHBOUR, secondNumber, withProvider } from './customer';
import { createMishaps } from './mishaps';
import { wiredTo } from './wired';

const RUNS = 250;
const HOMES_AT_ONCE = 10;
const MAX_ACTIONS = 40;
const KINDS = ['kill_before', 'kill_after', 'lose_request', 'lose_reply'];

const seldom = fc.nat(3).map(n => n === 0);
const story = fc.record({
  start: fc.constantFrom(
    'new',
    'new',
    'new',
    'former_provider',
    'moved',
    'wrong_password',
  ),
  twoNumbers: seldom,
  areaCode: seldom,
  button: seldom,
  resetAtKill: seldom,
  routerOverSockets: fc.nat(19).map(n => n === 0),
  mishaps: fc.array(
    fc.record({ after: fc.nat(39), kind: fc.constantFrom(...KINDS) }),
    { minLength: 1, maxLength: 3 },
  ),
});

/** What a patient customer does at each stage. */
function respond(app, contract) {
  const { landline, router, home } = app;
  const stage = app.stage();
  switch (stage.name) {
    case 'code':
      expect(stage.refusal).toBeNull();
      return landline.submitCode(contract.activation_code);
    case 'router_password':
      return router
        .logIn(stage.client, home.router.state.login.password)
        .catch(() => null)
        .then(landline.resume);
    case 'on_other_router':
      return landline.confirmMove();
    case 'other_settings':
      return landline.replaceSettings();
    case 'settings_lost':
      return landline.restore();
    case 'test_call':
      return landline.passTestStep(stage.step);
    default:
      return landline.resume();
  }
}

/** The runs are spread over several files, which Jest runs side by side. */
export function testInterruptions(seed) {
  const { server, moveIn, launch, logIn } = withProvider();

  /** A home is used for many runs, each with a new customer and phone. */
  async function openHome() {
    const registrar = { accepts: true };
    const home = await moveIn({ register: async () => registrar.accepts });
    const app = await launch(home);
    await logIn(app);
    return { home, registrar, loggedIn: app.memory };
  }

  async function prepare({ home, registrar, loggedIn }, plan) {
    const more = plan.twoNumbers ? [secondNumber()] : [];
    const { contract, token, request } = await server().addCustomer(
      plan.areaCode ? { area_code: '30' } : {},
      ...more,
    );
    const account = (await request('GET', '/account')).body;
    const { memory } = createSimulatedDevice(home, {
      memory: structuredClone(loggedIn),
    });
    memory.storage.set('account', JSON.stringify({ format: 1, data: account }));
    memory.keychain.set(`session.${account.id}`, token);
    if (plan.start === 'moved') {
      await request('POST', '/landline/activate', {
        activationCode: contract.activation_code,
        routerSerial: 'OLD1',
      });
    }
    const former = {
      ...NEIGHBOUR,
      index: 5,
      number: contract.phone_number.replace(/^0/, '+49'),
    };
    registrar.accepts = plan.start !== 'wrong_password';
    home.router.update({
      phone: {
        accounts:
          plan.start === 'former_provider' ? [NEIGHBOUR, former] : [NEIGHBOUR],
        areaCode: '',
      },
      secondFactor: { mode: plan.button ? 'all_writes' : 'off', request: null },
    });
    return {
      contract,
      request,
      memory,
      rows: [contract, ...more.map(row => ({ ...contract, ...row }))],
    };
  }

  async function play(place, plan) {
    const { home, registrar } = place;
    const { contract, request, memory, rows } = await prepare(place, plan);
    const mishaps = createMishaps(plan.mishaps);
    const violations = [];
    let phoneNow = home.router.state.phone;
    const ours = () => phoneNow.accounts.filter(({ index }) => index > 0);
    const writes = {};
    const stopWatching = home.router.onChange(({ type, index }) => {
      if (type === 'registration' && index > 0) {
        writes[index] = (writes[index] ?? 0) + 1;
      }
      phoneNow = home.router.state.phone;
      if (ours().length > rows.length) {
        violations.push('an account was duplicated');
      }
    });

    function watch({ view }) {
      const { status, stage } = view();
      const { registrations } = phoneNow;
      const registered = ours().filter(
        ({ index, registrar: host }) =>
          host === contract.sip_registrar && registrations[index]?.registeredAt,
      );
      if (status === 'active' && registered.length < rows.length) {
        violations.push('active while not registered');
      }
      if (stage.name === 'press_button') {
        home.router.pressButton();
      }
      if (stage.name === 'registering' && !registrar.accepts) {
        home.clock.advance(60_000);
      }
    }

    const goal = registrar.accepts ? 'done' : 'not_registered';
    let app;
    let life;
    for (
      let step = 0;
      step < MAX_ACTIONS && app?.stage().name !== goal;
      step += 1
    ) {
      if (!app) {
        life = mishaps.forLaunch();
        const launched = await launch(home, memory, device =>
          life.alter(
            plan.routerOverSockets ? device : wiredTo(home.router, device),
          ),
        );
        launched.landline.view.subscribe(() => watch(launched));
        watch((app = launched));
      }
      if (
        (await Promise.race([respond(app, contract), life.killed])) === 'killed'
      ) {
        app = null;
        if (plan.resetAtKill && registrar.accepts) {
          home.router.update({
            phone: { accounts: [NEIGHBOUR], areaCode: '' },
          });
        }
      }
    }
    life.kill();
    stopWatching();

    const { phone, serial } = home.router.state;
    expect(violations).toEqual([]);
    expect(app?.view()).toMatchObject({
      stage: { name: goal },
      status: registrar.accepts ? 'active' : 'failed',
    });
    expect(phone.accounts[0]).toEqual(NEIGHBOUR);
    expect(ours()).toHaveLength(rows.length);
    expect(ours()).toEqual(
      expect.arrayContaining(
        rows.map(row => entryFor(row, { index: expect.any(Number) })),
      ),
    );
    expect(phone.areaCode).toBe(plan.areaCode ? '30' : '');
    if (!registrar.accepts) {
      expect(Math.max(...Object.values(writes))).toBeLessThanOrEqual(2);
    }
    const again = await request('POST', '/landline/activate', {
      activationCode: contract.activation_code,
      routerSerial: serial,
    });
    expect(again.body.status).toBe('active');
    return mishaps.struck;
  }

  test(`${RUNS} interrupted activations converge (seed ${seed})`, async () => {
    const plans = fc.sample(story, { seed, numRuns: RUNS, unbiased: true });
    const struck = [];
    async function playInTurn() {
      const place = await openHome();
      for (let plan = plans.shift(); plan; plan = plans.shift()) {
        struck.push(
          await play(place, plan).catch(error => {
            plans.length = 0;
            error.message = `${JSON.stringify(plan)}\n${error.message}`;
            throw error;
          }),
        );
      }
    }
    await Promise.all(Array.from({ length: HOMES_AT_ONCE }, playInTurn));
    expect(struck.filter(mishaps => mishaps.length > 0)).toHaveLength(RUNS);
    // Every kind has struck storage, keychain and network.
    expect(new Set(struck.flat()).size).toBe(3 * KINDS.length);
  }, 300_000);
}
