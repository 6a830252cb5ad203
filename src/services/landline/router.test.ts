import {
  entryFor,
  held,
  hold,
  HOUR_MS,
  NEIGHBOUR,
  passTestCall,
  secondNumber,
  stageReached,
  withProvider,
  writesTo,
} from './testing/customer';

const { clock, arrive, arriveActive, logIn } = withProvider();
beforeEach(() => clock.advance(HOUR_MS));

describe('slots', () => {
  test('several numbers fill the gaps between other numbers', async () => {
    const app = await arrive({ more: [secondNumber()] });
    const others = [NEIGHBOUR, { ...NEIGHBOUR, index: 2 }];
    hold(app, ...others);
    await app.sendCode();
    expect(app.view().numbers.map(one => one.state)).toEqual([
      'registered',
      'registered',
    ]);
    expect(held(app).filter(({ index }) => index % 2 === 0)).toEqual(others);
    expect(held(app)).toHaveLength(4);
  });

  test('none is written unless all fit', async () => {
    const app = await arrive({ more: [secondNumber()] });
    hold(
      app,
      ...Array.from({ length: 9 }, (_, index) => ({ ...NEIGHBOUR, index })),
    );
    await app.sendCode();
    expect(app.stage()).toEqual({ name: 'no_free_slot', missing: 1 });
    expect(writesTo(app.home)).toEqual([]);
  });

  test('a number registered in another spelling is left alone', async () => {
    const app = await arrive({ contract: { area_code: '30' } });
    const number = app.contract.phone_number.replace(/^0/, '+49');
    hold(app, entryFor(app.contract, { number, username: 'provisioned' }));
    await app.sendCode();
    expect(app.view().status).toBe('active');
    expect(writesTo(app.home)).toEqual([]);
  });

  test("the former provider's entry is replaced only when asked", async () => {
    const app = await arrive();
    const number = app.contract.phone_number;
    hold(app, { ...NEIGHBOUR, index: 4, number });
    await app.sendCode();
    expect(app.view()).toMatchObject({
      stage: { name: 'other_settings', numbers: [number] },
      status: 'pending',
    });
    expect(writesTo(app.home)).toEqual([]);
    await app.landline.replaceSettings();
    expect(held(app)).toEqual([entryFor(app.contract, { index: 4 })]);
  });

  test.each([
    [{}, []],
    [
      { country_code: '49', area_code: '30' },
      ['X_AVM-DE_SetVoIPCommonAreaCode'],
    ],
  ])(
    'dialling codes %j are set where they differ',
    async (contract, actions) => {
      const { home } = await arriveActive({ contract });
      expect(writesTo(home, /SetVoIP/).map(call => call.action)).toEqual(
        actions,
      );
    },
  );

  test('lost replies to writes duplicate nothing', async () => {
    const app = await arriveActive({
      contract: { area_code: '30' },
      router: { faults: { loseWriteReplies: true } },
    });
    expect(writesTo(app.home, /AddVoIP/)).toHaveLength(1);
  });
});

describe('the button', () => {
  async function askedToPress(contract = {}) {
    const app = await arrive({
      contract,
      router: { secondFactor: { mode: 'all_writes' } },
    });
    const asked = stageReached(app.landline, 'press_button');
    const ended = app.sendCode();
    return { ...app, asked: await asked, ended };
  }
  const request = ({ home }) => home.router.state.secondFactor.request;

  test('guards the dialling codes too, and the slot is chosen after it', async () => {
    const app = await askedToPress({ area_code: '30' });
    expect(app.asked).toMatchObject({ byButton: true, dialCode: '*14048' });
    expect(app.asked.deadline).toBeGreaterThan(app.home.clock.now());
    expect(writesTo(app.home)).toEqual([]);
    hold(app, NEIGHBOUR);
    app.home.router.pressButton();
    await app.ended;
    expect(held(app)).toEqual([
      NEIGHBOUR,
      entryFor(app.contract, { index: 1 }),
    ]);
    expect(app.home.router.state.phone.areaCode).toBe('30');
  });

  test('a router swapped meanwhile gets nothing', async () => {
    const app = await askedToPress();
    app.home.router.update({ serial: '02005E1000AA' });
    app.home.router.pressButton();
    await app.ended;
    expect(app.stage().name).toBe('router_unreachable');
    expect(held(app)).toEqual([]);
  });

  test('cancelling and leaving both free the router', async () => {
    const app = await askedToPress();
    await app.landline.cancelConfirmation();
    expect(app.stage()).toEqual({ name: 'not_confirmed', reason: 'cancelled' });
    expect(request(app).state).toBe('stopped');
    app.landline.resume();
    await stageReached(app.landline, 'press_button');
    await app.landline.pause();
    expect(request(app).state).toBe('stopped');
  });

  test('expires', async () => {
    const app = await askedToPress();
    app.home.clock.advance(121_000);
    await app.ended;
    expect(app.stage()).toEqual({ name: 'not_confirmed', reason: 'expired' });
  });

  test.each(['busy', 'blocked'])('may be %s', async obstacle => {
    const app = await arrive({
      router: { secondFactor: { mode: 'all_writes', obstacle } },
    });
    await app.sendCode();
    expect(app.stage()).toEqual({ name: 'not_confirmed', reason: obstacle });
  });
});

describe('by hand', () => {
  test.each(['refusePhoneWrites', 'ignoreWrites'])(
    'after %s the router still has the last word',
    async fault => {
      const app = await arrive({ router: { faults: { [fault]: true } } });
      await app.sendCode();
      await app.landline.confirmEntered();
      expect(app.view()).toMatchObject({
        stage: {
          name: 'by_hand',
          reason: 'refused',
          notFound: [app.contract.phone_number],
        },
        facts: { settingsHeld: 'failed' },
      });
      const { accounts } = await app.landline.readSettings();
      expect(accounts).toMatchObject([{ password: app.contract.sip_password }]);
      hold(app, entryFor(app.contract));
      await app.landline.confirmEntered();
      expect(app.view().status).toBe('active');
    },
  );

  test.each([
    ['router_unsuitable', { kind: 'igd_only' }, []],
    ['router_unreachable', {}, ['router_not_found']],
  ])('from %s the test call decides', async (name, router, faults) => {
    const app = await arrive({ router });
    await app.home.setFaults(faults);
    await app.landline.resume();
    expect(app.stage().name).toBe(name);
    await app.landline.setUpByHand('label-0001');
    await app.sendCode();
    expect(app.stage()).toEqual({
      name: 'by_hand',
      reason: 'not_configurable',
    });
    await app.landline.confirmEntered();
    expect(app.view()).toMatchObject({
      status: 'pending',
      facts: { registered: 'unreadable' },
    });
    await passTestCall(app.landline);
    expect(app.view()).toMatchObject({
      status: 'active',
      stage: { name: 'done', confirmedBy: 'you' },
    });
    expect(await app.landline.read()).toMatchObject({
      state: 'confirmed_by_you',
    });
  });

  test('without the password the test call decides, until it is known', async () => {
    const app = await arrive();
    await app.router.forget();
    await app.landline.resume();
    expect(app.stage().name).toBe('router_password');
    await app.landline.setUpByHand();
    await app.sendCode();
    expect(app.stage()).toEqual({ name: 'by_hand', reason: 'no_password' });
    await app.landline.confirmEntered();
    expect(app.view().status).toBe('pending');
    await passTestCall(app.landline);
    expect(app.stage()).toEqual({ name: 'done', confirmedBy: 'you' });
    await logIn(app);
    await app.landline.resume();
    expect(app.view()).toMatchObject({
      status: 'failed',
      numbers: [{ state: 'missing' }],
    });
    await app.landline.setUpAutomatically();
    expect(held(app)).toEqual([entryFor(app.contract)]);
  });

  test('an earlier test call does not count for settings typed since', async () => {
    const app = await arriveActive();
    app.home.router.factoryReset();
    await app.router.forget();
    await app.landline.resume();
    await app.landline.setUpByHand();
    await app.landline.confirmEntered();
    expect(app.view()).toMatchObject({
      status: 'pending',
      stage: { name: 'test_call', step: 'plug_in' },
    });
  });

  test("the label's serial does not make a silent router another one", async () => {
    const app = await arrive();
    await app.router.forget();
    await app.landline.resume();
    await app.landline.setUpByHand('J251.123.45.678.901');
    await app.home.setFaults(['router_not_found']);
    await app.landline.resume();
    expect(app.stage().name).toBe('router_unreachable');
    await app.home.setFaults([]);
    await app.sendCode();
    await app.home.setFaults(['router_not_found']);
    await app.landline.resume();
    expect(app.stage().name).toBe('by_hand');
  });

  test('old firmware is written to, and confirmed by the test call', async () => {
    const app = await arrive({ router: { oldFirmware: true } });
    await app.sendCode();
    expect(app.view()).toMatchObject({
      status: 'pending',
      numbers: [{ state: 'held' }],
    });
    await passTestCall(app.landline);
    expect(app.view()).toMatchObject({
      status: 'active',
      stage: { confirmedBy: 'you' },
    });
    await app.home.setFaults(['line_down']);
    expect(await app.landline.read()).toMatchObject({ cause: 'no_internet' });
    expect(app.view().status).toBe('unchecked');
  });
});
