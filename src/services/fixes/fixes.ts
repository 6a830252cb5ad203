import { array, number, object, string } from 'yup';
import type { AnalysisRun } from '../../../contract/analysis';
import { FIX_IDS, type FixId, PROBLEM_CODES } from '../../../contract/problems';
import type { Analysis } from '../analysis/analysis';
import { hasProblem, resultOf } from '../analysis/readRun';
import type { Observable } from '../observable';
import type { Device } from '../ports';
import type { RouterAccess } from '../router/access';
import { isRouterError } from '../router/errors';
import type { Storage } from '../storage/storage';
import { reconnect, restartRouter } from './lineFixes';
import { createRadioRestart } from './radios';
import type { FixContext, Hitch } from './steps';

/** After this long, trying the same fix again is no longer "in a row". */
const FAILURE_MEMORY_MS = 24 * 3600_000;

export interface FixResult {
  /** `partly`: the problem is gone, but not every check passed cleanly. */
  outcome: 'worked' | 'partly' | 'failed';
  hitch: Hitch | null;
  run: AnalysisRun;
}

interface Parts {
  device: Device;
  storage: Storage;
  router: RouterAccess;
  analysis: Analysis;
}

/** Whether the check that found another run's cause passes without it. */
function showsCure(run: AnalysisRun, { checks, cause }: AnalysisRun) {
  const check = checks.find(({ problemCode }) => problemCode === cause);
  return (
    cause !== null &&
    check !== undefined &&
    resultOf(run, check.code) === 'pass' &&
    !hasProblem(run, cause)
  );
}

export function createFixes({ device, storage, router, analysis }: Parts) {
  const { clock } = device;
  const radios = createRadioRestart(device.network, router, storage);
  const failures = storage.open({
    key: 'failedFixes',
    schema: array(
      object({
        fixId: string().oneOf(FIX_IDS).required(),
        /** The cause that was left afterwards. */
        problem: string().oneOf(PROBLEM_CODES).required(),
        at: number().required(),
      }),
    ).required(),
    initial: [],
  });
  const procedures = {
    reconnect,
    restart_router: restartRouter,
    restart_wifi: radios.restart,
  };

  const latestRun = () => analysis.history.get()[0];

  async function recordFailure(fixId: FixId) {
    const problem = latestRun()?.cause;
    if (problem) {
      await failures.update(all => [
        ...all.filter(old => old.fixId !== fixId || old.problem !== problem),
        { fixId, problem, at: clock.now() },
      ]);
    }
  }

  return {
    resume: radios.resume,
    clear: failures.reset,
    /** Changes whenever a failure is noted, which is after the fix's own run. */
    failures: failures as Observable<unknown>,

    /** Fixes that have left the present problem standing. */
    failed(): FixId[] {
      const runs = analysis.history.get();
      const [latest] = runs;
      return failures
        .get()
        .filter(
          ({ problem, at }) =>
            problem === latest?.cause &&
            clock.now() - at < FAILURE_MEMORY_MS &&
            !runs.some(
              run => Date.parse(run.startedAt) > at && showsCure(run, latest),
            ),
        )
        .map(({ fixId }) => fixId);
    },

    /** Applies the fix and checks again. Null when cancelled. */
    async apply(
      fixId: FixId,
      options: Omit<FixContext, 'clock'>,
    ): Promise<FixResult | null> {
      if (options.signal?.aborted) {
        return null;
      }
      const before = latestRun();
      options.onProgress({ step: 'order' });
      const hitch = await procedures[fixId]({ ...options, clock }).catch(
        async error => {
          if (isRouterError(error, 'unsupported', 'refused')) {
            await recordFailure(fixId);
          }
          throw error;
        },
      );
      options.onProgress({ step: 'check' });
      const run = await analysis.run({ signal: options.signal });
      if (!run) {
        return null;
      }
      if (hitch !== 'radio_in_use') {
        await recordFailure(fixId);
      }
      if (run.overall === 'ok') {
        return { outcome: 'worked', hitch, run };
      }
      const remains = before?.cause && !showsCure(run, before);
      return { outcome: remains ? 'failed' : 'partly', hitch, run };
    },
  };
}
