import { Button } from '../../../components/Button';
import { useConfirm } from '../../../hooks/useConfirm';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { formatDay } from '../../../services/landline/day';
import { ResumeButton, SupportButton } from '../parts';
import { StageCard, type StageProps } from '../StageCard';

export function ProviderUnreachable() {
  const { t } = useTranslation();
  return (
    <StageCard
      icon="cloud-off-outline"
      tone="warning"
      title={t('landline.providerUnreachable.title')}
      text={t('landline.providerUnreachable.text')}
    >
      <ResumeButton />
    </StageCard>
  );
}

export function OnOtherRouter() {
  const { t } = useTranslation();
  const { landline } = useServices();
  const confirm = useConfirm();
  async function move() {
    const agreed = await confirm({
      title: t('landline.otherRouter.confirmTitle'),
      text: t('landline.otherRouter.confirmText'),
      confirmLabel: t('landline.otherRouter.confirm'),
    });
    if (agreed) {
      await landline.confirmMove();
    }
  }
  return (
    <StageCard
      icon="swap-horizontal"
      tone="warning"
      title={t('landline.otherRouter.title')}
      text={t('landline.otherRouter.text')}
    >
      <Button label={t('landline.otherRouter.move')} onPress={move} />
      <ResumeButton kind="outlined" label={t('landline.checkAgain')} />
    </StageCard>
  );
}

export function Porting({
  startsOn,
  overdue,
  onSkip,
}: StageProps<'porting'> & { onSkip(): void }) {
  const { t } = useTranslation();
  const date = formatDay(startsOn);
  return overdue ? (
    <StageCard
      icon="calendar-alert"
      tone="warning"
      title={t('landline.porting.overdueTitle')}
      text={t('landline.porting.overdueText', { date })}
    >
      <SupportButton />
      <ResumeButton kind="outlined" label={t('landline.checkAgain')} />
    </StageCard>
  ) : (
    <StageCard
      icon="calendar-clock"
      title={t('landline.porting.title', { date })}
      text={t('landline.porting.text')}
    >
      <Button label={t('landline.porting.action')} onPress={onSkip} />
    </StageCard>
  );
}
