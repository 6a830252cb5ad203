import {
  normalizePostcode,
  type OutageNotice,
  type OutageStatus,
  outageStatusSchema,
} from '../../contract/outage';
import type { Api } from './api/api';

type Outage = Pick<OutageNotice, 'text' | 'expectedEndAt'>;

export const fetchOutageStatus = (api: Api, signal?: AbortSignal) =>
  api({ path: '/status/outage', reply: outageStatusSchema, signal });

/** The outage that applies to this customer, if any. */
export function findOutage(
  status: OutageStatus,
  service: OutageNotice['service'],
  postcode: string | null,
): Outage | 'postcode_needed' | null {
  const notices = (status.notices ?? []).filter(n => n.service === service);
  const own = postcode && normalizePostcode(postcode);
  const applying = notices.find(
    ({ postcodes }) =>
      postcodes.length === 0 ||
      postcodes.some(listed => normalizePostcode(listed) === own),
  );
  if (applying) {
    return applying;
  }
  if (service === 'internet' && status.outage) {
    return { text: '', expectedEndAt: null };
  }
  return notices.length > 0 && !own ? 'postcode_needed' : null;
}
