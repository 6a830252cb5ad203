import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { LandlineStep } from './LandlineStep';

export function LandlineScreen({ navigation }: ScreenProps<'Landline'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('landline.title')}>
      <LandlineStep onDone={navigation.goBack} onSkip={navigation.goBack} />
    </Screen>
  );
}
