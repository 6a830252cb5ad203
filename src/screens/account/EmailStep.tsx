import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { codeRequestSchema, normalizeEmail } from '../../../contract/account';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { type Method, MethodSwitch } from './MethodSwitch';
import { PasskeySignIn } from './PasskeySignIn';
import { StepCard, StepFailure } from './StepCard';

const resolver = yupResolver(codeRequestSchema);

interface Props {
  initialEmail: string;
  onSent(email: string, validForMinutes: number): void;
}

/** Holds the switch to a passkey too, so that a typed address outlasts it. */
export function EmailStep({ initialEmail, onSent }: Props) {
  const { t } = useTranslation();
  const { account } = useServices();
  const [method, setMethod] = useState<Method>('email');
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({
    mutationFn: account.requestCode,
    onSuccess: (sent, email) => onSent(email, sent.validForMinutes),
  });
  const submit = handleSubmit(
    ({ email }) => request.isPending || request.mutate(normalizeEmail(email)),
  );
  const methodSwitch = account.passkeys.isSupported() && (
    <MethodSwitch value={method} onChange={setMethod} />
  );

  if (method === 'passkey') {
    return (
      <StepCard
        top={methodSwitch}
        title={t('account.passkeys.signIn.title')}
        text={t('account.passkeys.signIn.text')}
      >
        <PasskeySignIn />
      </StepCard>
    );
  }
  return (
    <StepCard
      top={methodSwitch}
      title={t('account.email.title')}
      text={t('account.email.text')}
    >
      <FormField
        control={control}
        name="email"
        label={t('account.email.label')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <StepFailure error={request.error} />
      <Button
        label={t('account.email.submit')}
        busy={request.isPending}
        onPress={submit}
      />
    </StepCard>
  );
}
