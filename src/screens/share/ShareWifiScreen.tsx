import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { RouterNotFound } from '../../components/RouterNotFound';
import { Screen } from '../../components/Screen';
import { ToggleRow } from '../../components/ToggleRow';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useObserved } from '../../hooks/useObserved';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { isRouterError } from '../../services/router/errors';
import type { GuestState } from '../../services/share/shares';
import { ReadFailure, WriteFailure } from '../router/Trouble';
import { GuestCode, LastKnownCode } from './GuestCode';
import { GuestForm } from './GuestForm';
import { PastShares } from './PastShares';

/** The router may switch the network off by itself. */
const LOOK_EVERY_MS = 30_000;

export function ShareWifiScreen() {
  const { t } = useTranslation();
  const { router, shares } = useServices();
  const active = useObserved(shares.active);
  const { data, error, isPending, refetch } = useLiveQuery(
    ['guestWifi'],
    async signal => shares.read(await router.find(signal)),
    LOOK_EVERY_MS,
  );
  const readAgain = () => refetch();
  useEffect(() => shares.all.subscribe(() => refetch()), [shares, refetch]);

  return (
    <Screen
      title={t('share.title')}
      refresh={{ busy: false, start: readAgain }}
    >
      {isPending && <Loading text={t('router.searching')} />}
      {error && active?.confirmed && <LastKnownCode share={active} />}
      {isRouterError(error, 'unreachable') ? (
        <RouterNotFound onRetry={readAgain} />
      ) : (
        error && (
          <Card title={t('share.toggle')}>
            <ReadFailure
              error={error}
              byHand="guest_wifi_by_hand"
              onRetry={readAgain}
            />
          </Card>
        )
      )}
      {data?.network.enabled && !error && (
        <SwitchedOn state={data} onChanged={readAgain} />
      )}
      {data && !data.network.enabled && (
        <GuestForm state={data} hidden={!!error} onChanged={readAgain} />
      )}
      <PastShares />
    </Screen>
  );
}

function SwitchedOn(props: {
  state: GuestState;
  onChanged(): Promise<unknown>;
}) {
  const { t } = useTranslation();
  const { shares } = useServices();
  const write = useRouterWrite();
  const stop = useMutation({
    mutationFn: () => write(shares.switchNetworkOff),
    onSettled: props.onChanged,
  });
  return (
    <Card>
      <ToggleRow
        value
        label={t('share.toggle')}
        hint={t(stop.isPending ? 'share.switching' : 'share.onHint')}
        disabled={stop.isPending}
        onChange={() => stop.mutate()}
      />
      <WriteFailure error={stop.error} byHand="guest_wifi_by_hand" />
      <GuestCode login={props.state.network} share={props.state.share} />
    </Card>
  );
}
