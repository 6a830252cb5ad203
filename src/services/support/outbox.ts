import { array, type InferType, object, string } from 'yup';
import { analysisRunSchema } from '../../../contract/analysis';
import { newCaseSchema } from '../../../contract/cases';
import { needsSignIn } from '../account/tokens';
import { ApiError } from '../api/api';
import type { Observable } from '../observable';
import type { Storage } from '../storage/storage';
import { createQueue } from '../tasks';

export const MAX_UNSENT = 200;

const itemSchema = object({
  /** The client id, by which the server knows a repeat. */
  id: string().required(),
  accountId: string().required(),
  caseId: string().required(),
  queuedAt: string().required(),
  /** The server's reason, once it has refused. */
  refusal: string().nullable().defined(),
  /** A message has `body`; a case has `newCase`, and may have `analysis`. */
  body: string().nullable().defined(),
  newCase: newCaseSchema.nullable().defined(),
  analysis: analysisRunSchema.nullable().defined(),
});
export type OutboxItem = InferType<typeof itemSchema>;

interface Courier {
  deliver(item: OutboxItem): Promise<void>;
  /** True if the server is known to have it, though no ack came. */
  hasArrived(item: OutboxItem): boolean;
}

/** The limit on new cases lasts too long for the rest to wait behind it. */
const isRefusal = (error: unknown, item: OutboxItem): error is ApiError =>
  error instanceof ApiError &&
  error.kind === 'refused' &&
  !needsSignIn(error) &&
  (!error.retryable || item.newCase !== null);

export type Outbox = ReturnType<typeof createOutbox>;

export function createOutbox(storage: Storage) {
  const items = storage.open<OutboxItem[]>({
    key: 'outbox',
    schema: array(itemSchema).required(),
    initial: [],
  });
  const inOrder = createQueue();

  const setRefusal = (id: string, refusal: string | null) =>
    items.update(all =>
      all.map(item => (item.id === id ? { ...item, refusal } : item)),
    );

  function nextFor(accountId: string, { hasArrived }: Courier) {
    const own = items.get().filter(item => item.accountId === accountId);
    const refusedIds = new Set(
      own.filter(item => item.refusal !== null).map(item => item.id),
    );
    return own.find(item =>
      item.refusal === null ? !refusedIds.has(item.caseId) : hasArrived(item),
    );
  }

  async function settle(item: OutboxItem, courier: Courier) {
    try {
      if (!courier.hasArrived(item)) {
        await courier.deliver(item);
      }
    } catch (error) {
      if (!isRefusal(error, item)) {
        throw error;
      }
      return setRefusal(item.id, error.message);
    }
    await items.update(all => all.filter(({ id }) => id !== item.id));
  }

  return {
    items: items as Observable<OutboxItem[]>,
    add: (item: OutboxItem) => items.update(all => [...all, item]),
    retry: (id: string) => setRefusal(id, null),
    /** Removing a case removes the messages that wait behind it. */
    remove: (id: string) =>
      items.update(all =>
        all.filter(item => item.id !== id && item.caseId !== id),
      ),
    clear: items.reset,

    /** Sends one item at a time, and rejects at the first that must wait. */
    flush: (accountId: string, courier: Courier) =>
      inOrder(async () => {
        let item;
        while ((item = nextFor(accountId, courier))) {
          await settle(item, courier);
        }
      }),
  };
}
