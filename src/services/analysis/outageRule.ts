import { t } from '../../i18n';
import { formatDateTime, formatTime } from '../../i18n/format';
import { findOutage } from '../outages';
import type { Observations } from './observations';
import { inSeconds, type Rule, verdictsOn } from './verdict';

/** This call sets up TLS, and may travel over mobile data. */
const SLOW_STATUS_MS = 2000;

export const needsPostcode = ({ status, postcode }: Observations) =>
  typeof status?.value === 'object' &&
  findOutage(status.value, 'internet', postcode) === 'postcode_needed';

export const postcodeUsed = (seen: Observations) =>
  needsPostcode({ ...seen, postcode: null }) ? seen.postcode : null;

export const outageRule: Rule = seen => {
  const { status, postcode } = seen;
  if (!status) {
    return undefined;
  }
  const { pass, warn, fail, skip } = verdictsOn(status);
  if (status.value === 'unreachable') {
    return fail('status_unreachable', t('analysis.outage.unreachable'));
  }
  const outage = findOutage(status.value, 'internet', postcode);
  if (outage === 'postcode_needed') {
    return skip(null, t('analysis.outage.somewhere'));
  }
  if (outage) {
    const { text, expectedEndAt } = outage;
    const end =
      expectedEndAt && Date.parse(expectedEndAt) > status.value.at
        ? t('analysis.outage.end', { time: formatDateTime(expectedEndAt) })
        : t('analysis.outage.endUnknown');
    return fail('outage', `${text || t('analysis.outage.reported')} ${end}`);
  }
  const time = formatTime(status.value.at);
  const seconds = inSeconds(status.durationMs);
  return status.durationMs > SLOW_STATUS_MS
    ? warn('status_slow', t('analysis.outage.slow', { time, seconds }))
    : pass(
        postcodeUsed(seen)
          ? t('analysis.outage.noneAt', { time, postcode })
          : t('analysis.outage.none', { time }),
      );
};
