import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Fill, Row } from '../../components/Layout';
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
      <Row aria-hidden>
        {(['signal', 'speed'] as const).map(column => (
          <Fill key={column}>
            <AppText size="caption" strong tone="secondary">
              {t(`optimize.result.${column}`)}
            </AppText>
          </Fill>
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
  const empty = { label: t('optimize.chart.empty'), fill: null };
  const verdict = measurement && verdictOf(measurement);
  const signal = measurement ? signalBar(measurement) : empty;
  const speed = measurement ? speedBar(measurement, topMbps) : empty;
  const description = verdict
    ? t('optimize.chart.row', {
        name,
        verdict: verdict.label,
        signal: signal.label,
        speed: speed.label,
      })
    : `${name}: ${empty.label}`;
  return (
    <Column gap={2} accessible role="img" aria-label={description}>
      <AppText size="small" strong>
        {name}
        {verdict && (
          <AppText size="small" tone={verdict.tone}>
            {` · ${verdict.label}`}
          </AppText>
        )}
      </AppText>
      <Row top>
        <Bar {...signal} />
        <Bar {...speed} markAt={SLOW_MBPS / topMbps} />
      </Row>
    </Column>
  );
}

function signalBar(measurement: RoomMeasurement): BarProps {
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

const speedBar = (measurement: RoomMeasurement, topMbps: number): BarProps => ({
  label: describeSpeed(measurement),
  fill: {
    tone: isSlow(measurement) ? 'fault' : 'primary',
    fraction: measurement.downMbps / topMbps,
  },
});

interface BarProps {
  label: string;
  fill: { tone: Tone; fraction: number } | null;
  markAt?: number;
}

const percent = (fraction: number) =>
  `${Math.min(100, Math.max(1, fraction * 100))}%`;

function Bar({ label, fill, markAt }: BarProps) {
  const palette = usePalette();
  return (
    <Fill gap={0}>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR} width="100%" fill={palette.neutral.tint} />
        {fill && (
          <Rect
            {...BAR}
            width={percent(fill.fraction)}
            fill={palette[fill.tone].fill}
          />
        )}
        {markAt !== undefined && (
          <Rect
            x={percent(markAt)}
            width={1.5}
            height={HEIGHT}
            fill={palette.text}
          />
        )}
      </Svg>
      <AppText size="caption" tone="secondary">
        {label}
      </AppText>
    </Fill>
  );
}
