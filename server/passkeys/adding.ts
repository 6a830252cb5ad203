import { randomUUID } from 'node:crypto';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import {
  creationOptionsSchema,
  type NewPasskey,
  PASSKEYS_PER_ACCOUNT,
} from '../../contract/passkeys';
import type { Context } from '../context';
import { takeTurns } from '../database/takeTurns';
import type { Session } from '../signIn/sessions';
import {
  asWebAuthnJson,
  CHALLENGE_MS,
  redeemChallenge,
  saveChallenge,
} from './challenges';
import { passkeyRefusal } from './refusals';
import { relyingParty } from './relyingParty';
import { listPasskeys } from './store';

/** ES256 and RS256. Named, so that all instances agree whatever their Node. */
const supportedAlgorithmIDs = [-7, -257];

function requireRoom(passkeys: unknown[]) {
  if (passkeys.length >= PASSKEYS_PER_ACCOUNT) {
    throw passkeyRefusal('too_many_passkeys');
  }
}

export async function creationOptions(
  context: Context,
  { accountId, email }: Session,
) {
  const party = relyingParty(context.settings);
  const passkeys = await listPasskeys(context.db, accountId);
  requireRoom(passkeys);
  const options = await generateRegistrationOptions({
    rpID: party.id,
    rpName: party.id,
    userID: new TextEncoder().encode(accountId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_MS,
    excludeCredentials: passkeys.map(each => ({ id: each.credentialId })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    supportedAlgorithmIDs,
  });
  await saveChallenge(context, `add to ${accountId}`, options.challenge);
  return creationOptionsSchema.cast(options);
}

/**
 * We ask for no attestation. Given certificates anyway, the library would fetch
 * the revocation lists that they name.
 */
function hasNoCertificates(attestationObject: string) {
  const decoded = decodeAttestationObject(
    isoBase64URL.toBuffer(attestationObject),
  );
  return (
    ['none', 'packed'].includes(decoded.get('fmt')) &&
    !decoded.get('attStmt').get('x5c')
  );
}

async function verify(
  { id, response }: NewPasskey['credential'],
  expected: Awaited<ReturnType<typeof redeemChallenge>>,
) {
  if (!hasNoCertificates(response.attestationObject)) {
    return undefined;
  }
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expected,
    response: asWebAuthnJson(id, response),
    supportedAlgorithmIDs,
  });
  return registrationInfo?.credential;
}

export const addPasskey = (
  context: Context,
  accountId: string,
  { name, credential }: NewPasskey,
) =>
  takeTurns(context.db, `passkeys ${accountId}`, async db => {
    const passkeys = await listPasskeys(db, accountId);
    const repeat = passkeys.find(each => each.credentialId === credential.id);
    if (repeat) {
      return repeat;
    }
    requireRoom(passkeys);
    const expected = await redeemChallenge(
      { ...context, db },
      `add to ${accountId}`,
      credential.response.clientDataJSON,
    );
    const verified = await verify(credential, expected).catch(() => undefined);
    if (verified?.id !== credential.id) {
      throw passkeyRefusal('passkey_refused');
    }
    return db
      .insertInto('passkeys')
      .values({
        id: randomUUID(),
        credentialId: verified.id,
        accountId,
        name,
        publicKey: isoBase64URL.fromBuffer(verified.publicKey),
        counter: verified.counter,
        createdAt: new Date(context.clock.now()),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => passkeyRefusal('passkey_refused'));
  });
