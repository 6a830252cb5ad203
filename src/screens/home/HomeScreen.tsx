import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PageHeading, Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { PasskeyOffer } from '../account/PasskeyOffer';
import { LandlineResumeCard } from '../landline/LandlineResumeCard';
import { PromotionBanner } from '../promotions/PromotionBanner';
import { StatusCard } from './StatusCard';
import { Tiles } from './Tiles';
import { WifiChangeRow } from './WifiChangeRow';

function partOfDay(now: number) {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { provider, storage } = useServices();
  const now = useNow(30_000);
  const damaged = useObserved(storage.damagedKeys).length > 0;
  return (
    <Screen title={provider.name}>
      <PageHeading
        title={t(`home.greeting.${partOfDay(now)}`)}
        line={t('home.line')}
      />
      {damaged && (
        <Notice tone="warning" text={t('common.damagedData')}>
          <Button
            kind="plain"
            label={t('common.understood')}
            onPress={storage.dismissDamageNotice}
          />
        </Notice>
      )}
      <WifiChangeRow />
      <StatusCard />
      <LandlineResumeCard />
      <PasskeyOffer />
      <PromotionBanner />
      <Tiles />
    </Screen>
  );
}
