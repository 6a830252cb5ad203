import { addDays, formatISO } from 'date-fns';
import { NO_PHONE } from '../server/testing/customers';
import { expect, shot, test } from './testing';
import { completeSignIn, signIn } from './testing/account';
import { button, mark, openTab, tap } from './testing/app';
import {
  activate,
  codeField,
  enterRouterPassword,
  NEVER_REGISTERS,
  numbersIn,
  openLandline,
  QUICK_HOME,
  reachCode,
  sees,
  sendCode,
  text,
  waitOut,
} from './testing/landline';

test.use({ homeOptions: QUICK_HOME });

const day = offset =>
  formatISO(addDays(new Date(), offset), { representation: 'date' });

test('acceptance 6: an 11-character code is refused before it is sent', async ({
  page,
  server,
  home,
}) => {
  await reachCode({ page, server, home });
  await shot(page, 'landline-code');
  await sendCode(page, 'ABCDEFGH123');
  await expect(page.getByRole('alert')).toHaveText(
    'The code has 12 letters and digits. You entered 11.',
  );
  await expect(codeField(page)).toHaveValue('ABCD-EFGH-123');
  await shot(page, 'landline-code-short');
  expect(
    home.requests.filter(({ url }) => url.includes('/landline/activate')),
  ).toEqual([]);
});

test('the code is grouped as it is typed, corrected and pasted', async ({
  page,
  server,
  home,
}) => {
  await reachCode({ page, server, home });
  const code = codeField(page);
  await code.pressSequentially('abcd-o0i1 x');
  await expect(code).toHaveValue('ABCD-O0I1-X');
  await code.press('Backspace');
  await code.press('Backspace');
  await expect(code).toHaveValue('ABCD-O0I');
  await expect(text(page, '7 of 12 entered')).toBeVisible();

  for (const key of ['Home', 'ArrowRight', 'Delete', 'y', 'z', 'Tab']) {
    await code.press(key);
  }
  await expect(code).toHaveValue('AYZC-DO0I');

  await sendCode(page, ' abcd\u200b efgh\u20131234 5\n');
  await expect(code).toHaveValue('ABCD-EFGH-1234-5');
  await expect(page.getByRole('alert')).toContainText('You entered 13');
  await sendCode(page, 'abcdefgh12ß');
  await expect(code).toHaveValue('ABCD-EFGH-12ß');
  await expect(page.getByRole('alert')).toContainText('no "ß"');
});

test('a guest signs in and comes straight back', async ({
  page,
  server,
  home,
}) => {
  const contract = await server.addContract();
  await openLandline(page);
  await sees(page, 'Sign in to activate your landline');
  await shot(page, 'landline-guest');
  await tap(page, 'Sign in');
  await completeSignIn(page, server, contract);
  await sees(page, 'Router password needed');
  await shot(page, 'landline-password');
  await enterRouterPassword(page, home);
  await expect(codeField(page)).toBeVisible();
});

test('no router, a dead line and a full router each stop the code', async ({
  page,
  server,
  home,
}) => {
  await signIn(page, server, await server.addContract());
  await home.setFaults(['no_wifi']);
  await openLandline(page);
  await sees(page, 'Router not found');
  await shot(page, 'landline-no-router');

  await home.setFaults(['line_down']);
  await tap(page, 'Try again');
  await enterRouterPassword(page, home);
  await sees(page, 'Your line is not up yet');
  await shot(page, 'landline-line-down');
  await tap(page, 'Check connection');
  await expect(mark(page, 'Line: failed')).toBeVisible();

  await home.setFaults([]);
  const accounts = Array.from({ length: 10 }, (_, index) => ({
    index,
    number: `0302310${index}`,
    registrar: 'sip.example.net',
    username: `other${index}`,
    password: 'other',
    outboundProxy: '',
    stunServer: '',
  }));
  home.router.update({ phone: { accounts } });
  await tap(page, 'Back');
  await sees(page, 'Your router has no room for the number');
  await shot(page, 'landline-full');
  home.router.update({ phone: { accounts: accounts.slice(1) } });
  await tap(page, 'Check again');
  await expect(codeField(page)).toBeVisible();
});

test('an unknown code stays in the field, until the tries run out', async ({
  page,
  server,
  home,
}) => {
  const stranger = await server.addContract();
  await reachCode({ page, server, home });
  await sendCode(page, stranger.activation_code);
  const refusal = page.getByRole('alert');
  await expect(refusal).toContainText('We do not know this code');
  await expect(refusal).toContainText('The letter O and the digit 0');
  await expect(codeField(page)).toHaveValue(/^ABCD-EFGH-\d{4}$/);
  await expect(mark(page, 'Check the code: failed')).toBeVisible();
  await shot(page, 'landline-unknown');

  await expect(async () => {
    await tap(page, 'Activate landline');
    await expect(refusal).toContainText('Please wait before the next try', {
      timeout: 500,
    });
  }).toPass({ intervals: [0], timeout: 40_000 });
  await shot(page, 'landline-too-many');
  expect(numbersIn(home)).toEqual([]);
});

test('an expired code leads to Support, without the code', async ({
  page,
  server,
  home,
}) => {
  await activate({ page, server, home }, { expires_on: day(-2) });
  await expect(page.getByRole('alert')).toContainText('This code has expired');
  await shot(page, 'landline-expired');
  await tap(page, 'Tell Support');
  await expect(text(page, 'My activation code has expired.')).toBeVisible();
  await expect(text(page, /ABCD/)).toHaveCount(0);
});

test('a contract without a landline goes on without one', async ({
  page,
  server,
  home,
}) => {
  await activate({ page, server, home }, NO_PHONE);
  await sees(page, 'Your contract has no landline');
  await shot(page, 'landline-no-service');
  await tap(page, 'Go on without a landline');
  await openTab(page, 'Home');
  await expect(button(page, 'Check connection')).toBeVisible();
  await expect(button(page, /landline/)).toBeHidden();
});

test('after a timeout the same code is tried again', async ({
  page,
  server,
  home,
}) => {
  const contract = await reachCode({ page, server, home });
  await home.setFaults(['server_hangs']);
  await sendCode(page, contract.activation_code);
  await expect(mark(page, 'Check the code: running')).toBeVisible();
  await shot(page, 'landline-asking');
  await sees(page, 'We could not be reached');
  await expect(button(page, 'Skip for now')).toBeVisible();
  await shot(page, 'landline-timeout');
  await home.setFaults([]);
  await tap(page, 'Try again');
  await sees(page, 'Connect your phone');
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});

test('a number that is still moving waits on Home, and is finished there', async ({
  page,
  server,
  home,
}) => {
  const contract = await activate(
    { page, server, home },
    { starts_on: day(9) },
  );
  await sees(page, /^Your number moves to us on/);
  await expect(text(page, 'your calls still arrive there')).toBeVisible();
  await shot(page, 'landline-porting');
  await tap(page, 'Finish on the day');
  await openTab(page, 'Home');
  await expect(button(page, /Your number moves to us on/)).toBeVisible();
  await shot(page, 'landline-home-porting');
  expect(numbersIn(home)).toEqual([]);

  await server.addContract({ ...contract, starts_on: day(0) });
  await page.reload();
  await tap(page, /Your number is due to move/);
  await sees(page, 'Connect your phone');
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});

test.describe('when the number has not arrived', () => {
  test.use({ homeOptions: NEVER_REGISTERS });

  test('an overdue move leads to Support', async ({ page, server, home }) => {
    const contract = await activate(
      { page, server, home },
      { starts_on: day(9) },
    );
    await sees(page, /^Your number moves to us on/);
    await server.addContract({ ...contract, starts_on: day(-3) });
    await page.clock.install();
    await page.reload();
    await tap(page, /Your number is due to move/);
    await waitOut(page, 'Your number’s move is late');
    await shot(page, 'landline-overdue');
    await tap(page, 'Tell Support');
    await expect(text(page, /^Its start date is \d/)).toBeVisible();
  });
});

test('a number moves to a new router only once the owner agrees', async ({
  page,
  server,
  home,
}) => {
  const { contract, request } = await server.addCustomer();
  await request('POST', '/landline/activate', {
    activationCode: contract.activation_code,
    routerSerial: 'OLD-ROUTER-1',
  });
  await signIn(page, server, contract);
  await openTab(page, 'Help');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await tap(page, 'Use the landline on this router');
  await enterRouterPassword(page, home);
  await sees(page, 'Your number is on another router');
  await shot(page, 'landline-other-router');
  await tap(page, 'Move my number here');
  await tap(page, 'Cancel');
  expect(numbersIn(home)).toEqual([]);

  await tap(page, 'Move my number here');
  await tap(page, 'Move number');
  await sees(page, 'Connect your phone');
  await expect(text(page, 'Unplug your old router')).toBeVisible();
  await shot(page, 'landline-moved');
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});
