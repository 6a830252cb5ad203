import { Button } from '../../components/Button';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { AddPasskey } from './AddPasskey';
import { StepCard } from './StepCard';

/** Shows after an e-mail sign-in, until it is taken up or skipped. */
export function PasskeyOffer() {
  const { t } = useTranslation();
  const { passkeys } = useServices().account;
  return (
    useObserved(passkeys.offered) && (
      <StepCard
        title={t('account.passkeys.offer.title')}
        text={t('account.passkeys.offer.text')}
      >
        <AddPasskey />
        <Button
          kind="plain"
          label={t('account.passkeys.offer.skip')}
          onPress={passkeys.withdrawOffer}
        />
      </StepCard>
    )
  );
}
