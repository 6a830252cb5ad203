import { Circle } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';
import { Box, Label, Stroke } from './parts';

export function ContractLetter() {
  const { t } = useTranslation();
  const { primary, border } = usePalette();
  return (
    <>
      <Box x={16} y={8} width={92} height={124} radius={4} />
      <Circle cx={92} cy={24} r={6} fill={primary.fill} />
      <Stroke d="M28 24h30M28 32h22" width={3} />
      <Stroke
        d="M28 50h68M28 58h68M28 66h46M28 110h68M28 118h34"
        color={border}
        width={3}
      />
      <Box x={26} y={78} width={72} height={20} radius={4} marked />
      <Stroke d="M35 88h12M56 88h12M77 88h12" color={primary.fill} width={4} />

      <Stroke d="M98 88h14l12 -12" color={primary.fill} />
      <Label x={197} y={44}>
        {t('help.drawingLabels.activationCode')}
      </Label>
      <Box x={124} y={54} width={146} height={38} marked />
      <Label x={197} y={78} marked>
        XXXX-XXXX-XXXX
      </Label>
    </>
  );
}
