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

export interface Limiter {
  /**
   * Counts one attempt, and throws `TooManyAttempts` past the limit. Call it
   * outside transactions: a rollback must not undo the count.
   */
  take(limit: Limit, key: string): Promise<void>;
  /** Undoes one `take`, for an attempt that must not count after all. */
  giveBack(limit: Limit, key: string): Promise<void>;
  /**
   * Counts only wrong guesses, and once they are used up throws for a right one
   * too. Call it within the key's `takeTurns`, and let that commit.
   */
  guess(turn: Db, limit: Limit, key: string, isRight: boolean): Promise<void>;
}

export class TooManyAttempts extends Refused {
  readonly waitSeconds: number;

  constructor(waitMs: number) {
    const waitSeconds = Math.ceil(waitMs / 1000);
    const message = `Too many attempts. Please try again in ${describeWait(waitMs)}.`;
    super(
      429,
      { code: 'too_many_attempts', message },
      { 'Retry-After': String(waitSeconds) },
    );
    this.waitSeconds = waitSeconds;
  }
}

function describeWait(waitMs: number) {
  const minutes = Math.ceil(waitMs / 60_000);
  if (minutes > 90) {
    return `${Math.ceil(minutes / 60)} hours`;
  }
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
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

  function countAttempt(on: Db, limit: Limit, key: string, now: Date) {
    const expired = sql`attempts.resets_at <= ${now}`;
    return on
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
  }

  return {
    async take(limit, key) {
      const now = new Date(clock.now());
      await sweep(now);
      const { count, resetsAt } = await countAttempt(db, limit, key, now);
      if (count > limit.attempts) {
        throw new TooManyAttempts(resetsAt.getTime() - now.getTime());
      }
    },
    async giveBack(limit, key) {
      await db
        .updateTable('attempts')
        .set({ count: sql`greatest(least(count, ${limit.attempts}) - 1, 0)` })
        .where('key', '=', storedKey(limit, key))
        .execute();
    },
    async guess(turn, limit, key, isRight) {
      const now = new Date(clock.now());
      const usedUp = await turn
        .selectFrom('attempts')
        .select('resetsAt')
        .where('key', '=', storedKey(limit, key))
        .where('count', '>=', limit.attempts)
        .where('resetsAt', '>', now)
        .executeTakeFirst();
      if (usedUp) {
        throw new TooManyAttempts(usedUp.resetsAt.getTime() - now.getTime());
      }
      if (!isRight) {
        await countAttempt(turn, limit, key, now);
      }
    },
  };
}
