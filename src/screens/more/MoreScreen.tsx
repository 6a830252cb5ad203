import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { THEME_CHOICES } from '../../services/preferences';
import { AccountRows } from '../account/AccountRows';

export function MoreScreen() {
  const { t } = useTranslation();
  const { theme } = useServices();
  const chooseTheme = useAction(theme.set);
  return (
    <Screen title={t('more.title')}>
      <AccountRows />
      <Card title={t('more.theme.title')}>
        <Choices
          label={t('more.theme.title')}
          options={THEME_CHOICES.map(value => ({
            value,
            label: t(`more.theme.${value}`),
          }))}
          value={useObserved(theme)}
          onChange={chooseTheme.mutate}
        />
      </Card>
    </Screen>
  );
}
