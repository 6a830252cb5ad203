import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import { keyedHash } from '../keyedHash';

export const SESSION_MS = 180 * 24 * 3_600_000;

export interface Session {
  accountId: string;
  email: string;
  signedInAt: Date;
}

export type SessionContext = Pick<Context, 'db' | 'clock' | 'settings'>;

const hashToken = ({ settings }: SessionContext, token: string) =>
  keyedHash(settings.secretKey, 'session token', token);

/** The last step of every way to sign in. Returns the bearer token. */
export async function createSession(
  context: SessionContext,
  accountId: string,
) {
  const now = context.clock.now();
  const token = randomBytes(32).toString('base64url');
  await context.db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(context, token),
      accountId,
      createdAt: new Date(now),
      expiresAt: new Date(now + SESSION_MS),
    })
    .execute();
  return token;
}

export const findSession = (
  context: SessionContext,
  token: string,
): Promise<Session | undefined> =>
  context.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['accountId', 'email', 'sessions.createdAt as signedInAt'])
    .where('tokenHash', '=', hashToken(context, token))
    .where('expiresAt', '>', new Date(context.clock.now()))
    .executeTakeFirst();

export async function endSession(context: SessionContext, token: string) {
  await context.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', hashToken(context, token))
    .execute();
}
