import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import {
  type PasskeySignIn,
  requestOptionsSchema,
} from '../../contract/passkeys';
import type { Context } from '../context';
import { takeTurns } from '../database/takeTurns';
import { createSession, findRepeatedSession } from '../signIn/sessions';
import {
  asWebAuthnJson,
  CHALLENGE_MS,
  redeemChallenge,
  saveChallenge,
} from './challenges';
import { passkeyRefusal } from './refusals';
import { relyingParty } from './relyingParty';

/** Names no account: the phone offers the passkeys that it has. */
export async function requestOptions(context: Context) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context.settings).id,
    timeout: CHALLENGE_MS,
    userVerification: 'required',
  });
  await saveChallenge(context, 'sign in', options.challenge);
  return requestOptionsSchema.cast(options);
}

/** Returns a session's token. */
export async function signInWithPasskey(
  context: Context,
  { credential, attemptId }: PasskeySignIn,
) {
  const { userHandle, ...response } = credential.response;
  const attempt = { id: attemptId, proof: JSON.stringify(credential) };
  // A bad signature is returned and not thrown, so its challenge stays used.
  const token = await takeTurns(
    context.db,
    `passkey ${credential.id}`,
    async db => {
      const inTurn = { ...context, db };
      const repeated = await findRepeatedSession(inTurn, attempt);
      if (repeated) {
        return repeated;
      }
      const expected = await redeemChallenge(
        inTurn,
        'sign in',
        response.clientDataJSON,
      );
      const { id, accountId, publicKey, counter } = await db
        .selectFrom('passkeys')
        .selectAll()
        .where('credentialId', '=', credential.id)
        .executeTakeFirstOrThrow(() => passkeyRefusal('unknown_passkey'));
      const result = await verifyAuthenticationResponse({
        ...expected,
        response: asWebAuthnJson(credential.id, response),
        credential: {
          id: credential.id,
          publicKey: isoBase64URL.toBuffer(publicKey),
          counter: Number(counter),
        },
      }).catch(() => undefined);
      const namesAnother =
        userHandle && userHandle !== isoBase64URL.fromUTF8String(accountId);
      if (!result?.verified || namesAnother) {
        return undefined;
      }
      await db
        .updateTable('passkeys')
        .set({
          counter: result.authenticationInfo.newCounter,
          lastUsedAt: new Date(context.clock.now()),
        })
        .where('id', '=', id)
        .execute();
      return createSession(inTurn, accountId, attempt);
    },
  );
  if (!token) {
    throw passkeyRefusal('passkey_refused');
  }
  return token;
}
