import { sendOverNode } from '../cli/nodeHttp';
import { enrolDemoCustomers } from '../preview/host/demoCustomers';
import { publishDemoPromotions } from '../preview/host/demoPromotions';
import { publish } from '../src/services/promotions/testing/publish';
import { expect, shot, test } from './testing';
import { signIn } from './testing/account';

test.use({ startPath: '/', viewport: { width: 1440, height: 940 } });

const appIn = page => page.frameLocator('iframe');
const checkButton = page =>
  appIn(page).getByRole('button', { name: 'Check connection' });

test('shows the app at phone size, marked as simulated', async ({ page }) => {
  await expect(page.getByText('Simulated home')).toBeVisible();
  await expect(checkButton(page)).toBeVisible();
  expect(await page.locator('iframe').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('the controls and the home follow each other', async ({ page, home }) => {
  await page.getByLabel('Pull the line').check();
  await expect(page.getByLabel('Line: off')).toBeVisible();
  expect(home.faults).toEqual(['line_down']);
  await shot(page, 'preview');

  await home.setFaults(['dns_failed']);
  await expect(page.getByLabel('Pull the line')).not.toBeChecked();
  await expect(page.getByLabel('Router’s DNS is dead')).toBeChecked();

  await page.getByRole('button', { name: 'Pull the plug' }).click();
  await expect(page.getByText('No WiFi ·')).toBeVisible();
  await expect(page.getByLabel('Router’s DNS is dead')).not.toBeChecked();

  await page.getByLabel('Kind').selectOption('cable');
  await expect.poll(() => home.router.state.kind).toBe('cable');
});

test('dark mode reaches the phone', async ({ page }) => {
  await page.emulateMedia({ colorScheme: null });
  const isDark = () =>
    appIn(page)
      .locator('body')
      .evaluate(
        () => window.matchMedia('(prefers-color-scheme: dark)').matches,
      );
  await page.getByRole('button', { name: 'Dark mode' }).click();
  await expect.poll(isDark).toBe(true);
  await page.getByRole('button', { name: 'Light mode' }).click();
  await expect.poll(isDark).toBe(false);
});

test('resetting the phone empties its storage and keychain', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.localStorage.setItem('storage:left-over', '1');
    window.localStorage.setItem('keychain:left-over', '1');
  });
  await page.getByRole('button', { name: 'Reset phone data' }).click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(window.localStorage).join()))
    .not.toContain('left-over');
});

test('the app’s requests go through the simulated phone', async ({
  page,
  home,
}) => {
  await checkButton(page).click();
  await expect
    .poll(() => home.requests.map(({ url, outcome }) => `${outcome} ${url}`))
    .toContain('200 https://help.provider.example/status/outage');
});

test('the host refuses other sites and bad changes', async ({
  baseURL,
  home,
}) => {
  const change = (body, headers = {}) =>
    sendOverNode({
      url: `${baseURL}/api/home`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      via: 'any',
    });
  const pull = { faults: ['line_down'] };
  const replies = await Promise.all([
    change(pull, { Origin: 'http://other.example' }),
    change(pull, { Host: 'other.example' }),
    change({ faults: ['line_down', 'unheard_of'] }),
    change({ phone: { signalDbm: 'loud' } }),
    change({ telephony: { slots: 'half' } }),
    change({ switches: { lineMbps: 0 } }),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([
    403, 403, 400, 400, 400, 400,
  ]);
  expect(home.faults).toEqual([]);
});

test('the app can bind the simulated phone to WiFi', async ({ page, home }) => {
  await home.setFaults(['dns_failed']);
  await checkButton(page).click();
  const byName = () =>
    home.requests.filter(({ url }) => url.includes('.probe.provider.example'));
  // Unbound, Android would have resolved the name over mobile data.
  await expect
    .poll(() => byName().map(({ outcome }) => outcome))
    .toContain('timeout');
});

test('the letter and the mail are enough to sign in', async ({
  page,
  server,
}) => {
  const { url: serverUrl, settings, mailbox } = server;
  await enrolDemoCustomers({
    serverUrl,
    deskToken: settings.deskToken,
    mailbox,
  });
  const app = appIn(page);
  const enter = async (name, text) => {
    await app.getByRole('textbox', { name }).fill(text);
    await app.getByRole('textbox', { name }).press('Enter');
  };
  const readIn = async (name, form) =>
    (await page.getByRole('region', { name }).innerText()).match(form)[0];

  await page.getByRole('tab', { name: 'Letter and mail' }).click();
  await page.getByLabel('Demo customer').selectOption('Several numbers');
  await expect(page.getByText(/^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  const email = await readIn('Contract letter', /\S+@\S+/);
  const customerNumber = await readIn('Contract letter', /K\d{6}/);

  await page.getByRole('tab', { name: 'Faults' }).click();
  await app.getByRole('tab', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Sign in' }).click();
  await enter('E-mail address', email);
  await expect(page.getByRole('region', { name: 'Mail' })).toContainText(email);
  await shot(page, 'preview-letter');
  await enter('Six-digit code', await readIn('Mail', /\b\d{6}\b/));
  await enter('Customer number', customerNumber);
  await expect(app.getByText(customerNumber)).toBeVisible();
});

test('the telephony controls and the router follow each other', async ({
  page,
  home,
}) => {
  const press = name => page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: 'Label and landline' }).click();
  await page.getByLabel('Button press before saving').selectOption('busy');
  await page.getByLabel('Refuses phone settings').check();
  await page.getByLabel('Old firmware').check();
  await expect
    .poll(() => home.router.state)
    .toMatchObject({
      secondFactor: { mode: 'phone_writes', obstacle: 'busy' },
      faults: { refusePhoneWrites: true },
      oldFirmware: true,
    });

  await press('All slots full');
  await expect(
    page.getByRole('cell', { name: 'registered', exact: true }),
  ).toHaveCount(10);
  await press('Same number, other settings');
  await expect(page.getByRole('cell', { name: '03023125110' })).toBeVisible();
  expect(home.router.state.phone.accounts).toHaveLength(1);
  await shot(page, 'preview-landline');
  await press('No numbers');
  await expect(page.getByText('No phone accounts')).toBeVisible();
});

test('the line speed and the camera can be set', async ({ page, home }) => {
  await page.getByLabel('Line speed').selectOption('50 Mbit/s');
  await page.getByRole('tab', { name: 'Label and landline' }).click();
  await page.getByLabel('Camera').selectOption('No camera');
  await expect
    .poll(() => [home.switches.lineMbps, home.phone.settings.camera])
    .toEqual([50, 'missing']);
});

test('a field’s focus ring follows its rounded box', async ({ page }) => {
  const app = appIn(page);
  await app.getByRole('tab', { name: 'Help' }).click();
  const input = app.locator('input');
  await input.focus();
  await expect(input).toHaveCSS('outline-style', 'none');
  await expect(input.locator('..')).toHaveCSS('outline-style', 'solid');
  await shot(page, 'preview-focus');
});

test('the demo’s promotions have pictures and pages', async ({
  page,
  server,
}) => {
  await publishDemoPromotions(server.desk);
  try {
    await page.getByRole('button', { name: 'Restart app' }).click();
    const app = appIn(page);
    await app.getByRole('button', { name: /Move up to fibre/ }).click();
    await expect(app.frameLocator('iframe').getByRole('heading')).toHaveText(
      'Move up to fibre',
    );
    await shot(page, 'preview-promotion-page');
    await app.getByRole('button', { name: 'See all promotions' }).click();
    const cards = app.getByRole('button', { name: /Valid until/ });
    await expect(cards.locator('img[src^="data:image/svg"]')).toHaveCount(2);
    await expect(app.getByText('Free calls abroad')).toHaveCount(0);
    await shot(page, 'preview-promotions');
  } finally {
    await publish(server);
  }
});

test('the desk shows a case’s analysis, replies and sets the status', async ({
  page,
  server,
  home,
}) => {
  const app = appIn(page);
  await signIn(app, server, await server.addContract());
  await home.setFaults(['line_down']);
  await checkButton(page).click();
  await app.getByRole('button', { name: 'Send to support' }).click();
  await app.getByRole('button', { name: 'Send case' }).click();
  const title = await app
    .getByRole('heading', { name: /^Case C-/ })
    .innerText();

  await page.getByRole('tab', { name: 'Support desk' }).click();
  const desk = page.getByRole('region', { name: title });
  await expect(desk.getByRole('row', { name: /line_sync fail/ })).toBeVisible();
  await desk.getByRole('button', { name: 'Send reply' }).click();
  await expect(desk.getByRole('alert')).toContainText('Write a message.');
  await desk.getByLabel('Reply as support').fill('Is the <b>cable</b> in?');
  await desk.getByRole('button', { name: 'Send reply' }).click();
  await expect(app.getByText('Is the <b>cable</b> in?')).toBeVisible();
  await desk.getByLabel('Status').selectOption('Waiting for the customer');
  await expect(
    app.getByRole('status').getByText('Waiting for you'),
  ).toBeVisible();
  await shot(page, 'preview-desk');
});
