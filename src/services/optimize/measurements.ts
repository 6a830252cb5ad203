import type { Provider } from '../../config/types';
import { isoNow } from '../clock';
import type { Device } from '../ports';
import type { RouterAccess } from '../router/access';
import type { Storage } from '../storage/storage';
import { withScope } from '../tasks';
import { rateRoom } from './advice';
import { MeasurementError } from './errors';
import { readSignal } from './readSignal';
import { openSessions, type RoomMeasurement } from './sessions';
import { testSpeed } from './speedTest';

/** Leaves time to save the result within five seconds. */
const DEADLINE_MS = 4700;

interface Parts {
  device: Device;
  provider: Provider;
  storage: Storage;
  router: RouterAccess;
}

export function createMeasurements(parts: Parts) {
  const { device, provider, storage, router } = parts;
  const { store, record, ...editing } = openSessions(device, storage);

  async function measureHere(scope: AbortSignal): Promise<RoomMeasurement> {
    const timeUp = new AbortController();
    const deadline = {
      signal: timeUp.signal,
      passed: device.clock.sleep(DEADLINE_MS, scope).then(() => timeUp.abort()),
    };
    const { wifi } = await device.network.read();
    if (!wifi) {
      throw new MeasurementError('no_wifi');
    }
    const [reading, downMbps] = await Promise.all([
      readSignal(router, wifi, deadline),
      testSpeed(device, provider.serverUrl, deadline.signal),
    ]);
    return {
      ...reading,
      downMbps,
      measuredAt: isoNow(device.clock),
      rating: rateRoom(reading.rssiDbm, downMbps),
    };
  }

  return {
    ...editing,
    sessions: store,
    clear: store.reset,

    /** A failure or an abort leaves the room's earlier result as it was. */
    async measure(sessionId: string, roomId: string, signal?: AbortSignal) {
      const measurement = await withScope(signal, measureHere).finally(() => {
        if (signal?.aborted) {
          throw new MeasurementError('cancelled');
        }
      });
      await record(sessionId, roomId, measurement);
      return measurement;
    },
  };
}
