import type { HomeClock } from '../simulator/network/wire';

const QUIET_MS = 2;

export interface FakeClock extends Required<HomeClock> {
  /** Moves time on, waking whoever sleeps that long. */
  advance(ms: number): void;
}

/**
 * Runs like a real clock, but jumps to the next sleeper's wake-up whenever no
 * socket is busy. Sleepers wake in order, so a reply still beats its deadline.
 */
export function createFakeClock(): FakeClock {
  const sleepers = new Set<{ at: number; wake(): void }>();
  let skipped = 0;
  let busy = 0;
  let timer: NodeJS.Timeout | undefined;

  const elapsed = () => performance.now() + skipped;

  function schedule() {
    clearTimeout(timer);
    const [next] = [...sleepers].sort((one, other) => one.at - other.at);
    if (next) {
      timer = setTimeout(
        () => {
          skipped += Math.max(0, next.at - elapsed());
          next.wake();
        },
        busy > 0 ? Math.max(0, next.at - elapsed()) : QUIET_MS,
      );
    }
  }

  return {
    elapsed,
    now: () => Date.now() + Math.ceil(skipped),
    sleep: (ms, signal) =>
      new Promise(resolve => {
        const sleeper = { at: elapsed() + (signal?.aborted ? 0 : ms), wake };
        function wake() {
          sleepers.delete(sleeper);
          signal?.removeEventListener('abort', wake);
          schedule();
          resolve();
        }
        sleepers.add(sleeper);
        signal?.addEventListener('abort', wake);
        schedule();
      }),
    async during(work) {
      busy += 1;
      schedule();
      try {
        return await work;
      } finally {
        busy -= 1;
        schedule();
      }
    },
    advance(ms) {
      skipped += ms;
      schedule();
    },
  };
}
