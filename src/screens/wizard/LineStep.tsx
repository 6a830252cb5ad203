import type { AnalysisRun } from '../../../contract/analysis';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PageHeading } from '../../components/Screen';
import { useAnalysisRun } from '../../hooks/useAnalysisRun';
import { useTranslation } from '../../i18n/useTranslation';
import { headlineOf } from '../../services/analysis/headline';
import { describeError } from '../../services/describeError';
import { ChecksCard } from '../analysis/ChecksCard';
import { Summary } from '../analysis/Summary';

export function LineStep(props: { onDone(run: AnalysisRun | null): void }) {
  const { t } = useTranslation();
  const { run, error, start } = useAnalysisRun();
  const finished = run?.finishedAt ? run : null;
  const ok = finished?.overall === 'ok';
  const goOn = () => props.onDone(finished);
  return (
    <>
      <PageHeading
        title={t('wizard.line.title')}
        line={t('wizard.line.line')}
      />
      {!!error && <Notice tone="fault" text={describeError(error)} />}
      {ok && (
        <Column>
          <Notice tone="good" text={headlineOf(finished).title} />
          <Button label={t('common.continue')} onPress={goOn} />
        </Column>
      )}
      {finished && !ok && <Summary run={finished} onCheckAgain={start} />}
      {(finished || !!error) && (
        <Column gap={8}>
          <Button
            kind="outlined"
            icon="refresh"
            label={t('analysis.actions.again')}
            onPress={start}
          />
          {!ok && (
            <Button
              kind="plain"
              label={t('wizard.line.anyway')}
              onPress={goOn}
            />
          )}
        </Column>
      )}
      {!error && <ChecksCard run={run} />}
    </>
  );
}
