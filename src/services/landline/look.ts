import { normalizeSerial } from '../../../contract/landline';
import { isRouterError, nullOn } from '../router/errors';
import type { DiallingCodes, RouterClient } from '../router/types';
import { findNumbers, type FoundNumber } from './numbers';
import { isBlind, type LandlineRecord, type Line } from './record';
import { Halt, type Run } from './run';

export type Listing = Awaited<ReturnType<RouterClient['getPhoneAccounts']>>;

export interface Survey {
  numbers: FoundNumber[];
  freeSlots: number[];
}

export const findRouter = ({ router, signal }: Run) =>
  router.find(signal).catch(nullOn('unreachable'));

/**
 * The router's own, where it has one. The label's stays in use for a line
 * that was activated with it and is still set up by hand.
 */
export function serialFor(client: RouterClient | null, record: LandlineRecord) {
  const { line, labelSerial, byHand } = record;
  const own = normalizeSerial(client?.identity.serial ?? '');
  if (own) {
    return byHand && line?.serial === labelSerial ? labelSerial : own;
  }
  return labelSerial || (line?.serial ?? '');
}

const isLocked = (error: unknown) =>
  isRouterError(error, 'password_needed', 'user_needed');

export const askForPassword = (client: RouterClient) => (error: unknown) => {
  throw isLocked(error) ? new Halt({ name: 'router_password', client }) : error;
};

/** Null for a router that does not show its phone accounts to the app. */
export async function listAccounts(run: Run, client: RouterClient | null) {
  if (!client?.configurable || !client.hasTelephony) {
    return null;
  }
  const listing = await client
    .getPhoneAccounts()
    .catch(error =>
      isLocked(error) && run.record().byHand === 'no_password'
        ? null
        : askForPassword(client)(error),
    )
    .catch(error => {
      // A router that could be read before does not become one to take on trust.
      const { wasHeld } = run.record();
      if (wasHeld && !isBlind(run.record())) {
        throw error;
      }
      return nullOn('unsupported', 'refused')(error);
    });
  if (listing && isBlind(run.record())) {
    run.saw(null);
    await run.save({ byHand: 'chosen' });
  }
  return listing;
}

const codesByClient = new WeakMap<RouterClient, DiallingCodes | null>();

/** Read once, so that polling takes one request. */
async function ownCodes(client: RouterClient) {
  if (!codesByClient.has(client)) {
    codesByClient.set(
      client,
      await client.getDiallingCodes().catch(nullOn('unsupported')),
    );
  }
  return codesByClient.get(client);
}

/** Compares the router's accounts with the contract's, and shows the result. */
export async function survey(
  run: Run,
  client: RouterClient,
  line: Line,
  { accounts, freeSlots }: Listing,
): Promise<Survey> {
  const hasOtherSpellings = accounts.some(
    held => !line.accounts.some(({ number }) => number === held.number),
  );
  const own =
    hasOtherSpellings && !(line.countryCode && line.areaCode)
      ? await ownCodes(client)
      : null;
  const numbers = findNumbers(line.accounts, accounts, {
    countryCode: line.countryCode || (own?.countryCode ?? ''),
    areaCode: line.areaCode || (own?.areaCode ?? ''),
  });
  run.saw(numbers.map(({ number, state }) => ({ number, state })));
  return { numbers, freeSlots };
}

/** False where the router does not say. */
export async function isLineDown(run: Run, client: RouterClient | null) {
  const status = await client?.getLineStatus(run.signal).catch(nullOn());
  return status
    ? status.link !== 'up' || !['connected', 'unknown'].includes(status.session)
    : false;
}
