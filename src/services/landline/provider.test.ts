import { ValidationError } from 'yup';
import { NO_PHONE } from '../../../server/testing/customers';
import { formatDay } from './day';
import {
  entryFor,
  HOUR_MS,
  intercepting,
  NEIGHBOUR,
  passTestCall,
  withProvider,
  writesTo,
} from './testing/customer';

const {
  server,
  clock,
  dayIn,
  arrive,
  arriveActive,
  launch,
  relaunch,
  moveIn,
  signIn,
  logIn,
} = withProvider();
const activations = home =>
  home.requests.filter(({ url }) => url.endsWith('/activate'));
beforeEach(() => clock.advance(HOUR_MS));

describe('before the code is sent', () => {
  test('a guest signs in, links and logs in, and the step follows', async () => {
    const contract = await server().addContract();
    const app = await launch(await moveIn());
    await app.landline.resume();
    expect(app.view()).toMatchObject({
      stage: { name: 'sign_in_needed' },
      status: 'none',
      reminder: { kind: 'unfinished' },
    });
    await app.account.requestCode(contract.email);
    await app.account.verifyCode(
      contract.email,
      server().mailedCode(contract.email),
    );
    expect(app.stage().name).toBe('link_needed');
    await app.account.linkCustomerNumber(contract.customer_number);
    await app.landline.resume();
    expect(app.stage().name).toBe('router_password');
    await app.router.logIn(
      app.stage().client,
      app.home.router.state.login.password,
    );
    await app.landline.resume();
    expect(app.stage()).toEqual({ name: 'code', refusal: null });
  });

  test.each([
    ['no_wifi', 'router_unreachable'],
    ['line_down', 'line_down'],
    ['no_session', 'line_down'],
  ])('with %s the code waits', async (fault, name) => {
    const app = await arrive();
    await app.home.setFaults([fault]);
    await app.sendCode();
    expect(app.stage().name).toBe(name);
    expect(activations(app.home)).toEqual([]);
    await app.home.setFaults([]);
    await app.landline.resume();
    expect(app.view().status).toBe('active');
  });

  test('a full router is told before the code is asked for', async () => {
    const accounts = Array.from({ length: 10 }, (_, index) => ({
      ...NEIGHBOUR,
      index,
    }));
    const app = await arrive({ router: { phone: { accounts } } });
    await app.landline.resume();
    expect(app.stage()).toEqual({ name: 'no_free_slot', missing: 1 });
  });
});

describe('the code', () => {
  test('works in any case, with blanks and invisible characters', async () => {
    const { landline, contract, view, home } = await arrive();
    await landline.submitCode(
      `\u200b${contract.activation_code.toLowerCase().replace(/.{4}/g, '$&- ')}`,
    );
    expect(view()).toMatchObject({
      stage: { name: 'test_call', step: 'plug_in' },
      status: 'active',
      facts: {
        codeAccepted: 'done',
        settingsHeld: 'done',
        registered: 'done',
        testCall: 'running',
      },
    });
    expect(home.router.state.phone.accounts).toEqual([entryFor(contract)]);
    await passTestCall(landline);
    expect(view()).toMatchObject({
      stage: { name: 'done', confirmedBy: 'router' },
      reminder: null,
    });
  });

  test.each(['', 'ABCD', 'ABCDEFGH123Ö', 'ABCDEFGH12345'])(
    '"%s" is not sent',
    async typed => {
      const { landline, home } = await arrive();
      await expect(landline.submitCode(typed)).rejects.toThrow(ValidationError);
      expect(activations(home)).toEqual([]);
    },
  );

  test.each([
    ['unknown_code', {}, 1],
    ['too_many_attempts', {}, 6],
    ['expired', { expires_on: '2020-01-01' }, 0],
    ['no_phone_service', NO_PHONE, 0],
  ])('%s is shown, also after a restart', async (reason, contract, wrong) => {
    const app = await arrive({ contract });
    for (let tries = 0; tries < wrong; tries += 1) {
      await app.landline.submitCode('WRONGWRONG00');
    }
    if (!wrong) {
      await app.sendCode();
    }
    const again = await relaunch(app);
    await again.landline.resume();
    for (const view of [app.view(), again.view()]) {
      expect(view).toMatchObject({
        status: 'failed',
        stage: {
          name: 'code',
          refusal: { reason, message: expect.stringMatching(/\w/) },
        },
      });
    }
    expect(activations(app.home)).toHaveLength(wrong || 1);
    expect(writesTo(app.home)).toEqual([]);
  });

  test.each(['request', 'reply'])(
    'a lost %s needs no typing again',
    async lost => {
      const first = await arrive();
      const app = await relaunch(
        first,
        intercepting(async ({ url }, pass) => {
          if (!url.endsWith('/activate')) {
            return pass();
          }
          await (lost === 'reply' && pass());
          return { failure: 'timeout' };
        }),
      );
      await app.landline.submitCode(first.contract.activation_code);
      expect(app.view()).toMatchObject({
        stage: { name: 'provider_unreachable' },
        status: 'pending',
      });
      const again = await relaunch(app);
      expect(again.view().reminder).toEqual({ kind: 'unfinished' });
      await again.landline.resume();
      expect(again.view().status).toBe('active');
    },
  );
});

describe('porting', () => {
  async function waitingFor(options) {
    const startsOn = dayIn(3);
    const app = await arrive({ contract: { starts_on: startsOn }, ...options });
    await app.sendCode();
    return { ...app, startsOn };
  }

  test('nothing is written until the day, when Home offers to finish', async () => {
    const app = await waitingFor();
    const { startsOn } = app;
    expect(app.view()).toMatchObject({
      stage: { name: 'porting', startsOn, overdue: false },
      status: 'pending',
      reminder: { kind: 'porting', due: false },
    });
    clock.advance(72 * HOUR_MS);
    const later = await relaunch(app);
    await later.landline.sync();
    expect(later.view().reminder).toMatchObject({ due: true, overdue: false });
    expect(writesTo(app.home)).toEqual([]);
    await later.landline.resume();
    expect(later.view().status).toBe('active');
  });

  test('a number that is silent after its date is overdue', async () => {
    const app = await waitingFor({ register: async () => false });
    clock.advance(120 * HOUR_MS);
    await app.landline.resume();
    expect(app.stage()).toEqual({
      name: 'porting',
      startsOn: app.startsOn,
      overdue: true,
    });
    expect(app.landline.supportNotes()).toContain(formatDay(app.startsOn));
  });
});

describe('another router', () => {
  test('gets nothing until the owner confirms the move', async () => {
    const old = await arriveActive();
    const home = await moveIn({ router: { serial: '02005E1000AA' } });
    const app = await launch(home, old.memory);
    await logIn(app);
    expect(await app.landline.read()).toMatchObject({
      state: 'unreadable',
      reason: 'other_router',
    });
    await app.landline.confirmMove();
    await app.landline.submitCode(old.contract.activation_code);
    expect(app.stage().name).toBe('on_other_router');
    expect(writesTo(home)).toEqual([]);
    await app.landline.confirmMove();
    expect(app.view()).toMatchObject({
      stage: { name: 'test_call', step: 'plug_in' },
      moved: true,
    });
    expect(home.router.state.phone.accounts).toEqual([entryFor(old.contract)]);
  });

  test('a confirmation holds only for the router that it was asked about', async () => {
    const app = await arriveActive();
    for (const [serial, action] of [
      ['02005E1000AA', 'resume'],
      ['02005E1000BB', 'confirmMove'],
    ]) {
      app.home.router.update({ serial, phone: { accounts: [] } });
      await logIn(app);
      await app.landline[action]();
      expect(app.stage().name).toBe('on_other_router');
    }
    expect(app.home.router.state.phone.accounts).toEqual([]);
  });
});

describe('accounts', () => {
  test('a guest who skipped is still reminded after signing in', async () => {
    const app = await launch(await moveIn());
    await app.landline.resume();
    await app.landline.pause();
    await signIn(app, await server().addContract());
    await app.landline.sync();
    expect((await relaunch(app)).view().reminder).toEqual({
      kind: 'unfinished',
    });
  });

  test('a link that support undid is asked for again', async () => {
    const app = await arrive();
    const number = app.contract.customer_number;
    await server().desk('DELETE', `/desk/contracts/${number}/link`);
    await app.sendCode();
    expect(app.stage().name).toBe('link_needed');
    expect(app.account.current.get().customerNumber).toBeNull();
    await app.account.linkCustomerNumber(number);
    await app.landline.resume();
    expect(app.view().status).toBe('active');
  });

  test("the next account neither sees nor sends the last one's code", async () => {
    const app = await arrive();
    await app.home.setFaults(['line_down']);
    await app.sendCode();
    await app.home.setFaults([]);
    await app.landline.pause();
    await app.account.signOut();
    await signIn(app, await server().addContract());
    expect(app.view()).toMatchObject({ status: 'none', reminder: null });
    await app.landline.resume();
    expect(app.stage()).toEqual({ name: 'code', refusal: null });
    expect(activations(app.home)).toEqual([]);
  });

  test('signing out hides the landline, and clear() removes it', async () => {
    const app = await arriveActive();
    await app.account.signOut();
    expect(app.view()).toMatchObject({ status: 'none', numbers: [] });
    expect(await app.landline.read()).toEqual({ state: 'none', numbers: [] });
    await app.landline.clear();
    expect([...app.memory.storage.values()].join()).not.toContain(
      app.contract.phone_number,
    );
  });

  test('a new install restores a reset router without the letter', async () => {
    const { home, contract } = await arriveActive();
    home.router.factoryReset();
    const app = await launch(home);
    await signIn(app, contract);
    await logIn(app);
    expect(await app.landline.read()).toMatchObject({ state: 'settings_lost' });
    await app.landline.resume();
    expect(app.view().status).toBe('active');
    expect(activations(home)).toHaveLength(1);
  });
});
