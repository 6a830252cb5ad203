import type { ServerAddresses } from '../../src/config/types';
import type { Clock } from '../../src/services/ports';
import type { HttpFailure, HttpRequest } from '../../src/services/ports/http';
import type { SimulatedRouter } from '../router';
import { type Carrier, type Delivery, route, type Route } from './route';
import type { Situation } from './situation';

const LOG_LENGTH = 1000;

export interface HomeClock extends Clock {
  /** Tells a clock that skips time not to while real sockets are busy. */
  during?<T>(work: Promise<T>): Promise<T>;
}

export interface LoggedRequest {
  method: string;
  url: string;
  via: HttpRequest['via'];
  /** Null when the request reached nobody. */
  carrier: Carrier | null;
  /** By the clock's `elapsed`. */
  startedAt: number;
  endedAt: number | null;
  outcome: number | HttpFailure | null;
}

/** Added once to each request. */
export interface RoundTrip {
  lanMs: number;
  internetMs: number;
}

interface WireParts {
  look(): Situation;
  onChange(listener: () => void): () => void;
  clock: HomeClock;
  provider: ServerAddresses;
  router: SimulatedRouter;
  serverUrl: string;
  impostorsUrl: string;
  roundTrip: RoundTrip;
  /** Ends every request when the home closes. */
  closing: AbortSignal;
}

export type Wire = ReturnType<typeof createWire>;

export const endsAtRouter = ({ to }: Delivery) =>
  to === 'router' || to === 'router_tls';

/** Leads the phone's traffic to the home's loopback ports, and nowhere else. */
export function createWire(parts: WireParts) {
  const { look, onChange, clock, provider, router, roundTrip, closing } = parts;
  const requests: LoggedRequest[] = [];
  let bindings = 0;

  const routeNow = (url: string, via: HttpRequest['via']): Route =>
    URL.canParse(url)
      ? route(new URL(url), via, {
          situation: look(),
          provider,
          boundToWifi: bindings > 0,
          routerTlsPort: router.tlsPort,
        })
      : 'refused';

  return {
    look,
    onChange,
    clock,
    closing,
    requests,
    route: routeNow,

    async whileBoundToWifi<T>(work: () => Promise<T>) {
      bindings += 1;
      try {
        return await work();
      } finally {
        bindings -= 1;
      }
    },

    busyWith: <T>(work: Promise<T>) => clock.during?.(work) ?? work,

    delayOf: (way: Delivery) =>
      way.delayMs +
      (endsAtRouter(way) ? roundTrip.lanMs : roundTrip.internetMs),

    loopbackUrl(url: string, { to }: Delivery) {
      const { pathname, search } = new URL(url);
      switch (to) {
        case 'router':
          return `http://127.0.0.1:${router.port}${pathname}${search}`;
        case 'router_tls':
          return `https://127.0.0.1:${router.tlsPort}${pathname}${search}`;
        case 'server':
          return parts.serverUrl + pathname + search;
        case 'website':
          return `${parts.impostorsUrl}/website${pathname}`;
        default:
          return `${parts.impostorsUrl}/${to}`;
      }
    },

    /** Returns the way to note the outcome. The first one counts. */
    log({ url, via, method = 'GET' }: HttpRequest) {
      const way = routeNow(url, via);
      const entry: LoggedRequest = {
        method,
        url,
        via,
        carrier: typeof way === 'string' ? null : way.carrier,
        startedAt: clock.elapsed(),
        endedAt: null,
        outcome: null,
      };
      if (requests.push(entry) > LOG_LENGTH) {
        requests.shift();
      }
      return (outcome: number | HttpFailure) => {
        entry.endedAt ??= clock.elapsed();
        entry.outcome ??= outcome;
      };
    },
  };
}
