import { Circle } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';
import { Box, Label, Stroke } from './parts';

export function RouterButton() {
  const { t } = useTranslation();
  const { fill } = usePalette().primary;
  return (
    <>
      <Box x={12} y={52} width={256} height={76} radius={14} />
      {[50, 110, 170].map(x => (
        <Circle key={x} cx={x} cy={90} r={6} fill={fill} opacity={0.45} />
      ))}
      <Box x={206} y={74} width={32} height={32} radius={16} marked />
      <Stroke d="M222 34v32m-8 -9l8 9l8 -9" color={fill} width={3} />
      <Label x={204} y={24} marked>
        {t('help.drawingLabels.pressButton')}
      </Label>
    </>
  );
}
