import { t } from '../../i18n';
import type { SavedRouter } from '../router/access';
import { formatDay } from './day';
import type { LandlineRecord } from './record';
import type { LandlineView, Stage } from './types';

function obstacleAt(stage: Stage) {
  switch (stage.name) {
    case 'not_registered':
      return t(`landline.notes.obstacle.${stage.cause}`);
    case 'router_unsuitable':
      return t(`landline.notes.byHand.${stage.reason}`);
    case 'porting':
      return stage.overdue && t('landline.notes.obstacle.overdue');
    case 'error':
      return t('landline.notes.obstacle.error');
    default:
      return null;
  }
}

/** The customer reads these out on the hotline. */
export function supportNotes(
  { stage, facts, numbers }: LandlineView,
  { line, refusal, byHand, rewritten, wasPorting }: LandlineRecord,
  router: SavedRouter | null,
) {
  const code = line ? 'accepted' : (refusal?.reason ?? 'none');
  const sentences = [
    t(`landline.notes.code.${code}`),
    ...numbers.map(({ number, state }) =>
      t(`landline.notes.number.${state}`, { number }),
    ),
    wasPorting &&
      line?.startsOn &&
      t('landline.notes.startsOn', { date: formatDay(line.startsOn) }),
    obstacleAt(stage),
    byHand && t(`landline.notes.byHand.${byHand}`),
    rewritten && t('landline.notes.rewritten'),
    facts.testCall === 'done' && t('landline.notes.tested'),
    line && t('landline.notes.activatedFor', { serial: line.serial }),
    router?.firmware && t('landline.notes.router', { ...router }),
  ];
  return [...new Set(sentences.filter(Boolean))].join('\n');
}
