import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageHeading, Screen } from '../../components/Screen';
import { useAnalysisRun } from '../../hooks/useAnalysisRun';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';
import { LandlineStateCard } from '../landline/LandlineStateCard';
import { ChecksCard } from './ChecksCard';
import { Summary } from './Summary';

export function AnalysisScreen() {
  const { t } = useTranslation();
  const { run, error, start } = useAnalysisRun();
  const again = t('analysis.actions.again');

  if (error) {
    return (
      <Screen title={t('analysis.title')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('analysis.failed')}
          text={describeError(error)}
        >
          <Button label={again} onPress={start} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('analysis.title')}
      action={
        run?.finishedAt
          ? { icon: 'refresh', label: again, onPress: start }
          : undefined
      }
    >
      {run?.finishedAt ? (
        <Summary run={run} onCheckAgain={start} />
      ) : (
        <PageHeading
          title={t('analysis.running.title')}
          line={t('analysis.running.line')}
        />
      )}
      <ChecksCard run={run} />
      {run?.finishedAt && <LandlineStateCard run={run} />}
    </Screen>
  );
}
