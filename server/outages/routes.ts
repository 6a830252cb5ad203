import { array, boolean, object } from 'yup';
import { idField } from '../../contract/fields';
import { outageNoticeSchema } from '../../contract/outage';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { invalid } from '../http/refusals';
import type { StatusBoard } from './statusBoard';
import { deleteNotice, listNotices, saveNotice } from './store';

const config = { access: 'desk' } as const;
const params = object({ id: idField().required() });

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
      const { startsAt, expectedEndAt } = body;
      if (body.id !== undefined && body.id !== id) {
        throw invalid('This differs from the id in the address.', 'id');
      }
      if (expectedEndAt && Date.parse(expectedEndAt) < Date.parse(startsAt)) {
        throw invalid('The end cannot be before the start.', 'expectedEndAt');
      }
      const notice = { ...body, id };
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
        response: { 200: object({ deleted: boolean().required() }) },
      },
    },
    async request => {
      const deleted = await deleteNotice(context, request.params.id);
      await board.refresh();
      return { deleted };
    },
  );
}
