import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { AnalysisRun } from '../../../contract/analysis';
import { AppText } from '../../components/AppText';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ToggleRow } from '../../components/ToggleRow';
import type { useCaseForm } from '../../hooks/useCaseForm';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { headlineOf } from '../../services/analysis/headline';
import { fittedNotes } from '../../services/support/caseForm';

type Props = ReturnType<typeof useCaseForm>['attachment'];

/** All that goes to support besides the form. */
export const AttachmentCards = memo((props: Props) => {
  const { run, age, recent, attach, setAttach } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = fittedNotes(props.notes ?? []);
  return (
    <>
      <Card>
        {run ? (
          <ToggleRow
            label={t('support.attachment.toggle')}
            hint={t('support.attachment.age', {
              age,
            })}
            value={attach}
            onChange={setAttach}
          />
        ) : (
          <AppText tone="secondary">{t('support.noAnalysis')}</AppText>
        )}
        {run && attach && (
          <BelowFold>
            <AnalysisFacts run={run} />
          </BelowFold>
        )}
        {run && !attach && (
          <AppText size="small" tone="secondary">
            {t('support.attachment.off')}
          </AppText>
        )}
        {run && !recent && <Notice text={t('support.attachment.old')} />}
        {!recent && (
          <Button
            kind="outlined"
            label={t('home.check')}
            onPress={() => navigation.navigate('Analysis')}
          />
        )}
      </Card>
      {notes.length > 0 && (
        <Card title={t('support.attachment.notes')}>
          <Column gap={6}>
            {notes.map((note, index) => (
              <AppText key={index} size="small" selectable>
                {note}
              </AppText>
            ))}
          </Column>
          <AppText size="caption" tone="secondary">
            {t('support.attachment.notesAlways')}
          </AppText>
        </Card>
      )}
    </>
  );
});

function AnalysisFacts({ run }: { run: AnalysisRun }) {
  const { t } = useTranslation();
  const { phoneModel, fixesTried } = useServices().support.attachmentFor({
    run,
    notes: [],
  });
  const { routerModel, routerFirmware } = run.facts;
  const facts = [
    ['result', headlineOf(run).title],
    [
      'checks',
      t('support.attachment.checksValue', { count: run.checks.length }),
    ],
    ['router', [routerModel, routerFirmware].filter(Boolean).join(', ')],
    ['phone', phoneModel],
    ['fixes', fixesTried.join(', ')],
  ] as const;
  return (
    <Column gap={8}>
      {facts.map(([name, value]) =>
        value ? (
          <FactRow
            key={name}
            label={t(`support.attachment.${name}`)}
            value={value}
          />
        ) : null,
      )}
      <AppText size="caption" tone="secondary">
        {t('support.attachment.privacy')}
      </AppText>
    </Column>
  );
}
