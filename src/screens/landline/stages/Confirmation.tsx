import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Drawing } from '../../../components/drawings/Drawing';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { ByHandButton } from '../ByHandButton';
import { BigNumbers } from '../Numbers';
import { Countdown, ResumeButton } from '../parts';
import { StageCard, type StageProps } from '../StageCard';

export function PressButton({
  deadline,
  byButton,
  dialCode,
}: StageProps<'press_button'>) {
  const { t } = useTranslation();
  const { landline } = useServices();
  const way = byButton || !dialCode ? 'button' : 'dial';
  return (
    <StageCard
      icon="gesture-tap-button"
      title={t(`landline.confirm.${way}.title`)}
      text={t(`landline.confirm.${way}.text`)}
    >
      {way === 'button' && <Drawing name="router_button" />}
      <Countdown key={deadline} deadline={deadline} />
      {dialCode && (
        <>
          <AppText size="small" tone="secondary">
            {t(`landline.confirm.${way}.dial`)}
          </AppText>
          <BigNumbers numbers={[dialCode]} />
        </>
      )}
      <Button
        kind="outlined"
        label={t('common.cancel')}
        onPress={landline.cancelConfirmation}
      />
    </StageCard>
  );
}

export function NotConfirmed({ reason }: StageProps<'not_confirmed'>) {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="timer-sand"
      tone="warning"
      title={t(`landline.notConfirmed.${reason}.title`)}
      text={t(`landline.notConfirmed.${reason}.text`)}
    >
      <ResumeButton />
      <ByHandButton kind="plain" />
    </StageCard>
  );
}
