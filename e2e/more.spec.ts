import { createSimulatedDevice } from '../simulator/device';
import { provider } from '../src/config/provider';
import { createServices } from '../src/services';
import { expect, shot, test } from './testing';
import { button, heading, openTab, tap } from './testing/app';

/** Uses the app's services on another phone, then moves its data to this one. */
async function arriveAfter({ page, home, server }, prepare) {
  const device = createSimulatedDevice(home);
  const app = await createServices(device, provider);
  const contract = await server.addContract();
  const { email } = contract;
  await app.account.requestCode(email);
  await app.account.verifyCode(email, server.mailedCode(email));
  await app.account.linkCustomerNumber(contract.customer_number);
  const client = await app.router.find();
  await app.router.logIn(client, home.router.state.login.password);
  await prepare(app, client);

  const entries = Object.entries(device.memory).flatMap(([kind, saved]) =>
    [...saved].map(([key, value]) => [`${kind}:${key}`, value]),
  );
  await page.evaluate(
    all => all.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
  await page.reload();
  await openTab(page, 'More');
  return contract;
}

const shareWifi = (app, client) =>
  app.shares.start(client, {
    ssid: 'Visitors',
    password: 'for-visitors',
    timer: 'day',
  });

const writeToSupport = app =>
  app.support.openCase(
    { topic: 'Internet', description: 'Nothing works.', callbackPhone: null },
    { run: null, notes: [] },
  );

const onPhone = page => page.evaluate(() => JSON.stringify(localStorage));
const guestIsOn = home => home.router.state.wifi.guest.enabled;

test('a guest chooses a theme, which is remembered', async ({ page }) => {
  await openTab(page, 'More');
  await expect(page.getByText('None yet.')).toBeVisible();
  await shot(page, 'more-guest');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();
  await openTab(page, 'More');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('forgetting the router takes its password along', async ({
  page,
  home,
  server,
}) => {
  await arriveAfter({ page, home, server }, shareWifi);
  const { password } = home.router.state.login;
  await tap(page, /Saved router/);
  await expect(page.getByText('cannot switch off the guest')).toBeVisible();
  await shot(page, 'more-router');
  await tap(page, 'Cancel');
  expect(await onPhone(page)).toContain(password);

  await tap(page, /Saved router/);
  await tap(page, 'Forget this router');
  await expect(page.getByText('None yet.')).toBeVisible();
  expect(await onPhone(page)).not.toContain(password);
});

test('clearing switches the guest WiFi off and empties the screens at once', async ({
  page,
  home,
  server,
}) => {
  const { email } = await arriveAfter(
    { page, home, server },
    async (app, client) => {
      await shareWifi(app, client);
      await app.measurements.create('Upstairs');
    },
  );
  await openTab(page, 'Home');
  await tap(page, /Optimize WiFi/);
  await tap(page, /Upstairs/);
  await openTab(page, 'More');
  expect(guestIsOn(home)).toBe(true);

  home.router.update({ secondFactor: { mode: 'all_writes' } });
  await tap(page, /Clear local data/);
  await tap(page, 'Switch it off and clear data');
  await expect(heading(page, 'Press a button on your router')).toBeVisible();
  home.router.pressButton();
  await expect(page.getByText('Local data has been cleared')).toBeVisible();
  await expect(page.getByText('None yet.')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
  expect(guestIsOn(home)).toBe(false);
  expect(await onPhone(page)).not.toMatch(/Visitors|Upstairs|Example Box/i);

  await openTab(page, 'Home');
  await tap(page, /Optimize WiFi/);
  await expect(heading(page, 'No sessions yet')).toBeVisible();
});

test('offline, clearing and signing out say what would be left undone', async ({
  page,
  home,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await arriveAfter({ page, home, server }, async (app, client) => {
    await shareWifi(app, client);
    await writeToSupport(app);
    home.phone.update({ airplaneMode: true });
  });
  const unsent = page.getByText('1 message to support has not been sent');
  await tap(page, /Sign out/);
  await expect(unsent).toBeVisible();
  await shot(page, 'more-sign-out');
  await tap(page, 'Cancel');

  await tap(page, /Clear local data/);
  await expect(unsent).toBeVisible();
  await expect(page.getByText('“Visitors” is on')).toBeVisible();
  await shot(page, 'more-clear');
  await tap(page, 'Switch it off and clear data');
  await expect(page.getByText('Nothing was cleared')).toBeVisible();
  await shot(page, 'more-clear-failed');
  expect(await onPhone(page)).toMatch(/Nothing works/);

  await tap(page, /Clear local data/);
  await tap(page, 'Leave it on and clear data');
  await expect(page.getByText('Local data has been cleared')).toBeVisible();
  await expect(button(page, /Sign out/)).toBeVisible();
  expect(guestIsOn(home)).toBe(true);
  expect(await onPhone(page)).not.toMatch(/Nothing works|Visitors/);
});
