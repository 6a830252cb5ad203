import type { Clock } from './ports';

/** Runs `work` with a signal that aborts when `parent` does or the work ends. */
export async function withScope<T>(
  parent: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const scope = new AbortController();
  const abort = () => scope.abort();
  if (parent?.aborted) {
    abort();
  }
  parent?.addEventListener('abort', abort);
  try {
    return await work(scope.signal);
  } finally {
    parent?.removeEventListener('abort', abort);
    abort();
  }
}

/** Returns a function that runs its jobs one after another. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

interface PollOptions {
  clock: Clock;
  everyMs: number;
  /** Wall time, because timers stop while the app is in the background. */
  until: number;
  signal?: AbortSignal;
}

/** The first non-null result, or null at the deadline or on abort. */
export async function poll<T>(
  attempt: () => Promise<T | null>,
  { clock, everyMs, until, signal }: PollOptions,
): Promise<T | null> {
  while (!signal?.aborted) {
    const result = await attempt();
    if (result !== null || clock.now() >= until) {
      return result;
    }
    await clock.sleep(Math.min(everyMs, until - clock.now()), signal);
  }
  return null;
}
