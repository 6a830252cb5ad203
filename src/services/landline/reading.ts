import type { RouterClient } from '../router/types';
import { findRouter, listAccounts, serialFor, survey } from './look';
import { allIn, inState } from './numbers';
import { isBlind, type Line } from './record';
import { Halt, type Run } from './run';
import { explainSilence } from './silence';
import type { LandlineReading } from './types';

const RECENT_ANALYSIS_MS = 60_000;

type WithoutNumbers<T> = T extends unknown ? Omit<T, 'numbers'> : never;
export type Verdict = WithoutNumbers<LandlineReading>;

function recentAnalysis({ analysis, device }: Run) {
  const [latest] = analysis.history.get();
  const age = device.clock.now() - Date.parse(latest?.startedAt ?? '');
  return age < RECENT_ANALYSIS_MS ? latest : null;
}

/**
 * Good news counts only while nothing is known to be down: a test call is past,
 * and a router goes on saying "registered" until it next renews that.
 */
async function unlessDown(
  run: Run,
  client: RouterClient | null,
  state: 'registered' | 'confirmed_by_you',
): Promise<Verdict> {
  // The analysis may have failed on the phone alone, so the router outranks it.
  const analysis = state === 'registered' ? null : recentAnalysis(run);
  const silence = await explainSilence(run, client, analysis);
  if (!silence || silence.cause === 'unexplained') {
    return { state };
  }
  run.saw(null);
  return { state: 'not_registered', ...silence };
}

const takeOnTrust = (run: Run, client: RouterClient | null) =>
  run.record().test === 'passed'
    ? unlessDown(run, client, 'confirmed_by_you')
    : ({ state: 'unfinished' } as const);

async function askRouter(run: Run, line: Line): Promise<Verdict> {
  const client = await findRouter(run);
  if (client && serialFor(client, run.record()) !== line.serial) {
    run.saw(null);
    return { state: 'unreadable', reason: 'other_router' };
  }
  const listing = await listAccounts(run, client);
  const { started, wasHeld } = run.record();
  if (!client || !listing) {
    const blind = isBlind(run.record());
    run.saw(blind ? 'unreadable' : null);
    return blind
      ? takeOnTrust(run, client)
      : { state: 'unreadable', reason: 'router_unreachable' };
  }
  const { numbers } = await survey(run, client, line, listing);
  if (inState(numbers, 'missing', 'other_settings').length > 0) {
    return { state: started && !wasHeld ? 'unfinished' : 'settings_lost' };
  }
  if (inState(numbers, 'not_registered').length > 0) {
    const silence = await explainSilence(run, client, recentAnalysis(run));
    return { state: 'not_registered', cause: 'unexplained', ...silence };
  }
  return allIn(numbers, 'registered')
    ? unlessDown(run, client, 'registered')
    : takeOnTrust(run, client);
}

/** Only reads. A router that cannot be asked withdraws its earlier word. */
export async function readLandline(run: Run): Promise<Verdict> {
  const { line, codeSent } = run.record();
  if (!line || line.porting) {
    return { state: line || codeSent ? 'unfinished' : 'none' };
  }
  try {
    return await askRouter(run, line);
  } catch (error) {
    run.saw(null);
    const locked =
      error instanceof Halt && error.stage.name === 'router_password';
    return {
      state: 'unreadable',
      reason: locked ? 'router_password' : 'router_unreachable',
    };
  }
}
