import { array, object, string } from 'yup';
import { feedbackSchema } from '../../contract/feedback';
import { instantField } from '../../contract/fields';
import type { Limit } from '../attempts/limiter';
import type { Context } from '../context';
import { clientAddress } from '../http/clientAddress';
import type { App } from '../http/createApp';
import { hasFeedback, listFeedback, saveFeedback } from './store';

export const FEEDBACK_PER_ADDRESS: Limit = {
  name: 'feedback',
  attempts: 300,
  windowMs: 60_000,
};

const pageSchema = object({
  feedback: array(
    feedbackSchema.shape({ receivedAt: instantField().required() }),
  ).required(),
  next: string().nullable().defined(),
});

export function feedbackRoutes(app: App, context: Context) {
  const { db, limiter } = context;

  app.post(
    '/feedback',
    {
      config: { access: 'public' },
      schema: {
        body: feedbackSchema,
        response: { 200: feedbackSchema.pick(['id']) },
      },
    },
    async request => {
      const { id } = request.body;
      if (!(await hasFeedback(db, id))) {
        await limiter.take(FEEDBACK_PER_ADDRESS, clientAddress(request));
        await saveFeedback(context, request.body);
      }
      return { id };
    },
  );

  app.get(
    '/desk/feedback',
    {
      config: { access: 'desk' },
      schema: {
        querystring: object({
          before: string().matches(
            /^\d{1,18}$/,
            'Use "next" from the page before.',
          ),
        }),
        response: { 200: pageSchema },
      },
    },
    request => listFeedback(db, request.query.before),
  );
}
