import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { AnalysisRun } from '../../../contract/analysis';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { OVERALL_LOOK } from '../../components/overallLook';
import { StatusPill } from '../../components/StatusPill';
import { useNow } from '../../hooks/useNow';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatAge } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { headlineOf } from '../../services/analysis/headline';

/** People open the app when something has just broken: an old OK loses its green. */
const FRESH_MS = 5 * 60_000;

export function StatusCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [run] = useObserved(useServices().analysis.history);
  return (
    <Card title={t('home.status')}>
      <Column gap={8} style={styles.status}>
        {run ? (
          <LastResult run={run} />
        ) : (
          <>
            <IconCircle name="router-wireless" size={84} />
            <AppText strong centered>
              {t('home.neverChecked')}
            </AppText>
            <AppText size="small" tone="secondary" centered>
              {t('home.neverCheckedLine')}
            </AppText>
          </>
        )}
      </Column>
      <Button
        large
        icon="stethoscope"
        label={t('home.check')}
        onPress={() => navigation.navigate('Analysis')}
      />
    </Card>
  );
}

function LastResult({ run }: { run: AnalysisRun }) {
  const { t } = useTranslation();
  const now = useNow(30_000);
  const staleOk =
    run.overall === 'ok' &&
    Math.abs(now - Date.parse(run.startedAt)) > FRESH_MS;
  const { icon, tone } = staleOk
    ? ({ icon: 'history', tone: 'neutral' } as const)
    : OVERALL_LOOK[run.overall];
  return (
    <>
      <IconCircle name={icon} tone={tone} size={84} />
      <Column>
        <StatusPill label={t(`analysis.overall.${run.overall}`)} tone={tone} />
      </Column>
      <AppText strong centered>
        {staleOk ? t('home.wasWorking') : headlineOf(run).title}
      </AppText>
      <AppText size="small" tone="secondary" centered>
        {t('home.checked', { age: formatAge(run.startedAt, now) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingVertical: 4 },
});
