import type { AnalysisRun } from '../../../contract/analysis';
import { hasProblem, ranAtHome, resultOf } from '../analysis/readRun';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { type Evidence, type FactReading, recentRun } from './evidence';

const LOOK_BACK_MS = 3 * 24 * 60 * 60_000;
/** Two readings of one session differ by the run's length and clock drift. */
const SAME_SESSION_MS = 2 * 60_000;
const NIGHT_ENDS_AT_HOUR = 6;
const TIMES_LISTED = 5;

/** Whether the router itself lost its connection in the last three days. */
export function readDrops(evidence: Evidence): FactReading {
  const isLately = (time: number) =>
    time <= evidence.now && time >= evidence.now - LOOK_BACK_MS;
  const runs = evidence.runs.filter(
    run => ranAtHome(run) && isLately(Date.parse(run.startedAt)),
  );
  const reconnects = withoutNightlyReconnects(
    sessionStarts(runs).filter(isLately),
  );
  const offline = runs.filter(wasOffline).map(run => Date.parse(run.startedAt));

  if (reconnects.length > 0 || offline.length > 0) {
    const findings = [
      reconnects.length > 0 &&
        t('help.drops.reconnected', listTimes(reconnects)),
      offline.length > 0 && t('help.drops.offline', listTimes(offline)),
    ];
    return { value: 'dropped', finding: findings.filter(Boolean).join(' ') };
  }

  const latest = recentRun(evidence);
  const [start] = latest && ranAtHome(latest) ? sessionStarts([latest]) : [];
  if (start === undefined) {
    return {};
  }
  // A reconnect within the look-back that was no drop is the nightly one.
  const text = isLately(start) ? 'help.drops.nightly' : 'help.drops.steady';
  return { value: 'steady', finding: t(text, { time: formatDateTime(start) }) };
}

const wasOffline = (run: AnalysisRun) =>
  resultOf(run, 'line_sync') === 'fail' || hasProblem(run, 'no_session');

/** When each session that the runs saw began, oldest first. */
function sessionStarts(runs: AnalysisRun[]) {
  return runs
    .flatMap(run => {
      const uptime = run.facts.sessionUptimeSeconds;
      // Some routers report 0, or a stale figure, while they have no session.
      return uptime && !wasOffline(run)
        ? Date.parse(run.startedAt) - uptime * 1000
        : [];
    })
    .sort((a, b) => a - b)
    .filter(
      (start, index, all) =>
        start - (all[index - 1] ?? -Infinity) > SAME_SESSION_MS,
    );
}

function withoutNightlyReconnects(starts: number[]) {
  const nightsUsed = new Set<string>();
  return starts.filter(start => {
    const date = new Date(start);
    const night = date.toDateString();
    if (date.getHours() >= NIGHT_ENDS_AT_HOUR || nightsUsed.has(night)) {
      return true;
    }
    nightsUsed.add(night);
    return false;
  });
}

const listTimes = (times: number[]) => ({
  count: times.length,
  times: [...times]
    .sort((a, b) => b - a)
    .slice(0, TIMES_LISTED)
    .map(formatDateTime)
    .join('; '),
});
