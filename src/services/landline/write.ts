import type { PhoneSettings } from '../../../contract/landline';
import { isRouterError } from '../router/errors';
import type { RouterClient } from '../router/types';
import { getConfirmation } from './confirmation';
import type { Write } from './plan';
import type { Line } from './record';
import { Halt, type Run, throwIfStopped } from './run';

/** After these, the router has certainly not taken the write. */
const NOT_TAKEN = [
  'unreachable',
  'timeout',
  'busy',
  'confirmation_needed',
  'confirmation_busy',
  'confirmation_blocked',
] as const;

export interface Job {
  client: RouterClient;
  line: Line;
  /** With the passwords. Empty when the provider was silent in this run. */
  settings: PhoneSettings[];
  /** The numbers whose other settings the customer gives up. */
  replace: string[];
}

function settingsFor({ settings }: Job, number: string) {
  const found = settings.find(one => one.number === number);
  if (!found) {
    throw new Halt({ name: 'provider_unreachable' });
  }
  return found;
}

/** Many routers share one address, and the phone may have changed WiFi. */
async function checkSameRouter(run: Run, { identity }: RouterClient) {
  const now = await run.router.connectTo(identity.descriptionUrl, run.signal);
  if (now.identity.id !== identity.id) {
    throw new Halt({ name: 'router_unreachable', byHand: false });
  }
  throwIfStopped(run);
}

/** Whatever came of it, the caller looks at the router again. */
async function attempt(run: Run, job: Job, change: () => Promise<void>) {
  try {
    await change();
  } catch (error) {
    if (isRouterError(error, 'confirmation_needed')) {
      await getConfirmation(run, job.client);
    } else if (
      isRouterError(
        error,
        'refused',
        'unsupported',
        'invalid_value',
        'not_applied',
      )
    ) {
      await run.save({ byHand: 'refused', entered: false });
      throw new Halt({ name: 'by_hand', reason: 'refused' });
    } else if (!isRouterError(error, 'unconfirmed')) {
      throw error;
    }
  }
}

/** The dialling codes go first, so that no resumed run can leave them out. */
export async function writeNumber(run: Run, job: Job, { number, slot }: Write) {
  const { client, line } = job;
  const settings = settingsFor(job, number);
  run.show({ name: 'working', work: 'writing' });
  await checkSameRouter(run, client);
  await attempt(run, job, async () => {
    const { countryCode, areaCode } = line;
    await client.setDiallingCodes({ countryCode, areaCode });
    throwIfStopped(run);
    await client.writePhone(slot, settings);
  });
}

/**
 * Repeated bad registrations get a customer blocked, so the rewrite is counted
 * before it is sent. False when it was used up, and nothing was sent.
 */
export async function rewriteOnce(run: Run, job: Job, { number, slot }: Write) {
  const { client, line } = job;
  const settings = settingsFor(job, number);
  await checkSameRouter(run, client);
  await run.save({ rewritten: true });
  if (!(await run.secrets.claimRewrite(line.serial, settings))) {
    return false;
  }
  run.show({ name: 'working', work: 'writing' });
  await attempt(run, job, () =>
    client.writePhone(slot, settings).catch(async error => {
      if (isRouterError(error, ...NOT_TAKEN)) {
        await run.secrets.returnRewrite(line.serial, settings);
      }
      throw error;
    }),
  );
  return true;
}
