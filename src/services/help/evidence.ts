import type { AnalysisRun, CheckCode } from '../../../contract/analysis';
import type { ProblemCode } from '../../../contract/problems';
import type { LandlineReading } from '../landline/types';

export interface Evidence {
  /** Newest first. */
  runs: AnalysisRun[];
  now: number;
  landline?: LandlineReading;
}

export interface FactReading {
  /** Undefined when the evidence does not settle the question. */
  value?: string;
  /** What the app saw, in words for the customer and for Support. */
  finding?: string;
}

const RECENT_MS = 15 * 60_000;

export const hasProblem = (run: AnalysisRun, ...codes: ProblemCode[]) =>
  run.checks.some(
    ({ problemCode }) => problemCode !== null && codes.includes(problemCode),
  );

export const resultOf = (run: AnalysisRun, code: CheckCode) =>
  run.checks.find(check => check.code === code)?.result;

/** A run on another network says nothing about the customer's line. */
export const ranAtHome = (run: AnalysisRun) =>
  resultOf(run, 'router_found') === 'pass' && !hasProblem(run, 'other_router');

/** The newest finished run, while it still describes the present. */
export function recentRun({ runs, now }: Evidence) {
  const run = runs.find(({ finishedAt }) => finishedAt !== null);
  const age = run ? now - Date.parse(run.startedAt) : Infinity;
  return age >= 0 && age <= RECENT_MS ? run : undefined;
}
