import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Db } from '../database/tables';
import { Refused } from '../http/refusals';
import { keyedHash } from '../keyedHash';

const SWEEP_MS = 60_000;

/**
 * Thousands of customers may share an address. Key a tight limit by what is
 * being guessed (an account, an e-mail), and keep limits by address generous.
 */
export interface Limit {
  name: string;
  attempts: number;
  /** Counted from the first attempt. Refused attempts do not prolong it. */
  windowMs: number;
}

/** Call it outside transactions: a rollback must not undo the count. */
export interface Limiter {
  /** Counts one attempt, and throws a 429 refusal past the limit. */
  take(limit: Limit, key: string): Promise<void>;
  /** Forgets the attempts, as after a right answer. */
  reset(limit: Limit, key: string): Promise<void>;
}

export function createLimiter(
  db: Db,
  clock: Clock,
  secretKey: string,
): Limiter {
  let sweptAt = -Infinity;

  const storedKey = (limit: Limit, key: string) =>
    keyedHash(secretKey, `attempts ${limit.name}`, key);

  async function sweep(now: Date) {
    if (now.getTime() - sweptAt >= SWEEP_MS) {
      sweptAt = now.getTime();
      await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
    }
  }

  return {
    async take(limit, key) {
      const now = new Date(clock.now());
      await sweep(now);
      const expired = sql`attempts.resets_at <= ${now}`;
      const { count, resetsAt } = await db
        .insertInto('attempts')
        .values({
          key: storedKey(limit, key),
          count: 1,
          resetsAt: new Date(now.getTime() + limit.windowMs),
        })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${expired} then 1 else attempts.count + 1 end`,
            resetsAt: sql`case when ${expired} then excluded.resets_at else attempts.resets_at end`,
          }),
        )
        .returning(['count', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (count > limit.attempts) {
        throw tooManyAttempts(resetsAt.getTime() - now.getTime());
      }
    },
    async reset(limit, key) {
      await db
        .deleteFrom('attempts')
        .where('key', '=', storedKey(limit, key))
        .execute();
    },
  };
}

function tooManyAttempts(waitMs: number) {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refused(
    429,
    {
      code: 'too_many_attempts',
      message: `Too many attempts. Please try again in ${wait}.`,
    },
    { 'Retry-After': String(Math.ceil(waitMs / 1000)) },
  );
}
