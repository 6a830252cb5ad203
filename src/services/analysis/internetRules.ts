import { t } from '../../i18n';
import { REQUEST_TIMEOUT_MS } from '../ports/http';
import { lineStatus, type Observations } from './observations';
import { inSeconds, type Rule, verdictsOn } from './verdict';

const SLOW_MS = 1000;

export const internetRule: Rule = seen => {
  const { byAddress, byName, large } = seen;
  if (!byAddress) {
    return undefined;
  }
  if (byAddress.value === 'echoed') {
    if (!large) {
      return undefined;
    }
    // On a slow connection, a late large reply says nothing about its size.
    return large.value !== 'echoed' && byAddress.durationMs <= SLOW_MS
      ? verdictsOn(large).fail(
          'large_transfers_stall',
          t('analysis.internet.largeStalls'),
        )
      : reachable(Math.max(byAddress.durationMs, large.durationMs));
  }
  // Some networks block bare addresses; an echo by name proves as much.
  if (!byName) {
    return undefined;
  }
  return byName.value === 'echoed'
    ? reachable(byName.durationMs)
    : unreachable(seen, byAddress);
};

function reachable(durationMs: number) {
  const { pass, warn } = verdictsOn({ durationMs });
  const seconds = inSeconds(durationMs);
  return durationMs > SLOW_MS
    ? warn('slow_internet', t('analysis.internet.slow', { seconds }))
    : pass(t('analysis.internet.reachable'));
}

function unreachable(seen: Observations, probe: { durationMs: number }) {
  const { fail } = verdictsOn(probe);
  const line = lineStatus(seen);
  // The router's word comes first: offline, many answer with a page of their own.
  if (line?.session === 'disconnected' || line?.session === 'connecting') {
    const problem = line.lastError ?? 'no_session';
    return fail(problem, t(`analysis.internet.${problem}`));
  }
  if (seen.byAddress?.value === 'foreign' || seen.byName?.value === 'foreign') {
    return fail('captive_portal', t('analysis.internet.portal'));
  }
  return fail(
    'no_route',
    t(
      line?.session === 'connected'
        ? 'analysis.internet.silentThoughConnected'
        : 'analysis.internet.silent',
    ),
  );
}

export const dnsRule: Rule = ({ byAddress, byName }) => {
  if (!byAddress || !byName) {
    return undefined;
  }
  const { pass, warn, fail, skip } = verdictsOn(byName);
  // Both probes travel the same way, so their difference is the look-up.
  const travelMs =
    byAddress.value === 'echoed' ? byAddress.durationMs : byName.durationMs;
  const lookupMs = byName.durationMs - travelMs;
  switch (byName.value) {
    case 'not_run':
      return skip(null, t('analysis.dns.notOverWifi'));
    case 'foreign':
      return fail('dns_hijacked', t('analysis.dns.hijacked'));
    case 'echoed':
      return lookupMs > SLOW_MS
        ? warn(
            'dns_slow',
            t('analysis.dns.slow', { seconds: inSeconds(lookupMs) }),
          )
        : pass(t('analysis.dns.works'));
    default:
      return byName.value === 'timeout' &&
        travelMs > REQUEST_TIMEOUT_MS - SLOW_MS
        ? skip(null, t('analysis.dns.tooSlowToTell'))
        : fail('dns_failed', t('analysis.dns.failed'));
  }
};
