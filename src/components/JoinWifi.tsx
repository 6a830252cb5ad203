import { useMutation } from '@tanstack/react-query';
import { useAction } from '../hooks/useAction';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../i18n/useTranslation';
import type { WifiCredentials } from '../services/ports/wifi';
import { joinWifi, locatePhone } from '../services/wifi/joining';
import { Button } from './Button';
import { FactRow } from './FactRow';
import { Field } from './Field';
import { Column } from './Layout';
import { Notice } from './Notice';
import { showToast } from './Toasts';

/** Where the phone is, kept current. Shared by all who ask about one name. */
export function useWhereabouts(ssid: string) {
  const services = useServices();
  const { data, refetch } = useLiveQuery(['whereabouts', ssid], () =>
    locatePhone(services, ssid),
  );
  return { where: data, lookAgain: () => refetch() };
}

/** Leads onto a network. `useWhereabouts` tells the parent when it worked. */
export function JoinWifi({ network }: { network: WifiCredentials }) {
  const { t } = useTranslation();
  const services = useServices();
  const { clipboard, system } = services.device;
  const { ssid, key } = network;
  const { where, lookAgain } = useWhereabouts(ssid);
  const join = useMutation({
    mutationFn: () => joinWifi(services, network),
    onSettled: lookAgain,
  });
  const location = useMutation({
    mutationFn: services.permissions.requestLocation,
    onSettled: lookAgain,
  });
  const copy = useAction(async () => {
    await clipboard.copy(key);
    showToast(t('wizard.join.copied'));
  });
  const openWifiSettings = useAction(async () => {
    if (key) {
      await clipboard.copy(key);
    }
    await system.openWifiSettings();
  });
  const openAppSettings = useAction(system.openAppSettings);

  const outcome = join.isError ? 'failed' : join.data;
  const setback = outcome !== 'joined' && outcome !== 'name_hidden' && outcome;
  const joined = where === 'joined';

  return (
    <Column gap={14}>
      <FactRow label={t('wizard.join.name')} value={ssid} />
      {key !== '' && (
        <Field secret readOnly label={t('wizard.join.key')} value={key} />
      )}
      {joined && (
        <Notice tone="good" text={t('wizard.join.joined', { ssid })} />
      )}
      {joined && key !== '' && (
        <Button
          kind="plain"
          icon="content-copy"
          label={t('wizard.join.copy')}
          onPress={copy.mutate}
        />
      )}
      {!joined && setback && (
        <Notice tone="warning" text={t(`wizard.join.${setback}`, { ssid })} />
      )}
      {!joined && setback !== 'no_prompt' && (
        <Button
          icon="wifi"
          label={t(join.isPending ? 'wizard.join.joining' : 'wizard.join.join')}
          busy={join.isPending}
          onPress={join.mutate}
        />
      )}
      {!joined && outcome && (
        <Button
          kind={setback === 'no_prompt' ? 'filled' : 'outlined'}
          label={t(
            key ? 'wizard.join.copyAndSettings' : 'wizard.join.settings',
          )}
          onPress={openWifiSettings.mutate}
        />
      )}
      {where === 'name_hidden' &&
        (location.data === false ? (
          <Notice tone="warning" text={t('wizard.join.refused', { ssid })}>
            <Button
              kind="outlined"
              label={t('wizard.openAppSettings')}
              onPress={openAppSettings.mutate}
            />
          </Notice>
        ) : (
          <Notice text={t('wizard.join.name_hidden')}>
            <Button
              kind="outlined"
              label={t('wizard.join.allowLocation')}
              busy={location.isPending}
              onPress={location.mutate}
            />
          </Notice>
        ))}
    </Column>
  );
}
