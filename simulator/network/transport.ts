import { sendOverNode } from '../../cli/nodeHttp';
import type { ServerAddresses } from '../../src/config/types';
import type { Clock } from '../../src/services/ports';
import {
  type HttpFailure,
  type HttpRequest,
  type HttpResult,
  REQUEST_TIMEOUT_MS,
} from '../../src/services/ports/http';
import type { SimulatedRouter } from '../router';
import { type Carrier, type Delivery, route, type Route } from './route';
import type { Situation } from './situation';

const LOG_LENGTH = 1000;
const PACKET_BYTES = 1400;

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

interface TransportParts {
  look(): Situation;
  clock: HomeClock;
  provider: ServerAddresses;
  router: SimulatedRouter;
  serverUrl: string;
  impostorsUrl: string;
  roundTrip: RoundTrip;
  /** Ends every request when the home closes. */
  closing: AbortSignal;
}

const isLarge = (body = '') => Buffer.byteLength(body) > PACKET_BYTES;

/** Carries the phone's requests to the home's loopback ports, and nowhere else. */
export function createTransport(parts: TransportParts) {
  const { look, clock, provider, router, roundTrip, closing } = parts;
  const requests: LoggedRequest[] = [];

  function toLoopback(request: HttpRequest, { to }: Delivery): HttpRequest {
    const { host, pathname, search } = new URL(request.url);
    const toRouter = (origin: string) => ({
      ...request,
      url: origin + pathname + search,
      headers: { ...request.headers, Host: host },
    });
    switch (to) {
      case 'router':
        return toRouter(`http://127.0.0.1:${router.port}`);
      case 'router_tls':
        return toRouter(`https://127.0.0.1:${router.tlsPort}`);
      case 'server':
        return { ...request, url: parts.serverUrl + pathname + search };
      default:
        return { ...request, url: `${parts.impostorsUrl}/${to}` };
    }
  }

  async function carry(
    request: HttpRequest,
    way: Route,
    before: Situation,
  ): Promise<HttpResult> {
    const { signal, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const startedAt = clock.elapsed();
    async function after(ms: number, result: HttpResult): Promise<HttpResult> {
      const left = startedAt + Math.min(ms, timeoutMs) - clock.elapsed();
      if (left > 0) {
        await clock.sleep(left, signal);
      }
      if (signal?.aborted) {
        return { failure: 'cancelled' };
      }
      return ms < timeoutMs ? result : { failure: 'timeout' };
    }
    const hang = () => after(Infinity, { failure: 'timeout' });

    if (way === 'refused') {
      return after(0, { failure: 'unreachable' });
    }
    if (way === 'silent' || (way.largePacketsLost && isLarge(request.body))) {
      return hang();
    }
    const sending = sendOverNode(toLoopback(request, way));
    const result = await (clock.during?.(sending) ?? sending);
    if (way.largePacketsLost && !result.failure && isLarge(result.body)) {
      return hang();
    }
    const isLocal = way.to === 'router' || way.to === 'router_tls';
    const arrived = await after(
      way.delayMs + (isLocal ? roundTrip.lanMs : roundTrip.internetMs),
      result,
    );
    const droppedOff =
      !arrived.failure &&
      way.carrier === 'wifi' &&
      look().network !== before.network;
    return droppedOff ? { failure: 'unreachable' } : arrived;
  }

  async function send(request: HttpRequest, boundToWifi: boolean) {
    const { url, via, method = 'GET' } = request;
    const situation = look();
    const way = URL.canParse(url)
      ? route(new URL(url), via, {
          situation,
          provider,
          boundToWifi,
          routerTlsPort: router.tlsPort,
        })
      : 'refused';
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
    const signal = AbortSignal.any([closing, request.signal ?? closing]);
    const result = await carry({ ...request, signal }, way, situation);
    entry.endedAt = clock.elapsed();
    entry.outcome = result.failure ?? result.status;
    return result;
  }

  return { send, requests };
}
