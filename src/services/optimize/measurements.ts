import type { Device } from '../ports';
import type { Storage } from '../storage/storage';
import { openSessions } from './sessions';

export function createMeasurements(parts: {
  device: Device;
  storage: Storage;
}) {
  const { store } = openSessions(parts.device, parts.storage);
  return { sessions: store, clear: store.reset };
}
