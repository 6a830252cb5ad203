import { useQuery } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { JoinWifi, useWhereabouts } from '../../components/JoinWifi';
import { Notice } from '../../components/Notice';
import { PageHeading } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';
import type { Label } from '../../services/wizard/label';
import type { Progress } from '../../services/wizard/progress';
import { JoinFromLabel } from './JoinFromLabel';

interface Props {
  progress: Progress;
  onLabel(label: Label): void;
  onDone(joined: string | null): void;
}

export function WifiStep({ progress, onLabel, onDone }: Props) {
  const { t } = useTranslation();
  const { wizard, device } = useServices();
  const openSettings = useAction(device.system.openWifiSettings);
  const fromRouter = useQuery({
    queryKey: ['wizard', 'wifi'],
    // Without step 2, a router that answers may be the old one.
    queryFn: async () => progress.router && wizard.readRouterWifi(),
    gcTime: 0,
  });
  const fromLabel = progress.label.wifi;
  const network = fromRouter.data ?? fromLabel?.[0];
  const heading = (
    <PageHeading title={t('wizard.wifi.title')} line={t('wizard.wifi.line')} />
  );

  if (fromRouter.isPending) {
    return (
      <>
        {heading}
        <Loading text={t('wizard.wifi.reading')} />
      </>
    );
  }
  return (
    <>
      {heading}
      {fromRouter.error && progress.router?.access === 'full' && (
        <Notice tone="warning" text={describeError(fromRouter.error)}>
          <Button
            kind="outlined"
            label={t('common.tryAgain')}
            onPress={fromRouter.refetch}
          />
        </Notice>
      )}
      {fromRouter.data && (
        <Card title={t('wizard.wifi.fromRouter')}>
          <JoinWifi network={fromRouter.data} />
        </Card>
      )}
      {!fromRouter.data && fromLabel && (
        <Card title={t('wizard.wifi.fromLabel')}>
          <JoinFromLabel
            readings={fromLabel}
            onReorder={wifi => onLabel({ wifi })}
          />
        </Card>
      )}
      {network ? (
        <GoOn ssid={network.ssid} onDone={onDone} />
      ) : (
        <EmptyState
          icon="wifi-cog"
          title={t('wizard.wifi.unknown.title')}
          text={t('wizard.wifi.unknown.text')}
        >
          <Button
            label={t('wizard.join.settings')}
            onPress={openSettings.mutate}
          />
          <Button
            kind="outlined"
            label={t('common.continue')}
            onPress={() => onDone(null)}
          />
        </EmptyState>
      )}
    </>
  );
}

function GoOn({ ssid, onDone }: { ssid: string } & Pick<Props, 'onDone'>) {
  const { t } = useTranslation();
  const joined = useWhereabouts(ssid).where === 'joined';
  return (
    <Button
      kind={joined ? 'filled' : 'plain'}
      label={t(joined ? 'common.continue' : 'wizard.wifi.skip')}
      onPress={() => onDone(joined ? ssid : null)}
    />
  );
}
