import { sendOverNode } from '../../cli/nodeHttp';
import {
  type HttpRequest,
  type HttpResult,
  REQUEST_TIMEOUT_MS,
} from '../../src/services/ports/http';
import { endsAtRouter, type Wire } from './wire';

const PACKET_BYTES = 1400;

const isLarge = (body = '') => Buffer.byteLength(body) > PACKET_BYTES;

async function carry(wire: Wire, request: HttpRequest): Promise<HttpResult> {
  const { clock, look } = wire;
  const { url, signal, timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const way = wire.route(url, request.via);
  const before = look();
  const startedAt = clock.elapsed();

  /** Waits until `ms` after the start. Null unless the request ends first. */
  async function failureBy(ms: number): Promise<HttpResult | null> {
    const left = startedAt + Math.min(ms, timeoutMs) - clock.elapsed();
    if (left > 0) {
      await clock.sleep(left, signal);
    }
    if (signal?.aborted) {
      return { failure: 'cancelled' };
    }
    return ms < timeoutMs ? null : { failure: 'timeout' };
  }
  const after = async (ms: number, result: HttpResult) =>
    (await failureBy(ms)) ?? result;
  const hang = () => after(Infinity, { failure: 'timeout' });

  if (way === 'refused') {
    return after(0, { failure: 'unreachable' });
  }
  if (way === 'silent' || (way.largePacketsLost && isLarge(request.body))) {
    return hang();
  }
  const lookUpFailure = way.lookUpMs > 0 && (await failureBy(way.lookUpMs));
  if (lookUpFailure) {
    return lookUpFailure;
  }
  const result = await wire.busyWith(
    sendOverNode({
      ...request,
      url: wire.loopbackUrl(url, way),
      timeoutMs: timeoutMs - way.lookUpMs,
      headers: {
        ...request.headers,
        ...(endsAtRouter(way) && { Host: new URL(url).host }),
      },
    }),
  );
  if (way.largePacketsLost && !result.failure && isLarge(result.body)) {
    return hang();
  }
  const arrived = await after(way.lookUpMs + wire.delayOf(way), result);
  const droppedOff =
    !arrived.failure &&
    way.carrier === 'wifi' &&
    look().network !== before.network;
  return droppedOff ? { failure: 'unreachable' } : arrived;
}

export async function send(wire: Wire, request: HttpRequest) {
  const { closing } = wire;
  const logEnd = wire.log(request);
  const signal = AbortSignal.any([closing, request.signal ?? closing]);
  const result = await carry(wire, { ...request, signal });
  logEnd(result.failure ?? result.status);
  return result;
}
