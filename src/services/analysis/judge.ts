import {
  type AnalysisFacts,
  type AnalysisRun,
  type Check,
  CHECK_CODES,
  type CheckCode,
  type Overall,
} from '../../../contract/analysis';
import { t } from '../../i18n';
import { lineRule, routerRule, wifiRule } from './homeRules';
import { dnsRule, internetRule } from './internetRules';
import {
  foundRouter,
  lineStatus,
  missingPermission,
  type Observations,
} from './observations';
import { needsPostcode, outageRule, postcodeUsed } from './outageRule';
import { type Rule, skipped, type Verdict } from './verdict';

export type Findings = Pick<
  AnalysisRun,
  'checks' | 'overall' | 'cause' | 'facts'
>;

/** `needs`: earlier checks that must pass. `unless`: those that must not fail. */
const CHECKS: Record<
  CheckCode,
  { rule: Rule; needs?: CheckCode; unless?: CheckCode[] }
> = {
  wifi: { rule: wifiRule },
  router_found: { rule: routerRule, needs: 'wifi' },
  line_sync: { rule: lineRule, needs: 'router_found' },
  internet: { rule: internetRule, unless: ['wifi', 'line_sync'] },
  dns: { rule: dnsRule, needs: 'internet' },
  outage: { rule: outageRule },
};

/**
 * Which failure explains the others. A router that is not found matters less
 * than dead internet, and a silent status service is mostly a consequence.
 */
const BLAME_ORDER: CheckCode[] = [
  'wifi',
  'line_sync',
  'internet',
  'dns',
  'router_found',
  'outage',
];

/** Decides the checks in order, as far as the observations reach. */
export function judge(seen: Observations): Findings {
  const checks: Check[] = [];
  for (const code of CHECK_CODES) {
    const verdict = skipByDependency(code, checks) ?? CHECKS[code].rule(seen);
    if (!verdict) {
      break;
    }
    checks.push({ code, ...verdict });
  }
  return {
    checks,
    overall: overallOf(checks),
    cause: leadingCheck(checks)?.problemCode ?? null,
    facts: factsOf(seen),
  };
}

export const allDecided = (checks: Check[]) =>
  checks.length === CHECK_CODES.length;

function skipByDependency(code: CheckCode, earlier: Check[]): Verdict | null {
  const { needs, unless = [] } = CHECKS[code];
  const blocker = earlier.find(
    check =>
      (check.code === needs && check.result !== 'pass') ||
      (unless.includes(check.code) && check.result === 'fail'),
  );
  if (!blocker) {
    return null;
  }
  // A check that could not run passes its reason on; a failure stays its own.
  const reason = blocker.result === 'skipped' ? blocker.problemCode : null;
  return skipped(
    reason,
    t(
      reason === 'permission_denied'
        ? 'analysis.skipped.permission'
        : 'analysis.skipped.dependent',
    ),
  );
}

function overallOf(checks: Check[]): Overall {
  if (checks.some(check => check.result === 'fail')) {
    return 'fault';
  }
  if (!allDecided(checks) || checks.some(check => check.result !== 'pass')) {
    return 'incomplete';
  }
  return checks.some(check => check.problemCode) ? 'warning' : 'ok';
}

function leadingCheck(checks: Check[]) {
  const problems = checks.filter(check => check.problemCode);
  const failures = problems
    .filter(check => check.result === 'fail')
    .sort((a, b) => BLAME_ORDER.indexOf(a.code) - BLAME_ORDER.indexOf(b.code));
  return (
    failures.find(check => check.problemCode === 'outage') ??
    failures[0] ??
    problems.find(check => check.result === 'skipped') ??
    problems[0]
  );
}

function factsOf(seen: Observations): AnalysisFacts {
  const router = foundRouter(seen);
  const line = lineStatus(seen);
  return {
    routerModel: router?.model ?? null,
    routerFirmware: router?.firmware ?? null,
    routerConfigurable: router?.configurable ?? false,
    lineKind: line?.kind ?? 'unknown',
    sessionUptimeSeconds:
      line?.session === 'connected' ? line.sessionUptimeSeconds : null,
    signalDbm: seen.phone?.value.wifi?.signalDbm ?? null,
    missingPermission: missingPermission(seen),
    postcodeNeeded: needsPostcode(seen),
    postcodeUsed: postcodeUsed(seen),
  };
}
