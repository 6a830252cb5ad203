import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { useTranslation } from '../../i18n/useTranslation';
import {
  isSlow,
  measurementsOf,
  SLOW_MBPS,
} from '../../services/optimize/advice';
import type { Room, RoomMeasurement } from '../../services/optimize/sessions';
import { type Tone, usePalette } from '../../theme';
import {
  describeSignal,
  describeSpeed,
  RATING_TONE,
  verdictOf,
} from './describeResult';

/** So many rooms fill a phone's screen. */
export const CHART_SCREENFUL = 6;
const SIGNAL_SCALE = { fromDbm: -100, toDbm: -30 };
const SHORTEST_SPEED_SCALE_MBPS = 50;
/** The share of the width that each of the two bars takes. */
const COLUMN = 0.48;
const HEIGHT = 16;
const BAR = { y: 3, height: 10, rx: 3 };

/**
 * A row for each room, so that the chart grows down and names can wrap. Rooms
 * without a result have theirs too, or the page would jump after measuring.
 */
export function RoomChart({ rooms }: { rooms: Room[] }) {
  const { t } = useTranslation();
  const rows = useFirstScreenful(rooms, CHART_SCREENFUL);
  const topMbps = Math.max(
    SHORTEST_SPEED_SCALE_MBPS,
    ...measurementsOf(rooms).map(({ downMbps }) => downMbps),
  );
  return (
    <Card title={t('optimize.chart.title')}>
      <Row aria-hidden gap={0} style={styles.columns}>
        {(['signal', 'speed'] as const).map(column => (
          <AppText
            key={column}
            style={styles.column}
            size="caption"
            strong
            tone="secondary"
          >
            {t(`optimize.result.${column}`)}
          </AppText>
        ))}
      </Row>
      {rows.map(room => (
        <ChartRow key={room.id} room={room} topMbps={topMbps} />
      ))}
      <AppText size="caption" tone="secondary">
        {t('optimize.chart.legend', { mbps: SLOW_MBPS })}
      </AppText>
    </Card>
  );
}

function ChartRow({ room, topMbps }: { room: Room; topMbps: number }) {
  const { t } = useTranslation();
  const { name, measurement } = room;
  const empty = () => ({ label: t('optimize.chart.empty'), fill: null });
  const verdict = measurement && verdictOf(measurement);
  const signal = measurement ? signalBar(measurement) : empty();
  const speed = measurement ? speedBar(measurement, topMbps) : empty();
  const description = verdict
    ? t('optimize.chart.row', {
        name,
        verdict: verdict.label,
        signal: signal.label,
        speed: speed.label,
      })
    : `${name}: ${signal.label}`;
  return (
    <Column gap={0} accessible role="img" aria-label={description}>
      <AppText size="small" strong style={styles.name}>
        {name}
        {verdict && (
          <AppText size="small" tone={verdict.tone}>
            {` · ${verdict.label}`}
          </AppText>
        )}
      </AppText>
      <Svg width="100%" height={HEIGHT}>
        <Bar from={0} fill={signal.fill} />
        <Bar from={1 - COLUMN} fill={speed.fill} markAt={SLOW_MBPS / topMbps} />
      </Svg>
      <Row top gap={0} style={styles.columns}>
        {[signal, speed].map(({ label }, column) => (
          <AppText
            key={column}
            size="caption"
            tone="secondary"
            style={styles.column}
          >
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function signalBar(measurement: RoomMeasurement): Reading {
  const { rssiDbm, rating } = measurement;
  const { fromDbm, toDbm } = SIGNAL_SCALE;
  return {
    label: describeSignal(measurement),
    fill:
      rssiDbm === null
        ? null
        : {
            tone: RATING_TONE[rating],
            fraction: (rssiDbm - fromDbm) / (toDbm - fromDbm),
          },
  };
}

const speedBar = (measurement: RoomMeasurement, topMbps: number): Reading => ({
  label: describeSpeed(measurement),
  fill: {
    tone: isSlow(measurement) ? 'fault' : 'primary',
    fraction: measurement.downMbps / topMbps,
  },
});

interface Reading {
  label: string;
  fill: { tone: Tone; fraction: number } | null;
}

/** Even the smallest value leaves a visible stub. */
const lengthOf = (fraction: number) =>
  Math.min(1, Math.max(0.01, fraction)) * COLUMN;

const percent = (share: number) => `${share * 100}%` as const;

function Bar(props: Pick<Reading, 'fill'> & { from: number; markAt?: number }) {
  const { from, fill, markAt } = props;
  const palette = usePalette();
  const shape = { ...BAR, x: percent(from) };
  return (
    <>
      <Rect {...shape} width={percent(COLUMN)} fill={palette.neutral.tint} />
      {fill && (
        <Rect
          {...shape}
          width={percent(lengthOf(fill.fraction))}
          fill={palette[fill.tone].fill}
        />
      )}
      {markAt !== undefined && (
        <Rect
          x={percent(from + lengthOf(markAt))}
          width={1.5}
          height={HEIGHT}
          fill={palette.text}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { marginBottom: 2 },
  columns: { justifyContent: 'space-between' },
  column: { width: percent(COLUMN) },
});
