import { expect, shot, test } from './testing';
import { button, openTab, tap } from './testing/app';
import {
  enterRouterPassword,
  QUICK_HOME,
  sees,
  text,
} from './testing/landline';

test.use({ homeOptions: QUICK_HOME });

const input = (page, label) => page.getByLabel(label, { exact: true });
const band = (page, name) => page.getByRole('switch', { name, exact: true });
const writes = home =>
  home.router.calls.filter(call => call.action.startsWith('Set'));

async function openEditor(page, home) {
  await openTab(page, 'Router');
  await tap(page, 'Enter router password');
  await enterRouterPassword(page, home);
  await tap(page, /Example Box 42/);
}

async function saveNewLogin(page) {
  await input(page, 'WiFi name').fill('Attic');
  await input(page, 'WiFi password').fill('a new password');
  await tap(page, 'Save');
  await shot(page, 'router-confirm');
  await tap(page, 'Save to router');
}

test('opens without a password prompt, and says when the router is gone', async ({
  page,
  home,
}) => {
  await openTab(page, 'Router');
  await expect(text(page, /^Connected$/)).toBeVisible();
  await expect(button(page, 'Enter router password')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shot(page, 'router-locked');
  home.phone.update({ wifiOn: false });
  await sees(page, 'Router not found');
  await expect(text(page, /^Connected$/)).toBeHidden();
  await shot(page, 'router-offline');
});

test('acceptance 7: the WiFi password "abc" is refused and nothing is written', async ({
  page,
  home,
}) => {
  await openEditor(page, home);
  await input(page, 'WiFi password').fill('abc');
  await input(page, 'WiFi name').fill('Küche');
  await tap(page, 'Save');
  await expect(text(page, 'Use 8 to 63 characters.')).toBeVisible();
  await expect(text(page, 'does not allow “ü”')).toBeVisible();
  await shot(page, 'router-invalid');

  home.phone.update({ wifiOn: false });
  await sees(page, 'Router not found');
  home.phone.update({ wifiOn: true });
  await expect(input(page, 'WiFi password')).toBeVisible();
  await expect(input(page, 'WiFi password')).toHaveValue('abc');
  expect(writes(home)).toEqual([]);
});

test('a new name and password take one guided rejoin, across an app kill', async ({
  page,
  home,
}) => {
  await openEditor(page, home);
  await saveNewLogin(page);
  await sees(page, 'Sent, not yet confirmed');
  await expect.poll(() => home.phone.network).toBeNull();
  await page.reload();
  await openTab(page, 'More');
  await tap(page, /Clear local data/);
  await expect(text(page, 'Your WiFi change is not finished')).toBeVisible();
  await tap(page, 'Cancel');
  await openTab(page, 'Home');
  await shot(page, 'home-wifi-change');
  await tap(page, /Finish your WiFi change/);
  await expect(input(page, 'WiFi key')).toHaveValue('a new password');
  await shot(page, 'router-rejoin');
  await tap(page, 'Join this WiFi');
  await sees(page, 'Your router has confirmed the change');
  await shot(page, 'router-confirmed');
  const { ghz2, ghz5 } = home.router.state.wifi;
  const wanted = { ssid: 'Attic', key: 'a new password' };
  expect([ghz2, ghz5]).toMatchObject([wanted, wanted]);
  await tap(page, 'Done');
  await expect(button(page, /Attic/)).toBeVisible();
});

test('with one band, the old name is joined with the new password first', async ({
  page,
  home,
}) => {
  home.router.update({ wifi: { ghz2: { enabled: false } } });
  await openEditor(page, home);
  await expect(band(page, '5 GHz')).toBeDisabled();
  await saveNewLogin(page);
  await expect(text(page, 'changes the password first')).toBeVisible();
  await shot(page, 'router-halfway');
  await tap(page, 'Join this WiFi');
  await expect(text(page, /^Attic$/)).toBeVisible();
  await tap(page, 'Join this WiFi');
  await sees(page, 'Your router has confirmed the change');
  await tap(page, 'Done');
  await tap(page, /Attic/);
  await expect(input(page, 'WiFi password')).toHaveValue('a new password');
});

test('a band goes off once the router’s button is pressed', async ({
  page,
  home,
}) => {
  home.router.update({ secondFactor: { mode: 'all_writes' } });
  await openEditor(page, home);
  await band(page, '2.4 GHz').click();
  await tap(page, 'Save');
  await tap(page, 'Save to router');
  await sees(page, 'Press a button on your router');
  home.router.pressButton();
  await sees(page, 'Your router has confirmed the change');
  expect(home.router.state.wifi.ghz2.enabled).toBe(false);
});

test('a restart waits for the router’s button too', async ({ page, home }) => {
  await openEditor(page, home);
  home.router.update({ secondFactor: { mode: 'all_writes' } });
  await tap(page, 'Restart router');
  await tap(page, 'Restart router now');
  await sees(page, 'Press a button on your router');
  home.router.pressButton();
  await expect
    .poll(() => home.router.calls.findLast(one => one.action === 'Reboot'))
    .toMatchObject({ result: 'ok' });
});

test('a failed save is shown, and the typed text stays', async ({
  page,
  home,
}) => {
  home.router.update({ faults: { ignoreWrites: true } });
  await openEditor(page, home);
  await saveNewLogin(page);
  await expect(text(page, 'did not keep it')).toBeVisible();
  await expect(input(page, 'WiFi name')).toHaveValue('Attic');
  await shot(page, 'router-failed');
});

test('a status-only router leads to the instruction', async ({
  page,
  home,
}) => {
  home.router.update({ kind: 'igd_only' });
  await openTab(page, 'Router');
  const link = page.getByRole('link', { name: 'How to do it by hand' });
  await expect(link).toBeVisible();
  await shot(page, 'router-by-hand');
  await link.click();
  await sees(page, 'Change the WiFi name or password by hand');
});
