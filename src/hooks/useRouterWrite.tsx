import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useDialog } from '../components/DialogHost';
import { useTranslation } from '../i18n/useTranslation';
import { useRouterAction } from './useRouterAction';
import { useServices } from './useServices';
import { isRouterError, nullOn, RouterError } from '../services/router/errors';
import type { Confirmation, RouterClient } from '../services/router/types';
import { poll } from '../services/tasks';

const WAIT_MS = 120_000;
const POLL_MS = 1000;

const wayOf = ({ byButton, dialCode }: Confirmation) =>
  byButton || !dialCode ? 'button' : 'dial';

/** As `useRouterAction`, and also waits for a button press if one is wanted. */
export function useRouterWrite() {
  const { t } = useTranslation();
  const withRouter = useRouterAction();
  const showDialog = useDialog();

  async function getApproval(client: RouterClient) {
    const request = await client.startConfirmation();
    if (request.state === 'confirmed') {
      return;
    }
    const approved = await showDialog<boolean>(
      t(`landline.confirm.${wayOf(request)}.title`),
      close => <AwaitApproval {...{ client, request, close }} />,
    );
    if (!approved) {
      await client.stopConfirmation().catch(nullOn());
      throw new RouterError(
        approved === false ? 'confirmation_needed' : 'cancelled',
      );
    }
  }

  return <Result,>(write: (client: RouterClient) => Promise<Result>) =>
    withRouter(client =>
      write(client).catch(async error => {
        if (!isRouterError(error, 'confirmation_needed')) {
          throw error;
        }
        await getApproval(client);
        return write(client);
      }),
    );
}

function AwaitApproval(props: {
  client: RouterClient;
  request: Confirmation;
  close(approved?: boolean): void;
}) {
  const { client, request, close } = props;
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const { data, isPending } = useQuery({
    queryKey: ['approval', useId()],
    gcTime: 0,
    queryFn: ({ signal }) =>
      poll(
        async () => {
          const state = await client
            .getConfirmationState()
            .catch(nullOn('unreachable', 'timeout', 'bad_reply'));
          return state === 'waiting' ? null : state;
        },
        { clock, everyMs: POLL_MS, until: clock.now() + WAIT_MS, signal },
      ),
  });
  useEffect(() => {
    if (!isPending) {
      close(data === 'confirmed');
    }
  }, [close, data, isPending]);

  const way = wayOf(request);
  return (
    <>
      <AppText>{t(`landline.confirm.${way}.text`)}</AppText>
      {request.dialCode && (
        <>
          <AppText size="small" tone="secondary">
            {t(`landline.confirm.${way}.dial`)}
          </AppText>
          <AppText size="title">{request.dialCode}</AppText>
        </>
      )}
      <Button kind="plain" label={t('common.cancel')} onPress={close} />
    </>
  );
}
