import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';

/** For a link to something that the provider has since removed. */
export function MissingHelp() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('help.title')}>
      <EmptyState
        icon="lifebuoy"
        title={t('help.missing.title')}
        text={t('help.missing.text')}
      >
        <Button
          label={t('help.contactSupport')}
          onPress={() => navigation.navigate('ContactSupport')}
        />
      </EmptyState>
    </Screen>
  );
}
