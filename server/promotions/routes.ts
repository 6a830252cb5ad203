import { idField } from '../../contract/fields';
import {
  promotionListSchema,
  promotionSchema,
} from '../../contract/promotions';
import { today } from '../clock';
import type { Context } from '../context';
import { createMirror } from '../database/mirror';
import type { App } from '../http/createApp';
import { deletedSchema, idParams, withPathId } from '../http/schemas';
import {
  deletePromotion,
  listPromotions,
  PROMOTIONS_TOPIC,
  savePromotion,
} from './store';

const config = { access: 'desk' } as const;

export async function promotionRoutes(app: App, context: Context) {
  const list = () => listPromotions(context.db);
  const mirror = await createMirror(context, PROMOTIONS_TOPIC, list);
  const response = { 200: promotionListSchema };

  app.get(
    '/promotions',
    { config: { access: 'public' }, schema: { response } },
    async () => {
      const day = today(context);
      return {
        promotions: mirror.current.filter(each => each.validUntil >= day),
      };
    },
  );

  app.get('/desk/promotions', { config, schema: { response } }, async () => ({
    promotions: await list(),
  }));

  app.put(
    '/desk/promotions/:id',
    {
      config,
      schema: {
        params: idParams,
        body: promotionSchema.shape({ id: idField() }),
        response: { 200: promotionSchema },
      },
    },
    async ({ params, body }) => {
      const promotion = withPathId(body, params.id);
      await savePromotion(context, promotion);
      await mirror.refresh();
      return promotion;
    },
  );

  app.delete(
    '/desk/promotions/:id',
    { config, schema: { params: idParams, response: { 200: deletedSchema } } },
    async ({ params }) => {
      const deleted = await deletePromotion(context, params.id);
      await mirror.refresh();
      return { deleted };
    },
  );
}
