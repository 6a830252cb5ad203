import type { Migration } from 'kysely';
import * as attempts from './001-attempts';
import * as outages from './002-outages';
import * as help from './003-help';
import * as feedback from './004-feedback';
import * as contracts from './005-contracts';
import * as accounts from './006-accounts';
import * as activations from './007-activations';
import * as promotions from './008-promotions';
import * as cases from './009-cases';
import * as passkeys from './010-passkeys';

/** Applied in order of name. Add new steps; never change a released one. */
export const migrations: Record<string, Migration> = {
  '001-attempts': attempts,
  '002-outages': outages,
  '003-help': help,
  '004-feedback': feedback,
  '005-contracts': contracts,
  '006-accounts': accounts,
  '007-activations': activations,
  '008-promotions': promotions,
  '009-cases': cases,
  '010-passkeys': passkeys,
};
