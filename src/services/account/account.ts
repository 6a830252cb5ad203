import { boolean } from 'yup';
import {
  type Account,
  accountSchema,
  codeSentSchema,
  sessionSchema,
} from '../../../contract/account';
import { t } from '../../i18n';
import { type Api, type ApiCall, ApiError } from '../api/api';
import { createObservable, type Observable } from '../observable';
import type { Device } from '../ports';
import { randomId } from '../randomId';
import type { Storage, Store } from '../storage/storage';
import { createQueue } from '../tasks';
import { createPasskeys } from './passkeys';
import { createTokens, needsSignIn } from './tokens';

interface Parts {
  device: Pick<Device, 'keychain' | 'passkeys' | 'system' | 'randomBytes'>;
  storage: Storage;
  api: Api;
  /** Where the outage check looks for the customer's postcode. */
  postcode: Store<string | null>;
}

interface AccountCall<T> extends Omit<ApiCall<T>, 'token'> {
  /** Sends nothing unless this account is the one signed in. */
  accountId?: string;
}

export type AccountService = ReturnType<typeof createAccount>;

const signInRequired = () =>
  new ApiError('refused', 401, {
    code: 'sign_in_required',
    message: t('account.signInRequired'),
  });

export function createAccount({ device, storage, api, postcode }: Parts) {
  const tokens = createTokens(device.keychain, storage.secrets, api);
  const current = storage.open<Account | null>({
    key: 'account',
    schema: accountSchema.nullable().defined(),
    initial: null,
  });
  const welcomeSeen = storage.open({
    key: 'welcomeSeen',
    schema: boolean().required(),
    initial: false,
  });
  const sessionEnded = createObservable(false);
  const passkeys = createPasskeys({ device, api, call, startSession });
  /** For changes on the phone only, so that none waits for the network. */
  const inOrder = createQueue();
  /** A code works once, so its token is kept until the account is saved. */
  let verified: { email: string; token: string } | null = null;
  /** Lets this phone alone repeat a verification whose reply was lost. */
  let attemptId: string | undefined;

  async function save(next: Account | null) {
    const before = current.get();
    await postcode.update(
      known => next?.postcode ?? (known === before?.postcode ? null : known),
    );
    if (JSON.stringify(next) !== JSON.stringify(before)) {
      await current.set(next);
    }
  }

  async function startSession(token: string) {
    const account = await api({
      path: '/account',
      reply: accountSchema,
      token,
    });
    await inOrder(async () => {
      await tokens.write(account.id, token);
      await save(account);
    });
    sessionEnded.set(false);
    return account;
  }

  async function forget(accountId: string) {
    await save(null);
    passkeys.withdrawOffer();
    await tokens.remove(accountId);
  }

  /** A late refusal of an earlier token leaves a newer session alone. */
  const endSession = (accountId: string, refusedToken: string | null) =>
    inOrder(async () => {
      if (
        current.get()?.id === accountId &&
        (await tokens.read(accountId)) === refusedToken
      ) {
        await forget(accountId);
        sessionEnded.set(true);
      }
    });

  async function call<T>({ accountId, ...request }: AccountCall<T>) {
    const id = current.get()?.id;
    if (id === undefined || id !== (accountId ?? id)) {
      throw signInRequired();
    }
    const token = await tokens.read(id);
    try {
      // A backup restored to another phone has the account but no keychain.
      if (token === null) {
        throw signInRequired();
      }
      return await api({ ...request, token });
    } catch (error) {
      if (needsSignIn(error)) {
        await endSession(id, token);
      }
      throw error;
    }
  }

  async function readAccount() {
    const before = current.get();
    if (before) {
      const fresh = await call({ path: '/account', reply: accountSchema });
      await inOrder(async () => {
        // Otherwise a link or sign-out has overtaken this reply.
        if (current.get() === before) {
          await save(fresh);
        }
      });
    }
  }

  return {
    current: current as Observable<Account | null>,
    /** True once the server has ended the session, until the next sign-in. */
    sessionEnded: sessionEnded as Observable<boolean>,
    welcomeSeen,
    passkeys,
    /** With nobody signed in, rejects as the server would (`needsSignIn`). */
    call,
    /** For the socket, which `call` cannot open. */
    readToken: tokens.read,

    requestCode: (email: string) =>
      api({
        path: '/auth/otp/request',
        body: { email },
        reply: codeSentSchema,
      }),

    async verifyCode(email: string, code: string) {
      attemptId ??= randomId(device);
      const { token } =
        verified?.email === email
          ? verified
          : await api({
              path: '/auth/otp/verify',
              body: { email, code, attemptId },
              reply: sessionSchema,
            });
      verified = { email, token };
      attemptId = undefined;
      try {
        const account = await startSession(token);
        verified = null;
        passkeys.offer();
        return account;
      } catch (error) {
        if (needsSignIn(error)) {
          verified = null;
        }
        throw error;
      }
    },

    async linkCustomerNumber(customerNumber: string) {
      const linked = await call({
        path: '/account/customer-number',
        body: { customerNumber },
        reply: accountSchema,
      }).catch(async error => {
        if (
          error instanceof ApiError &&
          error.refusal?.code === 'already_linked'
        ) {
          await readAccount();
        }
        throw error;
      });
      await inOrder(async () => {
        if (current.get()?.id === linked.id) {
          await save(linked);
        }
      });
      return linked;
    },

    async signOut() {
      await inOrder(async () => {
        const id = current.get()?.id;
        if (id !== undefined) {
          const token = await tokens.read(id);
          if (token !== null) {
            await tokens.retire(token);
          }
          await forget(id);
        }
      });
      tokens.revokeRetired().catch(() => undefined); // `refresh` tries again.
    },

    /** Spares this session, and those that are still to be revoked. */
    removeOtherSecrets: () =>
      inOrder(() => tokens.removeOtherSecrets(current.get()?.id)),

    async refresh() {
      await Promise.all([readAccount(), tokens.revokeRetired()]);
    },
  };
}
