import type { AnalysisRun } from '../../../contract/analysis';
import type {
  FixId,
  LinkedInstructionId,
  ProblemCode,
} from '../../../contract/problems';
import { t } from '../../i18n';
import { hasProblem, resultOf } from './readRun';

export type Side = 'phone' | 'home' | 'provider' | 'unknown';

type Context = Pick<AnalysisRun, 'checks' | 'facts'>;

interface Remedy {
  side: Side;
  /** Tried in this order, each once. */
  fixes?: FixId[];
  /** Only the provider can solve it, so Support is the next step. */
  needsSupport?: boolean;
  /** Guided help that can narrow the cause down. */
  topicId?: string;
  /** Default: the instruction named after the problem. */
  instruction?(context: Context): LinkedInstructionId | false;
}

const behindModem = ({ facts }: Context) =>
  facts.lineKind === 'modem' && 'modem_lights';

const REMEDIES: Record<ProblemCode, Remedy> = {
  no_wifi: { side: 'phone' },
  wifi_no_address: { side: 'home' },
  weak_signal: { side: 'home' },
  permission_denied: { side: 'phone' },
  router_not_found: { side: 'phone' },
  other_router: { side: 'phone' },
  router_slow: { side: 'home', fixes: ['restart_router'] },
  line_down: {
    side: 'home',
    instruction: ({ facts: { lineKind } }) =>
      lineKind !== 'dsl' && `line_down_${lineKind}`,
  },
  line_syncing: { side: 'home' },
  line_unreadable: { side: 'home' },
  line_marginal: { side: 'unknown' },
  cable_break: { side: 'provider', needsSupport: true },
  no_session: {
    side: 'unknown',
    fixes: ['reconnect', 'restart_router'],
    instruction: behindModem,
  },
  login_rejected: { side: 'provider' },
  account_blocked: { side: 'provider', needsSupport: true },
  captive_portal: { side: 'phone' },
  no_route: {
    side: 'unknown',
    topicId: 'only_this_phone',
    instruction: context =>
      context.facts.routerModel === null && !context.facts.missingPermission
        ? 'router_lights'
        : // With our server silent every way, the modem is one suspect of two.
          !hasProblem(context, 'status_unreachable') && behindModem(context),
  },
  large_transfers_stall: { side: 'unknown', fixes: ['reconnect'] },
  slow_internet: { side: 'unknown' },
  dns_failed: {
    side: 'home',
    fixes: ['restart_router'],
    topicId: 'only_this_phone',
  },
  dns_hijacked: { side: 'unknown', topicId: 'only_this_phone' },
  dns_slow: { side: 'home', fixes: ['restart_router'] },
  outage: { side: 'provider' },
  status_unreachable: { side: 'provider' },
  status_slow: { side: 'provider' },
};

export interface Problem {
  code: ProblemCode;
  title: string;
  explanation: string;
  side: Side;
  instructionId: LinkedInstructionId;
  autoFixId: FixId | null;
  topicId: string | null;
  needsSupport: boolean;
  fixesExhausted: boolean;
}

/** No reconnect or restart can help, or be carried out, after such a run. */
export const rulesOutFixes = (run: Context) =>
  run.facts.postcodeNeeded ||
  (run.facts.routerModel !== null && !run.facts.routerConfigurable) ||
  hasProblem(run, 'other_router', 'outage', 'cable_break', 'account_blocked');

export function describeProblem(
  code: ProblemCode,
  context: Context,
  failedFixes: FixId[] = [],
): Problem {
  const remedy = REMEDIES[code];
  const { fixes = [] } = remedy;
  const untried = fixes.filter(fix => !failedFixes.includes(fix));
  const fixesExhausted = fixes.length > 0 && untried.length === 0;
  const instructionId = remedy.instruction?.(context) || code;
  const wording =
    instructionId === 'modem_lights' || instructionId === 'router_lights'
      ? instructionId
      : code;
  const mayFix =
    context.facts.routerConfigurable &&
    !rulesOutFixes(context) &&
    instructionId !== 'modem_lights';
  return {
    code,
    title: t(`problems.${wording}.title`),
    explanation: t(`problems.${wording}.explanation`),
    side:
      code === 'line_down' && resultOf(context, 'outage') !== 'pass'
        ? 'unknown'
        : remedy.side,
    instructionId,
    autoFixId: (mayFix && untried[0]) || null,
    topicId: remedy.topicId ?? null,
    needsSupport: remedy.needsSupport ?? fixesExhausted,
    fixesExhausted,
  };
}

/**
 * The problems whose instructions are worth following. An outage explains the
 * rest, and dead WiFi or internet explains a silent status service.
 */
export function isWorthFollowing(code: ProblemCode, run: AnalysisRun) {
  if (run.cause === 'outage') {
    return code === 'outage';
  }
  return code !== 'status_unreachable' || run.cause === code;
}
