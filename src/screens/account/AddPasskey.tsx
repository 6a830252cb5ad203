import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { PasskeyTrouble } from './PasskeyTrouble';

export function AddPasskey() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const add = useMutation({
    mutationFn: useServices().account.passkeys.add,
    async onSuccess(outcome) {
      if (outcome === 'done') {
        showToast(t('account.passkeys.added'));
        await queryClient.invalidateQueries({ queryKey: ['passkeys'] });
      }
    },
  });
  return (
    <>
      <PasskeyTrouble attempt={add} />
      <Button
        icon="fingerprint"
        label={t('account.passkeys.add')}
        busy={add.isPending}
        onPress={add.mutate}
      />
    </>
  );
}
