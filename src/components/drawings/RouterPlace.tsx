import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';
import { Box, Label, Stroke } from './parts';

export function RouterPlace() {
  const { t } = useTranslation();
  const { primary, good, fault } = usePalette();
  return (
    <>
      <Stroke
        color={primary.fill}
        width={3}
        d="M60 38q10 -9 20 0M51 29q19 -17 38 0M42 20q28 -24 56 0"
      />
      <Box x={46} y={46} width={48} height={18} radius={5} marked />
      <Stroke d="M28 66h84M38 66v44M102 66v44" width={3} />
      <Stroke d="M59 89l8 8l15 -17" color={good.text} width={4} />
      <Label x={70} y={130}>
        {t('help.drawingLabels.inTheOpen')}
      </Label>

      <Box x={168} y={26} width={80} height={84} radius={4} />
      <Stroke d="M168 72h80" />
      <Box x={184} y={88} width={48} height={18} radius={5} />
      <Stroke d="M199 40l18 18M217 40l-18 18" color={fault.text} width={4} />
      <Label x={208} y={130}>
        {t('help.drawingLabels.shutAway')}
      </Label>
    </>
  );
}
