import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { JoinWifi, useWhereabouts } from '../../components/JoinWifi';
import { useTranslation } from '../../i18n/useTranslation';
import type { WifiReadings } from '../../services/wifi/wifiCode';

interface Props {
  readings: WifiReadings;
  onReorder(readings: WifiReadings): void;
}

/** Joins with the first reading, and can put the next one first. */
export function JoinFromLabel({ readings, onReorder }: Props) {
  const { t } = useTranslation();
  const [network, next, ...rest] = readings;
  const joined = useWhereabouts(network.ssid).where === 'joined';
  return (
    <>
      <JoinWifi key={network.ssid + network.key} network={network} />
      <AppText size="small" tone="secondary">
        {t('wizard.wifi.labelMayBeOld')}
      </AppText>
      {!joined && next && (
        <Button
          kind="plain"
          label={t('wizard.wifi.otherReading')}
          onPress={() => onReorder([next, ...rest, network])}
        />
      )}
    </>
  );
}
