import type { Survey } from './look';
import { inState } from './numbers';
import type { LandlineRecord } from './record';
import type { Stage } from './types';

export interface Write {
  number: string;
  slot: number;
}

/**
 * What stands between the router and holding every number: a question for the
 * customer, the next write, or nothing. A write goes to a free slot, or with
 * consent to the number's own.
 */
export function planWrite(
  { numbers, freeSlots }: Survey,
  { byHand, wasHeld, entered }: LandlineRecord,
  mayReplace: string[],
): Stage | Write | null {
  const missing = inState(numbers, 'missing');
  const differing = inState(numbers, 'other_settings');
  const open = [...differing, ...missing];
  const [next] = open;
  if (!next) {
    return null;
  }
  if (wasHeld && missing.length > 0) {
    return { name: 'settings_lost' };
  }
  if (byHand) {
    const notFound = entered ? open.map(({ number }) => number) : undefined;
    return { name: 'by_hand', reason: byHand, notFound };
  }
  const slot = next.slot ?? freeSlots[0];
  if (slot === undefined || missing.length > freeSlots.length) {
    return { name: 'no_free_slot', missing: missing.length - freeSlots.length };
  }
  if (differing.some(({ number }) => !mayReplace.includes(number))) {
    const asked = differing.map(({ number }) => number);
    return { name: 'other_settings', numbers: asked };
  }
  return { number: next.number, slot };
}
