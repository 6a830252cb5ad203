import {
  SPEED_TEST_MAX_BYTES,
  SPEED_TEST_PATH,
} from '../../../contract/speedTest';
import type { Device } from '../ports';
import { withScope } from '../tasks';
import { MeasurementError } from './errors';

/** From the first byte, so that setting up the connection does not count. */
const TRANSFER_MS = 3000;
/** The first part of a transfer is TCP's slow start. */
const WARM_UP_SHARE = 1 / 3;
const SHORTEST_TRANSFER_MS = 1000;
const LONGEST_SILENCE_MS = 1500;
const NETWORK_LOGIN_REQUIRED = 511;

interface Sample {
  at: number;
  bytes: number;
}

/** The download speed over WiFi in Mbit/s, from what came before `deadline`. */
export async function testSpeed(
  { download, clock }: Pick<Device, 'download' | 'clock'>,
  serverUrl: string,
  deadline: AbortSignal,
) {
  const samples: Sample[] = [];
  const result = await withScope(deadline, signal => {
    let stop: () => void;
    const enough = new Promise<{ failure: 'cancelled' }>(resolve => {
      stop = () => resolve({ failure: 'cancelled' });
    });
    const transfer = download({
      url: serverUrl + SPEED_TEST_PATH,
      signal,
      onProgress(bytes) {
        samples.push({ at: clock.elapsed(), bytes });
        if (lengthOf(samples) >= TRANSFER_MS) {
          stop();
        }
      },
    });
    return Promise.race([transfer, enough]);
  });

  if (result.failure === null) {
    checkWholeReply(result.status, samples);
  } else if (samples.length === 0) {
    throw new MeasurementError('unreachable');
  } else if (
    result.failure === 'unreachable' ||
    lengthOf(samples) < SHORTEST_TRANSFER_MS
  ) {
    throw new MeasurementError('cut_off');
  }
  return steadyMbps(samples, clock.elapsed());
}

const lengthOf = (samples: Sample[]) =>
  (samples.at(-1)?.at ?? 0) - (samples[0]?.at ?? 0);

function checkWholeReply(status: number, samples: Sample[]) {
  if (status === 429 || (status >= 500 && status !== NETWORK_LOGIN_REQUIRED)) {
    throw new MeasurementError('server_busy');
  }
  // Progress may miss the last bytes, but no portal's page is near this size.
  const bytes = samples.at(-1)?.bytes ?? 0;
  if (status !== 200 || bytes < SPEED_TEST_MAX_BYTES / 10) {
    throw new MeasurementError('intercepted');
  }
}

function steadyMbps(samples: Sample[], endedAt: number) {
  const warmAt = (samples[0]?.at ?? 0) + lengthOf(samples) * WARM_UP_SHARE;
  const steady = samples.filter(({ at }) => at >= warmAt);
  const [first, last] = [steady[0], steady.at(-1)];
  // The link stood still, or the system suspended the app.
  const fellSilent = steady.some(
    ({ at }, index) =>
      (steady[index + 1]?.at ?? endedAt) - at > LONGEST_SILENCE_MS,
  );
  if (!first || !last || last.bytes <= first.bytes || fellSilent) {
    throw new MeasurementError('cut_off');
  }
  const mbps = ((last.bytes - first.bytes) * 8) / lengthOf(steady) / 1000;
  return Number(mbps.toPrecision(mbps < 10 ? 2 : 3));
}
