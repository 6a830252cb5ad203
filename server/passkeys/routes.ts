import { sessionSchema } from '../../contract/account';
import {
  creationOptionsSchema,
  newPasskeySchema,
  type Passkey,
  passkeyListSchema,
  passkeySchema,
  passkeySignInSchema,
  requestOptionsSchema,
} from '../../contract/passkeys';
import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { clientAddress } from '../http/clientAddress';
import type { App } from '../http/createApp';
import { deletedSchema, idParams } from '../http/schemas';
import { addPasskey, creationOptions } from './adding';
import { requestOptions, signInWithPasskey } from './signingIn';
import { deletePasskey, listPasskeys } from './store';
import type { PasskeyRow } from './tables';
import { wellKnownRoutes } from './wellKnown';

const CHALLENGES_PER_ADDRESS: Limit = {
  name: 'passkey challenges by address',
  attempts: 600,
  windowMs: 10 * 60_000,
};

export const CHALLENGES_PER_ACCOUNT: Limit = {
  name: 'passkey challenges',
  attempts: 30,
  windowMs: 10 * 60_000,
};

const describePasskey = (row: PasskeyRow): Passkey => ({
  id: row.id,
  name: row.name,
  createdAt: row.createdAt.toISOString(),
  lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
});

export function passkeyRoutes(app: App, context: Context) {
  const { db, limiter } = context;
  const config = { access: 'public' } as const;

  wellKnownRoutes(app, context.settings);

  app.post(
    '/auth/passkey/options',
    { config, schema: { response: { 200: requestOptionsSchema } } },
    async request => {
      await limiter.take(CHALLENGES_PER_ADDRESS, clientAddress(request));
      return requestOptions(context);
    },
  );

  app.post(
    '/auth/passkey',
    {
      config,
      schema: { body: passkeySignInSchema, response: { 200: sessionSchema } },
    },
    async ({ body }) => ({ token: await signInWithPasskey(context, body) }),
  );

  app.post(
    '/account/passkeys/options',
    { schema: { response: { 200: creationOptionsSchema } } },
    async ({ session }) => {
      await limiter.take(CHALLENGES_PER_ACCOUNT, session.accountId);
      return creationOptions(context, session);
    },
  );

  app.post(
    '/account/passkeys',
    { schema: { body: newPasskeySchema, response: { 200: passkeySchema } } },
    async ({ session, body }) =>
      describePasskey(await addPasskey(context, session.accountId, body)),
  );

  app.get(
    '/account/passkeys',
    { schema: { response: { 200: passkeyListSchema } } },
    async ({ session }) => {
      const rows = await listPasskeys(db, session.accountId);
      return { passkeys: rows.map(describePasskey) };
    },
  );

  app.delete(
    '/account/passkeys/:id',
    { schema: { params: idParams, response: { 200: deletedSchema } } },
    async ({ session, params }) => ({
      deleted: await deletePasskey(db, session.accountId, params.id),
    }),
  );
}
