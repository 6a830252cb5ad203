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
import type { Observable } from '../observable';
import type { Device } from '../ports';
import { createRefresher } from '../refresher';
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

  return {
    /** The server's last answer. Read it through `stillValid`. */
    copy: copy as Observable<Copy | null>,
    clearCache: copy.reset,
    ...createRefresher(async () => {
      const { promotions } = await api({
        path: '/promotions',
        reply: promotionListSchema,
      });
      await copy.set({ promotions, fetchedAt: isoNow(device.clock) });
    }),
  };
}
