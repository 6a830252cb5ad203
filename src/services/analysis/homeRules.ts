import { t } from '../../i18n';
import { rateSignal } from '../signal';
import { isSelfAssigned, missingPermission } from './observations';
import { inSeconds, type Rule, verdictsOn } from './verdict';

/** Routers have slow processors; a second for a reply is normal. */
const SLOW_ROUTER_MS = 2000;
const MIN_NOISE_MARGIN_DB = 3;

export const wifiRule: Rule = seen => {
  if (!seen.phone) {
    return undefined;
  }
  const { pass, warn, fail, skip } = verdictsOn(seen.phone);
  const { wifi } = seen.phone.value;
  const permission = missingPermission(seen);
  if (!wifi) {
    return fail('no_wifi', t('analysis.wifi.none'));
  }
  if (isSelfAssigned(wifi)) {
    return fail('wifi_no_address', t('analysis.wifi.noAddress'));
  }
  if (permission) {
    return skip('permission_denied', t(`analysis.permission.${permission}`));
  }
  const dbm = wifi.signalDbm ?? seen.estimatedSignalDbm ?? null;
  if (dbm !== null && rateSignal(dbm) === 'poor') {
    const wording = wifi.signalDbm === null ? 'weakByEstimate' : 'weak';
    return warn('weak_signal', t(`analysis.wifi.${wording}`, { dbm }));
  }
  return pass(t('analysis.wifi.connected'));
};

export const routerRule: Rule = ({ router, phone }) => {
  if (!router) {
    return undefined;
  }
  const { pass, warn, fail, skip } = verdictsOn(router);
  if (typeof router.value === 'string') {
    return phone?.value.onConfirmedHomeWifi
      ? skip('line_unreadable', t('analysis.router.unreadable'))
      : fail('router_not_found', t('analysis.router.notFound'));
  }
  const { model, isOther } = router.value;
  if (isOther) {
    return warn('other_router', t('analysis.router.other', { model }));
  }
  if (router.durationMs > SLOW_ROUTER_MS) {
    const seconds = inSeconds(router.durationMs);
    return warn('router_slow', t('analysis.router.slow', { seconds }));
  }
  return pass(t('analysis.router.found', { model }));
};

export const lineRule: Rule = ({ line }) => {
  if (!line) {
    return undefined;
  }
  const { pass, warn, fail, skip } = verdictsOn(line);
  if (line.value === 'unreadable') {
    return skip('line_unreadable', t('analysis.line.unreadable'));
  }
  const { kind, link, cableBreak, noiseMarginDb } = line.value;
  if (link === 'syncing') {
    return fail('line_syncing', t('analysis.line.syncing'));
  }
  if (link === 'down' && cableBreak) {
    const { metres } = cableBreak;
    return fail(
      'cable_break',
      metres === null
        ? t('analysis.line.break')
        : t('analysis.line.breakAt', { metres }),
    );
  }
  if (link === 'down') {
    return fail('line_down', t(`analysis.line.down.${kind}`));
  }
  if (noiseMarginDb !== null && noiseMarginDb < MIN_NOISE_MARGIN_DB) {
    return warn(
      'line_marginal',
      t('analysis.line.marginal', { db: noiseMarginDb }),
    );
  }
  if (line.durationMs > SLOW_ROUTER_MS) {
    const seconds = inSeconds(line.durationMs);
    return warn('router_slow', t('analysis.router.slow', { seconds }));
  }
  // Behind a modem the router sees only the cable to it, not the line.
  return pass(
    t(kind === 'modem' ? 'analysis.line.upToModem' : 'analysis.line.up'),
  );
};
