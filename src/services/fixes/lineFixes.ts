import { isRouterError } from '../router/errors';
import type { LineStatus } from '../router/types';
import { poll } from '../tasks';
import type { FixContext, FixStep, Hitch } from './steps';

const RESTART_LIMIT_MS = 4 * 60_000;
const SYNC_LIMIT_MS = 3 * 60_000;
const SESSION_LIMIT_MS = 30_000;
const POLL_MS = 1000;

function waitFor<T>(
  { clock, signal, onProgress }: FixContext,
  step: FixStep,
  limitMs: number,
  attempt: () => Promise<T | null>,
) {
  const from = clock.now();
  const until = from + limitMs;
  onProgress({ step, wait: { from, until } });
  return poll(attempt, { clock, signal, until, everyMs: POLL_MS });
}

/** Stops early on a router that answers but cannot tell: the check decides. */
const waitForLine = (
  context: FixContext,
  limitMs: number,
  isReady: (line: LineStatus) => boolean,
) =>
  waitFor(context, 'line', limitMs, () =>
    context.client.getLineStatus(context.signal).then(
      line => isReady(line) || null,
      error => !isRouterError(error, 'unreachable', 'timeout', 'busy') || null,
    ),
  );

function waitForNewSession(context: FixContext, orderedAt: number) {
  return waitForLine(
    context,
    SESSION_LIMIT_MS,
    ({ session, sessionUptimeSeconds }) =>
      // The old session may live on for a moment after the order.
      session === 'connected' &&
      (sessionUptimeSeconds ?? 0) * 1000 <= context.clock.now() - orderedAt,
  );
}

/** The router may act on an order and drop the connection before it replies. */
const order = (sending: Promise<void>) =>
  sending.catch(error => {
    if (!isRouterError(error, 'unconfirmed')) {
      throw error;
    }
  });

export async function reconnect(context: FixContext) {
  const orderedAt = context.clock.now();
  await order(context.client.reconnect());
  await waitForNewSession(context, orderedAt);
  return null;
}

export async function restartRouter(
  context: FixContext,
): Promise<Hitch | null> {
  const { client, clock } = context;
  const orderedAt = clock.now();
  await order(client.restart());

  let stillAnswering = false;
  const restarted = await waitFor(
    context,
    'restart',
    RESTART_LIMIT_MS,
    async () => {
      const info = await client.getInfo().catch(() => null);
      stillAnswering = info !== null;
      // An answer proves nothing: a router keeps answering for a moment.
      return info && info.uptimeSeconds * 1000 <= clock.now() - orderedAt
        ? info
        : null;
    },
  );
  if (!restarted) {
    return stillAnswering ? 'not_restarted' : 'router_not_back';
  }
  if (await waitForLine(context, SYNC_LIMIT_MS, line => line.link === 'up')) {
    await waitForNewSession(context, orderedAt);
  }
  return null;
}
