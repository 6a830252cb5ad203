import { expect, test } from './testing';
import { audit, SMALL_PHONE } from './testing/accessibility';
import { completeSignIn, field, signIn } from './testing/account';
import { button, mark, tap } from './testing/app';
import {
  enterRouterPassword,
  openLandline,
  QUICK_HOME,
  sees,
  sendCode,
  text,
} from './testing/landline';

test.use({ viewport: SMALL_PHONE, homeOptions: QUICK_HOME });
test.describe.configure({ timeout: 300_000 });

test('the wizard, with the landline', async ({ page, home, server }) => {
  const contract = await server.addContract();
  home.phone.update({ joined: null });
  await tap(page, /Setup wizard/);
  await sees(page, 'Label read');
  await audit(page, 'wizard-label');
  await tap(page, 'Continue');
  await sees(page, 'Join the router’s WiFi');
  await audit(page, 'wizard-join');
  await tap(page, 'Join this WiFi');
  await expect(mark(page, 'Example Box DSL: passed')).toBeVisible();
  await audit(page, 'wizard-password');
  await enterRouterPassword(page, home);
  await expect(button(page, 'Check again')).toBeVisible();
  await audit(page, 'wizard-line');
  await tap(page, 'Continue');
  await sees(page, 'Sign in to activate your landline');
  await audit(page, 'landline-guest');
  await tap(page, 'Sign in');
  await completeSignIn(page, server, contract);
  await sendCode(page, 'ABCD');
  await audit(page, 'landline-code');
  home.router.update({ secondFactor: { mode: 'phone_writes' } });
  await sendCode(page, contract.activation_code);
  await sees(page, 'Press a button on your router');
  await audit(page, 'landline-button');
  home.router.pressButton();
  await sees(page, 'Connect your phone');
  await audit(page, 'landline-plug-in');
  await tap(page, 'My phone is connected');
  await audit(page, 'landline-call');
  await tap(page, 'My mobile rang');
  await tap(page, 'My landline rang');
  await sees(page, 'Your landline is ready');
  await audit(page, 'landline-ready');
  await tap(page, /^(Done|Continue)$/);
  await sees(page, 'From your router');
  await audit(page, 'wizard-wifi');
  await tap(page, 'Continue');
  await sees(page, 'You are all set');
  await audit(page, 'wizard-summary');
});

test('the label and the landline by hand', async ({ page, home, server }) => {
  const contract = await server.addContract();
  home.phone.update({ camera: 'denied' });
  home.router.update({ kind: 'igd_only' });
  await tap(page, /Setup wizard/);
  await tap(page, 'Continue');
  await expect(text(page, 'Enter the serial number.')).toBeVisible();
  await audit(page, 'wizard-form');

  await signIn(page, server, contract);
  await openLandline(page);
  await sees(page, 'The app cannot set up this router');
  await audit(page, 'landline-unsuitable');
  await tap(page, 'Enter the settings by hand');
  await field(page, 'Router serial number').fill('X123 4567');
  await tap(page, 'Continue');
  await sendCode(page, contract.activation_code);
  await expect(text(page, contract.sip_registrar)).toBeVisible();
  await audit(page, 'landline-settings');
});
