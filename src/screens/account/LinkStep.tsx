import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { linkRequestSchema } from '../../../contract/account';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { HotlineCard } from '../../components/HotlineCard';
import { Column } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { ApiError } from '../../services/api/api';
import { StepCard, StepFailure } from './StepCard';

const resolver = yupResolver(linkRequestSchema);

interface Props {
  email: string;
  onLater(): void;
}

export function LinkStep({ email, onLater }: Props) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { customerNumber: '' },
  });
  const link = useMutation({ mutationFn: account.linkCustomerNumber });
  const signOut = useAction(account.signOut);
  const submit = handleSubmit(
    ({ customerNumber }) => link.isPending || link.mutate(customerNumber),
  );
  const refused =
    link.error instanceof ApiError && link.error.kind === 'refused';
  return (
    <>
      <StepCard
        title={t('account.link.title')}
        text={t('account.link.text', { email })}
      >
        <FormField
          control={control}
          name="customerNumber"
          label={t('account.link.label')}
          hint={t('account.link.hint')}
          icon="card-account-details-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        <StepFailure error={link.error} />
        <Button
          label={t('account.link.submit')}
          busy={link.isPending}
          onPress={submit}
        />
        <Column gap={0}>
          {refused && (
            <Button
              kind="plain"
              label={t('account.code.changeAddress')}
              onPress={signOut.mutate}
            />
          )}
          <Button
            kind="plain"
            label={t('account.link.later')}
            onPress={onLater}
          />
        </Column>
      </StepCard>
      {refused && <HotlineCard />}
    </>
  );
}
