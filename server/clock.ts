import { formatISO } from 'date-fns/formatISO';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** In the server's time zone. */
export const today = ({ clock }: { clock: Clock }) =>
  formatISO(clock.now(), { representation: 'date' });
