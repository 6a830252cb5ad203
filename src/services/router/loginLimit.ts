import { number, object } from 'yup';
import { createObservable, type Observable } from '../observable';
import type { Clock } from '../ports';
import type { Storage } from '../storage/storage';
import { createQueue } from '../tasks';
import { isRouterError, RouterError } from './errors';

const MAX_TRIES = 3;
const PAUSE_MS = 60_000;
const CLEAN = { wrongTries: 0, pausedUntil: null };

/** Three wrong passwords, then a pause that outlasts an app restart. */
export function createLoginLimit(clock: Clock, storage: Storage) {
  const store = storage.open({
    key: 'routerLogin',
    schema: object({
      wrongTries: number().integer().min(0).required(),
      pausedUntil: number().nullable().defined(),
    }),
    initial: CLEAN,
  });
  const inOrder = createQueue();
  const changes = createObservable(null);
  // Held in memory too, so that the limit holds when saving fails.
  let state = store.get();

  function save(next: typeof state) {
    state = next;
    return store.set(next).catch(() => undefined);
  }

  function currentPause() {
    const latest = clock.now() + PAUSE_MS;
    if (state.pausedUntil !== null && state.pausedUntil > latest) {
      // The clock was set back, which must not stretch the pause to hours.
      void save({ ...state, pausedUntil: latest });
    }
    const { pausedUntil } = state;
    return pausedUntil !== null && pausedUntil > clock.now()
      ? pausedUntil
      : null;
  }

  async function countWrongTry() {
    const wrongTries = state.wrongTries + 1;
    if (wrongTries < MAX_TRIES) {
      await save({ wrongTries, pausedUntil: null });
      return new RouterError('wrong_password', {
        triesLeft: MAX_TRIES - wrongTries,
      });
    }
    const pausedUntil = clock.now() + PAUSE_MS;
    await save({ wrongTries: 0, pausedUntil });
    changes.set(null);
    return new RouterError('login_paused', { pausedUntil });
  }

  const pausedUntil: Observable<number | null> = {
    get: currentPause,
    subscribe(listener) {
      const scope = new AbortController();
      async function reportEnd() {
        let until = currentPause();
        while (until !== null && !scope.signal.aborted) {
          await clock.sleep(until - clock.now(), scope.signal);
          until = currentPause();
          if (!scope.signal.aborted) {
            listener();
          }
        }
      }
      void reportEnd();
      const unsubscribe = changes.subscribe(() => {
        listener();
        void reportEnd();
      });
      return () => {
        scope.abort();
        unsubscribe();
      };
    },
  };

  const attempt = <T>(checkPassword: () => Promise<T>) =>
    inOrder(async () => {
      const until = currentPause();
      if (until !== null) {
        throw new RouterError('login_paused', { pausedUntil: until });
      }
      const result = await checkPassword().catch(async error => {
        throw isRouterError(error, 'wrong_password')
          ? await countWrongTry()
          : error;
      });
      await save(CLEAN);
      return result;
    });

  return { pausedUntil, attempt };
}
