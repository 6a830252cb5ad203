import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useFailedFixes } from '../../hooks/useFailedFixes';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { headlineOf } from '../../services/analysis/headline';

/** A few sentences for the customer to read out on the hotline. */
export function ReadOutCard({ notes = [] }: { notes?: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysis } = useServices();
  const [run] = useObserved(analysis.history);
  const tried = useFailedFixes().map(fixId => t(`fixes.${fixId}.title`));
  const model = run?.facts.routerModel;
  const lines = [
    run &&
      t('support.summary.result', {
        time: formatDateTime(run.startedAt),
        title: headlineOf(run).title,
      }),
    run?.cause && run.checks.find(c => c.problemCode === run.cause)?.detail,
    model && t('support.summary.router', { model }),
    tried.length > 0 && t('support.summary.tried', { fixes: tried.join(', ') }),
    ...notes,
  ].filter(Boolean);

  return (
    <Card title={t('support.readOut')}>
      {lines.map((line, index) => (
        <AppText key={index} selectable>
          {line}
        </AppText>
      ))}
      {!run && (
        <>
          <AppText tone="secondary">{t('support.noAnalysis')}</AppText>
          <Button
            label={t('home.check')}
            onPress={() => navigation.navigate('Analysis')}
          />
        </>
      )}
    </Card>
  );
}
