import { t } from '../../i18n';
import { REQUEST_TIMEOUT_MS } from '../ports/http';
import { lineStatus, type Observations } from './observations';
import { inSeconds, type Rule, verdictsOn } from './verdict';

const SLOW_MS = 1000;

export const internetRule: Rule = seen => {
  const { byAddress, byName, large } = seen;
  // Some networks block bare addresses; an echo by name proves as much.
  const small = byAddress?.value === 'echoed' ? byAddress : byName;
  if (!byAddress || !small) {
    return undefined;
  }
  if (small.value !== 'echoed') {
    return unreachable(seen, byAddress);
  }
  if (!large) {
    return undefined;
  }
  if (large.value === 'echoed') {
    return reachable(Math.max(small.durationMs, large.durationMs));
  }
  // On a slow connection, a late large reply says nothing about its size.
  if (small.durationMs > SLOW_MS) {
    return reachable(small.durationMs);
  }
  const { fail, skip } = verdictsOn(large);
  return large.value === 'busy'
    ? skip(null, t('analysis.serverBusy'))
    : fail('large_transfers_stall', t('analysis.internet.largeStalls'));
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
  const travelMs =
    byAddress.value === 'echoed' ? byAddress.durationMs : byName.durationMs;
  // A slow way has its own warning, and is not held against the look-up.
  const lookupMs = byName.durationMs - (travelMs > SLOW_MS ? travelMs : 0);
  switch (byName.value) {
    case 'not_run':
      return skip(null, t('analysis.dns.notOverWifi'));
    case 'busy':
      return skip(null, t('analysis.serverBusy'));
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
