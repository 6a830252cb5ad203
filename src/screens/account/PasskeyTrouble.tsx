import { Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import type { PasskeyOutcome } from '../../services/account/passkeys';
import { StepFailure } from './StepCard';

interface Props {
  attempt: { data?: PasskeyOutcome; error: Error | null };
}

/** The server's or the phone's reason. Cancelling is the customer's choice. */
export function PasskeyTrouble({ attempt: { data, error } }: Props) {
  const { t } = useTranslation();
  if (!data || data === 'done' || data === 'cancelled') {
    return <StepFailure error={error} />;
  }
  return (
    <Notice
      tone={data === 'exists' ? 'primary' : 'fault'}
      text={t(`account.passkeys.failures.${data}`)}
    />
  );
}
