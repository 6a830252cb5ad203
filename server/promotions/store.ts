import { sql } from 'kysely';
import { MAX_PROMOTIONS, type Promotion } from '../../contract/promotions';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { takeTurns } from '../database/takeTurns';
import { Refused } from '../http/refusals';

export const PROMOTIONS_TOPIC = 'promotions';

/** The soonest to end first. */
export async function listPromotions(db: Db) {
  const rows = await db
    .selectFrom('promotions')
    .select('promotion')
    .orderBy(sql`promotion->>'validUntil'`)
    .orderBy('id')
    .execute();
  return rows.map(row => row.promotion);
}

export function savePromotion({ db, events }: Context, promotion: Promotion) {
  const row = { id: promotion.id, promotion: JSON.stringify(promotion) };
  return takeTurns(db, PROMOTIONS_TOPIC, async transaction => {
    await transaction
      .insertInto('promotions')
      .values(row)
      .onConflict(conflict => conflict.column('id').doUpdateSet(row))
      .execute();
    if ((await listPromotions(transaction)).length > MAX_PROMOTIONS) {
      throw new Refused(409, {
        code: 'too_many_promotions',
        message: `At most ${MAX_PROMOTIONS} promotions can be stored. Delete old ones.`,
      });
    }
    await events.publish(transaction, PROMOTIONS_TOPIC);
  });
}

/** Says whether there was such a promotion. */
export const deletePromotion = ({ db, events }: Context, id: string) =>
  db.transaction().execute(async transaction => {
    const { numDeletedRows } = await transaction
      .deleteFrom('promotions')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await events.publish(transaction, PROMOTIONS_TOPIC);
    return numDeletedRows > 0;
  });
