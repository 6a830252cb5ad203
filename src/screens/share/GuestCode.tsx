import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { type GuestShare, msLeft } from '../../services/share/guestShare';
import { writeWifiCode } from '../../services/wifi/wifiCode';
import {
  type NameAndPassword,
  toCredentials,
} from '../../services/wifiSettings/networks';

const SIZE = 240;
/** Four modules of the coarsest code that a WiFi gives, which has 25. */
const QUIET_ZONE = Math.ceil((4 * SIZE) / 25);

export function GuestCode(props: {
  login: NameAndPassword;
  share: GuestShare | null;
}) {
  const { ssid, password } = props.login;
  const { t } = useTranslation();
  const { device } = useServices();
  const send = useAction(() =>
    device.share(
      password
        ? t('share.text', { ssid, password })
        : t('share.openText', { ssid }),
    ),
  );
  return (
    <>
      {password === '' && (
        <Notice
          tone="warning"
          title={t('share.open.title')}
          text={t('share.open.text')}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('share.code', { ssid })}
        style={styles.code}
      >
        <QRCode
          value={writeWifiCode(toCredentials(props.login))}
          size={SIZE}
          quietZone={QUIET_ZONE}
          color="#000000"
          backgroundColor="#ffffff"
        />
      </View>
      <Copyable
        label={t('share.factName')}
        action={t('share.copyName')}
        value={ssid}
      />
      {password !== '' && (
        <Copyable
          label={t('share.factPassword')}
          action={t('share.copyPassword')}
          value={password}
        />
      )}
      <Button
        icon="share-variant"
        label={t('share.send')}
        onPress={send.mutate}
      />
      <TimerNote share={props.share} />
    </>
  );
}

export function LastKnownCode({ share }: { share: GuestShare }) {
  const { t } = useTranslation();
  const { shares } = useServices();
  const { data: password } = useQuery({
    queryKey: ['sharePassword', share.id],
    queryFn: () => shares.passwordOf(share),
    gcTime: 0,
  });
  return password ? (
    <Card title={t('share.unchecked.title')}>
      <Notice tone="warning" text={t('share.unchecked.text')} />
      <GuestCode login={{ ssid: share.ssid, password }} share={share} />
    </Card>
  ) : null;
}

function Copyable(props: { label: string; action: string; value: string }) {
  const { t } = useTranslation();
  const { clipboard } = useServices().device;
  const copy = useAction(async () => {
    await clipboard.copy(props.value);
    showToast(t('share.copied'));
  });
  return (
    <Row>
      <Fill>
        <AppText size="small" tone="secondary">
          {props.label}
        </AppText>
        <AppText strong selectable>
          {props.value}
        </AppText>
      </Fill>
      <RoundButton
        icon="content-copy"
        label={props.action}
        onPress={copy.mutate}
      />
    </Row>
  );
}

function TimerNote({ share }: { share: GuestShare | null }) {
  const { t } = useTranslation();
  const now = useNow(30_000);
  if (!share?.expiresAt) {
    return <Notice text={t('share.timer.none')} />;
  }
  const time = formatDateTime(share.expiresAt);
  return msLeft(share, now) > 0 ? (
    <Notice
      title={t('share.timer.ends', { time })}
      text={t('share.timer.explanation')}
    />
  ) : (
    <Notice tone="warning" text={t('share.timer.overdue', { time })} />
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });
