import { Circle, G } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';
import { Box, Label, Stroke } from './parts';

const xOfLight = (index: number) => 50 + index * 60;
const LINE_LIGHT = 1;

function Front(props: { names: string[]; unlit?: string; lineNames: string }) {
  const { good, primary, outline, card } = usePalette();
  const lineX = xOfLight(LINE_LIGHT);
  return (
    <>
      <Box x={12} y={42} width={256} height={80} radius={14} />
      {props.names.map((name, index) => (
        <G key={name}>
          <Circle
            cx={xOfLight(index)}
            cy={72}
            r={7}
            strokeWidth={2}
            fill={name === props.unlit ? card : good.fill}
            stroke={name === props.unlit ? outline : good.fill}
          />
          <Label x={xOfLight(index)} y={106} marked={index === LINE_LIGHT}>
            {name}
          </Label>
        </G>
      ))}
      <Circle
        cx={lineX}
        cy={72}
        r={15}
        fill="none"
        stroke={primary.fill}
        strokeWidth={2}
      />
      <Stroke d={`M${lineX} 57V30`} color={primary.fill} />
      <Label x={lineX + 16} y={22} marked>
        {props.lineNames}
      </Label>
    </>
  );
}

export function RouterLights() {
  const { t } = useTranslation();
  const names = (['power', 'line', 'wifi', 'phone'] as const).map(name =>
    t(`help.drawingLabels.${name}`),
  );
  return <Front names={names} lineNames={t('help.drawingLabels.lineNames')} />;
}

export function ModemLights() {
  const { t } = useTranslation();
  return (
    <Front
      names={[t('help.drawingLabels.power'), 'Online', 'LOS', 'LAN']}
      unlit="LOS"
      lineNames={t('help.drawingLabels.modemNames')}
    />
  );
}
