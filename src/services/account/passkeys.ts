import { boolean, object } from 'yup';
import { sessionSchema } from '../../../contract/account';
import {
  creationOptionsSchema,
  passkeyListSchema,
  passkeySchema,
  requestOptionsSchema,
} from '../../../contract/passkeys';
import type { Api } from '../api/api';
import { createObservable, type Observable } from '../observable';
import type { Device } from '../ports';
import type { PasskeyFailure } from '../ports/passkeys';
import { randomId } from '../randomId';

interface Parts {
  device: Pick<Device, 'passkeys' | 'system' | 'randomBytes'>;
  api: Api;
  /** Calls the server as the account that is signed in. */
  call: Api;
  startSession(token: string): Promise<unknown>;
}

/** What the phone made of it. The server's refusals reject with ApiError. */
export type PasskeyOutcome = 'done' | PasskeyFailure;

export function createPasskeys({ device, api, call, startSession }: Parts) {
  const offered = createObservable(false);

  return {
    isSupported: () => device.passkeys.isSupported(),
    /** From an e-mail sign-in until it is answered or the app closes. */
    offered: offered as Observable<boolean>,
    offer: () => offered.set(device.passkeys.isSupported()),
    withdrawOffer: () => offered.set(false),

    list: async () =>
      (await call({ path: '/account/passkeys', reply: passkeyListSchema }))
        .passkeys,

    async add(): Promise<PasskeyOutcome> {
      const made = await device.passkeys.create(
        await call({
          path: '/account/passkeys/options',
          body: {},
          reply: creationOptionsSchema,
        }),
      );
      if (made.failure) {
        return made.failure;
      }
      const name = device.system.describePhone();
      await call({
        path: '/account/passkeys',
        body: { name, credential: made.credential },
        reply: passkeySchema,
      });
      offered.set(false);
      return 'done';
    },

    remove: (id: string) =>
      call({
        path: `/account/passkeys/${id}`,
        method: 'DELETE',
        reply: object({ deleted: boolean().required() }),
      }),

    async signIn(): Promise<PasskeyOutcome> {
      const signed = await device.passkeys.get(
        await api({
          path: '/auth/passkey/options',
          body: {},
          reply: requestOptionsSchema,
        }),
      );
      if (signed.failure) {
        return signed.failure;
      }
      const { token } = await api({
        path: '/auth/passkey',
        body: { credential: signed.credential, attemptId: randomId(device) },
        reply: sessionSchema,
      });
      await startSession(token);
      return 'done';
    },
  };
}
