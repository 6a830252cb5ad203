import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button } from '../../../components/Button';
import { RouterLoginForm } from '../../../components/RouterLoginForm';
import { RouterNotFound } from '../../../components/RouterNotFound';
import { Card } from '../../../components/Card';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { ByHandButton } from '../ByHandButton';
import { AnalysisButton, ResumeButton, SupportButton } from '../parts';
import { StageCard, type StageProps } from '../StageCard';

interface Label {
  labelSerial?: string;
}

export function AccountNeeded({
  name,
}: StageProps<'sign_in_needed' | 'link_needed'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StageCard
      icon="account-outline"
      title={t(`landline.${name}.title`)}
      text={t(`landline.${name}.text`)}
    >
      <Button
        label={t(`landline.${name}.action`)}
        onPress={() => navigation.navigate('SignIn')}
      />
    </StageCard>
  );
}

export function RouterUnreachable({
  byHand,
  labelSerial,
}: StageProps<'router_unreachable'> & Label) {
  const { landline, device } = useServices();
  // The customer leaves the app to join the WiFi.
  useFocusEffect(
    useCallback(
      () => device.system.onForeground(landline.resume),
      [device, landline],
    ),
  );
  return (
    <Card>
      <RouterNotFound onRetry={landline.resume} />
      {byHand && (
        <ByHandButton kind="plain" serialNeeded labelSerial={labelSerial} />
      )}
    </Card>
  );
}

export function RouterPassword({ client }: StageProps<'router_password'>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { landline } = useServices();
  return (
    <StageCard icon="lock-outline" title={t('router.login.title')}>
      <RouterLoginForm client={client} onLoggedIn={landline.resume} />
      <Button
        kind="plain"
        label={t('landline.findPassword')}
        onPress={() =>
          navigation.navigate('Instruction', {
            instructionId: 'find_router_password',
          })
        }
      />
      <ByHandButton kind="plain" />
    </StageCard>
  );
}

export function RouterUnsuitable({
  reason,
  serialNeeded,
  labelSerial,
}: StageProps<'router_unsuitable'> & Label) {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="router-wireless-settings"
      tone="warning"
      title={t(`landline.unsuitable.${reason}.title`)}
      text={t(`landline.unsuitable.${reason}.text`)}
    >
      <ByHandButton serialNeeded={serialNeeded} labelSerial={labelSerial} />
      <SupportButton kind="plain" />
    </StageCard>
  );
}

export function NoFreeSlot({ missing }: StageProps<'no_free_slot'>) {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="playlist-remove"
      tone="warning"
      title={t('landline.noFreeSlot.title')}
      text={t('landline.noFreeSlot.text', { count: missing })}
    >
      <ResumeButton label={t('landline.checkAgain')} />
      <ByHandButton kind="plain" />
    </StageCard>
  );
}

export function LineDown() {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="lan-disconnect"
      tone="fault"
      title={t('landline.lineDown.title')}
      text={t('landline.lineDown.text')}
    >
      <AnalysisButton />
      <ResumeButton kind="outlined" />
    </StageCard>
  );
}
