import { sql } from 'kysely';
import type { Db } from './tables';

/** A transaction that runs alone among those of its name, on all instances. */
export const takeTurns = <T>(
  db: Db,
  name: string,
  work: (transaction: Db) => Promise<T>,
) =>
  db.transaction().execute(async transaction => {
    const lock = sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
    await lock.execute(transaction);
    return work(transaction);
  });
