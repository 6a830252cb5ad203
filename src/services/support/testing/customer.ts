import { setTimeout as delay } from 'node:timers/promises';
import type { Services } from '../..';
import { systemClock } from '../../clock';
import type { Clock } from '../../ports';
import { knownTo } from '../cache';
import { listCases, listMessages } from '../view';

/** Pauses and deadlines pass a hundred times as fast. */
export const hurriedClock: Clock = {
  ...systemClock,
  sleep: (ms, signal) => systemClock.sleep(ms / 100, signal),
};

/** Repeats an assertion until it holds, for at most 20 seconds. */
export async function eventually(assertion: () => unknown) {
  const deadline = Date.now() + 20_000;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await delay(10);
    }
  }
  return assertion();
}

export const openPlainCase = ({ support }: Services, description: string) =>
  support.openCase(
    { topic: 'Internet', description, callbackPhone: null },
    { run: null, notes: [] },
  );

/** What the screens would show. A thread comes oldest first. */
export function shownBy({ account, support }: Services) {
  const id = account.current.get()?.id;
  const known = knownTo(id, support.known.get());
  const own = support.outbox.get().filter(item => item.accountId === id);
  return {
    cases: listCases(known, own),
    thread: (caseId: string) => listMessages(known, own, caseId).reverse(),
  };
}
