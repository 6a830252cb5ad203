import type { AnalysisRun } from '../../../contract/analysis';
import { hasProblem, ranAtHome, resultOf } from '../analysis/readRun';
import { readDrops } from './drops';
import { type Evidence, type FactReading, recentRun } from './evidence';

type Fact = (evidence: Evidence) => FactReading;
type ReadRun = (run: AnalysisRun) => string | undefined;

const fromRecentRun =
  (read: ReadRun): Fact =>
  evidence => {
    const run = recentRun(evidence);
    return { value: run && read(run) };
  };

const fromRunAtHome = (read: ReadRun) =>
  fromRecentRun(run => (ranAtHome(run) ? read(run) : undefined));

/** The name of the first case that holds. */
const firstOf = (cases: Record<string, boolean>) =>
  Object.keys(cases).find(name => cases[name]);

const routerIsOffline = (run: AnalysisRun) =>
  resultOf(run, 'line_sync') === 'fail' ||
  hasProblem(run, 'no_session', 'login_rejected', 'account_blocked');

/** What a help question may name as its `fact`. */
export const FACTS = new Map<string, Fact>(
  Object.entries({
    outage_reported: fromRecentRun(run =>
      firstOf({
        yes: hasProblem(run, 'outage'),
        no: resultOf(run, 'outage') === 'pass' && !run.facts.postcodeNeeded,
      }),
    ),
    on_home_wifi: fromRecentRun(run =>
      firstOf({ yes: ranAtHome(run), no: hasProblem(run, 'no_wifi') }),
    ),
    line_state: fromRunAtHome(run =>
      firstOf({
        broken: hasProblem(run, 'cable_break'),
        down: hasProblem(run, 'line_down'),
        syncing: hasProblem(run, 'line_syncing'),
        up: resultOf(run, 'line_sync') === 'pass',
      }),
    ),
    line_kind: fromRunAtHome(({ facts: { lineKind } }) =>
      lineKind === 'unknown' ? undefined : lineKind,
    ),
    has_modem: fromRunAtHome(({ facts: { lineKind } }) =>
      firstOf({ yes: lineKind === 'modem', no: lineKind !== 'unknown' }),
    ),
    lasting_cause: fromRunAtHome(run =>
      firstOf({
        login_rejected: hasProblem(run, 'login_rejected'),
        account_blocked: hasProblem(run, 'account_blocked'),
        no_route:
          hasProblem(run, 'no_route') ||
          (hasProblem(run, 'no_session') && run.facts.lineKind === 'modem'),
        websites: hasProblem(
          run,
          'captive_portal',
          'large_transfers_stall',
          'dns_failed',
          'dns_hijacked',
        ),
        none: (resultOf(run, 'internet') ?? 'skipped') !== 'skipped',
      }),
    ),
    internet_works: fromRunAtHome(run =>
      firstOf({
        yes:
          resultOf(run, 'internet') === 'pass' &&
          resultOf(run, 'dns') === 'pass',
        no: routerIsOffline(run),
      }),
    ),
    other_devices_work: fromRunAtHome(run =>
      firstOf({ no: routerIsOffline(run) }),
    ),
    line_drops: readDrops,
    landline_set_up: ({ landline }: Evidence) => ({
      value: firstOf({
        yes:
          landline?.state === 'registered' ||
          landline?.state === 'not_registered',
        no: landline?.state === 'settings_lost',
      }),
    }),
  }),
);
