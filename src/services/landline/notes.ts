import type { SavedRouter } from '../router/access';
import type { LandlineRecord } from './record';
import type { LandlineView, Stage } from './types';

function detailOf(stage: Stage) {
  if ('cause' in stage) {
    return stage.cause;
  }
  return 'reason' in stage ? stage.reason : null;
}

/** For the provider's staff, so not translated. */
export function supportNotes(
  { stage, status, facts, numbers }: LandlineView,
  { line, refusal, byHand, rewritten }: LandlineRecord,
  router: SavedRouter | null,
) {
  const listed = (...parts: (string | null | undefined)[]) =>
    parts.filter(Boolean).join(', ');
  const rows = {
    Landline: status,
    Step: stage.name !== 'working' && listed(stage.name, detailOf(stage)),
    'Code accepted': listed(facts.codeAccepted, refusal?.reason),
    'Settings in router': facts.settingsHeld,
    Registered: facts.registered,
    'Test call': facts.testCall,
    Numbers: listed(...numbers.map(one => `${one.number} ${one.state}`)),
    'Start date': line?.startsOn,
    'By hand': byHand,
    'Settings rewritten': rewritten && 'once',
    'Activated for': line?.serial,
    Router: listed(router?.model, router?.firmware, router?.serial),
  };
  return Object.entries(rows)
    .flatMap(([label, value]) =>
      value ? [`${label}: ${value.replace(/_/g, ' ')}`] : [],
    )
    .join('\n');
}
