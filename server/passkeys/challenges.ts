import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { object, string } from 'yup';
import type { Context } from '../context';
import { checkInput } from '../http/schemas';
import { keyedHash } from '../keyedHash';
import { passkeyRefusal } from './refusals';
import { relyingParty } from './relyingParty';

export const CHALLENGE_MS = 5 * 60_000;

/** A challenge serves only the purpose, and the account, that it was made for. */
type Purpose = 'sign in' | `add to ${string}`;

const hash = ({ settings }: Context, purpose: Purpose, challenge: string) =>
  keyedHash(settings.secretKey, `passkey challenge to ${purpose}`, challenge);

export async function saveChallenge(
  context: Context,
  purpose: Purpose,
  challenge: string,
) {
  const { db, clock } = context;
  await db
    .deleteFrom('passkeyChallenges')
    .where('expiresAt', '<=', new Date(clock.now()))
    .execute();
  await db
    .insertInto('passkeyChallenges')
    .values({
      challengeHash: hash(context, purpose, challenge),
      expiresAt: new Date(clock.now() + CHALLENGE_MS),
    })
    .execute();
}

const clientDataSchema = object({
  challenge: string().required(),
  origin: string().required(),
});

function readClientData(encoded: string) {
  try {
    return checkInput(clientDataSchema, decodeClientDataJSON(encoded));
  } catch {
    throw passkeyRefusal('passkey_refused');
  }
}

/** Uses up the challenge, and returns what the verifier has to expect. */
export async function redeemChallenge(
  context: Context,
  purpose: Purpose,
  clientDataJSON: string,
) {
  const party = relyingParty(context.settings);
  const { challenge, origin } = readClientData(clientDataJSON);
  if (!party.accepts(origin)) {
    throw passkeyRefusal('passkey_refused');
  }
  await context.db
    .deleteFrom('passkeyChallenges')
    .where('challengeHash', '=', hash(context, purpose, challenge))
    .where('expiresAt', '>', new Date(context.clock.now()))
    .returning('challengeHash')
    .executeTakeFirstOrThrow(() => passkeyRefusal('challenge_expired'));
  return {
    expectedChallenge: challenge,
    expectedOrigin: origin,
    expectedRPID: party.id,
  };
}

/** The fields that WebAuthn's JSON form repeats or that never vary. */
export const asWebAuthnJson = <Response>(id: string, response: Response) => ({
  id,
  rawId: id,
  type: 'public-key' as const,
  clientExtensionResults: {},
  response,
});
