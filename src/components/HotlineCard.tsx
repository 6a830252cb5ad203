import { memo } from 'react';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../i18n/useTranslation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconRow } from './IconRow';
import { Fill } from './Layout';
import { showToast } from './Toasts';

export const HotlineCard = memo(() => {
  const { t } = useTranslation();
  const { provider, device } = useServices();
  const { number, hours } = provider.hotline;
  const dial = () =>
    device.system
      .dial(number)
      .catch(() => showToast(t('support.cannotDial', { number }), 'fault'));
  return (
    <Card>
      <IconRow name="headset">
        <Fill>
          <AppText size="title">{t('support.hotline')}</AppText>
          <AppText size="small" tone="secondary">
            {hours}
          </AppText>
        </Fill>
      </IconRow>
      <Button
        kind="outlined"
        icon="phone"
        label={t('support.call', { number })}
        onPress={dial}
      />
    </Card>
  );
});
