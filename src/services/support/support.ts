import { ValidationError } from 'yup';
import type { AnalysisRun } from '../../../contract/analysis';
import {
  type Attachment,
  caseSchema,
  messageBodyField,
  newCaseSchema,
  PHONE_MODEL_MAX,
} from '../../../contract/cases';
import type { Provider } from '../../config/types';
import { t } from '../../i18n';
import type { AccountService } from '../account/account';
import { isoNow } from '../clock';
import type { createFixes } from '../fixes/fixes';
import type { Observable } from '../observable';
import type { Device } from '../ports';
import { randomId } from '../randomId';
import type { Storage } from '../storage/storage';
import { runOnEveryContact } from '../sync';
import { createCache } from './cache';
import { type CaseForm, fitted, fittedNotes } from './caseForm';
import { createDrafts } from './drafts';
import { createOutbox, MAX_UNSENT, type OutboxItem } from './outbox';
import { createReader } from './reader';
import { type Session, startSession } from './session';

interface Parts {
  device: Device;
  provider: Provider;
  storage: Storage;
  account: AccountService;
  fixes: Pick<ReturnType<typeof createFixes>, 'failed'>;
}

export interface Enclosures {
  run: AnalysisRun | null;
  notes: string[];
}

export function createSupport(parts: Parts) {
  const { device, provider, storage, account, fixes } = parts;
  const signedInId = () => account.current.get()?.id;
  const cache = createCache(storage, signedInId);
  const reader = createReader(account, cache, device.clock);
  const outbox = createOutbox(storage);
  const drafts = createDrafts(storage, signedInId);
  let session: Session | undefined;

  function linkedId() {
    const current = account.current.get();
    return current?.customerNumber ? current.id : undefined;
  }

  function requireLinkedId() {
    const id = linkedId();
    if (id === undefined) {
      throw new ValidationError(t('support.needsLink'));
    }
    return id;
  }

  function followAccount() {
    const accountId = linkedId();
    const owner = cache.state.get().accountId;
    if (owner !== null && owner !== accountId) {
      cache.clear().catch(() => undefined); // No other account is shown it.
    }
    if (session?.accountId !== accountId) {
      session?.end();
      session = undefined;
      if (accountId !== undefined) {
        session = startSession(accountId, {
          device,
          serverUrl: provider.serverUrl,
          account,
          cache,
          reader,
          outbox,
        });
        session.connectNow();
      }
    }
  }

  /** Resolves once saved on the phone. */
  async function enqueue(
    item: Pick<OutboxItem, 'id' | 'caseId'> & Partial<OutboxItem>,
  ) {
    const accountId = requireLinkedId();
    const own = outbox.items.get().filter(one => one.accountId === accountId);
    if (own.length >= MAX_UNSENT) {
      throw new ValidationError(t('support.outboxFull', { count: MAX_UNSENT }));
    }
    await outbox.add({
      accountId,
      queuedAt: isoNow(device.clock),
      refusal: null,
      body: null,
      newCase: null,
      analysis: null,
      ...item,
    });
    session?.send();
  }

  const attachmentFor = ({ run, notes }: Enclosures): Attachment => ({
    phoneModel: run && fitted(device.system.describePhone(), PHONE_MODEL_MAX),
    answers: fittedNotes(notes),
    fixesTried: run ? fixes.failed().map(id => t(`fixes.${id}.title`)) : [],
  });

  /** Of every account, since `clear` removes them all. */
  const unsentCount: Observable<number> = {
    get: () => outbox.items.get().length,
    subscribe: outbox.items.subscribe,
  };

  return {
    known: cache.state,
    outbox: outbox.items,
    readFailure: reader.failure,
    unsentCount,
    drafts,
    attachmentFor,

    /** Resolves with the case's id once it is saved on the phone. */
    async openCase(form: CaseForm, enclosures: Enclosures) {
      const { run, notes } = enclosures;
      const id = randomId(device);
      const newCase = newCaseSchema.validateSync({
        ...form,
        id,
        analysisId: run?.id ?? null,
        attachment: run || notes.length > 0 ? attachmentFor(enclosures) : null,
      });
      await enqueue({ id, caseId: id, newCase, analysis: run });
      return id;
    },

    async sendMessage(caseId: string, text: string) {
      const body = messageBodyField().validateSync(text);
      await enqueue({ id: randomId(device), caseId, body });
    },

    /** Rejects if something has to wait for a connection. */
    flush: async () => session?.flush(),
    remove: outbox.remove,
    async retry(id: string) {
      await outbox.retry(id);
      session?.send();
    },

    async closeCase(caseId: string) {
      const accountId = requireLinkedId();
      // A closed case would refuse the messages that still wait for it.
      await session?.flush();
      const closed = await account.call({
        accountId,
        path: `/cases/${caseId}/close`,
        body: {},
        reply: caseSchema,
      });
      cache.putCases(accountId, [closed]);
    },

    async refresh() {
      await reader.catchUp(requireLinkedId());
      session?.send();
    },
    openThread: async (caseId: string) =>
      reader.openThread(requireLinkedId(), caseId),
    readOlder: async (caseId: string) =>
      reader.readOlder(requireLinkedId(), caseId),

    /** Removes unsent items, drafts and copies. Cases stay on the server. */
    async clear() {
      await Promise.all([outbox.clear(), drafts.clear(), cache.clear()]);
    },

    /** Starts the background work, and returns the way to stop it. */
    keepConnected() {
      const stops = [
        runOnEveryContact(device, [async () => session?.connectNow()]),
        account.current.subscribe(followAccount),
      ];
      followAccount();
      return () => {
        stops.forEach(stop => stop());
        session?.end();
        session = undefined;
      };
    },
  };
}
