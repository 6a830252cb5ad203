import type { PermissionKind } from '../src/services/ports';
import {
  isOnAir,
  type NetworkName,
  networkNames,
  type RouterState,
} from './router/state';

export type Grant = 'granted' | 'denied' | 'unasked';

/** What the phone's owner can set, and where they stand. */
export interface PhoneSettings extends Record<PermissionKind, Grant> {
  platform: 'android' | 'ios';
  wifiOn: boolean;
  mobileData: boolean;
  airplaneMode: boolean;
  /** The network that the phone has saved, and joins whenever it can. */
  joined: { ssid: string; key: string } | null;
  /** Taken when several radios carry that network. */
  band: Exclude<NetworkName, 'guest'>;
  signalDbm: number;
  camera: Grant | 'missing';
  /** The owner's answer to a join prompt. Android 10 and older have none. */
  joinPrompt: 'accepted' | 'declined' | 'no_prompt';
  passkeyPrompt: 'accepted' | 'cancelled' | 'failed' | 'unsupported';
}

/** What the app last asked the system to open. */
export type Opened =
  | { screen: 'app_settings' | 'wifi_settings' }
  | { screen: 'dialler'; number: string }
  | { screen: 'share_sheet'; text: string };

export function initialPhone({ wifi }: RouterState): PhoneSettings {
  return {
    platform: 'android',
    wifiOn: true,
    mobileData: true,
    airplaneMode: false,
    joined: { ssid: wifi.ghz5.ssid, key: wifi.ghz5.key },
    band: 'ghz5',
    signalDbm: -52,
    localNetwork: 'granted',
    location: 'unasked',
    camera: 'unasked',
    joinPrompt: 'accepted',
    passkeyPrompt: 'accepted',
  };
}

/** The router's network that the phone is on, or null when it is off WiFi. */
export function joinedNetwork(
  phone: PhoneSettings,
  router: RouterState,
): NetworkName | null {
  if (phone.airplaneMode || !phone.wifiOn) {
    return null;
  }
  const usable = networkNames(router).filter(
    name =>
      isOnAir(router, name) &&
      router.wifi[name].ssid === phone.joined?.ssid &&
      router.wifi[name].key === phone.joined.key,
  );
  return usable.includes(phone.band) ? phone.band : (usable[0] ?? null);
}
