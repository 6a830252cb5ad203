import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../i18n/useTranslation';
import { describeError } from '../services/describeError';
import { isRouterError } from '../services/router/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Field } from './Field';

/** Asks for the home WiFi, with typing the address as the last resort. */
export function RouterNotFound({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const { router } = useServices();
  const [address, setAddress] = useState<string>();
  const search = useMutation({
    mutationFn: () => router.findAt(address ?? ''),
    onSuccess: () => onRetry(),
  });
  const failure = isRouterError(search.error, 'invalid_address')
    ? describeError(search.error)
    : t('router.manual.failed');
  return (
    <EmptyState
      icon="router-wireless-off"
      title={t('router.notFound.title')}
      text={t('router.notFound.text')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {address === undefined ? (
        <Button
          kind="plain"
          label={t('router.manual.open')}
          onPress={() => setAddress('')}
        />
      ) : (
        <>
          <Field
            label={t('router.manual.label')}
            hint={t('router.manual.hint')}
            error={search.isError ? failure : undefined}
            icon="ip-network-outline"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={address}
            onChangeText={setAddress}
            onSubmitEditing={() => search.mutate()}
          />
          <Button
            kind="outlined"
            label={t('router.manual.submit')}
            busy={search.isPending}
            onPress={search.mutate}
          />
        </>
      )}
    </EmptyState>
  );
}
