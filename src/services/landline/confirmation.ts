import { nullOn } from '../router/errors';
import type { RouterClient } from '../router/types';
import { poll } from '../tasks';
import { Halt, type Run, throwIfStopped } from './run';

const WAIT_MS = 120_000;
const POLL_MS = 1000;

/** Resolves once someone at the router has approved the change. */
export async function getConfirmation(run: Run, client: RouterClient) {
  const { clock } = run.device;
  // A request left by a killed app would keep the router busy for minutes.
  const leftOpen = run.record().confirmingUntil > clock.now();
  await run.save({ confirmingUntil: clock.now() + WAIT_MS });
  const { state, byButton, dialCode } = await client
    .startConfirmation(leftOpen)
    .catch(async error => {
      nullOn('confirmation_busy', 'confirmation_blocked')(error);
      await run.save({ confirmingUntil: 0 });
      throw error;
    });

  let outcome = state === 'waiting' ? null : state;
  try {
    if (!outcome) {
      const deadline = clock.now() + WAIT_MS;
      run.show({ name: 'press_button', deadline, byButton, dialCode });
      outcome = await poll(
        async () => {
          const now = await client
            .getConfirmationState()
            .catch(nullOn('unreachable', 'timeout', 'bad_reply'));
          return now === 'waiting' ? null : now;
        },
        { clock, everyMs: POLL_MS, until: deadline, signal: run.signal },
      );
    }
  } finally {
    if (outcome !== 'confirmed') {
      await client.stopConfirmation().catch(nullOn());
    }
  }
  throwIfStopped(run);
  await run.save({ confirmingUntil: 0 });
  if (outcome !== 'confirmed') {
    throw new Halt({ name: 'not_confirmed', reason: 'expired' });
  }
}
