import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';

export type ClearChoice = 'clear' | 'switch_off_first';

interface Props {
  onAnswer(choice?: ClearChoice): void;
}

export function ClearDataQuestion({ onAnswer }: Props) {
  const { t } = useTranslation();
  const { account, shares, support, wifiSettings } = useServices();
  const signedIn = useObserved(account.current) !== null;
  const count = useObserved(support.unsentCount);
  const share = useObserved(shares.active);
  const change = useObserved(wifiSettings.change);
  return (
    <>
      <AppText>{t('more.clear.text')}</AppText>
      {signedIn && (
        <AppText size="small" tone="secondary">
          {t('more.clear.stays')}
        </AppText>
      )}
      {count > 0 && (
        <Notice tone="warning" text={t('more.clear.unsent', { count })} />
      )}
      {change?.status === 'sent' && (
        <Notice tone="warning" text={t('more.clear.wifiChange')} />
      )}
      {share && (
        <>
          <Notice
            tone="warning"
            text={t('more.clear.guestStaysOn', { ssid: share.ssid })}
          />
          <Button
            kind="danger"
            label={t('more.clear.switchOffFirst')}
            onPress={() => onAnswer('switch_off_first')}
          />
        </>
      )}
      <Button
        kind="danger"
        label={t(share ? 'more.clear.leaveOn' : 'more.clear.confirm')}
        onPress={() => onAnswer('clear')}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onAnswer} />
    </>
  );
}
