import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../contract/account';
import { ensureAccount } from '../accounts/store';
import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { takeTurns } from '../database/takeTurns';
import { Refused } from '../http/refusals';
import { keyedHash } from '../keyedHash';
import type { SendMail } from '../mail';
import { createSession, findRepeatedSession } from './sessions';

export const CODE_MINUTES = 10;
export const TRIES_PER_CODE = 5;

export const CODES_PER_EMAIL: Limit = {
  name: 'sign-in codes',
  attempts: 5,
  windowMs: 15 * 60_000,
};

/** Without it, asking for new codes would buy 2,400 guesses a day. */
export const WRONG_CODES_PER_EMAIL: Limit = {
  name: 'wrong sign-in codes',
  attempts: 30,
  windowMs: 24 * 3_600_000,
};

const hashEmail = ({ settings }: Context, email: string) =>
  keyedHash(settings.secretKey, 'sign-in e-mail', email);

const hashCode = ({ settings }: Context, email: string, code: string) =>
  keyedHash(settings.secretKey, 'sign-in code', `${email} ${code}`);

const codeMail = (to: string, code: string) => ({
  to,
  subject: 'Your sign-in code',
  text: [
    `Your sign-in code is ${code}`,
    `Enter it in the app within ${CODE_MINUTES} minutes. Do not give it to anyone, not even our hotline.`,
    'If you did not ask for a code, you can ignore this e-mail.',
  ].join('\n\n'),
});

/** Reads no contract, so neither reply nor timing tells who is a customer. */
export async function mailCode(
  context: Context,
  sendMail: SendMail,
  email: string,
) {
  const { db, clock, limiter } = context;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await limiter.take(CODES_PER_EMAIL, email);
  // Sent before it is stored, so that a failure leaves the earlier code valid.
  await sendMail(codeMail(email, code)).catch(async error => {
    await limiter.giveBack(CODES_PER_EMAIL, email);
    throw error;
  });
  const fresh = {
    codeHash: hashCode(context, email, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: new Date(clock.now() + CODE_MINUTES * 60_000),
  };
  await db
    .insertInto('signInCodes')
    .values({ emailHash: hashEmail(context, email), ...fresh })
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
}

const wrongCode = () =>
  new Refused(400, {
    code: 'wrong_code',
    message: 'That code is not right. Use the one in our newest e-mail.',
    field: 'code',
  });

const codeExpired = () =>
  new Refused(400, {
    code: 'code_expired',
    message: 'That code is no longer valid. Please ask for a new one.',
    field: 'code',
  });

const triesUsedUp = () =>
  new Refused(429, {
    code: 'too_many_attempts',
    message: 'Too many wrong tries. Please ask for a new code.',
  });

/** Uses up the code and returns a session's token. */
export async function redeemCode(
  context: Context,
  email: string,
  code: string,
  attemptId?: string,
) {
  const emailHash = hashEmail(context, email);
  const attempt = { id: attemptId, proof: `${email} ${code}` };
  // A wrong code is returned and not thrown, or its count would be rolled back.
  const token = await takeTurns(context.db, emailHash, async db => {
    const inTurn = { ...context, db };
    const repeated = await findRepeatedSession(inTurn, attempt);
    if (repeated) {
      return repeated;
    }
    const stored = await db
      .selectFrom('signInCodes')
      .selectAll()
      .where('emailHash', '=', emailHash)
      .where('expiresAt', '>', new Date(context.clock.now()))
      .forUpdate()
      .executeTakeFirst();
    if (!stored) {
      throw codeExpired();
    }
    if (stored.triesLeft === 0) {
      throw triesUsedUp();
    }
    const isRight = stored.codeHash === hashCode(context, email, code);
    await context.limiter.guess(db, WRONG_CODES_PER_EMAIL, email, isRight);
    if (!isRight) {
      await db
        .updateTable('signInCodes')
        .set({ triesLeft: stored.triesLeft - 1 })
        .where('emailHash', '=', emailHash)
        .execute();
      return undefined;
    }
    await db
      .deleteFrom('signInCodes')
      .where('emailHash', '=', emailHash)
      .execute();
    return createSession(inTurn, await ensureAccount(inTurn, email), attempt);
  });
  if (!token) {
    throw wrongCode();
  }
  return token;
}
