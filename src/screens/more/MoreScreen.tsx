import { useNavigation } from '@react-navigation/native';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { AccountRows } from '../account/AccountRows';
import { PasskeyOffer } from '../account/PasskeyOffer';
import { ClearDataRow } from './ClearDataRow';
import { SavedRouterRow } from './SavedRouterRow';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('more.title')}>
      <PasskeyOffer />
      <Column>
        <AccountRows />
        <SavedRouterRow />
        <MenuRow
          icon="tag-outline"
          title={t('promotions.title')}
          subtitle={t('more.promotions')}
          onPress={() => navigation.navigate('Promotions')}
        />
        <ThemeRow />
        <ClearDataRow />
        <SignOutRow />
      </Column>
    </Screen>
  );
}
