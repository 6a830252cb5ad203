import { useCallback } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useDialog } from '../components/DialogHost';
import { useTranslation } from '../i18n/useTranslation';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  destructive?: boolean;
}

export function useConfirm() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return useCallback(
    async ({ title, text, confirmLabel, destructive }: Question) =>
      (await showDialog<true>(title, close => (
        <>
          <AppText>{text}</AppText>
          <Button
            kind={destructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
          <Button kind="plain" label={t('common.cancel')} onPress={close} />
        </>
      ))) === true,
    [showDialog, t],
  );
}
