import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { FactRow } from '../../components/FactRow';
import { RouterNotFound } from '../../components/RouterNotFound';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

export function RouterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { router } = useServices();
  const found = useQuery({
    queryKey: ['router'],
    enabled: useIsFocused(),
    async queryFn({ signal }) {
      const client = await router.find(signal);
      const line = await client.getLineStatus(signal).catch(() => null);
      return { client, line };
    },
  });

  function renderContent() {
    if (found.isFetching || found.isPending) {
      return <Loading text={t('router.searching')} />;
    }
    if (found.isError) {
      return <RouterNotFound onRetry={found.refetch} />;
    }
    const { client, line } = found.data;
    const { model, firmware, host } = client.identity;
    return (
      <Card title={model}>
        <FactRow label={t('router.firmware')} value={firmware || '–'} />
        <FactRow label={t('router.address')} value={host} />
        <FactRow
          label={t('router.line')}
          value={t(`router.link.${line?.link ?? 'unreadable'}`)}
        />
        {client.configurable && (
          <Button
            kind="outlined"
            icon="restart"
            label={t('router.restart')}
            onPress={() =>
              navigation.navigate('Fix', { fixId: 'restart_router' })
            }
          />
        )}
      </Card>
    );
  }

  return (
    <Screen
      title={t('router.title')}
      refresh={{ busy: false, start: found.refetch }}
    >
      {renderContent()}
    </Screen>
  );
}
