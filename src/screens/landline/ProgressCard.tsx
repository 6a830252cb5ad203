import { Card } from '../../components/Card';
import { ProgressRow, type ProgressState } from '../../components/ProgressRow';
import { useTranslation } from '../../i18n/useTranslation';
import type { FactState, LandlineView } from '../../services/landline/types';
import { NumberStates } from './Numbers';

const FACTS = [
  'codeAccepted',
  'settingsHeld',
  'registered',
  'testCall',
] as const;

const STATES: Record<FactState, ProgressState> = {
  open: 'waiting',
  running: 'running',
  done: 'passed',
  failed: 'failed',
  unreadable: 'skipped',
};

export function ProgressCard({ view }: { view: LandlineView }) {
  const { t } = useTranslation();
  const { facts, numbers } = view;
  const unreadable = t(
    facts.testCall === 'done'
      ? 'landline.facts.byTestCall'
      : 'landline.facts.unreadable',
  );
  const rowOf = (fact: (typeof FACTS)[number]) =>
    // A spinner would say that the app is at work, while it waits for a call.
    fact === 'testCall' && facts.testCall === 'running'
      ? { state: STATES.open, detail: t('landline.facts.yourTurn') }
      : {
          state: STATES[facts[fact]],
          detail: facts[fact] === 'unreadable' ? unreadable : undefined,
        };
  const showNumbers = numbers.length > 1 && facts.settingsHeld === 'done';
  return (
    <Card title={t('landline.progress')}>
      {FACTS.map(fact => (
        <ProgressRow
          key={fact}
          {...rowOf(fact)}
          title={t(
            `landline.facts.${fact}.${facts[fact] === 'done' ? 'done' : 'task'}`,
          )}
        >
          {fact === 'registered' && showNumbers && (
            <NumberStates numbers={numbers} />
          )}
        </ProgressRow>
      ))}
    </Card>
  );
}
