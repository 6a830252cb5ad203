import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { ManualSettings } from '../../services/landline/types';
import { usePalette } from '../../theme';
import { MONOSPACE } from './parts';

const FIELDS = ['number', 'user', 'password', 'registrar', 'proxy'] as const;

export function SettingsList({
  accounts,
  countryCode,
  areaCode,
}: ManualSettings) {
  const { t } = useTranslation();
  return (
    <>
      {accounts.map(account => (
        <Group key={account.number}>
          {FIELDS.map(name => (
            <Setting
              key={name}
              label={t(`landline.byHand.${name}`)}
              value={account[name]}
              secret={name === 'password'}
            />
          ))}
        </Group>
      ))}
      {countryCode || areaCode ? (
        <Group>
          <Setting
            label={t('landline.byHand.countryCode')}
            value={countryCode}
          />
          <Setting label={t('landline.byHand.areaCode')} value={areaCode} />
        </Group>
      ) : null}
      <AppText size="small" tone="secondary">
        {t('landline.byHand.keepSecret')}
      </AppText>
    </>
  );
}

function Group({ children }: { children: ReactNode }) {
  const backgroundColor = usePalette().page;
  return (
    <Column gap={8} style={[styles.group, { backgroundColor }]}>
      {children}
    </Column>
  );
}

function Setting(props: {
  label: string;
  value: string | null;
  secret?: boolean;
}) {
  const { label, value, secret } = props;
  const { t } = useTranslation();
  const { clipboard } = useServices().device;
  const [hidden, setHidden] = useState(secret);
  const copy = useAction(async (text: string) => {
    await clipboard.copy(text);
    showToast(t('landline.byHand.copied', { label }));
  });
  if (!value) {
    return null;
  }
  return (
    <Row gap={0}>
      <Fill>
        <AppText size="caption" tone="secondary">
          {label}
        </AppText>
        <AppText aria-hidden={hidden} selectable={!hidden} style={styles.value}>
          {hidden ? '••••••••' : value}
        </AppText>
      </Fill>
      {secret && (
        <IconButton
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'common.show' : 'common.hide', { label })}
          onPress={() => setHidden(!hidden)}
        />
      )}
      <IconButton
        icon="content-copy"
        label={t('landline.byHand.copy', { label })}
        onPress={() => copy.mutate(value)}
      />
    </Row>
  );
}

function IconButton(props: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Tappable
      aria-label={props.label}
      onPress={props.onPress}
      style={styles.button}
    >
      <Icon name={props.icon} size={20} color={usePalette().primary.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: 12, paddingVertical: 10, paddingLeft: 14 },
  value: { fontFamily: MONOSPACE, fontSize: 15 },
  button: { alignItems: 'center', justifyContent: 'center' },
});
