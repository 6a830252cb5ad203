import type { JSONColumnType } from 'kysely';
import type { OutageNotice } from '../../contract/outage';

export interface OutageTables {
  outages: { id: string; notice: JSONColumnType<OutageNotice> };
}
