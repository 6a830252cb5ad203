import type { Context } from '../context';
import type { CaseRow } from './tables';

export const CASES_TOPIC = 'cases';

export interface CaseChange {
  accountId: string;
  number: number;
  /** A new message's. Without it, the status is what has changed. */
  seq?: number;
}

export const publishChange = (
  { db, events }: Context,
  { accountId, number }: CaseRow,
  seq?: number,
) =>
  events.publish(
    db,
    CASES_TOPIC,
    JSON.stringify({ accountId, number, seq } satisfies CaseChange),
  );
