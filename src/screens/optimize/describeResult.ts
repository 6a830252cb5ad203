import { t } from '../../i18n';
import { isSlow } from '../../services/optimize/advice';
import type { RoomMeasurement } from '../../services/optimize/sessions';
import type { Rating } from '../../services/signal';
import type { Tone } from '../../theme';

export const RATING_TONE: Record<Rating, Tone> = {
  good: 'good',
  fair: 'warning',
  poor: 'fault',
};

export const describeSignal = ({ rssiDbm, estimated }: RoomMeasurement) =>
  rssiDbm === null
    ? t('optimize.result.unknown')
    : t(estimated ? 'optimize.result.aboutDbm' : 'optimize.result.dbm', {
        dbm: rssiDbm,
      });

export const describeSpeed = ({ downMbps }: RoomMeasurement) =>
  t('optimize.result.mbps', { mbps: downMbps });

/** A strong signal with a slow download must not read as plain "Good". */
export function verdictOf(measurement: RoomMeasurement) {
  const { rating } = measurement;
  return isSlow(measurement) && rating !== 'poor'
    ? {
        label: t(`optimize.result.${rating}ButSlow`),
        tone: 'warning' as const,
      }
    : { label: t(`optimize.result.${rating}`), tone: RATING_TONE[rating] };
}
