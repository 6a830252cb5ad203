import { CommonActions, useNavigation } from '@react-navigation/native';
import { MenuRow } from '../../components/MenuRow';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';

/** The phone may be off its WiFi, and the way back is in the Router tab. */
export function WifiChangeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useObserved(useServices().wifiSettings.change);
  return (
    change?.status === 'sent' && (
      <MenuRow
        icon="wifi-alert"
        tone="warning"
        title={t('router.change.reminder.title')}
        subtitle={t('router.change.reminder.text')}
        onPress={() =>
          navigation.dispatch(
            CommonActions.navigate('RouterTab', {
              screen: 'Router',
              pop: true,
            }),
          )
        }
      />
    )
  );
}
