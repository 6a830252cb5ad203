import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { createPasskeys } from './passkeys';

const rpID = 'help.provider.example';
const creation = { rpID, rpName: 'Example Net', userName: 'one@example.com' };
const expecting = ({ challenge }) => ({
  expectedChallenge: challenge,
  expectedOrigin: `https://${rpID}`,
  expectedRPID: rpID,
});
const phoneWith = (settings = {}) =>
  createPasskeys(() => ({
    platform: 'android',
    passkeyPrompt: 'accepted',
    ...settings,
  }));

test('a verifier accepts a new passkey and its signature', async () => {
  const passkeys = phoneWith();
  const offer = await generateRegistrationOptions(creation);
  const {
    registrationInfo: { credential },
  } = await verifyRegistrationResponse({
    ...expecting(offer),
    response: (await passkeys.create(offer)).credential,
  });
  const request = await generateAuthenticationOptions({ rpID });
  const { verified } = await verifyAuthenticationResponse({
    ...expecting(request),
    response: (await passkeys.get(request)).credential,
    credential,
  });
  expect(verified).toBe(true);
  expect(
    await passkeys.create({ ...offer, excludeCredentials: [credential] }),
  ).toEqual({ failure: 'exists' });
});

test.each([
  [{}, 'none'],
  [{ platform: 'ios' }, 'cancelled'],
  [{ passkeyPrompt: 'unsupported' }, 'unsupported'],
])(
  'without a passkey and with %j, signing in is %s',
  async (phone, failure) => {
    const request = await generateAuthenticationOptions({ rpID });
    expect(await phoneWith(phone).get(request)).toEqual({ failure });
  },
);
