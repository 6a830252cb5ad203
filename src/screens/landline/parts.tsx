import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useSecondsUntil } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { formatCountdown } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';

type ButtonLook = Partial<
  Pick<ComponentProps<typeof Button>, 'kind' | 'label'>
>;

/** Keeps O apart from 0, and I from 1. */
export const MONOSPACE = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

export function ResumeButton({ kind, label }: ButtonLook) {
  const { t } = useTranslation();
  const { landline } = useServices();
  return (
    <Button
      kind={kind}
      label={label ?? t('common.tryAgain')}
      onPress={landline.resume}
    />
  );
}

export function SupportButton({ kind, label }: ButtonLook) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { landline } = useServices();
  return (
    <Button
      kind={kind}
      label={label ?? t('landline.support')}
      onPress={() =>
        navigation.navigate('ContactSupport', {
          topic: t('landline.supportTopic'),
          notes: landline.supportNotes().split('\n'),
        })
      }
    />
  );
}

export function AnalysisButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="stethoscope"
      label={t('landline.checkConnection')}
      onPress={() => navigation.navigate('Analysis')}
    />
  );
}

export function EmergencyNotice({ line }: { line: 'working' | 'down' }) {
  const { t } = useTranslation();
  return (
    <Notice
      quiet
      tone="warning"
      title={t('landline.emergency.title')}
      text={t(`landline.emergency.${line}`)}
    />
  );
}

/** Give it the deadline as its key too, so that a new one refills the bar. */
export function Countdown({ deadline }: { deadline: number }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(deadline);
  const [total] = useState(Math.max(1, seconds));
  const label = t('landline.timeLeft', { time: formatCountdown(seconds) });
  return (
    <Column gap={6}>
      <ProgressBar label={label} fraction={seconds / total} />
      <AppText aria-hidden size="small" tone="secondary" centered>
        {label}
      </AppText>
    </Column>
  );
}
