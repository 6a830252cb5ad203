import type { AnalysisRun, CheckCode } from '../../../contract/analysis';
import type { ProblemCode } from '../../../contract/problems';

type Checked = Pick<AnalysisRun, 'checks'>;

export const hasProblem = (run: Checked, ...codes: ProblemCode[]) =>
  run.checks.some(
    ({ problemCode }) => problemCode !== null && codes.includes(problemCode),
  );

export const resultOf = (run: Checked, code: CheckCode) =>
  run.checks.find(check => check.code === code)?.result;

/** A run on another network says nothing about the customer's line. */
export const ranAtHome = (run: Checked) =>
  resultOf(run, 'router_found') === 'pass' && !hasProblem(run, 'other_router');
