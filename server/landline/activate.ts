import {
  type ActivationReply,
  normalizeSerial,
  type ResumeRequest,
} from '../../contract/landline';
import { type Limit, TooManyAttempts } from '../attempts/limiter';
import { today } from '../clock';
import type { Context } from '../context';
import { takeTurns } from '../database/takeTurns';
import { hashActivationCode } from '../secrets';
import { describeLine, failure } from './replies';
import { findLine, type Line, saveActivation } from './store';
import type { ActivationRow } from './tables';

export const WRONG_CODES_PER_CONTRACT: Limit = {
  name: 'wrong activation codes',
  attempts: 5,
  windowMs: 15 * 60_000,
};

/** Without a code, it works only on a line whose code was accepted before. */
export const activate = (
  context: Context,
  accountId: string,
  request: ResumeRequest & { activationCode?: string },
): Promise<ActivationReply> =>
  // Only one account at a time has a contract's e-mail, and so its line.
  takeTurns(context.db, `landline ${accountId}`, async db => {
    const inTurn = { ...context, db };
    const line = await findLine(db, accountId);
    if (!line) {
      return failure(context, 'not_linked');
    }
    if (line.numbers.length === 0) {
      return failure(context, 'no_phone_service');
    }
    const refusal = await checkCode(inTurn, line, request.activationCode);
    return refusal ?? placeOnRouter(inTurn, line, request);
  });

async function checkCode(
  context: Context,
  { contract, activation }: Line,
  code: string | undefined,
): Promise<ActivationReply | undefined> {
  if (code === undefined) {
    return activation ? undefined : failure(context, 'code_required');
  }
  const { db, limiter, settings } = context;
  const isRight =
    hashActivationCode(settings.secretKey, code) ===
    contract.activationCodeHash;
  // The owner of an accepted code needs it no more, so guessing gains nothing.
  if (isRight && activation) {
    return undefined;
  }
  try {
    await limiter.guess(db, WRONG_CODES_PER_CONTRACT, contract.id, isRight);
  } catch (error) {
    if (!(error instanceof TooManyAttempts)) {
      throw error;
    }
    return {
      ...failure(context, 'too_many_attempts'),
      error: error.body.message,
      retryAfterSeconds: error.waitSeconds,
    };
  }
  if (!isRight) {
    return failure(context, 'unknown_code');
  }
  const isExpired = contract.expiresOn && contract.expiresOn < today(context);
  return isExpired ? failure(context, 'expired') : undefined;
}

async function placeOnRouter(
  context: Context,
  line: Line,
  { routerSerial, moveToThisRouter }: ResumeRequest,
): Promise<ActivationReply> {
  const accepted = (activation: ActivationRow) => ({
    ...describeLine(context, line, activation),
    error: null,
    errorCode: null,
  });
  const { contract, activation: held } = line;
  // A pending line has given no router its settings, so it moves freely.
  const isActive = held?.status === 'active';
  if (isActive) {
    if (normalizeSerial(held.routerSerial) === normalizeSerial(routerSerial)) {
      return accepted(held);
    }
    if (!moveToThisRouter) {
      return {
        ...failure(context, 'in_use_elsewhere'),
        routerSerial: held.routerSerial,
      };
    }
  }
  const isDue = !contract.startsOn || contract.startsOn <= today(context);
  const activation: ActivationRow = {
    contractId: contract.id,
    routerSerial,
    status: isActive || isDue ? 'active' : 'pending',
    changedAt: new Date(context.clock.now()),
  };
  await saveActivation(context.db, activation);
  return accepted(activation);
}
