import { expect, shot, test } from './testing';
import { field, signIn } from './testing/account';
import { mark, tap } from './testing/app';
import {
  activate,
  NEVER_REGISTERS,
  numbersIn,
  openLandline,
  passTestCall,
  QUICK_HOME,
  reachCode,
  sees,
  sendCode,
  text,
  waitOut,
} from './testing/landline';

test.use({ homeOptions: QUICK_HOME });

const REGISTERED = 'Connected to our phone service';

const accountOf = number => ({
  index: 0,
  number,
  registrar: 'sip.example.net',
  username: 'earlier',
  password: 'earlier',
  outboundProxy: '',
  stunServer: '',
});

test('several numbers are set up beside one that was there', async ({
  page,
  server,
  home,
}) => {
  home.router.update({ phone: { accounts: [accountOf('0302319999')] } });
  const contract = await activate(
    { page, server, home },
    {},
    { phone_number: '0302318888', sip_user: 'second' },
  );
  await expect(mark(page, `${REGISTERED}: passed`)).toBeVisible();
  await expect(mark(page, 'Test call worked: passed')).toBeHidden();
  expect(numbersIn(home).sort()).toEqual([
    contract.phone_number,
    '0302318888',
    '0302319999',
  ]);
  await passTestCall(page);
  await expect(text(page, '0302318888').first()).toBeVisible();
  await shot(page, 'landline-done');
});

test('each failed test call leads to its help, and back to the same step', async ({
  page,
  server,
  home,
}) => {
  await activate({ page, server, home });
  await sees(page, 'Connect your phone');
  await expect(text(page, 'They need power and the line')).toBeVisible();
  await shot(page, 'landline-plug-in');
  await tap(page, 'My phone is connected');
  await sees(page, 'Make a call');
  await shot(page, 'landline-call-out');
  await tap(page, 'There is no dial tone');
  await expect(mark(page, 'Connected: passed')).toBeVisible();
  await shot(page, 'landline-guided');
  await tap(page, 'Yes');
  await sees(page, /^Where is the phone/);
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'My mobile rang');
  await sees(page, 'Now call your landline');
  await shot(page, 'landline-call-in');
  await tap(page, 'It does not ring');
  await sees(page, 'Can you call out from the landline?');
  await tap(page, 'Back');
  await tap(page, 'Someone else’s phone rings');
  await sees(page, /Which phone rings\?$/);
  await tap(page, 'Back');
  await sees(page, 'Now call your landline');
});

test('other settings for the same number are replaced only on request', async ({
  page,
  server,
  home,
}) => {
  home.router.update({ phone: { accounts: [accountOf('0302317777')] } });
  await activate({ page, server, home }, { phone_number: '0302317777' });
  await sees(page, 'Your number is already in the router');
  await shot(page, 'landline-conflict');
  expect(home.router.state.phone.accounts).toEqual([accountOf('0302317777')]);
  await tap(page, 'Replace the settings');
  await sees(page, 'Connect your phone');
  expect(home.router.state.phone.accounts).toMatchObject([
    { registrar: 'sip.example.com' },
  ]);
});

test('the button press counts down, can be cancelled, and goes on by itself', async ({
  page,
  server,
  home,
}) => {
  home.router.update({
    secondFactor: { mode: 'phone_writes', obstacle: 'busy' },
  });
  const contract = await activate({ page, server, home });
  await sees(page, 'Your router is busy');
  home.router.update({ secondFactor: { obstacle: 'blocked' } });
  await tap(page, 'Try again');
  await sees(page, 'Your router has paused confirmations');
  await shot(page, 'landline-blocked');
  home.router.update({ secondFactor: { obstacle: null } });
  await tap(page, 'Try again');

  await sees(page, 'Press a button on your router');
  await expect(text(page, /^1:5\d left$/)).toBeVisible();
  await expect(text(page, '*14048')).toBeVisible();
  await shot(page, 'landline-button');
  await tap(page, 'Cancel');
  await sees(page, 'You cancelled the change');
  expect(numbersIn(home)).toEqual([]);

  await tap(page, 'Try again');
  await sees(page, 'Press a button on your router');
  home.router.pressButton();
  await sees(page, 'Connect your phone');
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});

test('a failed write shows the settings, the password only when asked', async ({
  page,
  server,
  home,
}) => {
  home.router.update({ faults: { refusePhoneWrites: true } });
  const contract = await activate(
    { page, server, home },
    { country_code: '49', area_code: '30' },
  );
  await sees(page, 'Type these into your router');
  await expect(mark(page, 'Set up the router: failed')).toBeVisible();
  await expect(text(page, contract.sip_user)).toBeVisible();
  expect(await page.content()).not.toContain(contract.sip_password);
  await shot(page, 'landline-by-hand');
  await tap(page, 'Show Phone password');
  await expect(text(page, contract.sip_password)).toBeVisible();

  home.router.update({ faults: { refusePhoneWrites: false } });
  await tap(page, 'Let the app try again');
  await sees(page, 'Connect your phone');
  await expect(
    page.getByRole('heading', { name: 'Connect your phone' }),
  ).toBeInViewport();
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});

test('a router that cannot be configured ends as confirmed by you', async ({
  page,
  server,
  home,
}) => {
  home.router.update({ kind: 'igd_only' });
  const contract = await server.addContract();
  await signIn(page, server, contract);
  await openLandline(page);
  await sees(page, 'The app cannot set up this router');
  await shot(page, 'landline-unsuitable');
  await tap(page, 'Enter the settings by hand');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('serial number');
  await field(page, 'Router serial number').fill('X123 4567');
  await tap(page, 'Continue');
  await sendCode(page, contract.activation_code);
  await expect(text(page, contract.sip_registrar)).toBeVisible();
  await tap(page, 'I have entered them');
  await expect(
    page.getByRole('heading', { name: 'Connect your phone' }),
  ).toBeInViewport();
  await passTestCall(page);
  await expect(text(page, 'Confirmed by you')).toBeVisible();
  await expect(mark(page, `${REGISTERED}: passed`)).toBeHidden();
  await shot(page, 'landline-done-by-you');
});

test('a phone outage is named as the reason for no registration', async ({
  page,
  server,
  home,
}) => {
  const contract = await reachCode({ page, server, home });
  await home.setFaults(['phone_outage']);
  await page.clock.install();
  await sendCode(page, contract.activation_code);
  await sees(page, 'Your router is connecting');
  await shot(page, 'landline-registering');
  await waitOut(page, 'Your landline is not connected yet');
  await expect(text(page, 'Landline calls are not possible')).toBeVisible();
  await shot(page, 'landline-outage');
});

test.describe('when the phone service turns the router away', () => {
  test.use({ homeOptions: NEVER_REGISTERS });

  test('no registration goes to Support, with facts and no secrets', async ({
    page,
    server,
    home,
  }) => {
    const contract = await reachCode({ page, server, home });
    await page.clock.install();
    await sendCode(page, contract.activation_code);
    await waitOut(page, 'Your landline is not connected yet');
    await expect(
      mark(page, 'Connect to our phone service: failed'),
    ).toBeVisible();
    await expect(text(page, 'use a mobile phone')).toBeVisible();
    await shot(page, 'landline-not-registered');
    await tap(page, 'Tell Support');
    await expect(text(page, contract.phone_number).first()).toBeVisible();
    await shot(page, 'landline-support');
    await expect(text(page, /sip-secret|ABCD/)).toHaveCount(0);
  });
});
