import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { InferType } from 'yup';
import { instantField } from '../../../contract/fields';
import {
  type Promotion,
  promotionListSchema,
} from '../../../contract/promotions';
import type { Api } from '../api/api';
import { isoNow } from '../clock';
import { createObservable, type Observable } from '../observable';
import type { Device } from '../ports';
import type { Storage } from '../storage/storage';

interface Parts {
  api: Api;
  storage: Storage;
  device: Pick<Device, 'clock'>;
}

const copySchema = promotionListSchema.shape({
  fetchedAt: instantField().required(),
});
type Copy = InferType<typeof copySchema>;

/** The end of its last day, in the phone's time zone. */
export const endOf = ({ validUntil }: Promotion) =>
  endOfDay(parseISO(validUntil)).getTime();

export const stillValid = (copy: Copy | null, now: number) =>
  copy?.promotions.filter(promotion => now <= endOf(promotion)) ?? [];

export function createPromotions({ api, storage, device }: Parts) {
  const copy = storage.open<Copy | null>({
    key: 'promotions',
    schema: copySchema.nullable().defined(),
    initial: null,
  });
  const failure = createObservable<unknown>(null);
  let refreshing: Promise<boolean> | undefined;

  async function updateCopy() {
    try {
      const { promotions } = await api({
        path: '/promotions',
        reply: promotionListSchema,
      });
      await copy.set({ promotions, fetchedAt: isoNow(device.clock) });
      failure.set(null);
      return true;
    } catch (error) {
      failure.set(error);
      return false;
    } finally {
      refreshing = undefined;
    }
  }

  return {
    /** The server's last answer. Read it through `stillValid`. */
    copy: copy as Observable<Copy | null>,
    /** Why the latest refresh failed, or null. */
    failure: failure as Observable<unknown>,
    /** Resolves with false, and keeps the copy, when it cannot update. */
    refresh: () => (refreshing ??= updateCopy()),
    clearCache: copy.reset,
  };
}
