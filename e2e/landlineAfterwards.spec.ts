import { expect, shot, test } from './testing';
import { signIn } from './testing/account';
import {
  button,
  checkConnection,
  heading,
  mark,
  openTab,
  tap,
} from './testing/app';
import {
  activate,
  enterRouterPassword,
  numbersIn,
  openLandline,
  openPhoneHelp,
  passTestCall,
  QUICK_HOME,
  sees,
  text,
} from './testing/landline';

test.use({ homeOptions: QUICK_HOME });

const REMINDER = /Finish setting up your landline/;

test('Home resumes at the same step after the app was closed', async ({
  page,
  server,
  home,
}) => {
  await checkConnection(page);
  await expect(heading(page, 'Your landline')).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, REMINDER)).toBeHidden();

  await activate({ page, server, home });
  await tap(page, 'My phone is connected');
  await sees(page, 'Make a call');
  await page.reload();
  await expect(button(page, REMINDER)).toBeVisible();
  await shot(page, 'landline-home');
  await tap(page, REMINDER);
  await tap(page, 'My mobile rang');
  await tap(page, 'My landline rang');
  await tap(page, 'Continue');
  await expect(button(page, 'Check connection')).toBeVisible();
  await expect(button(page, REMINDER)).toBeHidden();
});

test('the analysis shows the landline, and never as fine on a dead line', async ({
  page,
  server,
  home,
}) => {
  await activate({ page, server, home });
  await passTestCall(page);
  await openTab(page, 'Home');
  await checkConnection(page);
  const connected = mark(page, 'Connected: passed');
  await connected.scrollIntoViewIfNeeded();
  await shot(page, 'landline-analysis');

  await home.setFaults(['no_route']);
  await tap(page, 'Check again');
  await mark(page, /^Calls may not work/).scrollIntoViewIfNeeded();
  await expect(connected).toBeHidden();
  await shot(page, 'landline-analysis-doubtful');

  await home.setFaults(['line_down']);
  await tap(page, 'Check again');
  await expect(mark(page, 'Not connected: failed')).toBeVisible();
  await expect(text(page, 'In an emergency, use a mobile')).toBeVisible();
});

test('Help restores the settings after a router reset', async ({
  page,
  server,
  home,
}) => {
  const contract = await activate({ page, server, home });
  await passTestCall(page);
  home.router.factoryReset();
  await page.reload();
  await openPhoneHelp(page);
  await expect(mark(page, 'Phone settings are missing: failed')).toBeVisible();
  await shot(page, 'landline-help-lost');
  await tap(page, 'Restore phone settings');
  await sees(page, 'Your router has lost its phone settings');
  expect(numbersIn(home)).toEqual([]);
  await shot(page, 'landline-lost');
  await tap(page, 'Restore now');
  await expect(
    mark(page, 'Connected to our phone service: passed'),
  ).toBeVisible();
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});

test('a fresh install restores them too, and asks for no password unbidden', async ({
  page,
  server,
  home,
}) => {
  const { contract, request } = await server.addCustomer();
  await request('POST', '/landline/activate', {
    activationCode: contract.activation_code,
    routerSerial: home.router.state.serial,
  });
  await signIn(page, server, contract);
  await openPhoneHelp(page);
  await expect(mark(page, 'Not checked: skipped')).toBeVisible();
  await expect(heading(page, 'Router password needed')).toBeHidden();
  await shot(page, 'landline-help-password');
  await tap(page, 'Enter router password');
  await enterRouterPassword(page, home);
  await tap(page, 'Restore phone settings');
  await sees(page, 'Connect your phone');
  expect(numbersIn(home)).toEqual([contract.phone_number]);
});

test('a customer without a landline can remove the card from Home', async ({
  page,
}) => {
  await openLandline(page);
  await tap(page, 'Skip for now');
  await openTab(page, 'Home');
  await expect(button(page, REMINDER)).toBeVisible();
  await tap(page, 'I have no landline');
  await expect(button(page, REMINDER)).toBeHidden();
});
