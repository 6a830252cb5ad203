import { useCallback } from 'react';
import { Button } from '../components/Button';
import { useDialog } from '../components/DialogHost';
import { RouterLoginForm } from '../components/RouterLoginForm';
import { useTranslation } from '../i18n/useTranslation';
import { isRouterError, RouterError } from '../services/router/errors';
import type { RouterClient } from '../services/router/types';
import { useServices } from './useServices';

/**
 * Finds the router and runs an action on it, asking for the password when the
 * router wants one. Rejects with `cancelled` if the customer backs out, and
 * with `password_needed` if they do not know the password.
 */
export function useRouterAction() {
  const { t } = useTranslation();
  const { router } = useServices();
  const showDialog = useDialog();

  return useCallback(
    async <Result,>(action: (client: RouterClient) => Promise<Result>) => {
      const client = await router.find();
      try {
        return await action(client);
      } catch (error) {
        if (
          !isRouterError(
            error,
            'password_needed',
            'wrong_password',
            'login_paused',
          )
        ) {
          throw error;
        }
      }
      const loggedIn = await showDialog<boolean>(
        t('router.login.title'),
        close => (
          <>
            <RouterLoginForm client={client} onLoggedIn={() => close(true)} />
            <Button
              kind="outlined"
              label={t('router.login.unknown')}
              onPress={() => close(false)}
            />
            <Button kind="plain" label={t('common.cancel')} onPress={close} />
          </>
        ),
      );
      if (!loggedIn) {
        throw new RouterError(
          loggedIn === false ? 'password_needed' : 'cancelled',
        );
      }
      return action(client);
    },
    [router, showDialog, t],
  );
}
