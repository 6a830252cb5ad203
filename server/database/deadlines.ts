import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { DatabaseError, type Pool, type PoolClient } from 'pg';
import { databaseUnavailable } from '../http/refusals';
import type { Log } from '../log';

const QUERY_TIMEOUT_MS = 8000;

/**
 * PostgreSQL's own deadlines. Without them, each query that we gave up would
 * keep a connection, and an instance that froze or lost its network would keep
 * its locks for hours.
 */
const SET_DEADLINES = `
  set statement_timeout = ${QUERY_TIMEOUT_MS};
  set idle_in_transaction_session_timeout = ${2 * QUERY_TIMEOUT_MS}`;

/** SQLSTATE: connection lost, out of resources, stopped, a standby, idle. */
const UNAVAILABLE = /^(08|53|57|25006|25P03)/;

/** Turns a database that is down or hung into a 503 refusal. */
export function withDeadlines(pool: Pool, log: Log): PostgresPool {
  const hasDeadlines = new WeakSet<PoolClient>();

  function unavailable(error: unknown) {
    log.error({ error }, 'database unavailable');
    return databaseUnavailable();
  }

  function guard(client: PoolClient) {
    let isBroken = false;

    async function query(text: string, values: unknown[]) {
      // A rollback would only wait behind the query that hangs.
      if (isBroken) {
        throw databaseUnavailable();
      }
      if (!hasDeadlines.has(client)) {
        await send(SET_DEADLINES, []);
        hasDeadlines.add(client);
      }
      return send(text, values);
    }

    function send(text: string, values: unknown[]) {
      const config = { text, values, query_timeout: QUERY_TIMEOUT_MS };
      return client.query(config).catch(error => {
        isBroken =
          !(error instanceof DatabaseError) ||
          UNAVAILABLE.test(error.code ?? '');
        throw isBroken ? unavailable(error) : error;
      });
    }

    // Kysely's type also has a form for cursors, which we do not use.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(isBroken),
    };
  }

  return {
    connect: () =>
      pool.connect().then(guard, error => Promise.reject(unavailable(error))),
    end: () => pool.end(),
  };
}
