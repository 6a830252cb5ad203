import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Column, Fill, Row } from '../../components/Layout';
import { StatusPill } from '../../components/StatusPill';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { CaseView } from '../../services/support/view';
import type { Tone } from '../../theme';

const TONES: Record<CaseView['status'], Tone> = {
  open: 'primary',
  in_progress: 'good',
  waiting_customer: 'warning',
  closed: 'neutral',
  unsent: 'warning',
  refused: 'fault',
};

export function CaseStatusPill({ status }: Pick<CaseView, 'status'>) {
  const { t } = useTranslation();
  return (
    <StatusPill label={t(`support.status.${status}`)} tone={TONES[status]} />
  );
}

interface Props extends CaseView {
  /** Messages that wait, or were refused. */
  unsent: number;
}

export const CaseCard = memo(({ unsent, ...shown }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caseNumber: number, createdAt, updatedAt } = shown;
  return (
    <Card
      compact
      onPress={() => navigation.navigate('Case', { caseId: shown.id })}
    >
      <Row>
        <Fill>
          <AppText size="small" strong tone="primary">
            {number
              ? t('support.case.numbered', { number })
              : t('support.form.title')}
          </AppText>
        </Fill>
        <CaseStatusPill status={shown.status} />
      </Row>
      <AppText strong>{shown.topic}</AppText>
      <AppText size="small" tone="secondary" numberOfLines={2}>
        {shown.description}
      </AppText>
      <Column gap={2}>
        <FactRow
          label={t('support.list.opened')}
          value={formatDateTime(createdAt)}
        />
        {updatedAt !== createdAt && (
          <FactRow
            label={t('support.list.updated')}
            value={formatDateTime(updatedAt)}
          />
        )}
      </Column>
      {unsent > 0 && (
        <AppText size="small" strong tone="warning">
          {t('support.list.unsent', { count: unsent })}
        </AppText>
      )}
    </Card>
  );
});
