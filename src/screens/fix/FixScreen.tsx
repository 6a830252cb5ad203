import type { FixId } from '../../../contract/problems';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFix } from '../../hooks/useFix';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { FixFailure } from './FixFailure';
import { FixOutcome } from './FixOutcome';
import { FixSteps } from './FixSteps';

const ICONS: Record<FixId, IconName> = {
  reconnect: 'web-sync',
  restart_wifi: 'wifi-sync',
  restart_router: 'restart',
};

export function FixScreen({ route, navigation }: ScreenProps<'Fix'>) {
  const { t } = useTranslation();
  const { fixId } = route.params;
  return (
    <Screen title={t('fixes.title')}>
      {/* The next fix reuses this screen, and must start at its own question. */}
      <FixFlow
        key={fixId}
        fixId={fixId}
        onLeave={navigation.goBack}
        onCheckAgain={() => navigation.popTo('Analysis')}
      />
    </Screen>
  );
}

function FixFlow(props: {
  fixId: FixId;
  onLeave(): void;
  onCheckAgain(): void;
}) {
  const { t } = useTranslation();
  const { fixId, onLeave } = props;
  const { start, progress, result, error } = useFix(fixId);

  if (progress) {
    return <FixSteps fixId={fixId} progress={progress} />;
  }
  if (error) {
    return <FixFailure error={error} onRetry={start} />;
  }
  if (result) {
    return <FixOutcome result={result} {...props} />;
  }
  return (
    <Card>
      <IconCircle name={ICONS[fixId]} size={56} />
      <AppText size="heading">{t(`fixes.${fixId}.title`)}</AppText>
      <AppText>{t(`fixes.${fixId}.text`)}</AppText>
      <Notice tone="warning" text={t(`fixes.${fixId}.warning`)} />
      <Button label={t(`fixes.${fixId}.confirm`)} onPress={start} />
      <Button kind="plain" label={t('fixes.notNow')} onPress={onLeave} />
    </Card>
  );
}
