import { createObservable, type Observable } from './observable';

/** Updates a saved copy of the server's content, one request at a time. */
export function createRefresher(updateCopy: () => Promise<void>) {
  const failure = createObservable<unknown>(null);
  let running: Promise<boolean> | undefined;

  async function run() {
    const error = await updateCopy().then(
      () => null,
      (reason: unknown) => reason,
    );
    running = undefined;
    failure.set(error);
    return error === null;
  }

  return {
    /** Why the latest refresh failed, or null. */
    failure: failure as Observable<unknown>,
    /** Resolves with false, and keeps the copy, when it cannot update. */
    refresh: () => (running ??= run()),
  };
}
