import { startTestServer } from '../server/testing';
import { test as base, expect, shot } from './testing';
import {
  askForCode,
  completeSignIn,
  enterCode,
  enterCustomerNumber,
  field,
  openSignIn,
  passWelcome,
  signIn,
} from './testing/account';
import { button, heading, openTab, tap } from './testing/app';

let serverAheadMs = 0;
const test = base.extend({
  server: [
    async ({}, provide) => {
      const clock = { now: () => Date.now() + serverAheadMs };
      const server = await startTestServer({ clock });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

const MINUTE_MS = 60_000;
const alert = (page, text) => page.getByRole('alert').filter({ hasText: text });
const anotherCode = code => (code === '000000' ? '111111' : '000000');

test.describe('on first launch', () => {
  test.use({ staysOnWelcome: true });

  test('a customer signs in, links the contract and stays signed in', async ({
    page,
    server,
  }) => {
    const { email, customer_number } = await server.addContract();
    await expect(heading(page, 'Welcome to Example Net')).toBeVisible();
    await shot(page, 'welcome');
    await askForCode(page, ` ${email.toUpperCase()} `);
    await shot(page, 'welcome-code');
    await enterCode(page, server.mailedCode(email).replace(/^.../, ' $& '));
    await enterCustomerNumber(page, customer_number.toLowerCase());
    await expect(button(page, 'Check connection')).toBeVisible();

    await page.reload();
    await openTab(page, 'More');
    await expect(page.getByText(email)).toBeVisible();
    await expect(page.getByText(customer_number)).toBeVisible();
    await shot(page, 'more-signed-in');
  });

  test('offline on a small phone, the way in stays in view', async ({
    page,
    home,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    home.phone.update({ airplaneMode: true });
    await field(page, 'E-mail address').fill('offline@example.com');
    await tap(page, 'Send code');
    await expect(alert(page, 'We could not be reached')).toBeVisible();
    await expect(field(page, 'E-mail address')).toHaveValue(
      'offline@example.com',
    );
    await expect(button(page, 'Continue without account')).toBeInViewport({
      ratio: 1,
    });
    await shot(page, 'welcome-offline');

    await passWelcome(page);
    await page.reload();
    await expect(button(page, 'Check connection')).toBeVisible();
  });
});

test('a mistyped address is caught or can be changed', async ({
  page,
  server,
}) => {
  await openSignIn(page);
  const mailsBefore = server.mailbox.messages.length;
  await field(page, 'E-mail address').fill('no-at-sign');
  await tap(page, 'Send code');
  await expect(alert(page, 'such as name@example.com')).toBeVisible();
  expect(server.mailbox.messages).toHaveLength(mailsBefore);

  await askForCode(page, 'mistyped@example.com');
  await tap(page, 'Use another address');
  await expect(field(page, 'E-mail address')).toHaveValue(
    'mistyped@example.com',
  );
  await completeSignIn(page, server, await server.addContract());
  await expect(heading(page, 'More')).toBeVisible();
});

test('a short, wrong or expired code is refused, and a new one works', async ({
  page,
  server,
}) => {
  const { email } = await server.addContract();
  await openSignIn(page);
  await askForCode(page, email);
  const code = server.mailedCode(email);
  await enterCode(page, code.slice(1));
  await expect(alert(page, 'The code has 6 digits')).toBeVisible();
  await enterCode(page, anotherCode(code));
  await expect(alert(page, 'That code is not right')).toBeVisible();
  await shot(page, 'sign-in-wrong-code');

  serverAheadMs += 11 * MINUTE_MS;
  await enterCode(page, code);
  await expect(alert(page, 'no longer valid')).toBeVisible();

  await tap(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await enterCode(page, server.mailedCode(email));
  await expect(field(page, 'Customer number')).toBeVisible();
});

test('a refused link gives the reason and the hotline, and can wait', async ({
  page,
  server,
}) => {
  const own = await server.addContract();
  const other = await server.addContract();
  await openSignIn(page);
  await askForCode(page, own.email);
  await enterCode(page, server.mailedCode(own.email));
  await enterCustomerNumber(page, other.customer_number);
  await expect(alert(page, 'do not belong to the same contract')).toBeVisible();
  await expect(button(page, /^Call \+49/)).toBeVisible();
  await shot(page, 'sign-in-refused-link');

  await tap(page, 'Do this later');
  await tap(page, /Link your contract/);
  await enterCustomerNumber(page, own.customer_number);
  await expect(page.getByText(own.customer_number)).toBeVisible();
});

test('signing out asks first, and works offline', async ({
  page,
  server,
  home,
}) => {
  const contract = await server.addContract();
  await signIn(page, server, contract);
  await openTab(page, 'More');
  await tap(page, /Sign out/);
  await tap(page, 'Cancel');
  await expect(page.getByText(contract.email)).toBeVisible();

  home.phone.update({ airplaneMode: true });
  await tap(page, /Sign out/);
  await tap(page, 'Yes, sign out');
  await expect(button(page, /Sign in/)).toBeVisible();

  home.phone.update({ airplaneMode: false });
  await expect
    .poll(() => home.requests.map(({ url, outcome }) => `${outcome} ${url}`))
    .toContain('200 https://help.provider.example/auth/sign-out');

  await signIn(page, server, contract);
  await openTab(page, 'More');
  await expect(page.getByText(contract.customer_number)).toBeVisible();
});

test('a session that has run out ends with a notice', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.addContract());
  serverAheadMs += 365 * 24 * 60 * MINUTE_MS;
  await page.reload();
  await expect(alert(page, 'You have been signed out')).toBeVisible();
  await openTab(page, 'More');
  await expect(button(page, /Sign in/)).toBeVisible();
});
