import { array, number, object, string } from 'yup';
import {
  CASES_PER_PAGE,
  caseSchema,
  type Message,
  MESSAGES_PER_PAGE,
  messageSchema,
  type SupportCase,
} from '../../../contract/cases';
import { createObservable, type Observable } from '../observable';
import type { Storage } from '../storage/storage';

const THREADS_SAVED = 10;

/** What the server has told this phone about one account. */
export interface Known {
  accountId: string | null;
  fetchedAt: number | null;
  /** The newest first. */
  cases: SupportCase[];
  /** The one that changed last comes first. */
  threads: { caseId: string; messages: Message[] }[];
}

const NOTHING: Known = {
  accountId: null,
  fetchedAt: null,
  cases: [],
  threads: [],
};

const knownSchema = object({
  accountId: string().nullable().defined(),
  fetchedAt: number().nullable().defined(),
  cases: array(caseSchema.required()).required(),
  threads: array(
    object({
      caseId: string().required(),
      messages: array(messageSchema.required()).required(),
    }),
  ).required(),
});

const worthSaving = (known: Known): Known => ({
  ...known,
  cases: known.cases.slice(0, CASES_PER_PAGE),
  threads: known.threads
    .slice(0, THREADS_SAVED)
    .map(({ caseId, messages }) => ({
      caseId,
      messages: messages.slice(-MESSAGES_PER_PAGE),
    })),
});

export const knownTo = (accountId: string | undefined, known: Known) =>
  known.accountId === accountId ? known : NOTHING;

export const caseIn = ({ cases }: Known, caseId: string) =>
  cases.find(({ id }) => id === caseId);

export const threadIn = ({ threads }: Known, caseId: string) =>
  threads.find(thread => thread.caseId === caseId)?.messages ?? [];

export type Cache = ReturnType<typeof createCache>;

export function createCache(
  storage: Storage,
  signedInId: () => string | undefined,
) {
  const saved = storage.open<Known>({
    key: 'cases',
    schema: knownSchema,
    initial: NOTHING,
  });
  const state = createObservable(saved.get());
  const read = (accountId: string) => knownTo(accountId, state.get());
  let savedFrom = state.get();

  function set(next: Known) {
    state.set(next);
    // Changes that arrive during a write share the next one.
    return saved.update(current => {
      const unchanged = savedFrom === state.get();
      savedFrom = state.get();
      return unchanged ? current : worthSaving(savedFrom);
    });
  }

  /** A reply that arrives after its account has signed out is dropped. */
  function change(accountId: string, edit: (known: Known) => Partial<Known>) {
    if (accountId === signedInId()) {
      const known = read(accountId);
      // On a full disk the copy still serves until the app closes.
      set({ ...known, ...edit(known), accountId }).catch(() => undefined);
    }
  }

  return {
    state: state as Observable<Known>,
    read,
    clear: () => set({ ...NOTHING }),

    putCases: (accountId: string, copies: SupportCase[], fetchedAt?: number) =>
      change(accountId, known => {
        const byId = new Map(known.cases.map(one => [one.id, one]));
        for (const copy of copies) {
          if (copy.revision >= (byId.get(copy.id)?.revision ?? 0)) {
            byId.set(copy.id, copy);
          }
        }
        return {
          fetchedAt: fetchedAt ?? known.fetchedAt,
          cases: [...byId.values()].sort(
            (one, other) =>
              Date.parse(other.createdAt) - Date.parse(one.createdAt),
          ),
        };
      }),

    editThread: (
      accountId: string,
      caseId: string,
      edit: (thread: Message[]) => Message[],
    ) =>
      change(accountId, known => ({
        threads: [
          { caseId, messages: edit(threadIn(known, caseId)) },
          ...known.threads.filter(thread => thread.caseId !== caseId),
        ],
      })),
  };
}
