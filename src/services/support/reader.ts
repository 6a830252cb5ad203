import {
  caseListSchema,
  type CaseList,
  type Message,
  messagePageSchema,
  type ServerEvent,
} from '../../../contract/cases';
import type { AccountService } from '../account/account';
import { createObservable, type Observable } from '../observable';
import type { Clock } from '../ports';
import { type Cache, caseIn, threadIn } from './cache';
import { lacksMessages, withMessages, withNewestPage } from './thread';

const MAX_LIST_PAGES = 10;

export type Reader = ReturnType<typeof createReader>;

/** Brings the cache up to date, over HTTP and from the socket's events. */
export function createReader(
  account: Pick<AccountService, 'call'>,
  cache: Cache,
  clock: Clock,
) {
  const failure = createObservable<unknown>(null);
  let readsBegun = 0;
  const openedIds = new Set<string>();

  /** A read that hung on the old network must not outvote a later one. */
  async function noteOutcome(read: () => Promise<void>) {
    const turn = ++readsBegun;
    const note = (outcome: unknown) =>
      turn === readsBegun && failure.set(outcome);
    try {
      await read();
      note(null);
    } catch (error) {
      note(error);
      throw error;
    }
  }

  const readPage = (accountId: string, caseId: string, query = '') =>
    account.call({
      accountId,
      path: `/cases/${caseId}/messages${query}`,
      reply: messagePageSchema,
    });

  async function readNewest(accountId: string, caseId: string) {
    const { messages } = await readPage(accountId, caseId);
    cache.editThread(accountId, caseId, thread =>
      withNewestPage(thread, messages),
    );
  }

  async function readList(accountId: string) {
    let query = '';
    for (let page = 0; page < MAX_LIST_PAGES; page += 1) {
      const { cases, next }: CaseList = await account.call({
        accountId,
        path: `/cases${query}`,
        reply: caseListSchema,
      });
      cache.putCases(accountId, cases, clock.now());
      if (next === null) {
        return;
      }
      query = `?before=${encodeURIComponent(next)}`;
    }
  }

  /** False if it shows that something was missed. */
  function takeMessage(accountId: string, message: Message) {
    const { caseId } = message;
    cache.editThread(accountId, caseId, all => withMessages(all, [message]));
    const known = cache.read(accountId);
    return (
      caseIn(known, caseId) !== undefined &&
      !lacksMessages(threadIn(known, caseId), 0)
    );
  }

  return {
    /** Why the latest read failed, or null. */
    failure: failure as Observable<unknown>,
    takeMessage,

    /** False if there is something to catch up on. */
    takeEvent(accountId: string, event: ServerEvent) {
      if (event.type === 'message') {
        return takeMessage(accountId, event);
      }
      if (event.type === 'status') {
        const { caseId, status, updatedAt, revision } = event;
        const old = caseIn(cache.read(accountId), caseId);
        if (old) {
          cache.putCases(accountId, [{ ...old, status, updatedAt, revision }]);
        }
        return old !== undefined;
      }
      return event.type !== 'catch_up';
    },

    catchUp: (accountId: string) =>
      noteOutcome(async () => {
        await readList(accountId);
        const known = cache.read(accountId);
        const savedIds = known.threads.map(({ caseId }) => caseId);
        for (const caseId of new Set([...openedIds, ...savedIds])) {
          const found = caseIn(known, caseId);
          if (found && lacksMessages(threadIn(known, caseId), found.lastSeq)) {
            await readNewest(accountId, caseId);
          }
        }
      }),

    /** From now on, catching up includes this thread. */
    openThread(accountId: string, caseId: string) {
      openedIds.add(caseId);
      return noteOutcome(() => readNewest(accountId, caseId));
    },

    async readOlder(accountId: string, caseId: string) {
      const first = threadIn(cache.read(accountId), caseId)[0]?.seq ?? 1;
      if (first > 1) {
        const page = await readPage(accountId, caseId, `?before=${first}`);
        cache.editThread(accountId, caseId, thread =>
          thread[0]?.seq === first
            ? withMessages(thread, page.messages)
            : thread,
        );
      }
    },
  };
}
