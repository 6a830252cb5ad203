import { useTranslation } from 'react-i18next';
import { HotlineCard } from '../../components/HotlineCard';
import { PageHeading, Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ReadOutCard } from './ReadOutCard';

export function ContactSupportScreen({ route }: ScreenProps<'ContactSupport'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.title')}>
      <PageHeading title={t('support.heading')} line={t('support.line')} />
      <HotlineCard />
      <ReadOutCard notes={route.params?.notes} />
    </Screen>
  );
}
