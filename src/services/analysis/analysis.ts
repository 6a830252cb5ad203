import { array, string } from 'yup';
import {
  type AnalysisRun,
  analysisRunSchema,
} from '../../../contract/analysis';
import { createObservable, type Observable } from '../observable';
import type { Storage } from '../storage/storage';
import { createHomeWifi } from './homeWifi';
import type { ObserverParts } from './observe';
import { ranAtHome } from './readRun';
import { runAnalysis, type RunOptions } from './runAnalysis';

const RUNS_KEPT = 20;

export type Analysis = ReturnType<typeof createAnalysis>;

export function createAnalysis(
  parts: Omit<ObserverParts, 'homeWifi'> & { storage: Storage },
) {
  const { storage, device } = parts;
  const homeWifi = createHomeWifi(device.network, storage);
  const postcode = storage.open<string | null>({
    key: 'postcode',
    schema: string().nullable().defined(),
    initial: null,
  });
  const savedRuns = storage.open<AnalysisRun[]>({
    key: 'analyses',
    schema: array(analysisRunSchema).required(),
    initial: [],
  });
  const history = createObservable(savedRuns.get());

  function remember(run: AnalysisRun) {
    history.set([run, ...history.get()].slice(0, RUNS_KEPT));
    // On a full disk the result still counts until the app closes.
    return Promise.allSettled([
      savedRuns.set(history.get()),
      // A router that answers here after all is missed when it stops.
      ranAtHome(run) && homeWifi.forget(),
    ]);
  }

  return {
    /** The newest first. */
    history: history as Observable<AnalysisRun[]>,
    postcode,
    confirmHomeWifi: homeWifi.confirmCurrent,

    async clear() {
      await Promise.all([
        savedRuns.reset(),
        homeWifi.forget(),
        postcode.reset(),
      ]);
      history.set([]);
    },

    async run({ signal, onProgress }: RunOptions = {}) {
      let unfinished: AnalysisRun | undefined;
      const run = await runAnalysis({ ...parts, homeWifi }, postcode.get(), {
        signal,
        onProgress(progress) {
          unfinished = progress;
          onProgress?.(progress);
        },
      });
      // Home must not keep an older "OK" once a fault has been seen.
      const known = run ?? (unfinished?.overall === 'fault' && unfinished);
      if (known) {
        await remember(known);
      }
      return run;
    },
  };
}
