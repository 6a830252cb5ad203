import { useEffect, useState } from 'react';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';

interface Props {
  /** Must keep its identity between renders. */
  onDone(): void;
}

/** Shows whichever of e-mail, code and customer number is still needed. */
export function SignInSteps({ onDone }: Props) {
  const account = useObserved(useServices().account.current);
  const linked = Boolean(account?.customerNumber);
  useEffect(() => {
    if (linked) {
      onDone();
    }
  }, [linked, onDone]);

  if (!account) {
    return <EmailAndCode />;
  }
  return !linked && <LinkStep email={account.email} onLater={onDone} />;
}

function EmailAndCode() {
  const [email, setEmail] = useState('');
  const [validForMinutes, setValidForMinutes] = useState<number | null>(null);
  return validForMinutes === null ? (
    <EmailStep
      initialEmail={email}
      onSent={(address, minutes) => {
        setEmail(address);
        setValidForMinutes(minutes);
      }}
    />
  ) : (
    <CodeStep
      email={email}
      validForMinutes={validForMinutes}
      onChangeAddress={() => setValidForMinutes(null)}
    />
  );
}
