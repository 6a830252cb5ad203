import { REQUEST_TIMEOUT_MS } from '../ports/http';
import { formatUrl, type RouterUrl } from './address';
import {
  type Description,
  fetchGatewayDescription,
  FRITZ_IGD_PATH,
  TR064_PATH,
} from './description';
import { isRouterError, RouterError } from './errors';
import type { RouterDevice } from './transport';

export interface Gateway {
  description: Description;
  /** A FRITZ!Box's IGD description, which may still be on its way. */
  igd?: Promise<Description | null>;
}

export type SearchResult =
  | { gateway: Gateway }
  | { gateway: null; error: RouterError; allFailedAtOnce: boolean };

export interface SearchOptions {
  urls: RouterUrl[];
  /** Reports more places to look, once `urls` have failed or are slow. */
  browse?(onFound: (urls: RouterUrl[]) => void, signal: AbortSignal): void;
  signal?: AbortSignal;
}

/** Leaves time to save the result within the limit of one check. */
const SEARCH_MS = REQUEST_TIMEOUT_MS - 100;
const BROWSE_AFTER_MS = 1000;
const BROWSE_FOR_MS = 3000;
/** A vacant address takes seconds to fail, unless the phone itself refuses. */
const AT_ONCE_MS = 1000;
const TR064_WAIT_MS = 1500;

/** Asks all places at once and ends with the first gateway. Never rejects. */
export function searchGateway(
  device: RouterDevice,
  { urls, browse, signal }: SearchOptions,
) {
  const { clock } = device;
  const startedAt = clock.elapsed();
  const scope = new AbortController();
  const requests = new Map<
    string,
    { reply: Promise<Description | null>; controller: AbortController }
  >();
  const failures: RouterError[] = [];
  let failedAtOnce = 0;
  let browsing: 'not_yet' | 'running' | 'over' = browse ? 'not_yet' : 'over';
  let statusOnly: Description | undefined;

  const requestBeside = (url: RouterUrl, path: string) =>
    requests.get(formatUrl({ ...url, path }));

  const after = (ms: number, step: () => void) =>
    clock.sleep(ms, scope.signal).then(() => scope.signal.aborted || step());

  return new Promise<SearchResult>(resolve => {
    function finish(description = statusOnly) {
      if (scope.signal.aborted) {
        return;
      }
      scope.abort();
      signal?.removeEventListener('abort', cancel);
      const igd =
        description?.protocol === 'tr064'
          ? requestBeside(description.url, FRITZ_IGD_PATH)
          : undefined;
      requests.forEach(
        request => request !== igd && request.controller.abort(),
      );
      resolve(
        description
          ? { gateway: { description, igd: igd?.reply } }
          : {
              gateway: null,
              error: reasonForNothing(),
              allFailedAtOnce:
                failedAtOnce > 0 && failedAtOnce === requests.size,
            },
      );
    }

    function reasonForNothing() {
      if (signal?.aborted) {
        return new RouterError('cancelled');
      }
      return failures.length < requests.size
        ? new RouterError('timeout')
        : (failures.find(error => error.retryable) ??
            failures[0] ??
            new RouterError('unreachable'));
    }

    function cancel() {
      statusOnly = undefined;
      finish();
    }

    function onGateway(description: Description) {
      const tr064 = requestBeside(description.url, TR064_PATH);
      if (description.protocol === 'tr064' || !tr064) {
        finish(description);
        return;
      }
      // This port has just answered, so its TR-064 reply is close behind.
      statusOnly ??= description;
      void tr064.reply.then(better => finish(better ?? description));
      void after(TR064_WAIT_MS, finish);
    }

    function onFailure(error: unknown) {
      failures.push(
        isRouterError(error) ? error : new RouterError('unreachable'),
      );
      if (
        isRouterError(error, 'unreachable') &&
        clock.elapsed() - startedAt < AT_ONCE_MS
      ) {
        failedAtOnce += 1;
      }
      moveOn();
    }

    function ask(url: RouterUrl) {
      if (scope.signal.aborted || requests.has(formatUrl(url))) {
        return;
      }
      const controller = new AbortController();
      const reply = fetchGatewayDescription(device, url, controller.signal);
      requests.set(formatUrl(url), {
        reply: reply.catch(() => null),
        controller,
      });
      reply.then(onGateway, onFailure);
    }

    function startBrowsing() {
      if (browsing === 'not_yet' && !scope.signal.aborted) {
        browsing = 'running';
        void after(BROWSE_FOR_MS, stopBrowsing);
        try {
          browse?.(found => found.forEach(ask), scope.signal);
        } catch {
          stopBrowsing();
        }
      }
    }

    function stopBrowsing() {
      browsing = 'over';
      moveOn();
    }

    function moveOn() {
      if (failures.length === requests.size) {
        browsing === 'over' ? finish() : startBrowsing();
      }
    }

    if (signal?.aborted) {
      cancel();
      return;
    }
    signal?.addEventListener('abort', cancel);
    urls.forEach(ask);
    void after(BROWSE_AFTER_MS, startBrowsing);
    void after(SEARCH_MS, finish);
    moveOn();
  });
}
