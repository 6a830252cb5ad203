import { isRouterError, RouterError } from '../router/errors';
import { poll } from '../tasks';
import { survey, type Survey } from './look';
import { allIn, inState } from './numbers';
import { planWrite } from './plan';
import { type Run, throwIfStopped } from './run';
import { explainSilence } from './silence';
import type { Silence, Stage } from './types';
import { closingStage, silentStage } from './view';
import { type Job, rewriteOnce, writeNumber } from './write';

const REGISTRATION_MS = 60_000;
const POLL_MS = 400;
/** For a router that keeps losing writes or asking for its button. */
const ROUNDS_PER_NUMBER = 10;

const look = async (run: Run, { client, line }: Job) =>
  survey(run, client, line, await client.getPhoneAccounts());

const isWaiting = ({ numbers }: Survey) =>
  inState(numbers, 'not_registered').length > 0 &&
  inState(numbers, 'missing', 'other_settings').length === 0;

/** Null when the time runs out. A restarting router is waited for. */
function awaitRegistration(run: Run, job: Job) {
  const { clock } = run.device;
  const deadline = clock.now() + REGISTRATION_MS;
  run.show({ name: 'registering', deadline });
  return poll(
    async () => {
      try {
        const found = await look(run, job);
        return isWaiting(found) ? null : found;
      } catch (error) {
        if (isRouterError(error) && error.retryable) {
          return null;
        }
        throw error;
      }
    },
    { clock, everyMs: POLL_MS, until: deadline, signal: run.signal },
  );
}

/** False when no number has its rewrite left. */
async function rewriteNext(run: Run, job: Job, { numbers }: Survey) {
  for (const { number, slot } of inState(numbers, 'not_registered')) {
    if (slot !== null && (await rewriteOnce(run, job, { number, slot }))) {
      return true;
    }
  }
  return false;
}

async function finish(run: Run, { numbers }: Survey) {
  if (run.record().rewritten) {
    await run.secrets.forgetRewrites();
  }
  await run.save({
    wasHeld: true,
    rewritten: false,
    gaveUp: false,
    wasPorting: false,
  });
  const confirmedBy = allIn(numbers, 'registered') ? 'router' : 'you';
  return closingStage(run.record(), confirmedBy);
}

/** Each round acts once on a fresh list, so no slot is ever chosen from an old one. */
export async function configure(run: Run, job: Job): Promise<Stage> {
  let phase: 'first_wait' | 'rewriting' | 'last_wait' = 'first_wait';
  let rewrites = 0;
  let found: Survey | null = null;
  const giveUp = async (silence?: Silence) => {
    await run.save({ gaveUp: true });
    return silentStage(run.record(), silence);
  };
  const rounds = ROUNDS_PER_NUMBER * job.line.accounts.length;

  for (let round = 0; round < rounds; round += 1) {
    const current: Survey = found ?? (await look(run, job));
    found = null;
    throwIfStopped(run);
    const next = planWrite(current, run.record(), job.replace);
    if (next && 'name' in next) {
      return next;
    }
    if (next) {
      await writeNumber(run, job, next);
    } else if (!isWaiting(current)) {
      return finish(run, current);
    } else if (phase === 'rewriting') {
      if (await rewriteNext(run, job, current)) {
        rewrites += 1;
      } else if (rewrites > 0) {
        phase = 'last_wait';
      } else {
        return giveUp();
      }
    } else {
      await run.save({ wasHeld: true, gaveUp: false });
      found = await awaitRegistration(run, job);
      throwIfStopped(run);
      if (found) {
        continue;
      }
      // Fails if the router has gone, which says nothing about registration.
      if (!isWaiting(await look(run, job))) {
        continue;
      }
      run.show({ name: 'working', work: 'checking' });
      const analysis = await run.analysis.run({ signal: run.signal });
      const silence = await explainSilence(run, job.client, analysis);
      if (silence || phase === 'last_wait' || run.record().byHand) {
        return giveUp(silence ?? undefined);
      }
      phase = 'rewriting';
    }
  }
  throw new RouterError('not_applied');
}
