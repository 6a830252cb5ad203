import { expect, shot, test } from './testing';
import { completeSignIn, field } from './testing/account';
import { button, mark, tap } from './testing/app';
import {
  enterRouterPassword,
  numbersIn,
  passTestCall,
  QUICK_HOME,
  sees,
  sendCode,
  text,
} from './testing/landline';

const withPhone = phone => test.use({ homeOptions: { ...QUICK_HOME, phone } });
const openWizard = page => tap(page, /Setup wizard/);
const stored = page => page.evaluate(() => JSON.stringify(localStorage));

async function scanLabel(page) {
  await openWizard(page);
  await sees(page, 'Label read');
  await tap(page, 'Continue');
}

async function passLine(page) {
  await expect(button(page, 'Check again')).toBeVisible();
  await tap(page, 'Continue');
}

test.describe('with the camera denied', () => {
  withPhone({ camera: 'denied' });

  test('acceptance 5: the wizard opens on the model and serial form', async ({
    page,
  }) => {
    await openWizard(page);
    await expect(text(page, 'not allowed to use the camera')).toBeVisible();
    await tap(page, 'Continue');
    await expect(text(page, 'Enter the serial number.')).toBeVisible();
    await shot(page, 'wizard-1-form');

    await field(page, 'Router model').fill('Example Box DSL');
    await field(page, 'Serial number').fill('0200 5e10 0001');
    await tap(page, 'Back');
    await sees(page, 'Leave the setup?');
    await tap(page, 'Cancel');
    await tap(page, 'Continue');
    await sees(page, 'Connect to your router');
    await tap(page, 'Back');
    await expect(field(page, 'Serial number')).toHaveValue('02005E100001');
    await tap(page, 'Back');
    await expect(button(page, 'Check connection')).toBeVisible();
  });
});

test.describe('on a phone that has not joined the WiFi', () => {
  withPhone({ joined: null });

  test('a guest gets from the label to an honest summary', async ({
    page,
    home,
  }) => {
    await scanLabel(page);
    await sees(page, 'Join the router’s WiFi');
    await shot(page, 'wizard-2-join');
    await tap(page, 'Join this WiFi');
    await tap(page, 'I don’t know the password');
    expect(home.phone.network).toBe('ghz5');
    await passLine(page);
    await sees(page, 'Sign in to activate your landline');
    await tap(page, 'Skip for now');

    await sees(page, 'From the label');
    await expect(button(page, 'Continue')).toBeHidden();
    home.phone.update({ location: 'denied' });
    await tap(page, 'Allow location to check');
    await expect(text(page, 'Location is not allowed')).toBeVisible();
    await shot(page, 'wizard-5-refused');
    home.phone.update({ location: 'granted' });
    home.phone.returnToApp();
    await tap(page, 'Continue');

    await sees(page, 'Where your setup stands');
    await expect(mark(page, 'Router: passed with a warning')).toBeVisible();
    await expect(mark(page, 'Landline: skipped')).toBeVisible();
    await expect(mark(page, 'WiFi: passed')).toBeVisible();
    await shot(page, 'wizard-6-open');
    expect(await stored(page)).not.toContain(home.phone.label.key);
    await tap(page, 'Done');
    await expect(button(page, 'Check connection')).toBeVisible();
  });

  test('without a join prompt, the key is ready to paste in the settings', async ({
    page,
    home,
  }) => {
    home.phone.update({ joinPrompt: 'no_prompt' });
    await scanLabel(page);
    await tap(page, 'Join this WiFi');
    await tap(page, 'Copy key and open settings');
    await expect
      .poll(() => home.phone.opened.get())
      .toEqual({ screen: 'wifi_settings' });
    await shot(page, 'wizard-2-settings');
    home.phone.update({
      joined: { ssid: home.phone.label.ssid, key: home.phone.clipboard },
    });
    await expect(button(page, 'I don’t know the password')).toBeVisible();
  });
});

test.describe('on the router’s WiFi', () => {
  withPhone({});

  test('a scanned label leads through sign-in to a registered landline', async ({
    page,
    home,
    server,
  }) => {
    const contract = await server.addContract();
    await openWizard(page);
    await expect(page.getByText(home.phone.label.key)).toBeVisible();
    await shot(page, 'wizard-1-camera');
    await sees(page, 'Label read');
    await shot(page, 'wizard-1-read');
    await tap(page, 'Continue');
    await expect(mark(page, 'Example Box DSL: passed')).toBeVisible();
    await shot(page, 'wizard-2-password');
    await enterRouterPassword(page, home);
    await expect(button(page, 'Check again')).toBeVisible();
    await shot(page, 'wizard-3-ok');
    await passLine(page);

    await sees(page, 'Sign in to activate your landline');
    await shot(page, 'wizard-4');
    await tap(page, 'Sign in');
    await completeSignIn(page, server, contract);
    await sendCode(page, contract.activation_code);
    await passTestCall(page);
    expect(numbersIn(home)).toHaveLength(1);
    await tap(page, /^(Done|Continue)$/);

    await sees(page, 'From your router');
    await expect(
      text(page, 'Your phone is on “Example Box 42”.'),
    ).toBeVisible();
    await shot(page, 'wizard-5-router');
    await tap(page, 'Continue');
    await sees(page, 'You are all set');
    await shot(page, 'wizard-6-complete');
    expect(home.phone.settings.location).toBe('unasked');
    expect(await stored(page)).not.toContain(home.phone.label.key);
  });

  test('an open test call is not all set, and goes on from Home after an app kill', async ({
    page,
    home,
    server,
  }) => {
    const contract = await server.addContract();
    await scanLabel(page);
    await enterRouterPassword(page, home);
    await passLine(page);
    await tap(page, 'Sign in');
    await completeSignIn(page, server, contract);
    await sendCode(page, contract.activation_code);
    await tap(page, 'My phone is connected');
    await sees(page, 'Make a call');
    await tap(page, 'Skip for now');
    await sees(page, 'From your router');
    await tap(page, 'Continue');
    await expect(text(page, 'no test call has worked yet')).toBeVisible();
    await sees(page, 'Where your setup stands');
    await page.reload();
    await tap(page, /Finish setting up your landline/);
    await sees(page, 'Make a call');
  });

  test('a status-only router and a dead line can go on, and the line can be redone', async ({
    page,
    home,
  }) => {
    home.router.update({ kind: 'igd_only' });
    await home.setFaults(['line_down']);
    await openWizard(page);
    await tap(page, 'Go on without the label');
    await expect(text(page, 'cannot change its settings')).toBeVisible();
    await tap(page, 'Continue');
    await expect(button(page, 'Go on anyway')).toBeVisible();
    await shot(page, 'wizard-3-fault');
    await tap(page, 'Go on anyway');
    await tap(page, 'Skip for now');
    await sees(page, 'WiFi details not known');
    await tap(page, 'Continue');
    await expect(mark(page, 'Internet: failed')).toBeVisible();

    await home.setFaults([]);
    await page.getByRole('link', { name: 'Check the line again' }).click();
    await expect(button(page, 'Continue')).toBeVisible();
  });
});
