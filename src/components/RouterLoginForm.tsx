import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSecondsUntil } from '../hooks/useNow';
import { useObserved } from '../hooks/useObserved';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../i18n/useTranslation';
import { describeError } from '../services/describeError';
import { isRouterError } from '../services/router/errors';
import type { RouterClient } from '../services/router/types';
import { AppText } from './AppText';
import { Button } from './Button';
import { Field } from './Field';
import { Column } from './Layout';

interface Props {
  client: RouterClient;
  onLoggedIn(): void;
}

export function RouterLoginForm({ client, onLoggedIn }: Props) {
  const { t } = useTranslation();
  const { router } = useServices();
  const [password, setPassword] = useState('');
  const [userName, setUserName] = useState<string>();
  const pausedFor = useSecondsUntil(useObserved(router.pausedUntil));
  const login = useMutation({
    mutationFn: () =>
      router.logIn(client, password, userName?.trim() || undefined),
    onSuccess: onLoggedIn,
    onError: error => {
      if (isRouterError(error, 'user_needed')) {
        setUserName(error.details.userNames?.[0] ?? '');
      }
    },
  });
  const ready = password !== '' && pausedFor === 0;
  const pauseIsOver =
    isRouterError(login.error) && login.error.details.pausedUntil !== undefined;
  const failure =
    login.error && !pauseIsOver ? describeError(login.error) : undefined;

  return (
    <Column gap={14}>
      <AppText size="small" tone="secondary">
        {t('router.login.explanation', { model: client.identity.model })}
      </AppText>
      {userName !== undefined && (
        <Field
          label={t('router.login.userName')}
          icon="account-outline"
          autoCapitalize="none"
          autoCorrect={false}
          value={userName}
          onChangeText={setUserName}
        />
      )}
      <Field
        secret
        label={t('router.login.password')}
        icon="lock-outline"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => ready && !login.isPending && login.mutate()}
        error={
          pausedFor > 0
            ? t('router.login.paused', { seconds: pausedFor })
            : failure
        }
      />
      <Button
        label={t('common.continue')}
        busy={login.isPending}
        disabled={!ready}
        onPress={login.mutate}
      />
    </Column>
  );
}
