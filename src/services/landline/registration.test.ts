import { instantTimings } from '../../../simulator/router';
import {
  entryFor,
  held,
  hold,
  HOUR_MS,
  intercepting,
  secondNumber,
  stageReached,
  withProvider,
  writesTo,
} from './testing/customer';

const { server, clock, arrive, arriveActive, relaunch } = withProvider();
beforeEach(() => clock.advance(HOUR_MS));

describe('no registration', () => {
  test('only the silent number is rewritten, and only once', async () => {
    const app = await arrive({
      more: [secondNumber()],
      register: async ({ username }) => !username.startsWith('second'),
    });
    await app.sendCode();
    expect(app.view()).toMatchObject({
      stage: { name: 'not_registered', cause: 'unexplained' },
      status: 'failed',
    });
    expect(app.view().numbers).toContainEqual({
      number: app.contract.phone_number,
      state: 'registered',
    });
    await (await relaunch(app)).landline.resume();
    const users = writesTo(app.home).map(call => call.args.NewVoIPUsername);
    expect(users.sort()).toEqual([
      expect.stringMatching(/^second/),
      users[0],
      app.contract.sip_user,
    ]);
    expect(app.landline.supportNotes()).toMatch(
      /My number 030999\d+ is in the router, but is not registered\.[^]*a second time\./,
    );
  });

  test('the rewrite mends an old password, behind the button too', async () => {
    const app = await arrive({
      router: { secondFactor: { mode: 'all_writes' } },
      register: async ({ password }) => password !== 'old',
    });
    hold(app, entryFor(app.contract, { password: 'old' }));
    stageReached(app.landline, 'press_button').then(
      app.home.router.pressButton,
    );
    await app.sendCode();
    expect(app.view().status).toBe('active');
    expect(writesTo(app.home)).toHaveLength(1);
  });

  test.each([
    ['phone_outage', 'phone_outage'],
    ['no_session', 'no_internet'],
    ['no_route', 'no_internet'],
  ])('%s is named, and nothing is rewritten', async (fault, cause) => {
    const first = await arrive({ register: async () => false });
    const app = await relaunch(
      first,
      intercepting(async (request, pass) => {
        if (request.body?.includes('AddVoIPAccount')) {
          await first.home.setFaults([fault]);
        }
        return pass();
      }),
    );
    await app.landline.submitCode(first.contract.activation_code);
    expect(app.stage()).toMatchObject({ name: 'not_registered', cause });
    expect(writesTo(app.home)).toHaveLength(1);
  });

  test('a router that restarts meanwhile is waited for', async () => {
    const app = await arrive({
      router: {
        timings: { ...instantTimings, restartMs: 6000, registrationMs: 1000 },
      },
    });
    stageReached(app.landline, 'registering').then(app.home.router.powerCycle);
    await app.sendCode();
    expect(app.view().status).toBe('active');
    expect(writesTo(app.home)).toHaveLength(1);
  });
});

describe('afterwards', () => {
  test('the test call resumes at its step', async () => {
    const app = await arrive();
    await app.sendCode();
    await app.landline.passTestStep('plug_in');
    await app.landline.passTestStep('call_in');
    const again = await relaunch(app);
    await again.landline.resume();
    expect(again.stage()).toEqual({ name: 'test_call', step: 'call_out' });
  });

  test('a new start is not active until the router says so', async () => {
    const app = await relaunch(await arriveActive());
    expect(app.view()).toMatchObject({ status: 'unchecked', reminder: null });
    await app.home.setFaults(['provider_down']);
    await app.landline.sync();
    expect(app.view().status).toBe('active');
    await app.home.setFaults(['no_wifi']);
    expect(await app.landline.read()).toMatchObject({ state: 'unreadable' });
    expect(app.view().status).toBe('unchecked');
  });

  test('a line that drops takes the success off the screen', async () => {
    const app = await arriveActive();
    await app.home.setFaults(['line_down']);
    expect(await app.landline.read()).toMatchObject({
      state: 'not_registered',
      cause: 'no_internet',
    });
    expect(app.view()).toMatchObject({
      status: 'failed',
      stage: { name: 'not_registered' },
    });
  });

  test('a phone outage outranks a router that still says registered', async () => {
    const app = await arriveActive();
    const { registrations } = app.home.router.state.phone;
    await app.home.setFaults(['phone_outage']);
    app.home.router.update({ phone: { registrations } });
    const { accounts } = await (await app.router.find()).getPhoneAccounts();
    expect(accounts).toMatchObject([{ registration: 'registered' }]);
    expect(await app.landline.read()).toMatchObject({
      state: 'not_registered',
      cause: 'phone_outage',
    });
    expect(app.view().status).toBe('unchecked');
  });

  test.each([
    ['sip_password', 'password'],
    ['sip_user', 'username'],
    ['sip_registrar', 'registrar'],
  ])('a changed %s reaches the router from Home', async (column, field) => {
    let required;
    const app = await arriveActive({
      register: async account => !required || account[field] === required,
    });
    required = 'changed.example';
    const row = await server().addContract({
      ...app.contract,
      [column]: required,
    });
    hold(app);
    hold(app, entryFor(app.contract));
    await app.landline.sync();
    expect(app.view().status).not.toBe('active');
    expect(app.view().reminder).toEqual({ kind: 'unfinished' });
    await app.landline.resume();
    if (field !== 'password') {
      await app.landline.replaceSettings();
    }
    expect(app.view().status).toBe('active');
    expect(held(app)).toEqual([entryFor(row)]);
  });

  test('a reset router is restored only when asked', async () => {
    const app = await arriveActive();
    app.home.router.factoryReset();
    await app.landline.sync();
    expect(app.view().status).toBe('failed');
    await app.landline.resume();
    expect(app.stage().name).toBe('settings_lost');
    expect(held(app)).toEqual([]);
    await app.landline.restore();
    expect(app.view()).toMatchObject({
      status: 'active',
      stage: { name: 'test_call' },
    });
  });
});
