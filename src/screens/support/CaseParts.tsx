import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { HotlineCard } from '../../components/HotlineCard';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { CaseView } from '../../services/support/view';
import { usePalette } from '../../theme';
import { CaseStatusPill } from './CaseCard';
import { RefusalActions } from './RefusalActions';

interface Props {
  shown: CaseView;
}

/** Stays in view above the thread. */
export function CaseBar({ shown }: Props) {
  const { t } = useTranslation();
  const { bar, border } = usePalette();
  const { support } = useServices();
  const confirm = useConfirm();
  const close = useAction(() => support.closeCase(shown.id));
  const askToClose = async () =>
    (await confirm({
      title: t('support.case.closeTitle'),
      text: t('support.case.closeText'),
      confirmLabel: t('support.case.closeConfirm'),
    })) && close.mutate();
  return (
    <Row style={[styles.bar, { backgroundColor: bar, borderColor: border }]}>
      <View role="status">
        <CaseStatusPill status={shown.status} />
      </View>
      {shown.caseNumber !== null && shown.status !== 'closed' && (
        <Button
          kind="plain"
          label={t('support.case.close')}
          busy={close.isPending}
          onPress={askToClose}
        />
      )}
    </Row>
  );
}

/** The case as it was written. It cannot be changed. */
export function CaseDetails({ shown }: Props) {
  const { t } = useTranslation();
  const notes = shown.attachment?.answers.length ?? 0;
  const facts = [
    [t('support.case.number'), shown.caseNumber],
    [t('support.list.opened'), formatDateTime(shown.createdAt)],
    [t('support.case.callback'), shown.callbackPhone],
    [
      t('support.case.attached'),
      [
        shown.analysisId && t('support.attachment.sent'),
        notes > 0 && t('support.attachment.sentNotes', { count: notes }),
      ]
        .filter(Boolean)
        .join(', '),
    ],
  ] as const;
  return (
    <Card compact title={shown.topic}>
      <AppText selectable>{shown.description}</AppText>
      {facts.map(([label, value]) =>
        value ? <FactRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

/** For a case that the server does not have. */
export function UndeliveredCase({ shown: { id, refusal } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {refusal === null ? (
        <Notice tone="warning" text={t('support.case.unsentText')} />
      ) : (
        <Notice
          tone="fault"
          title={t('support.case.refusedTitle')}
          text={refusal}
        >
          <RefusalActions id={id} kind="case" onRemoved={navigation.goBack} />
        </Notice>
      )}
      <HotlineCard />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 45,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
