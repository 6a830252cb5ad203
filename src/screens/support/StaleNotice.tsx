import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../i18n/format';
import { describeError } from '../../services/describeError';

interface Props {
  failure: unknown;
  fetchedAt: number | null;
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
        kind="plain"
        label={t('common.tryAgain')}
        busy={refresh.busy}
        onPress={refresh.start}
      />
    </Notice>
  ) : null;
}
