import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { object, string } from 'yup';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import type { App } from '../http/createApp';
import { databaseUnavailable } from '../http/refusals';

const PATIENCE_MS = 3000;

const isAnswering = (db: Db) =>
  Promise.race([
    sql`select 1`.execute(db).then(
      () => true,
      () => false,
    ),
    sleep(PATIENCE_MS, false, { ref: false }),
  ]);

export function healthRoutes(app: App, { db }: Context) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: object({ status: string().required() }) } },
    },
    async () => {
      if (!(await isAnswering(db))) {
        throw databaseUnavailable();
      }
      return { status: 'ok' };
    },
  );
}
