import { G } from 'react-native-svg';
import { useTranslation } from '../../i18n/useTranslation';
import { Box, Label, Stroke } from './parts';

const ROWS = ['wifiName', 'wifiPassword', 'routerPassword', 'address'] as const;

export function RouterLabel() {
  const { t } = useTranslation();
  return (
    <>
      <Label x={140} y={17}>
        {t('help.drawingLabels.label')}
      </Label>
      <Box x={12} y={26} width={256} height={106} />
      {ROWS.map((row, index) => (
        <G key={row} transform={`translate(0 ${index * 23})`}>
          <Label x={26} y={49} anchor="start" marked>
            {t(`help.drawingLabels.${row}`)}
          </Label>
          <Stroke d={`M168 45h${index % 2 ? 84 : 60}`} width={6} />
        </G>
      ))}
    </>
  );
}
