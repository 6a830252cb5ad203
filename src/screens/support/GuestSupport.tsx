import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HotlineCard } from '../../components/HotlineCard';
import { Notice } from '../../components/Notice';
import { PageHeading, Screen } from '../../components/Screen';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { ReadOutCard } from './ReadOutCard';

/** For whoever cannot open a case: a guest, or an account not yet linked. */
export function GuestSupport({ notes }: { notes?: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, support } = useServices();
  const step = useObserved(account.current) ? 'link' : 'signIn';
  const unsent = useObserved(support.unsentCount);
  return (
    <Screen title={t('support.title')}>
      <PageHeading title={t('support.heading')} line={t('support.line')} />
      <Card title={t('support.guest.title')}>
        <AppText tone="secondary">{t(`support.guest.${step}Text`)}</AppText>
        {unsent > 0 && (
          <Notice tone="warning" text={t('support.guest.unsent')} />
        )}
        <Button
          label={t(`support.guest.${step}`)}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
      <HotlineCard />
      <ReadOutCard notes={notes} />
    </Screen>
  );
}
