import { t } from '../../i18n';
import {
  type HomeNetwork,
  isSameLogin,
  type Radio,
} from '../../services/wifiSettings/networks';
import type { NetworkEdit } from '../../services/wifiSettings/wifiSettings';

export const bandName = ({ band, instance }: Radio) =>
  band
    ? t('router.wifi.band', { band })
    : t('router.wifi.unknownBand', { number: instance });

/** What saving would do, a sentence each. Empty when nothing differs. */
export function describeEdit(network: HomeNetwork, edit: NetworkEdit) {
  const { ssid, password, radiosOn } = edit;
  return [
    ssid !== network.ssid && t('router.wifi.confirm.name', { ssid }),
    password !== network.password && t('router.wifi.confirm.password'),
    ...network.radios
      .filter(radio => radio.enabled !== radiosOn.includes(radio.instance))
      .map(radio =>
        t(`router.wifi.confirm.${radio.enabled ? 'off' : 'on'}`, {
          band: bandName(radio),
        }),
      ),
    !isSameLogin(edit, network) && t('router.wifi.confirm.rejoin'),
  ].filter(Boolean);
}
