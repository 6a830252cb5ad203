import type { Kysely } from 'kysely';
import type { AttemptTables } from '../attempts/tables';
import type { FeedbackTables } from '../feedback/tables';
import type { HelpTables } from '../help/tables';
import type { OutageTables } from '../outages/tables';

type Tables = AttemptTables & FeedbackTables & HelpTables & OutageTables;

/**
 * The database or a transaction on it. Inside a transaction use only the
 * transaction: the embedded database has a single connection.
 */
export type Db = Kysely<Tables>;
