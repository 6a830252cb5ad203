import { isDeepStrictEqual } from 'node:util';
import {
  type HelpContent,
  helpContentSchema,
} from '../../contract/help/schema';
import { shippedHelp } from '../../contract/help/shipped';
import { findHelpFlaws } from '../../contract/help/verify';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { takeTurns } from '../database/takeTurns';
import { Refused } from '../http/refusals';

export const HELP_TOPIC = 'help';

const isNewer = (content: HelpContent, other: HelpContent) =>
  Date.parse(content.updatedAt) > Date.parse(other.updatedAt);

const isSound = (content: unknown): content is HelpContent =>
  helpContentSchema.isValidSync(content, { strict: true }) &&
  findHelpFlaws(content as HelpContent).length === 0;

/** The newer of the shipped and the stored copy. */
export async function currentHelp({ db, log }: Pick<Context, 'db' | 'log'>) {
  const row = await db.selectFrom('help').select('content').executeTakeFirst();
  if (!row) {
    return shippedHelp;
  }
  if (!isSound(row.content)) {
    log.warn('the stored help does not fit this release; publish it again');
    return shippedHelp;
  }
  return isNewer(row.content, shippedHelp) ? row.content : shippedHelp;
}

export function saveHelp({ db, events, log }: Context, content: HelpContent) {
  return takeTurns(db, HELP_TOPIC, async transaction => {
    const current = await currentHelp({ db: transaction, log });
    if (isNewer(content, current)) {
      await replaceHelp(transaction, content);
      await events.publish(transaction, HELP_TOPIC);
    } else if (!isDeepStrictEqual(content, current)) {
      throw new Refused(409, {
        code: 'not_newer',
        message:
          'Phones take only newer help. Use a later date than the published one.',
        field: 'updatedAt',
      });
    }
  });
}

async function replaceHelp(db: Db, content: HelpContent) {
  const row = { id: 'published', content: JSON.stringify(content) } as const;
  await db
    .insertInto('help')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}
