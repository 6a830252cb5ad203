import { randomBytes } from 'node:crypto';
import type { Device } from '../src/services/ports';
import type { Home } from './home';

/** What a phone keeps when the app ends. */
export interface PhoneMemory {
  storage: Map<string, string>;
  keychain: Map<string, string>;
}

export interface SimulatedDevice extends Device {
  memory: PhoneMemory;
}

/** Pass another device's `memory` to restart the app on the same phone. */
export function createSimulatedDevice(
  home: Home,
  options: { memory?: PhoneMemory } = {},
): SimulatedDevice {
  const memory = options.memory ?? { storage: new Map(), keychain: new Map() };
  const { storage, keychain } = memory;
  const writerOf = (entries: Map<string, string>) => ({
    async write(key: string, value: string) {
      entries.set(key, value);
    },
    async remove(key: string) {
      entries.delete(key);
    },
  });
  return {
    ...home.phone.ports,
    memory,
    clock: home.clock,
    randomBytes: length => new Uint8Array(randomBytes(length)),
    keyValues: {
      ...writerOf(storage),
      readAll: async () => Object.fromEntries(storage),
    },
    keychain: {
      ...writerOf(keychain),
      read: async name => keychain.get(name) ?? null,
      removeAll: async () => keychain.clear(),
    },
  };
}
