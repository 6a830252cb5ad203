import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';

interface Props {
  failure: unknown;
  fetchedAt: number | string | null;
  refresh: { busy: boolean; start(): void };
}

export function StaleNotice({ failure, fetchedAt, refresh }: Props) {
  const { t } = useTranslation();
  return failure ? (
    <Notice
      tone="warning"
      title={
        fetchedAt === null
          ? t('support.stale.undated')
          : t('support.stale.title', { time: formatDateTime(fetchedAt) })
      }
      text={describeError(failure)}
    >
      <Button
        kind="outlined"
        label={t('common.tryAgain')}
        busy={refresh.busy}
        onPress={refresh.start}
      />
    </Notice>
  ) : null;
}

/** For when there is no saved copy to show. */
export function LoadFailure(
  props: Omit<Props, 'fetchedAt'> & { title: string },
) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={props.title}
      text={describeError(props.failure)}
    >
      <Button
        label={t('common.tryAgain')}
        busy={props.refresh.busy}
        onPress={props.refresh.start}
      />
    </EmptyState>
  );
}
