import { sql } from 'kysely';
import { object, string } from 'yup';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { Refused } from '../http/refusals';

export function healthRoutes(app: App, { db }: Context) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: object({ status: string().required() }) } },
    },
    async () => {
      try {
        await sql`select 1`.execute(db);
      } catch {
        throw new Refused(503, {
          code: 'database_unavailable',
          message: 'The service is not ready. Please try again later.',
        });
      }
      return { status: 'ok' };
    },
  );
}
