import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { SignInSteps } from './SignInSteps';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.title')}>
      <SignInSteps onDone={navigation.goBack} />
    </Screen>
  );
}
