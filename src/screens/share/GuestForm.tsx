import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { guestWifiSchema } from '../../../contract/wifi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { FormField } from '../../components/Field';
import { ToggleRow } from '../../components/ToggleRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useServices } from '../../hooks/useServices';
import { useSingleMutation } from '../../hooks/useSingleMutation';
import { useTranslation } from '../../i18n/useTranslation';
import { type Timer, TIMER_MS } from '../../services/share/guestShare';
import { generatePassword } from '../../services/share/password';
import type { GuestState } from '../../services/share/shares';
import type { NameAndPassword } from '../../services/wifiSettings/networks';
import { announceFailure, WriteFailure } from '../router/Trouble';

const TIMERS = Object.keys(TIMER_MS) as Timer[];

interface Props {
  state: GuestState;
  /** Keeps the typed text while the router cannot be read. */
  hidden: boolean;
  onChanged(): Promise<unknown>;
}

export function GuestForm({ state, hidden, onChanged }: Props) {
  const { network, homeNames } = state;
  const { t } = useTranslation();
  const { shares, device } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useRouterWrite();
  const [timer, setTimer] = useState<Timer>('day');
  const [suggested] = useState(() => generatePassword(device));
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(guestWifiSchema(network.ssidLimits, homeNames)),
    defaultValues: { ssid: network.ssid, password: suggested },
  });
  const start = useSingleMutation(async (login: NameAndPassword) => {
    try {
      await write(client => shares.start(client, { ...login, timer }));
    } catch (error) {
      announceFailure(error);
      throw error;
    } finally {
      await onChanged();
    }
  });
  const submit = handleSubmit(start.mutate);

  usePreventRemove(formState.isDirty && !start.isPending, async ({ data }) => {
    const leaves = await confirm({
      title: t('share.leave.title'),
      text: t('share.leave.text'),
      confirmLabel: t('share.leave.confirm'),
    });
    if (leaves) {
      navigation.dispatch(data.action);
    }
  });

  return hidden ? null : (
    <Card>
      <ToggleRow
        label={t('share.toggle')}
        hint={t(start.isPending ? 'share.switching' : 'share.offHint')}
        value={false}
        disabled={start.isPending}
        onChange={() => submit()}
      />
      <FormField
        control={control}
        name="ssid"
        label={t('share.name')}
        icon="wifi"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="password"
        label={t('share.password')}
        hint={t('router.wifi.passwordHint')}
        icon="lock-outline"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        kind="plain"
        icon="refresh"
        label={t('share.generate')}
        onPress={() =>
          setValue('password', generatePassword(device), {
            shouldValidate: true,
          })
        }
      />
      <AppText size="small" strong>
        {t('share.timer.label')}
      </AppText>
      <Choices
        label={t('share.timer.label')}
        options={TIMERS.map(value => ({
          value,
          label: t(`share.timer.${value}`),
        }))}
        value={timer}
        onChange={setTimer}
      />
      {timer !== 'never' && (
        <AppText size="small" tone="secondary">
          {t('share.timer.explanation')}
        </AppText>
      )}
      <WriteFailure error={start.error} byHand="guest_wifi_by_hand" />
      <Button
        label={t('share.switchOn')}
        busy={start.isPending}
        onPress={submit}
      />
    </Card>
  );
}
