import { object } from 'yup';
import { instantField } from '../../../contract/fields';
import {
  type HelpContent,
  helpContentSchema,
} from '../../../contract/help/schema';
import { shippedHelp } from '../../../contract/help/shipped';
import { findHelpFlaws } from '../../../contract/help/verify';
import { type Api, ApiError } from '../api/api';
import { isoNow } from '../clock';
import type { Observable } from '../observable';
import type { Device } from '../ports';
import { createRefresher } from '../refresher';
import type { Storage } from '../storage/storage';
import { createFeedbackQueue } from './feedbackQueue';

export interface HelpDependencies {
  api: Api;
  storage: Storage;
  device: Pick<Device, 'clock' | 'randomBytes'>;
}

export interface CurrentHelp extends HelpContent {
  /** When the server last confirmed this copy; null if it never has. */
  fetchedAt: string | null;
}

export type Help = ReturnType<typeof createHelp>;

const cacheSchema = object({
  fetchedAt: instantField().nullable().defined(),
  /** Null while the server has nothing newer than the shipped copy. */
  content: helpContentSchema.nullable().defined(),
});

const datedSchema = helpContentSchema.pick(['updatedAt']);

const isNewerThanShipped = ({ updatedAt }: { updatedAt: string }) =>
  Date.parse(updatedAt) > Date.parse(shippedHelp.updatedAt);

export function createHelp(dependencies: HelpDependencies) {
  const { api, storage, device } = dependencies;
  const cache = storage.open({
    key: 'help',
    schema: cacheSchema,
    initial: { fetchedAt: null, content: null },
  });
  let shown: { from: unknown; help: CurrentHelp } | undefined;
  let lastFlawless: HelpContent | undefined;

  function isFlawless(content: HelpContent) {
    if (content !== lastFlawless && findHelpFlaws(content).length > 0) {
      return false;
    }
    lastFlawless = content;
    return true;
  }

  // An app update can overtake the cached copy, or link to what it lacks.
  function currentHelp() {
    const cached = cache.get();
    if (shown?.from !== cached) {
      const { content, fetchedAt } = cached;
      const usable =
        content && isNewerThanShipped(content) && isFlawless(content);
      shown = {
        from: cached,
        help: { ...(usable ? content : shippedHelp), fetchedAt },
      };
    }
    return shown.help;
  }

  async function fetchNewerContent(): Promise<HelpContent | null> {
    const help = await api({ path: '/help', reply: datedSchema });
    if (!isNewerThanShipped(help)) {
      return null;
    }
    const rest = await api({ path: '/instructions', reply: datedSchema });
    const content = { ...help, ...rest };
    // The dates differ when new help was published between the two requests.
    if (rest.updatedAt !== help.updatedAt) {
      throw new ApiError('bad_reply');
    }
    // Comparing is far quicker than checking all topics again.
    const held = cache.get().content;
    const checked =
      JSON.stringify(content) === JSON.stringify(held)
        ? held
        : helpContentSchema.isValidSync(content, { strict: true }) && content;
    if (!checked || !isFlawless(checked)) {
      throw new ApiError('bad_reply');
    }
    return checked;
  }

  async function updateCache() {
    const content = await fetchNewerContent();
    await cache.set({ content, fetchedAt: isoNow(device.clock) });
  }

  const content: Observable<CurrentHelp> = {
    get: currentHelp,
    subscribe: cache.subscribe,
  };

  return {
    content,
    refresh: createRefresher(updateCache).refresh,
    clearCache: cache.reset,
    ...createFeedbackQueue(dependencies),
  };
}
