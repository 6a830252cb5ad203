import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AttemptTables } from '../attempts/tables';
import type { CaseTables } from '../cases/tables';
import type { ContractTables } from '../contracts/tables';
import type { FeedbackTables } from '../feedback/tables';
import type { HelpTables } from '../help/tables';
import type { LandlineTables } from '../landline/tables';
import type { OutageTables } from '../outages/tables';
import type { PasskeyTables } from '../passkeys/tables';
import type { PromotionTables } from '../promotions/tables';
import type { SignInTables } from '../signIn/tables';

type Tables = AccountTables &
  AttemptTables &
  CaseTables &
  ContractTables &
  FeedbackTables &
  HelpTables &
  LandlineTables &
  OutageTables &
  PasskeyTables &
  PromotionTables &
  SignInTables;

/**
 * The database or a transaction on it. Inside a transaction use only the
 * transaction: the embedded database has a single connection.
 */
export type Db = Kysely<Tables>;
