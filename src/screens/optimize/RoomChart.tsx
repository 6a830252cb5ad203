import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Fill, Row } from '../../components/Layout';
import { isSlow, SLOW_MBPS } from '../../services/optimize/advice';
import type { Room } from '../../services/optimize/sessions';
import { type Tone, usePalette } from '../../theme';
import {
  describeSignal,
  describeSpeed,
  RATING_TONE,
  verdictOf,
} from './describeResult';

const SIGNAL_SCALE = { fromDbm: -100, toDbm: -30 };
const SHORTEST_SPEED_SCALE_MBPS = 50;
const HEIGHT = 16;
const BAR = { y: 3, height: 10, rx: 3 };

/** A row for each room, so that the chart grows down and names can wrap. */
export function RoomChart({ rooms }: { rooms: Room[] }) {
  const { t } = useTranslation();
  const rows = rooms.flatMap(({ id, name, measurement }) =>
    measurement
      ? {
          id,
          name,
          measurement,
          verdict: verdictOf(measurement),
          signal: describeSignal(measurement),
          speed: describeSpeed(measurement),
        }
      : [],
  );
  const topMbps = Math.max(
    SHORTEST_SPEED_SCALE_MBPS,
    ...rows.map(row => row.measurement.downMbps),
  );
  const { fromDbm, toDbm } = SIGNAL_SCALE;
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
      {rows.map(({ id, name, measurement, verdict, signal, speed }) => (
        <Column
          key={id}
          gap={2}
          accessible
          role="img"
          aria-label={t('optimize.chart.row', {
            name,
            verdict: verdict.label,
            signal,
            speed,
          })}
        >
          <AppText size="small" strong>
            {name}
            <AppText size="small" tone={verdict.tone}>
              {` · ${verdict.label}`}
            </AppText>
          </AppText>
          <Row top>
            <Bar
              label={signal}
              tone={RATING_TONE[measurement.rating]}
              fraction={
                measurement.rssiDbm === null
                  ? null
                  : (measurement.rssiDbm - fromDbm) / (toDbm - fromDbm)
              }
            />
            <Bar
              label={speed}
              tone={isSlow(measurement) ? 'fault' : 'primary'}
              fraction={measurement.downMbps / topMbps}
              markAt={SLOW_MBPS / topMbps}
            />
          </Row>
        </Column>
      ))}
      <AppText size="caption" tone="secondary">
        {t('optimize.chart.legend', { mbps: SLOW_MBPS })}
      </AppText>
    </Card>
  );
}

interface BarProps {
  label: string;
  tone: Tone;
  fraction: number | null;
  markAt?: number;
}

const percent = (fraction: number) =>
  `${Math.min(100, Math.max(1, fraction * 100))}%`;

function Bar({ label, tone, fraction, markAt }: BarProps) {
  const palette = usePalette();
  return (
    <Fill gap={0}>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR} width="100%" fill={palette.neutral.tint} />
        {fraction !== null && (
          <Rect {...BAR} width={percent(fraction)} fill={palette[tone].fill} />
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
