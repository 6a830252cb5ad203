import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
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

const isSound = (content: HelpContent) =>
  helpContentSchema.isValidSync(content, { strict: true }) &&
  findHelpFlaws(content).length === 0;

/** Checking large help holds up every request, so each copy is checked once. */
let lastSoundText: string | undefined;

/** The newer of the shipped and the stored copy. */
export async function currentHelp({ db, log }: Pick<Context, 'db' | 'log'>) {
  const row = await db
    .selectFrom('help')
    .select(sql<string>`content::text`.as('text'))
    .executeTakeFirst();
  if (!row) {
    return shippedHelp;
  }
  const stored: HelpContent = JSON.parse(row.text);
  if (row.text !== lastSoundText && !isSound(stored)) {
    log.warn('the stored help does not fit this release; publish it again');
    return shippedHelp;
  }
  lastSoundText = row.text;
  return isNewer(stored, shippedHelp) ? stored : shippedHelp;
}

/** `content` must have been checked. */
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
  lastSoundText = row.content;
  await db
    .insertInto('help')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}
