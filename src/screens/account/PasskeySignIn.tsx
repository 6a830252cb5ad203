import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { PasskeyTrouble } from './PasskeyTrouble';

export function PasskeySignIn() {
  const { t } = useTranslation();
  const signIn = useMutation({
    mutationFn: useServices().account.passkeys.signIn,
  });
  return (
    <>
      <PasskeyTrouble attempt={signIn} />
      <Button
        icon="fingerprint"
        label={t('account.passkeys.signIn.submit')}
        busy={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );
}
