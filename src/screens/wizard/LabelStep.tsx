import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { FactRow } from '../../components/FactRow';
import { FormField } from '../../components/Field';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PageHeading } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { type Label, typedLabelSchema } from '../../services/wizard/label';
import { LabelScanner } from './LabelScanner';

interface Props {
  label: Label;
  onRead(label: Label): void;
  onDone(): void;
}

type Mode = 'scan' | 'read' | 'type' | 'broken';

function firstMode({ model, serial, wifi }: Label): Mode {
  if (model) {
    return 'type';
  }
  return serial || wifi ? 'read' : 'scan';
}

export function LabelStep({ label, onRead, onDone }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { camera, system } = useServices().device;
  const openSettings = useAction(system.openAppSettings);
  const [mode, setMode] = useState(firstMode(label));
  const access = useQuery({
    queryKey: ['camera'],
    queryFn: () => camera.requestAccess().catch(() => 'missing' as const),
    enabled: mode === 'scan',
    gcTime: 0,
  });
  const form = useForm({
    resolver: yupResolver(typedLabelSchema),
    values: { model: label.model ?? '', serial: label.serial ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = form.handleSubmit(typed => {
    onRead(typed);
    onDone();
  });
  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const leave = await confirm({
      title: t('wizard.label.leave.title'),
      text: t('wizard.label.leave.text'),
      confirmLabel: t('wizard.label.leave.confirm'),
    });
    if (leave) {
      navigation.dispatch(data.action);
    }
  });

  const cameraState = mode === 'broken' ? 'missing' : access.data;
  const obstacle = cameraState !== 'granted' && cameraState;
  const typing = mode === 'type' || (mode !== 'read' && !!obstacle);
  function scan() {
    setMode('scan');
    if (obstacle) {
      void access.refetch();
    }
  }

  return (
    <>
      <PageHeading
        title={t('wizard.label.title')}
        line={t('wizard.label.line')}
      />
      {typing && obstacle && (
        <Notice text={t(`wizard.label.camera.${obstacle}`)} />
      )}
      {typing && (
        <Card>
          <FormField
            control={form.control}
            name="model"
            label={t('wizard.label.model')}
            icon="router-wireless"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('serial')}
          />
          <FormField
            control={form.control}
            name="serial"
            label={t('wizard.label.serial')}
            hint={t('wizard.label.serialHint')}
            icon="barcode"
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => submit()}
          />
          <Button label={t('common.continue')} onPress={submit} />
        </Card>
      )}
      {mode === 'scan' && access.isPending && (
        <Loading text={t('wizard.label.opening')} />
      )}
      {mode === 'scan' && access.data === 'granted' && (
        <LabelScanner
          onRead={read => {
            onRead(read);
            setMode('read');
          }}
          onError={() => setMode('broken')}
        />
      )}
      {mode === 'read' && (
        <Card title={t('wizard.label.read')}>
          {label.wifi && (
            <FactRow label={t('wizard.join.name')} value={label.wifi[0].ssid} />
          )}
          {label.serial !== undefined && (
            <FactRow label={t('wizard.label.serial')} value={label.serial} />
          )}
          <Button label={t('common.continue')} onPress={onDone} />
        </Card>
      )}
      <Column gap={8}>
        {!typing && (
          <Button
            kind="outlined"
            label={t('wizard.label.type')}
            onPress={() => setMode('type')}
          />
        )}
        {(typing || mode === 'read') && (
          <Button
            kind="plain"
            label={t(typing ? 'wizard.label.scan' : 'wizard.label.scanAgain')}
            onPress={scan}
          />
        )}
        {obstacle === 'denied' && (
          <Button
            kind="plain"
            label={t('wizard.openAppSettings')}
            onPress={openSettings.mutate}
          />
        )}
        {mode !== 'read' && (
          <Button
            kind="plain"
            label={t('wizard.label.skip')}
            onPress={onDone}
          />
        )}
      </Column>
    </>
  );
}
