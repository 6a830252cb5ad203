import { test as base, expect, shot } from './testing';
import { completeSignIn, field, openSignIn, signIn } from './testing/account';
import { button, heading, openTab, tap } from './testing/app';

const test = base.extend({
  /** Chromium's stand-in for the phone's fingerprint reader and key store. */
  authenticator: [
    async ({ page, context }, provide) => {
      const devTools = await context.newCDPSession(page);
      await devTools.send('WebAuthn.enable');
      const { authenticatorId } = await devTools.send(
        'WebAuthn.addVirtualAuthenticator',
        {
          options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
          },
        },
      );
      await provide({
        confirms: isUserVerified =>
          devTools.send('WebAuthn.setUserVerified', {
            authenticatorId,
            isUserVerified,
          }),
      });
    },
    { auto: true },
  ],
});

const OFFER = 'Sign in faster next time';
const method = (page, name) => page.getByRole('radio', { name });

async function signOut(page) {
  await tap(page, /Sign out/);
  await tap(page, 'Yes, sign out');
  await expect(button(page, /Sign out/)).toHaveCount(0);
}

async function openPasskeySignIn(page) {
  await openSignIn(page);
  await method(page, 'Passkey').click();
}

test('a customer adds a passkey, signs out and signs in with it', async ({
  page,
  server,
}) => {
  const contract = await server.addContract();
  await openSignIn(page);
  await completeSignIn(page, server, contract);
  await expect(heading(page, OFFER)).toBeVisible();
  await shot(page, 'passkey-offer');
  await tap(page, 'Add a passkey');
  await expect(heading(page, OFFER)).toHaveCount(0);
  await signOut(page);

  const mailsBefore = server.mailbox.messages.length;
  await openPasskeySignIn(page);
  await tap(page, 'Use my passkey');
  await expect(page.getByText(contract.customer_number)).toBeVisible();
  await expect(heading(page, OFFER)).toHaveCount(0);
  expect(server.mailbox.messages).toHaveLength(mailsBefore);
});

test('the offer can wait, and a removed passkey is refused with the reason', async ({
  page,
  server,
  home,
}) => {
  await signIn(page, server, await server.addContract());
  await openTab(page, 'More');
  await tap(page, 'Not now');
  home.phone.update({ airplaneMode: true });
  await tap(page, /Passkeys/);
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await shot(page, 'passkeys-offline');
  home.phone.update({ airplaneMode: false });
  await tap(page, 'Try again');
  await expect(page.getByText('You have no passkey yet')).toBeVisible();
  await shot(page, 'passkeys-empty');

  await tap(page, 'Add a passkey');
  await expect(button(page, /^Remove /)).toBeVisible();
  await tap(page, 'Add a passkey');
  await expect(page.getByText('already has a passkey')).toBeVisible();
  await tap(page, /^Remove /);
  await shot(page, 'passkeys-remove');
  await tap(page, 'Yes, remove it');
  await expect(page.getByText('You have no passkey yet')).toBeVisible();
  await expect(page.getByText('already has a passkey')).toHaveCount(0);
  await tap(page, 'Done');

  await signOut(page);
  await openPasskeySignIn(page);
  await tap(page, 'Use my passkey');
  await expect(page.getByRole('alert')).toContainText(
    'We do not know this passkey',
  );
  await shot(page, 'passkey-refused');
});

test('cancelling is no error, and the typed address is kept', async ({
  page,
  home,
  authenticator,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await authenticator.confirms(false);
  await openSignIn(page);
  await field(page, 'E-mail address').fill('half@exam');
  await shot(page, 'sign-in-switch');
  await method(page, 'Passkey').click();
  await tap(page, 'Use my passkey');
  await expect
    .poll(() => home.requests.map(({ url, outcome }) => `${outcome} ${url}`))
    .toContain('200 https://help.provider.example/auth/passkey/options');
  await expect(button(page, 'Use my passkey')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await method(page, 'E-mail code').click();
  await expect(field(page, 'E-mail address')).toHaveValue('half@exam');
});
