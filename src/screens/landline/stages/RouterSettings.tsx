import { Button } from '../../../components/Button';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { StageCard, type StageProps } from '../StageCard';

export function OtherSettings({ numbers }: StageProps<'other_settings'>) {
  const { t } = useTranslation();
  const { landline } = useServices();
  return (
    <StageCard
      icon="phone-alert-outline"
      tone="warning"
      title={t('landline.otherSettings.title')}
      text={t('landline.otherSettings.text', { numbers: numbers.join(', ') })}
    >
      <Button
        label={t('landline.otherSettings.action')}
        onPress={landline.replaceSettings}
      />
    </StageCard>
  );
}

export function SettingsLost() {
  const { t } = useTranslation();
  const { landline } = useServices();
  return (
    <StageCard
      icon="backup-restore"
      tone="warning"
      title={t('landline.settingsLost.title')}
      text={t('landline.settingsLost.text')}
    >
      <Button
        label={t('landline.settingsLost.confirm')}
        onPress={landline.restore}
      />
    </StageCard>
  );
}
