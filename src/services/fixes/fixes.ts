import { array, number, object, string } from 'yup';
import type { AnalysisRun } from '../../../contract/analysis';
import { FIX_IDS, type FixId } from '../../../contract/problems';
import type { Analysis } from '../analysis/analysis';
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
  /** `partly`: no fault is left, but not every check passed cleanly. */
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

export function createFixes({ device, storage, router, analysis }: Parts) {
  const { clock } = device;
  const radios = createRadioRestart(device.network, router, storage);
  const failures = storage.open({
    key: 'failedFixes',
    schema: array(
      object({
        fixId: string().oneOf(FIX_IDS).required(),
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

  const recordFailure = (fixId: FixId) =>
    failures.update(all => [
      ...all.filter(failure => failure.fixId !== fixId),
      { fixId, at: clock.now() },
    ]);

  return {
    resume: radios.resume,

    /** Fixes that have failed since the connection was last in order. */
    failed(): FixId[] {
      const lastOk = analysis.history.get().find(run => run.overall === 'ok');
      const since = Math.max(
        clock.now() - FAILURE_MEMORY_MS,
        Date.parse(lastOk?.startedAt ?? '') || 0,
      );
      return failures
        .get()
        .filter(({ at }) => at >= since)
        .map(({ fixId }) => fixId);
    },

    /** Applies the fix and checks again. Null when cancelled. */
    async apply(
      fixId: FixId,
      options: Omit<FixContext, 'clock'>,
    ): Promise<FixResult | null> {
      const causeBefore = analysis.history.get()[0]?.cause;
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
      const unchanged = run.cause !== null && run.cause === causeBefore;
      if (run.overall === 'fault' || unchanged) {
        await recordFailure(fixId);
        return { outcome: 'failed', hitch, run };
      }
      return {
        outcome: run.overall === 'ok' ? 'worked' : 'partly',
        hitch,
        run,
      };
    },
  };
}
