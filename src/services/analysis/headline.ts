import type { AnalysisRun } from '../../../contract/analysis';
import { t } from '../../i18n';
import { describeProblem, type Problem } from './problems';
import { hasProblem, resultOf } from './readRun';

/** A run's result in one line and one explanation. */
export function headlineOf(run: AnalysisRun) {
  if (run.cause) {
    return describeProblem(run.cause, run);
  }
  const state = run.overall === 'ok' ? 'ok' : 'incomplete';
  return {
    title: t(`analysis.summary.${state}.title`),
    explanation: t(`analysis.summary.${state}.explanation`),
  };
}

/** Causes whose check has a figure or a text that the customer needs. */
const TOLD_BY_THEIR_CHECK = ['outage', 'cable_break', 'permission_denied'];

/** What else the customer should know before acting on the headline. */
export function remarksOn(run: AnalysisRun, problem: Problem | null) {
  if (!problem) {
    return [];
  }
  const { code } = problem;
  const namesResolve = resultOf(run, 'dns') === 'pass';
  return [
    TOLD_BY_THEIR_CHECK.includes(code) &&
      run.checks.find(check => check.problemCode === code)?.detail,
    namesResolve &&
      (run.facts.routerModel === null || code === 'line_unreadable') &&
      t('analysis.summary.internetWorks'),
    code !== 'other_router' &&
      hasProblem(run, 'other_router') &&
      t('analysis.summary.otherRouter'),
    problem.instructionId === 'no_route' &&
      run.facts.lineKind === 'modem' &&
      t('analysis.summary.modemLights'),
    problem.fixesExhausted && t('analysis.summary.fixesExhausted'),
  ].filter(remark => typeof remark === 'string');
}
