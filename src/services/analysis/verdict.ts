import type { Check } from '../../../contract/analysis';
import type { ProblemCode } from '../../../contract/problems';
import type { Observations } from './observations';

export type Verdict = Omit<Check, 'code'>;

/** Decides one check, or gives undefined while an observation is missing. */
export type Rule = (seen: Observations) => Verdict | undefined;

/** Builds verdicts that carry the time of the observation they rest on. */
export function verdictsOn({ durationMs }: { durationMs: number }) {
  const verdict =
    (result: Check['result']) =>
    (problemCode: ProblemCode | null, detail: string): Verdict => ({
      result,
      problemCode,
      detail,
      durationMs: Math.round(durationMs),
    });
  return {
    pass: (detail: string) => verdict('pass')(null, detail),
    warn: verdict('pass'),
    fail: verdict('fail'),
    skip: verdict('skipped'),
  };
}

export const skipped = verdictsOn({ durationMs: 0 }).skip;

export const inSeconds = (ms: number) => (Math.ceil(ms / 100) / 10).toFixed(1);
