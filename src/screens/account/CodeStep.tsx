import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import {
  codeVerificationSchema,
  normalizeSignInCode,
} from '../../../contract/account';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { StepCard, StepFailure } from './StepCard';

const resolver = yupResolver(codeVerificationSchema.pick(['code']));

interface Props {
  email: string;
  validForMinutes: number;
  onChangeAddress(): void;
}

export function CodeStep({ email, validForMinutes, onChangeAddress }: Props) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const verify = useMutation({
    mutationFn: (code: string) => account.verifyCode(email, code),
  });
  const resend = useMutation({
    mutationFn: () => account.requestCode(email),
    onMutate: () => verify.reset(),
    onSuccess: () => reset(),
  });
  const busy = verify.isPending || resend.isPending;
  const submit = handleSubmit(({ code }) => {
    if (!busy) {
      resend.reset();
      verify.mutate(normalizeSignInCode(code));
    }
  });
  return (
    <StepCard
      title={t('account.code.title')}
      text={t('account.code.text', { email, minutes: validForMinutes })}
    >
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <StepFailure error={verify.error ?? resend.error} />
      {resend.isSuccess && (
        <Notice tone="good" text={t('account.code.resent')} />
      )}
      <Button
        label={t('account.signIn')}
        busy={verify.isPending}
        disabled={busy}
        onPress={submit}
      />
      <Column gap={0}>
        <Button
          kind="plain"
          label={t('account.code.resend')}
          busy={resend.isPending}
          disabled={busy}
          onPress={resend.mutate}
        />
        <Button
          kind="plain"
          label={t('account.code.changeAddress')}
          disabled={busy}
          onPress={onChangeAddress}
        />
      </Column>
    </StepCard>
  );
}
