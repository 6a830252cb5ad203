import type { Context } from '../context';

const RETRY_MS = 1000;

export interface Mirror<T> {
  /** The last value read. It stays while the database is down. */
  readonly current: T;
  /** Await it after a write, so that the writer's next request sees it. */
  refresh(): Promise<void>;
}

/** Keeps what `load` reads in memory, and reads again on the topic's events. */
export async function createMirror<T>(
  { events, log }: Context,
  topic: string,
  load: () => Promise<T>,
): Promise<Mirror<T>> {
  let current: T;
  let retry: NodeJS.Timeout | undefined;
  let waiting: Promise<void> | undefined;
  let latest: Promise<void>;

  async function read() {
    current = await load();
  }

  async function readOrRetry() {
    waiting = undefined;
    clearTimeout(retry);
    if (events.closed.aborted) {
      return;
    }
    await read().catch(error => {
      log.warn({ error, topic }, 'refresh failed');
      retry = setTimeout(refresh, RETRY_MS).unref();
    });
  }

  /** Reads run one at a time, so an older one never replaces a newer one. */
  function refresh() {
    waiting ??= latest.then(readOrRetry, readOrRetry);
    latest = waiting;
    return waiting;
  }

  events.subscribe(topic, { onEvent: refresh, onGap: refresh });
  latest = read();
  await latest;
  return {
    get current() {
      return current;
    },
    refresh,
  };
}
