import type { JSONColumnType } from 'kysely';
import type { Promotion } from '../../contract/promotions';

export interface PromotionTables {
  promotions: { id: string; promotion: JSONColumnType<Promotion> };
}
