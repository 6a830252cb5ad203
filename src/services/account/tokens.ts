import { signedOutSchema } from '../../../contract/account';
import { type Api, ApiError } from '../api/api';
import type { Keychain } from '../ports';
import type { Storage } from '../storage/storage';
import { createQueue } from '../tasks';

const RETIRED = 'retiredSessions';

/** Named by account, so that no token is ever sent for another account. */
const nameFor = (accountId: string) => `session.${accountId}`;

/** True only for our own server's refusal, never for a portal's 401 page. */
export const needsSignIn = (error: unknown) =>
  error instanceof ApiError && error.refusal?.code === 'sign_in_required';

/** The session tokens in the keychain, and those still to be revoked. */
export function createTokens(
  keychain: Keychain,
  secrets: Storage['secrets'],
  api: Api,
) {
  const inOrder = createQueue();

  const readRetired = async () =>
    (await keychain.read(RETIRED))?.split(' ') ?? [];

  const changeRetired = (change: (tokens: string[]) => string[]) =>
    inOrder(async () => {
      const tokens = change(await readRetired());
      await (tokens.length > 0
        ? keychain.write(RETIRED, tokens.join(' '))
        : keychain.remove(RETIRED));
    });

  return {
    read: (accountId: string) => secrets.read(nameFor(accountId)),
    write: (accountId: string, token: string) =>
      secrets.write(nameFor(accountId), token),
    remove: (accountId: string) => secrets.remove(nameFor(accountId)),
    removeOtherSecrets: (accountId: string | undefined) =>
      secrets.removeAllBut(accountId && nameFor(accountId)),
    retire: (token: string) => changeRetired(tokens => [...tokens, token]),

    async revokeRetired() {
      for (const token of await readRetired()) {
        await api({
          path: '/auth/sign-out',
          body: {},
          reply: signedOutSchema,
          token,
        }).catch(error => {
          if (!needsSignIn(error)) {
            throw error;
          }
        });
        await changeRetired(tokens => tokens.filter(other => other !== token));
      }
    },
  };
}
