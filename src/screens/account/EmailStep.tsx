import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema, normalizeEmail } from '../../../contract/account';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { useServices } from '../../hooks/useServices';
import { StepCard, StepFailure } from './StepCard';

const resolver = yupResolver(codeRequestSchema);

interface Props {
  initialEmail: string;
  onSent(email: string, validForMinutes: number): void;
}

export function EmailStep({ initialEmail, onSent }: Props) {
  const { t } = useTranslation();
  const { account } = useServices();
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
  return (
    <StepCard title={t('account.email.title')} text={t('account.email.text')}>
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
