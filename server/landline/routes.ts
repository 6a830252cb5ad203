import {
  activationReplySchema,
  activationRequestSchema,
  type Landline,
  landlineSchema,
  resumeRequestSchema,
} from '../../contract/landline';
import { today } from '../clock';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { activate } from './activate';
import { describeLine } from './replies';
import { findLine } from './store';

export function landlineRoutes(app: App, context: Context) {
  const response = { 200: activationReplySchema };

  app.post(
    '/landline/activate',
    { schema: { body: activationRequestSchema, response } },
    ({ session, body }) => activate(context, session.accountId, body),
  );

  app.post(
    '/landline/resume',
    { schema: { body: resumeRequestSchema, response } },
    ({ session, body }) => activate(context, session.accountId, body),
  );

  app.get(
    '/landline',
    { schema: { response: { 200: landlineSchema } } },
    async ({ session }): Promise<Landline> => {
      const line = await findLine(context.db, session.accountId);
      return line?.activation && line.numbers.length > 0
        ? describeLine(context, line, line.activation)
        : { status: 'none', phoneNumber: null, today: today(context) };
    },
  );
}
