import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Loading } from '../../components/EmptyState';
import { JoinWifi } from '../../components/JoinWifi';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../hooks/useConfirm';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import {
  isSameLogin,
  type NameAndPassword,
  toCredentials,
} from '../../services/wifiSettings/networks';
import type { ChangeRecord } from '../../services/wifiSettings/wifiSettings';
import { WriteFailure } from './Trouble';

const LOOK_EVERY_MS = 3000;

interface Props {
  change: ChangeRecord;
  onDismiss(): void;
}

export function ChangeCard({ change, onDismiss }: Props) {
  const { t } = useTranslation();
  const { status, before, after } = change;
  if (status === 'sent') {
    return <Unconfirmed change={change} onDismiss={onDismiss} />;
  }
  const bandsOnly = status === 'confirmed' && isSameLogin(before, after);
  return (
    <Card title={t(`router.change.${status}.title`)}>
      <AppText>
        {bandsOnly
          ? t('router.change.confirmed.bands')
          : t(`router.change.${status}.text`)}
      </AppText>
      {status === 'confirmed' && !bandsOnly && (
        <JoinWifi network={toCredentials(after)} />
      )}
      <Button kind="outlined" label={t('common.done')} onPress={onDismiss} />
    </Card>
  );
}

function Unconfirmed({ change, onDismiss }: Props) {
  const { t } = useTranslation();
  const { wifiSettings } = useServices();
  const confirm = useConfirm();
  const write = useRouterWrite();
  const watch = useLiveQuery(
    ['wifiChange'],
    () => wifiSettings.finishIfReachable().then(() => null),
    LOOK_EVERY_MS,
  );
  const check = useMutation({
    mutationFn: () => write(wifiSettings.finish),
    onSuccess: () => watch.refetch(),
  });
  async function stop() {
    const sure = await confirm({
      title: t('router.change.stop.title'),
      text: t('router.change.stop.text'),
      confirmLabel: t('router.change.stop.action'),
      destructive: true,
    });
    if (sure) {
      onDismiss();
    }
  }

  if (watch.isPending) {
    return <Loading text={t('router.change.saving')} />;
  }
  return (
    <Card title={t('router.change.sent.title')}>
      <AppText>{t('router.change.sent.text')}</AppText>
      <Ways key={JSON.stringify(change.ways)} change={change} />
      <WriteFailure
        error={check.error ?? watch.error}
        byHand="change_wifi_by_hand"
      />
      <Button
        kind="outlined"
        label={t('router.change.check')}
        busy={check.isPending}
        onPress={check.mutate}
      />
      <Button
        kind="plain"
        label={t('router.change.stop.action')}
        onPress={stop}
      />
    </Card>
  );
}

function kindOf(way: NameAndPassword, { before, after }: ChangeRecord) {
  if (isSameLogin(way, after)) {
    return 'after';
  }
  if (isSameLogin(way, before)) {
    return 'before';
  }
  return isSameLogin(way, { ...after, ssid: before.ssid }) ? 'halfway' : null;
}

function Ways({ change }: { change: ChangeRecord }) {
  const { t } = useTranslation();
  const [chosen, choose] = useState(0);
  const way = change.ways[chosen];
  const options = change.ways.map((one, value) => {
    const kind = kindOf(one, change);
    return { value, label: kind ? t(`router.change.ways.${kind}`) : one.ssid };
  });
  return way ? (
    <>
      {kindOf(way, change) === 'halfway' && (
        <Notice text={t('router.change.halfway')} />
      )}
      <JoinWifi key={chosen} network={toCredentials(way)} />
      {options.length > 1 && (
        <>
          <AppText size="small" tone="secondary">
            {t('router.change.others')}
          </AppText>
          <Choices
            label={t('router.change.choose')}
            options={options}
            value={chosen}
            onChange={choose}
          />
        </>
      )}
    </>
  ) : null;
}
