import { boolean, type InferType, object, string } from 'yup';
import { instantField } from '../../../contract/fields';

const HOUR_MS = 3_600_000;

export const TIMER_MS = {
  hour: HOUR_MS,
  day: 24 * HOUR_MS,
  week: 7 * 24 * HOUR_MS,
  never: null,
};
export type Timer = keyof typeof TIMER_MS;

/** Its password is in the keychain. */
export const guestShareSchema = object({
  id: string().required(),
  routerId: string().required(),
  ssid: string().required(),
  enabled: boolean().required(),
  /** False until the router has been seen to hold it. */
  confirmed: boolean().required(),
  expiresAt: instantField().nullable().defined(),
  createdAt: instantField().required(),
});
export type GuestShare = InferType<typeof guestShareSchema>;

/** Infinite without a timer, and once the share has ended. */
export const msLeft = ({ enabled, expiresAt }: GuestShare, now: number) =>
  enabled && expiresAt ? Date.parse(expiresAt) - now : Infinity;
