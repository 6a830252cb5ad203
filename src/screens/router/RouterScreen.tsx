import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { RouterNotFound } from '../../components/RouterNotFound';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useLandlineReading } from '../../hooks/useLandlineReading';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { readHomeNetworks } from '../../services/wifiSettings/networks';
import { LandlineHelpCard } from '../help/LandlineHelpCard';
import { ChangeCard } from './ChangeCard';
import { NetworkCard } from './NetworkCard';
import { RouterCard } from './RouterCard';
import { ReadFailure } from './Trouble';

const ALL = { queryKey: ['routerTab'] };

export function RouterScreen() {
  const { t } = useTranslation();
  const { router, wifiSettings } = useServices();
  const queries = useQueryClient();
  const change = useObserved(wifiSettings.change);
  const landline = useLandlineReading();
  const found = useLiveQuery([...ALL.queryKey, 'found'], async signal => {
    const client = await router.find(signal);
    const line = await client.getLineStatus(signal).catch(() => null);
    return { client, line };
  });
  const dismiss = useAction(async () => {
    await wifiSettings.clear();
    void queries.resetQueries(ALL);
  });
  function readAgain() {
    void queries.refetchQueries(ALL);
    void landline.readAgain();
  }

  return (
    <Screen
      title={t('router.title')}
      refresh={{ busy: false, start: readAgain }}
    >
      {change && <ChangeCard change={change} onDismiss={dismiss.mutate} />}
      {!change && found.isPending && <Loading text={t('router.searching')} />}
      {!change && found.isError && <RouterNotFound onRetry={readAgain} />}
      {found.data && (
        // Hidden, not removed, so that typed text outlasts a lost connection.
        <Column gap={20} style={(change || found.isError) && styles.hidden}>
          <RouterCard {...found.data} reading={found.isFetching} />
          <Networks routerId={found.data.client.identity.id} />
          <LandlineHelpCard query={landline} />
        </Column>
      )}
    </Screen>
  );
}

function Networks({ routerId }: { routerId: string }) {
  const { t } = useTranslation();
  const { router } = useServices();
  const { data, error, isPending, refetch } = useLiveQuery(
    [...ALL.queryKey, 'networks', routerId],
    async signal => readHomeNetworks(await router.find(signal)),
  );
  return (
    <>
      {isPending && <Loading text={t('router.wifi.reading')} />}
      {error && (
        <Card title={t('router.wifi.title')}>
          <ReadFailure
            error={error}
            byHand="change_wifi_by_hand"
            onRetry={() => refetch()}
          />
        </Card>
      )}
      {data && (
        <Column style={error && styles.hidden}>
          {data.map(network => (
            <NetworkCard
              key={network.radios[0]?.instance}
              network={network}
              othersOn={data.some(
                one => one !== network && one.radios.some(r => r.enabled),
              )}
            />
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
