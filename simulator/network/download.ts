import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type {
  DownloadRequest,
  DownloadResult,
} from '../../src/services/ports/download';
import { withScope } from '../../src/services/tasks';
import { downloadMbps } from './lineSpeed';
import type { Wire } from './wire';

const TICK_MS = 50;
/** Bytes are fetched early, so that a late tick still finds its share. */
const READ_AHEAD_MS = 500;
const BYTES_PER_MS_AT_1_MBPS = 125;

/** Reads a reply only as far as asked, and keeps nothing but the count. */
function countBytes(reply: IncomingMessage) {
  const chunks = reply[Symbol.asyncIterator]();
  const counter = {
    bytes: 0,
    ended: false,
    async readUpTo(wanted: number) {
      while (!counter.ended && counter.bytes < wanted) {
        const { done = false, value } = await chunks.next();
        counter.ended = done;
        counter.bytes += done ? 0 : value.length;
      }
    },
  };
  return counter;
}

async function stream(
  wire: Wire,
  { url, signal, onProgress }: DownloadRequest,
): Promise<DownloadResult> {
  const { clock } = wire;
  const way = wire.route(url, 'wifi');
  if (way === 'refused') {
    return { failure: 'unreachable' };
  }
  if (way === 'silent') {
    await (signal.aborted || once(signal, 'abort'));
    return { failure: 'cancelled' };
  }
  await clock.sleep(way.lookUpMs + wire.delayOf(way), signal);
  const call = get(wire.loopbackUrl(url, way), { agent: false, signal });
  // Once the reply has begun, reading it reports the same errors.
  call.on('error', () => undefined);
  const [reply] = await wire.busyWith(once(call, 'response'));
  const source = countBytes(reply);

  let carried = 0;
  let reported = 0;
  let tickedAt = clock.elapsed();
  while (!source.ended || reported < source.bytes) {
    const wayNow = wire.route(url, 'wifi');
    if (wayNow === 'refused') {
      return { failure: 'unreachable' };
    }
    const { lineMbps, phone } = wire.look();
    const bytesPerMs =
      wayNow === 'silent' || wayNow.largePacketsLost
        ? 0
        : downloadMbps(lineMbps, phone.signalDbm) * BYTES_PER_MS_AT_1_MBPS;
    await wire.busyWith(source.readUpTo(carried + bytesPerMs * READ_AHEAD_MS));
    const lastByteInMs =
      source.ended && bytesPerMs > 0
        ? (source.bytes - carried) / bytesPerMs
        : Infinity;
    const dueAt = tickedAt + Math.min(TICK_MS, lastByteInMs);
    await clock.sleep(Math.max(0, dueAt - clock.elapsed()), signal);
    signal.throwIfAborted();

    const now = clock.elapsed();
    carried += bytesPerMs * (now - tickedAt);
    tickedAt = now;
    const arrived = Math.min(source.bytes, Math.ceil(carried));
    if (arrived > reported) {
      reported = arrived;
      onProgress(arrived);
    }
  }
  return { failure: null, status: reply.statusCode };
}

/** Streams the real reply at the speed of the home's line and WiFi. */
export async function download(wire: Wire, request: DownloadRequest) {
  const ending = AbortSignal.any([wire.closing, request.signal]);
  const logEnd = wire.log({ url: request.url, via: 'wifi' });
  const result = await withScope(ending, signal =>
    stream(wire, { ...request, signal }),
  ).catch((): DownloadResult => ({
    failure: ending.aborted ? 'cancelled' : 'unreachable',
  }));
  logEnd(result.failure ?? result.status);
  return result;
}
