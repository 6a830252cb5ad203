import { Button } from '../../components/Button';
import { Fill, Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';

interface Props {
  id: string;
  kind: 'case' | 'message';
  onRemoved?(): void;
}

export function RefusalActions({ id, kind, onRemoved }: Props) {
  const { t } = useTranslation();
  const { support } = useServices();
  const confirm = useConfirm();
  const retry = useAction(() => support.retry(id));
  const remove = useAction(async () => {
    const confirmed = await confirm({
      title: t(`support.${kind}.removeTitle`),
      text: t(`support.${kind}.removeText`),
      confirmLabel: t('support.message.removeConfirm'),
      destructive: true,
    });
    if (confirmed) {
      await support.remove(id);
      onRemoved?.();
    }
  });
  return (
    <Row gap={8}>
      <Fill>
        <Button
          kind="outlined"
          label={t('common.tryAgain')}
          onPress={retry.mutate}
        />
      </Fill>
      <Fill>
        <Button
          kind="danger"
          label={t('support.case.remove')}
          onPress={remove.mutate}
        />
      </Fill>
    </Row>
  );
}
