import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { IconRow } from '../../components/IconRow';
import { Fill } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { THEME_CHOICES } from '../../services/preferences';

export function ThemeRow() {
  const { t } = useTranslation();
  const { theme } = useServices();
  const chooseTheme = useAction(theme.set);
  return (
    <Card compact>
      <IconRow name="theme-light-dark">
        <Fill>
          <AppText strong>{t('more.theme.title')}</AppText>
        </Fill>
      </IconRow>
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
  );
}
