import {
  ACCOUNT,
  callsTo,
  expectFailure,
  launchAltered,
  loggedIn,
  withOutput,
} from '../testing/home';

const held = index => ({
  index,
  registrar: 'sip.other.example',
  number: `089${index}`,
  username: `other${index}`,
  password: 'secret',
  outboundProxy: '',
  stunServer: '',
});

test.each(['dsl', 'cable'])(
  'a %s router reconnects, although it answers with a fault',
  async kind => {
    const { router, client } = await loggedIn({ kind });
    await client.reconnect();
    expect(callsTo(router, /ForceTermination/)).toMatchObject([
      { result: 707 },
    ]);
  },
);

test.each([false, true])(
  'a restart shows in the uptime (reply lost: %s)',
  async loseWriteReplies => {
    const { client } = await loggedIn({ faults: { loseWriteReplies } });
    const before = await client.getInfo();
    await client.restart();
    expect((await client.getInfo()).uptimeSeconds).toBeLessThan(
      before.uptimeSeconds,
    );
  },
);

test('a restart order that never left is a failure', async () => {
  const { home, client } = await loggedIn();
  await home.setFaults(['no_wifi']);
  await expectFailure(client.restart(), 'unreachable');
});

describe.each([false, true])(
  'phone accounts (old firmware: %s)',
  oldFirmware => {
    test('gaps are free, and other numbers are left alone', async () => {
      const { router, client } = await loggedIn({
        oldFirmware,
        phone: { accounts: [held(1), held(3)] },
      });
      const { accounts, freeSlots } = await client.getPhoneAccounts();
      expect(accounts.map(({ slot, number }) => [slot, number])).toEqual([
        [1, '0891'],
        [3, '0893'],
      ]);
      expect(freeSlots.slice(0, 3)).toEqual([0, 2, 4]);
      expect(JSON.stringify(accounts)).not.toContain('secret');

      await client.writePhone(0, ACCOUNT);
      expect(router.state.phone.accounts).toEqual(
        expect.arrayContaining([
          held(1),
          held(3),
          expect.objectContaining({ index: 0, password: ACCOUNT.password }),
        ]),
      );
    });

    test.each([
      [true, 'registered'],
      [false, 'not_registered'],
    ])(
      'a registrar that says %s shows as %s, if at all',
      async (accepts, shown) => {
        // Old firmware does not tell whether an account is registered.
        const registration = oldFirmware ? 'unknown' : shown;
        const { client } = await loggedIn(
          { oldFirmware },
          { register: async () => accepts },
        );
        await client.writePhone(2, ACCOUNT);
        expect(await client.getPhoneRegistration(2)).toBe(registration);
        expect((await client.getPhoneAccounts()).accounts).toMatchObject([
          { slot: 2, registration },
        ]);
      },
    );
  },
);

test('a used slot that cannot be read is never offered as free', async () => {
  const { home, device } = await loggedIn({ oldFirmware: true });
  const { access } = await launchAltered(
    home,
    { GetExistingVoIPNumbers: withOutput('NewExistingVoIPNumbers', '1') },
    { memory: device.memory },
  );
  await expectFailure((await access.find()).getPhoneAccounts(), 'bad_reply');
});

test.each([
  ['ignoreWrites', 'not_applied'],
  ['loseWriteReplies', 'unconfirmed'],
  ['refusePhoneWrites', 'refused'],
])('with %s, phone writes end as %s', async (fault, kind) => {
  const { client } = await loggedIn({ faults: { [fault]: true } });
  await expectFailure(client.writePhone(0, ACCOUNT), kind);
  await expectFailure(client.setDiallingCodes({ areaCode: '30' }), kind);
});

test('dialling codes are written only where they differ', async () => {
  const { router, client } = await loggedIn();
  await client.setDiallingCodes({ countryCode: '+49', areaCode: '030' });
  expect(await client.getDiallingCodes()).toEqual({
    countryCode: '49',
    areaCode: '30',
  });
  expect(callsTo(router, /_Set/)).toHaveLength(1);
  await expectFailure(
    client.setDiallingCodes({ areaCode: 'Berlin' }),
    'invalid_value',
  );
});

test('a button press lets the write through, from any client of that router', async () => {
  const { router, access, client } = await loggedIn({
    secondFactor: { mode: 'all_writes' },
  });
  await expectFailure(client.writePhone(0, ACCOUNT), 'confirmation_needed');
  await client.startConfirmation();
  expect(await client.startConfirmation()).toEqual({
    state: 'waiting',
    byButton: true,
    dialCode: '*14048',
  });
  expect(await client.getConfirmationState()).toBe('waiting');
  router.pressButton();
  expect(await client.getConfirmationState()).toBe('confirmed');
  await (await access.find()).writePhone(0, ACCOUNT);
  expect(router.state.phone.accounts).toHaveLength(1);
});

test('a confirmation ends when it is stopped or expires', async () => {
  const { home, router, client } = await loggedIn({
    secondFactor: { mode: 'all_writes' },
  });
  await client.startConfirmation();
  await client.stopConfirmation();
  expect(router.state.secondFactor.request.state).toBe('stopped');
  expect(await client.getConfirmationState()).toBe('ended');
  await client.startConfirmation();
  home.clock.advance(121_000);
  expect(await client.getConfirmationState()).toBe('ended');
});

test.each(['busy', 'blocked'])('a %s second factor says so', async obstacle => {
  const { client } = await loggedIn({
    secondFactor: { mode: 'all_writes', obstacle },
  });
  await expectFailure(client.startConfirmation(), `confirmation_${obstacle}`);
});
