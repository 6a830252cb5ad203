import type { Device } from '../ports';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Jitter keeps all phones from returning at once after an outage. */
function pauseAfter(failures: number, device: Pick<Device, 'randomBytes'>) {
  const full = Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS);
  const [random = 0] = device.randomBytes(1);
  return (full / 2) * (1 + random / 255);
}

/**
 * Returns a function that starts `job` at once, or once more if it is running.
 * A job that fails is repeated after ever longer pauses, until `stop` aborts.
 */
export function untilItWorks(
  device: Pick<Device, 'clock' | 'randomBytes'>,
  stop: AbortSignal,
  job: (forgetFailures: () => void) => Promise<unknown>,
) {
  let failures = 0;
  let due = false;
  let running = false;
  let pause: AbortController | undefined;
  const forgetFailures = () => {
    failures = 0;
  };
  stop.addEventListener('abort', () => pause?.abort());

  async function run() {
    running = true;
    while (due && !stop.aborted) {
      due = false;
      try {
        await job(forgetFailures);
      } catch {
        if (!due && !stop.aborted) {
          due = true;
          failures += 1;
          pause = new AbortController();
          await device.clock.sleep(pauseAfter(failures, device), pause.signal);
        }
      }
    }
    running = false;
  }

  return () => {
    forgetFailures();
    due = true;
    pause?.abort();
    if (!running) {
      void run();
    }
  };
}
