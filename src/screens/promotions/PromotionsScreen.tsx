import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/format';
import { describeError } from '../../services/describeError';
import { PromotionCard } from './PromotionCard';
import { useValidPromotions } from './useValidPromotions';

export function PromotionsScreen() {
  const { t } = useTranslation();
  const { promotions } = useServices();
  const valid = useValidPromotions();
  const copy = useObserved(promotions.copy);
  const failure = useObserved(promotions.failure);
  const { isFetching, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['promotions'],
    queryFn: promotions.refresh,
  });
  const retry = (
    <Button
      kind="outlined"
      label={t('common.tryAgain')}
      busy={isFetching}
      onPress={refetch}
    />
  );

  function renderNone() {
    if (isFetching && !isFetchedAfterMount) {
      return <Loading text={t('promotions.loading')} />;
    }
    return failure ? (
      <EmptyState
        icon="cloud-off-outline"
        title={t('promotions.failed')}
        text={describeError(failure)}
      >
        {retry}
      </EmptyState>
    ) : (
      <EmptyState
        icon="tag-outline"
        title={t('promotions.empty.title')}
        text={t('promotions.empty.text')}
      />
    );
  }

  return (
    <Screen
      title={t('promotions.title')}
      refresh={{ busy: isFetching && isFetchedAfterMount, start: refetch }}
    >
      {valid.length === 0 && renderNone()}
      {valid.length > 0 && copy && failure ? (
        <Notice
          tone="warning"
          title={t('promotions.savedCopy', {
            date: formatDate(copy.fetchedAt),
          })}
          text={describeError(failure)}
        >
          {retry}
        </Notice>
      ) : null}
      {valid.map(promotion => (
        <PromotionCard key={promotion.id} promotion={promotion} />
      ))}
    </Screen>
  );
}
