import { t } from '../../i18n';
import { describeError } from '../describeError';

export type MeasurementFailure =
  | 'too_many_rooms'
  | 'no_wifi'
  | 'unreachable'
  /** The download broke off or stood still. */
  | 'cut_off'
  /** Something other than the test data came, such as a portal's page. */
  | 'intercepted'
  | 'server_busy'
  | 'cancelled';

export class MeasurementError extends Error {
  constructor(readonly kind: MeasurementFailure) {
    super(`Measurement: ${kind}`);
  }
}

export const describeMeasurementError = (error: unknown) =>
  error instanceof MeasurementError
    ? t(`optimize.errors.${error.kind}`)
    : describeError(error);
