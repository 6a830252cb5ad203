import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { wifiSchema } from '../../../contract/wifi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/Field';
import { Icon, IconCircle } from '../../components/Icon';
import { Fill } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/StatusPill';
import { Tappable } from '../../components/Tappable';
import { showToast } from '../../components/Toasts';
import { ToggleRow } from '../../components/ToggleRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import {
  type HomeNetwork,
  loginOf,
  type Radio,
} from '../../services/wifiSettings/networks';
import type { NetworkEdit } from '../../services/wifiSettings/wifiSettings';
import { useLargeText, usePalette } from '../../theme';
import { bandName, describeEdit } from './describeEdit';
import { announceFailure, WriteFailure } from './Trouble';

interface Props {
  network: HomeNetwork;
  /** Another network has a radio on. */
  othersOn: boolean;
}

export function NetworkCard({ network, othersOn }: Props) {
  const { t } = useTranslation();
  const { wifiSettings } = useServices();
  const confirm = useConfirm();
  const write = useRouterWrite();
  const [expanded, setExpanded] = useState(false);
  const [switched, setSwitched] = useState<Record<number, boolean>>({});
  const limits = network.radios.map(radio => radio.ssidLimits);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(wifiSchema(limits, network)),
    values: loginOf(network),
    resetOptions: { keepDirtyValues: true },
  });
  const save = useMutation({
    mutationFn: (edit: NetworkEdit) =>
      write(client => wifiSettings.save(client, network, edit)),
    onError: (error: Error) => announceFailure(error),
  });

  const isOn = (radio: Radio) => switched[radio.instance] ?? radio.enabled;
  const radiosOn = network.radios.filter(isOn).map(radio => radio.instance);
  const isLast = (radio: Radio) =>
    !othersOn && radiosOn.length === 1 && isOn(radio);

  const submit = handleSubmit(async login => {
    const edit = { ...login, radiosOn };
    const effects = describeEdit(network, edit);
    if (effects.length === 0) {
      showToast(t('router.wifi.unchanged'));
    } else if (
      await confirm({
        title: t('router.wifi.confirm.title'),
        text: effects.join(' '),
        confirmLabel: t('router.wifi.confirm.save'),
      })
    ) {
      save.mutate(edit);
    }
  });

  return (
    <Card>
      <Heading
        {...{ network, expanded }}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <>
          {network.password === '' && (
            <Notice tone="warning" text={t('router.wifi.openText')} />
          )}
          <FormField
            control={control}
            name="ssid"
            label={t('router.wifi.name')}
            icon="wifi"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField
            secret
            control={control}
            name="password"
            label={t('router.wifi.password')}
            hint={t('router.wifi.passwordHint')}
            icon="lock-outline"
          />
          {network.radios.map(radio => (
            <ToggleRow
              key={radio.instance}
              label={bandName(radio)}
              hint={isLast(radio) ? t('router.errors.last_radio') : undefined}
              disabled={isLast(radio)}
              value={isOn(radio)}
              onChange={on =>
                setSwitched({ ...switched, [radio.instance]: on })
              }
            />
          ))}
          <WriteFailure error={save.error} byHand="change_wifi_by_hand" />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      )}
    </Card>
  );
}

function Heading(props: {
  network: HomeNetwork;
  expanded: boolean;
  onPress(): void;
}) {
  const { network, expanded, onPress } = props;
  const { t } = useTranslation();
  const { secondaryText } = usePalette();
  const bands = network.radios.filter(radio => radio.enabled).map(bandName);
  return (
    <Tappable aria-expanded={expanded} onPress={onPress} style={styles.row}>
      {!useLargeText() && (
        <IconCircle name={bands.length > 0 ? 'wifi' : 'wifi-off'} />
      )}
      <Fill>
        <AppText strong>{network.ssid}</AppText>
        <AppText size="small" tone="secondary">
          {bands.join(', ') || t('router.wifi.off')}
        </AppText>
        {network.password === '' && (
          <StatusPill tone="warning" label={t('router.wifi.open')} />
        )}
      </Fill>
      <Icon
        name={expanded ? 'chevron-up' : 'chevron-down'}
        color={secondaryText}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
