import { array, object } from 'yup';
import { idField } from '../../contract/fields';
import { outageNoticeSchema } from '../../contract/outage';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { invalid } from '../http/refusals';
import { deletedSchema, idParams as params, withPathId } from '../http/schemas';
import type { StatusBoard } from './statusBoard';
import { deleteNotice, listNotices, saveNotice } from './store';

const config = { access: 'desk' } as const;

export function outageRoutes(app: App, context: Context, board: StatusBoard) {
  app.get(
    '/desk/outages',
    {
      config,
      schema: {
        response: {
          200: object({ notices: array(outageNoticeSchema).required() }),
        },
      },
    },
    async () => ({ notices: await listNotices(context.db) }),
  );

  app.put(
    '/desk/outages/:id',
    {
      config,
      schema: {
        params,
        body: outageNoticeSchema.shape({ id: idField() }),
        response: { 200: outageNoticeSchema },
      },
    },
    async ({ params: { id }, body }) => {
      const notice = withPathId(body, id);
      const { startsAt, expectedEndAt } = notice;
      if (expectedEndAt && Date.parse(expectedEndAt) < Date.parse(startsAt)) {
        throw invalid('The end cannot be before the start.', 'expectedEndAt');
      }
      await saveNotice(context, notice);
      await board.refresh();
      return notice;
    },
  );

  app.delete(
    '/desk/outages/:id',
    {
      config,
      schema: {
        params,
        response: { 200: deletedSchema },
      },
    },
    async request => {
      const deleted = await deleteNotice(context, request.params.id);
      await board.refresh();
      return { deleted };
    },
  );
}
