import { useDeferredValue } from 'react';

/** A screen opens with the first `count` items; the rest follow at once. */
export function useFirstScreenful<Item>(items: Item[], count: number) {
  return useDeferredValue(true, false) ? items : items.slice(0, count);
}
