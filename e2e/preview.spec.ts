import { sendOverNode } from '../cli/nodeHttp';
import { expect, shot, test } from './testing';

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
  ]);
  expect(replies.map(reply => reply.status)).toEqual([403, 403, 400, 400]);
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
