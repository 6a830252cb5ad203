import { useQuery } from '@tanstack/react-query';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { LoadFailure, StaleNotice } from '../support/StaleNotice';
import { PromotionCard } from './PromotionCard';
import { useValidPromotions } from './useValidPromotions';

export function PromotionsScreen() {
  const { t } = useTranslation();
  const { promotions } = useServices();
  const valid = useFirstScreenful(useValidPromotions(), 3);
  const copy = useObserved(promotions.copy);
  const failure = useObserved(promotions.failure);
  const { isFetching, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['promotions'],
    queryFn: promotions.refresh,
  });
  const refresh = { busy: isFetching && isFetchedAfterMount, start: refetch };

  function renderNone() {
    if (isFetching && !isFetchedAfterMount) {
      return <Loading text={t('promotions.loading')} />;
    }
    return failure ? (
      <LoadFailure title={t('promotions.failed')} {...{ failure, refresh }} />
    ) : (
      <EmptyState
        icon="tag-outline"
        title={t('promotions.empty.title')}
        text={t('promotions.empty.text')}
      />
    );
  }

  return (
    <Screen title={t('promotions.title')} refresh={refresh}>
      {valid.length === 0 && renderNone()}
      {valid.length > 0 && copy && (
        <StaleNotice {...{ failure, refresh }} fetchedAt={copy.fetchedAt} />
      )}
      {valid.map(promotion => (
        <PromotionCard key={promotion.id} promotion={promotion} />
      ))}
    </Screen>
  );
}
