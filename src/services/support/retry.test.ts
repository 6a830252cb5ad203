import { createFakeClock } from '../../../testing/fakeClock';
import { openCaseSocket } from './caseSocket';
import { untilItWorks } from './retry';
import { createScriptedSocket } from './testing/scriptedSocket';

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [255, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('pauses double up to a limit, with jitter %i', async (random, expected) => {
  const pauses = [];
  const device = {
    clock: { sleep: async ms => pauses.push(ms) },
    randomBytes: () => Uint8Array.of(random),
  };
  await new Promise(resolve =>
    untilItWorks(device, new AbortController().signal, async () => {
      if (pauses.length < expected.length) {
        throw new Error('Offline');
      }
      resolve();
    })(),
  );
  expect(pauses).toEqual(expected);
});

test('a socket with no heartbeat is given up after 50 seconds', async () => {
  const clock = createFakeClock();
  const start = clock.elapsed();
  const socket = openCaseSocket({
    device: { clock, ...createScriptedSocket() },
    serverUrl: 'https://help.provider.example',
    token: 'token',
    onEvent() {},
  });
  await socket.closed;
  expect(clock.elapsed() - start).toBeGreaterThanOrEqual(50_000);
  expect(socket.isReady()).toBe(false);
});
