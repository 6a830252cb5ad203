import { writeWifiCode } from '../src/services/wifi/wifiCode';
import { identity } from './router/identity';
import { initialState, type RouterState } from './router/state';

export type PrintedLabel = ReturnType<typeof labelOf>;

/** It keeps the factory's values, whatever has been changed since. */
export function labelOf(router: RouterState) {
  const { wifi, login } = initialState(0);
  const { ssid, key } = wifi.ghz2;
  return {
    model: identity(router).model,
    serial: router.serial,
    ssid,
    key,
    password: login.password,
    code: writeWifiCode({ ssid, key, security: 'wpa', hidden: false }),
  };
}
