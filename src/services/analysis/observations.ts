import type { AnalysisFacts } from '../../../contract/analysis';
import type { OutageStatus } from '../../../contract/outage';
import type { WifiLink } from '../ports/network';
import type { LineStatus } from '../router/types';

export interface Timed<T> {
  value: T;
  durationMs: number;
}

/** `foreign`: another page answered. `busy`: an error page, perhaps our own. */
export type ProbeOutcome = 'echoed' | 'foreign' | 'busy' | 'failed' | 'timeout';

export interface PhoneObservation {
  wifi: WifiLink | null;
  missingPermission: AnalysisFacts['missingPermission'];
  /** The customer has said so, although no router answers there. */
  onConfirmedHomeWifi: boolean;
}

export interface RouterObservation {
  model: string;
  firmware: string;
  configurable: boolean;
  isOther: boolean;
}

/** What the probes saw. A field is absent until its probe has ended. */
export interface Observations {
  postcode: string | null;
  phone?: Timed<PhoneObservation>;
  router?: Timed<RouterObservation | 'not_found' | 'probably_denied'>;
  line?: Timed<LineStatus | 'unreadable'>;
  /** The router's reading, asked for where the phone has none. */
  estimatedSignalDbm?: number | null;
  byAddress?: Timed<ProbeOutcome>;
  /** Sent the way that a small probe got through. */
  large?: Timed<ProbeOutcome>;
  /** `not_run`: the look-up could not be kept off mobile data. */
  byName?: Timed<ProbeOutcome | 'not_run'>;
  status?: Timed<(OutageStatus & { at: number }) | 'unreachable'>;
}

export const foundRouter = ({ router }: Observations) =>
  typeof router?.value === 'object' ? router.value : null;

export const lineStatus = ({ line }: Observations) =>
  typeof line?.value === 'object' ? line.value : null;

export const missingPermission = ({ phone, router }: Observations) =>
  phone?.value.missingPermission ??
  (router?.value === 'probably_denied' ? 'localNetwork' : null);

export const isSelfAssigned = ({ address }: WifiLink) =>
  address.startsWith('169.254.');
