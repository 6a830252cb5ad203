import type { AnalysisRun } from '../../../contract/analysis';
import { isoNow } from '../clock';
import { randomId } from '../randomId';
import { withScope } from '../tasks';
import { allDecided, judge } from './judge';
import type { Observations } from './observations';
import { observe, type ObserverParts } from './observe';

export interface RunOptions {
  signal?: AbortSignal;
  /** Called with the unfinished run whenever it may have grown. */
  onProgress?(run: AnalysisRun): void;
}

/** Ends as soon as all six checks are decided. Null when cancelled. */
export function runAnalysis(
  parts: ObserverParts,
  postcode: string | null,
  { signal: cancel, onProgress }: RunOptions = {},
): Promise<AnalysisRun | null> {
  const { clock } = parts.device;
  const id = randomId(parts.device);
  const startedAt = isoNow(clock);
  const seen: Observations = { postcode };

  return withScope(
    cancel,
    signal =>
      new Promise((resolve, reject) => {
        function report(observation: Partial<Observations>) {
          // A cancelled probe looks like a failed one, and must not be judged.
          if (signal.aborted) {
            return resolve(null);
          }
          const findings = judge(Object.assign(seen, observation));
          const finishedAt = allDecided(findings.checks) ? isoNow(clock) : null;
          const run = { id, startedAt, finishedAt, ...findings };
          return finishedAt ? resolve(run) : onProgress?.(run);
        }
        observe(parts, report, signal).catch(reject);
      }),
  );
}
