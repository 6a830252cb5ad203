import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, shot, test } from './testing';
import { field } from './testing/account';
import { tap } from './testing/app';
import {
  enterRouterPassword,
  QUICK_HOME,
  sees,
  text,
} from './testing/landline';
import { tapTwice } from './testing/tapTwice';

const HOUR_MS = 3_600_000;
const ZXING_PACKAGES =
  'default-jre-headless, libzxing-java and libjcommander-java';

test.use({ homeOptions: { router: { ...QUICK_HOME.router, radioCount: 3 } } });

const toggle = page => page.getByRole('switch', { name: 'Guest WiFi' });
const code = page => page.getByRole('img', { name: /^QR code/ });
const guest = home => home.router.state.wifi.guest;
const savedShares = page =>
  page.evaluate(() => JSON.parse(localStorage['storage:shares']).data);

async function openShare(page, home) {
  await tap(page, /Share WiFi/);
  await tap(page, 'Enter router password');
  await enterRouterPassword(page, home);
  await expect(toggle(page)).toBeVisible();
}

async function shareForAnHour(page) {
  await page.getByRole('radio', { name: '1 hour' }).click();
  await toggle(page).click();
  await expect(code(page)).toBeVisible();
}

/** ZXing decodes the screenshot and parses its WIFI: text. */
async function scan(page) {
  const path = test.info().outputPath('code.png');
  await code(page).screenshot({ path });
  const jars = ['core', 'javase', 'jcommander'];
  const { stdout } = await promisify(execFile)('java', [
    '-cp',
    jars.map(name => `/usr/share/java/${name}.jar`).join(':'),
    'com.google.zxing.client.j2se.CommandLineRunner',
    path,
  ]).catch(cause => {
    throw new Error(`Needs the Debian packages ${ZXING_PACKAGES}.`, { cause });
  });
  return /Parsed result:\n([^]*)\nFound/.exec(stdout)?.[1]?.split('\n');
}

test('acceptance 8: a 1 h share shows a QR code and is saved with its end', async ({
  page,
  home,
}) => {
  await openShare(page, home);
  await shot(page, 'share-off');
  const password = await field(page, 'Guest WiFi password').inputValue();
  expect(password).toHaveLength(16);
  const before = Date.now();
  await shareForAnHour(page);
  const [share] = await savedShares(page);
  const startedAt = Date.parse(share.expiresAt) - HOUR_MS;
  expect(startedAt).toBeGreaterThanOrEqual(before);
  expect(startedAt).toBeLessThanOrEqual(Date.now());
  expect(JSON.stringify(share)).not.toContain(password);
  expect(guest(home)).toMatchObject({ enabled: true, key: password });
  await shot(page, 'share-on');
  await tap(page, 'Copy password');
  await expect.poll(() => home.phone.clipboard).toBe(password);
  await tap(page, 'Share');
  await expect.poll(home.phone.opened.get).toEqual({
    screen: 'share_sheet',
    text: `WiFi name: Example Box Guest\nPassword: ${password}`,
  });

  home.phone.update({ wifiOn: false });
  await sees(page, 'Last known guest WiFi');
  await shot(page, 'share-offline');
  home.phone.update({ wifiOn: true });
  await toggle(page).click();
  await expect(text(page, /^Ended$/)).toBeVisible();
  expect(guest(home).enabled).toBe(false);
});

test('special characters survive an independent decoder, light and dark', async ({
  page,
  home,
}) => {
  const ssid = 'a;b,c:d"e\\f';
  const password = '\\;P:"x",;;\\';
  await page.setViewportSize({ width: 320, height: 640 });
  await openShare(page, home);
  await field(page, 'Guest WiFi name').fill(ssid);
  await field(page, 'Guest WiFi password').fill(password);
  await shareForAnHour(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    expect(await scan(page)).toEqual([ssid, 'WPA', password, 'false']);
  }
  expect(guest(home)).toMatchObject({ ssid, key: password });
  await shot(page, 'share-narrow');
});

test('the timer acts while the app is open on another screen', async ({
  page,
  home,
}) => {
  await page.clock.install();
  await openShare(page, home);
  await shareForAnHour(page);
  await tap(page, 'Back');
  await page.clock.fastForward(HOUR_MS + 1000);
  await expect.poll(() => guest(home).enabled).toBe(false);
});

test('an overdue share can be ended on a router that wants a button press', async ({
  page,
  home,
}) => {
  await page.clock.install();
  await openShare(page, home);
  await shareForAnHour(page);
  home.router.update({ secondFactor: { mode: 'all_writes' } });
  await tap(page, 'Back');
  await page.clock.fastForward(HOUR_MS + 1000);
  await tap(page, /Share WiFi/);
  await expect(text(page, 'Its time was up')).toBeVisible();
  await shot(page, 'share-overdue');
  await toggle(page).click();
  await sees(page, 'Press a button on your router');
  home.router.pressButton();
  await expect(text(page, /^Ended$/)).toBeVisible();
  expect(guest(home).enabled).toBe(false);
});

test('deleting an active share offers to switch the network off', async ({
  page,
  home,
}) => {
  await openShare(page, home);
  await tapTwice(page, 'Switch on and show code');
  await expect(code(page)).toBeVisible();
  await tap(page, /^Delete share/);
  await expect(text(page, 'is still on')).toBeVisible();
  await shot(page, 'share-delete');
  await tap(page, 'Switch off and delete');
  await expect(text(page, 'None yet.')).toBeVisible();
  await expect(code(page)).toBeHidden();
  expect(guest(home).enabled).toBe(false);
});

test('an open guest network is shown as open', async ({ page, home }) => {
  home.router.update({
    wifi: { guest: { enabled: true, beaconType: 'None' } },
  });
  await openShare(page, home);
  await expect(text(page, 'Anyone nearby can join')).toBeVisible();
  await expect(text(page, 'welcome-guest')).toBeHidden();
  expect(await scan(page)).toEqual(['Example Box Guest', 'nopass', 'false']);
  await shot(page, 'share-open');
});

test('a failed start is shown, and typed text is not left without a question', async ({
  page,
  home,
}) => {
  home.router.update({ faults: { ignoreWrites: true } });
  await openShare(page, home);
  await field(page, 'Guest WiFi name').fill('Party');
  await tap(page, 'Switch on and show code');
  await expect(text(page, 'did not keep it')).toBeVisible();
  await shot(page, 'share-failed');
  expect(await savedShares(page)).toEqual([]);
  await tap(page, 'Back');
  await tap(page, 'Cancel');
  await expect(field(page, 'Guest WiFi name')).toHaveValue('Party');
});

test('a status-only router leads to the instruction', async ({
  page,
  home,
}) => {
  home.router.update({ kind: 'igd_only' });
  await tap(page, /Share WiFi/);
  const link = page.getByRole('link', { name: 'How to do it by hand' });
  await expect(link).toBeVisible();
  await shot(page, 'share-by-hand');
  await link.click();
  await sees(page, 'Set up guest WiFi by hand');
});
