import { promotion, publish } from '../src/services/promotions/testing/publish';
import { expect, test } from './testing';
import { audit, SMALL_PHONE } from './testing/accessibility';
import {
  askForCode,
  enterCode,
  enterCustomerNumber,
  field,
  openSignIn,
  passWelcome,
} from './testing/account';
import { button, checkConnection, mark, openTab, tap } from './testing/app';
import {
  enterRouterPassword,
  QUICK_HOME,
  sees,
  text,
} from './testing/landline';

test.use({ viewport: SMALL_PHONE, homeOptions: QUICK_HOME });
test.describe.configure({ mode: 'parallel', timeout: 300_000 });

test('Home, the analysis and a fix', async ({ page, home }) => {
  await audit(page, 'home');
  await home.setFaults(['no_route']);
  await tap(page, 'Check connection');
  await expect(mark(page, 'Internet: running')).toBeVisible();
  await audit(page, 'analysis-running');
  await home.setFaults(['local_outage']);
  await tap(page, 'Back');
  await checkConnection(page);
  await audit(page, 'analysis-postcode');
  await home.setFaults(['dns_failed']);
  await tap(page, 'Check again');
  await expect(button(page, 'Fix automatically')).toBeVisible();
  await audit(page, 'analysis-fault');
  await tap(page, 'Fix automatically');
  await audit(page, 'fix-question');
  await tap(page, 'Restart router now');
  await page.getByLabel('Router password', { exact: true }).fill('wrong');
  await tap(page, 'Continue');
  await expect(text(page, 'That password is wrong')).toBeVisible();
  await audit(page, 'password-dialog');
  home.router.update({ timings: { restartMs: 8000 } });
  await enterRouterPassword(page, home);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await audit(page, 'fix-running');
  await expect(text(page, 'That worked.')).toBeVisible({ timeout: 60_000 });
  await audit(page, 'fix-worked');
});

test('help, guided help and an instruction', async ({ page, home }) => {
  await openTab(page, 'Help');
  await audit(page, 'help');
  await tap(page, /No internet at all/);
  await audit(page, 'help-question');
  await home.setFaults(['line_down']);
  await tap(page, 'Let the app check');
  await tap(page, 'Show me what to do');
  await audit(page, 'instruction');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await page.getByRole('link', { name: 'Show what was skipped' }).click();
  await audit(page, 'help-skipped');
  await tap(page, 'No');
  await audit(page, 'help-feedback');
  await openTab(page, 'Support');
  await audit(page, 'support-guest');
  home.phone.update({ wifiOn: false });
  await openTab(page, 'Router');
  await sees(page, 'Router not found');
  await audit(page, 'router-not-found');
});

test('Router, Share WiFi and Optimize WiFi', async ({ page, home }) => {
  await openTab(page, 'Router');
  await expect(button(page, 'Enter router password')).toBeVisible();
  await audit(page, 'router-locked');
  await tap(page, 'Enter router password');
  await enterRouterPassword(page, home);
  await tap(page, /Example Box 42/);
  await page.getByLabel('WiFi password', { exact: true }).fill('abc');
  await tap(page, 'Save');
  await audit(page, 'router-form');

  await openTab(page, 'Home');
  await tap(page, /Share WiFi/);
  await expect(button(page, 'Switch on and show code')).toBeVisible();
  await audit(page, 'share-off');
  await tap(page, 'Switch on and show code');
  await expect(mark(page, /^QR code/)).toBeVisible();
  await audit(page, 'share-on');
  home.phone.update({ wifiOn: false });
  await sees(page, 'Last known guest WiFi');
  await audit(page, 'share-offline');
  home.phone.update({ wifiOn: true });
  await tap(page, 'Back');

  await tap(page, 'Optimize WiFi');
  await audit(page, 'optimize-empty');
  await tap(page, 'New session');
  await page.getByLabel('Session name').fill('Ground floor');
  await tap(page, 'Create session');
  home.phone.update({ signalDbm: -75 });
  await page.getByLabel('Room name').fill('Living room');
  await tap(page, 'Add room');
  await tap(page, 'Measure');
  await expect(button(page, 'Measure again')).toBeVisible();
  await audit(page, 'optimize-room');
  await tap(page, 'Back');
  await audit(page, 'optimize-sessions');
  await tap(page, 'Back');

  await openTab(page, 'Router');
  await page.getByLabel('WiFi password', { exact: true }).fill('a new one');
  await tap(page, 'Save');
  await audit(page, 'router-question');
  await tap(page, 'Save to router');
  await expect(button(page, 'Join this WiFi')).toBeVisible();
  await audit(page, 'router-rejoin');
  await openTab(page, 'Home');
  await expect(button(page, /Finish your WiFi change/)).toBeVisible();
  await audit(page, 'home-wifi-change');
});

test.describe('from the first launch', () => {
  test.use({ staysOnWelcome: true });
  test.afterEach(({ server }) => publish(server));

  test('sign-in, Support, More and promotions', async ({ page, server }) => {
    const { email, customer_number } = await server.addContract();
    await publish(server, promotion('fibre'));
    await page.reload();
    await expect(button(page, 'Continue without account')).toBeVisible();
    await audit(page, 'welcome');
    await passWelcome(page);
    await openSignIn(page);
    await audit(page, 'sign-in');
    await askForCode(page, email);
    await audit(page, 'sign-in-code');
    await enterCode(page, server.mailedCode(email));
    await expect(field(page, 'Customer number')).toBeVisible();
    await audit(page, 'sign-in-link');
    await enterCustomerNumber(page, customer_number);

    await openTab(page, 'More');
    await audit(page, 'more');
    await tap(page, /Clear local data/);
    await audit(page, 'more-clear');
    await tap(page, 'Cancel');
    await tap(page, /Promotions/);
    await expect(button(page, /Valid until/)).toBeVisible();
    await audit(page, 'promotions');
    await tap(page, /Valid until/);
    await expect(page.locator('iframe')).toBeVisible();
    await audit(page, 'promotion');

    await openTab(page, 'Support');
    await tap(page, 'New case');
    await tap(page, 'Send case');
    await audit(page, 'support-form');
    await page.getByRole('radio', { name: 'Internet' }).click();
    await field(page, 'Description').fill('No internet since noon.');
    await tap(page, 'Send case');
    await sees(page, /^Case \S+$/);
    await field(page, 'Your reply').fill('Power is on, DSL blinks.');
    await tap(page, 'Send');
    await expect(text(page, /^You · /)).toBeVisible();
    await audit(page, 'support-thread');
    await tap(page, 'Close case');
    await tap(page, 'Yes, close it');
    await expect(text(page, 'This case is closed')).toBeVisible();
    await audit(page, 'support-closed');
    await tap(page, 'Back');
    await audit(page, 'support-list');
  });
});
