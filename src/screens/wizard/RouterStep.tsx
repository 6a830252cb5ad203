import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { RouterNotFound } from '../../components/RouterNotFound';
import { PageHeading } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { onPossibleMove } from '../../services/wifi/joining';
import type { Label } from '../../services/wizard/label';
import type { FoundRouter } from '../../services/wizard/progress';
import { FoundRouterCard } from './FoundRouterCard';
import { JoinFromLabel } from './JoinFromLabel';

interface Props {
  label: Label;
  onLabel(label: Label): void;
  onDone(router: FoundRouter | null): void;
}

export function RouterStep({ label, onLabel, onDone }: Props) {
  const { t } = useTranslation();
  const { wizard, device } = useServices();
  const open = useAction((screen: () => Promise<void>) => screen());
  const [rejectedId, setRejectedId] = useState<string>();
  const { data, isPending, isFetching, refetch } = useQuery({
    queryKey: ['wizard', 'router'],
    queryFn: ({ signal }) => wizard.findRouter(signal),
    gcTime: 0,
  });
  const rejected = !!data?.client && data.client.identity.id === rejectedId;
  const found = data?.client && !rejected ? data : null;
  const searching = found === null;

  // Once it is found, a new search could take away a half-typed password.
  useEffect(
    () => (searching ? onPossibleMove(device, () => refetch()) : undefined),
    [device, refetch, searching],
  );

  function searchAgain() {
    setRejectedId(undefined);
    void refetch();
  }

  const heading = (
    <PageHeading
      title={t('wizard.router.title')}
      line={t('wizard.router.line')}
    />
  );
  if (found) {
    return (
      <>
        {heading}
        <FoundRouterCard {...found} onDone={onDone} />
        <Button
          kind="plain"
          label={t('wizard.router.other')}
          onPress={() => setRejectedId(found.client.identity.id)}
        />
      </>
    );
  }
  return (
    <>
      {heading}
      {data?.client === null && data.denied && (
        <Notice tone="warning" text={t('wizard.router.denied')}>
          <Button
            kind="outlined"
            label={t('wizard.openAppSettings')}
            onPress={() => open.mutate(device.system.openAppSettings)}
          />
        </Notice>
      )}
      {!isPending && label.wifi && (
        <Card title={t('wizard.router.joinFirst')}>
          <JoinFromLabel
            readings={label.wifi}
            onReorder={wifi => onLabel({ wifi })}
          />
        </Card>
      )}
      {!isPending && !label.wifi && (
        <Notice text={t('wizard.router.switch')}>
          <Button
            kind="outlined"
            label={t('wizard.join.settings')}
            onPress={() => open.mutate(device.system.openWifiSettings)}
          />
        </Notice>
      )}
      {isFetching && <Loading text={t('router.searching')} />}
      {!isPending && <RouterNotFound onRetry={searchAgain} />}
      {!isPending && (
        <Button
          kind="plain"
          label={t('wizard.router.skip')}
          onPress={() => onDone(null)}
        />
      )}
    </>
  );
}
