import { useNavigation } from '@react-navigation/native';
import type { AnalysisRun } from '../../../contract/analysis';
import { TextLink } from '../../components/TextLink';
import { useLandlineReading } from '../../hooks/useLandlineReading';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { ReadingCard } from './ReadingCard';

/** The landline beneath the six checks, once it has been activated. */
export function LandlineStateCard({ run }: { run: AnalysisRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useObserved(useServices().landline.view);
  const query = useLandlineReading();
  const state = query.reading?.state;
  const activated = state
    ? state !== 'none' && state !== 'unfinished'
    : status === 'active' || status === 'unchecked';
  return activated ? (
    <ReadingCard query={query} run={run}>
      <TextLink
        label={t('landline.state.help')}
        onPress={() =>
          navigation.navigate('GuidedHelp', { topicId: 'no_dial_tone' })
        }
      />
    </ReadingCard>
  ) : null;
}
