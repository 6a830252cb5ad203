import { startTestServer } from '../server/testing';
import { createSimulatedDevice } from '../simulator/device';
import { provider } from '../src/config/provider';
import { createServices } from '../src/services';
import { createFakeClock } from './fakeClock';
import { startTestHome, type TestHomeOptions } from './testHome';

export type World = Awaited<ReturnType<typeof startWorld>>;

/**
 * The real server, a simulated home and the app's real services. Waits are
 * skipped unless the options give another clock, such as `systemClock`.
 */
export async function startWorld(defaults: TestHomeOptions = {}) {
  const server = await startTestServer();

  async function moveIn(options: TestHomeOptions = {}) {
    const home = await startTestHome(server, {
      clock: createFakeClock(),
      ...defaults,
      ...options,
    });
    return { home, memory: createSimulatedDevice(home).memory };
  }
  let current = await moveIn();

  return {
    server,
    get home() {
      return current.home;
    },
    /** The phone's storage and keychain. */
    get memory() {
      return current.memory;
    },
    /** Launching again is an app restart on the same phone. */
    async launchApp() {
      const { home, memory } = current;
      const device = createSimulatedDevice(home, { memory });
      return { device, services: await createServices(device, provider) };
    },
    /** A healthy new home and an empty phone. The server keeps its data. */
    async reset(options?: TestHomeOptions) {
      await current.home.close();
      current = await moveIn(options);
      return current.home;
    },
    async close() {
      await current.home.close().finally(() => server.close());
    },
  };
}
