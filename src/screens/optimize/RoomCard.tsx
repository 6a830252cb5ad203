import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { useAnnouncement } from '../../components/screenReader';
import { StatusPill } from '../../components/StatusPill';
import { TextLink } from '../../components/TextLink';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import {
  describeMeasurementError,
  MeasurementError,
} from '../../services/optimize/errors';
import type { Room, RoomMeasurement } from '../../services/optimize/sessions';
import { verdictOf } from './describeResult';
import { RoomResult } from './RoomResult';
import type { useMeasuring } from './useMeasuring';

interface Props {
  sessionId: string;
  room: Room;
  /** Of all rooms in the session. */
  results: RoomMeasurement[];
  measuring: ReturnType<typeof useMeasuring>;
}

export function RoomCard({ sessionId, room, results, measuring }: Props) {
  const { t } = useTranslation();
  const { measurements } = useServices();
  const confirm = useConfirm();
  const { id, name, measurement } = room;
  const isCurrent = measuring.variables === id;
  const busy = isCurrent && measuring.isPending;
  const error = isCurrent ? measuring.error : null;

  useAnnouncement(
    isCurrent && measuring.isSuccess && measurement
      ? `${name}: ${verdictOf(measurement).label}`
      : undefined,
  );

  const remove = useAction(async () => {
    const confirmed =
      !measurement ||
      (await confirm({
        title: t('optimize.rooms.removeTitle'),
        text: t('optimize.rooms.removeText', { name }),
        confirmLabel: t('optimize.rooms.removeConfirm'),
        destructive: true,
      }));
    if (confirmed) {
      await measurements.removeRoom(sessionId, id);
    }
  });

  const invitation = error
    ? t('common.tryAgain')
    : t(measurement ? 'optimize.rooms.measureAgain' : 'optimize.rooms.measure');

  return (
    <Card compact>
      <Row>
        <Fill gap={4}>
          <AppText size="title">{name}</AppText>
          {measurement && <StatusPill {...verdictOf(measurement)} />}
        </Fill>
        <RoundButton
          icon="delete-outline"
          tone="neutral"
          label={t('optimize.rooms.remove', { name })}
          disabled={busy}
          onPress={remove.mutate}
        />
      </Row>
      {measurement && <RoomResult measurement={measurement} all={results} />}
      {!measurement && !error && (
        <AppText size="small" tone="secondary">
          {t('optimize.rooms.notMeasured')}
        </AppText>
      )}
      {error && <Failure error={error} hasEarlier={measurement !== null} />}
      <Button
        kind={measurement && !error ? 'outlined' : 'filled'}
        icon="speedometer"
        label={busy ? t('optimize.rooms.measuring') : invitation}
        busy={busy}
        disabled={measuring.isPending}
        onPress={() => measuring.mutate(id)}
      />
    </Card>
  );
}

function Failure({ error, hasEarlier }: { error: Error; hasEarlier: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSettings = useAction(useServices().device.system.openWifiSettings);
  const kind = error instanceof MeasurementError && error.kind;
  return (
    <Notice
      tone={kind === 'cancelled' ? 'neutral' : 'fault'}
      title={t(`optimize.rooms.${hasEarlier ? 'failedAgain' : 'failed'}`)}
      text={describeMeasurementError(error)}
    >
      {kind === 'no_wifi' && (
        <TextLink
          label={t('optimize.rooms.wifiSettings')}
          onPress={openSettings.mutate}
        />
      )}
      {(kind === 'unreachable' || kind === 'intercepted') && (
        <TextLink
          label={t('optimize.rooms.checkConnection')}
          onPress={() => navigation.navigate('Analysis')}
        />
      )}
    </Notice>
  );
}
