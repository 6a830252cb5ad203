import type { JSONColumnType } from 'kysely';

export interface HelpTables {
  /** One row. Another release may have written it, so check it on reading. */
  help: { id: 'published'; content: JSONColumnType<object> };
}
