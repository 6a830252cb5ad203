import type { AnalysisRun } from '../../../contract/analysis';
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

const FAULT_HOLDS_MS = 15 * 60_000;
/** People open Help when something has just broken, so good news ages faster. */
const HEALTH_HOLDS_MS = 3 * 60_000;

/** The newest run, while it still describes the present. */
export function recentRun({ runs: [run], now }: Evidence) {
  const age = run ? now - Date.parse(run.startedAt) : Infinity;
  const limit = run?.overall === 'fault' ? FAULT_HOLDS_MS : HEALTH_HOLDS_MS;
  return age >= 0 && age <= limit ? run : undefined;
}
