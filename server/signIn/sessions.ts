import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { keyedHash } from '../keyedHash';

export const SESSION_MS = 180 * 24 * 3_600_000;
export const REPEAT_MS = 2 * 60_000;
export const SIGN_OUTS_TOPIC = 'sign-outs';

export interface Session {
  accountId: string;
  email: string;
  signedInAt: Date;
  expiresAt: Date;
  tokenHash: string;
}

export type EndedSession = Pick<Session, 'accountId' | 'tokenHash'>;

/** One try to sign in: the app's secret id for it, and the code or signature. */
export interface Attempt {
  id: string | undefined;
  proof: string;
}

export type SessionContext = Pick<Context, 'db' | 'clock' | 'settings'>;

const hashToken = ({ settings }: SessionContext, token: string) =>
  keyedHash(settings.secretKey, 'session token', token);

/** Derived, so that a repeat gets the same token although none is stored. */
const attemptToken = ({ settings }: SessionContext, { id, proof }: Attempt) =>
  id && keyedHash(settings.secretKey, 'sign-in attempt', `${id} ${proof}`);

/** The token that this very attempt got a moment ago, whose reply was lost. */
export async function findRepeatedSession(
  context: SessionContext,
  attempt: Attempt,
) {
  const token = attemptToken(context, attempt);
  const session = token && (await findSession(context, token));
  return session &&
    context.clock.now() < session.signedInAt.getTime() + REPEAT_MS
    ? token
    : undefined;
}

/** The last step of every way to sign in. Returns the bearer token. */
export async function createSession(
  context: SessionContext,
  accountId: string,
  attempt: Attempt,
) {
  const now = context.clock.now();
  const token =
    attemptToken(context, attempt) ?? randomBytes(32).toString('base64url');
  const times = {
    createdAt: new Date(now),
    expiresAt: new Date(now + SESSION_MS),
  };
  await context.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(context, token), accountId, ...times })
    .onConflict(conflict => conflict.column('tokenHash').doUpdateSet(times))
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
    .select([
      'accountId',
      'email',
      'expiresAt',
      'tokenHash',
      'sessions.createdAt as signedInAt',
    ])
    .where('tokenHash', '=', hashToken(context, token))
    .where('expiresAt', '>', new Date(context.clock.now()))
    .executeTakeFirst();

/** Those of the hashes that have not been signed out. */
export async function findStoredSessions(db: Db, tokenHashes: string[]) {
  const rows = await db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
    .execute();
  return new Set(rows.map(row => row.tokenHash));
}

export const endSession = (context: Context, token: string) =>
  context.db.transaction().execute(async db => {
    const ended: EndedSession | undefined = await db
      .deleteFrom('sessions')
      .where('tokenHash', '=', hashToken(context, token))
      .returning(['accountId', 'tokenHash'])
      .executeTakeFirst();
    if (ended) {
      await context.events.publish(db, SIGN_OUTS_TOPIC, JSON.stringify(ended));
    }
  });
