import { AppState, Linking, Platform } from 'react-native';
import {
  getModel,
  getSystemName,
  getSystemVersion,
} from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { System } from '../services/ports';

export const system: System = {
  languages: () => getLocales().map(locale => locale.languageTag),

  describePhone: () =>
    `${getModel()}, ${getSystemName()} ${getSystemVersion()}`,

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },

  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to its WiFi settings.
  openWifiSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.WIFI_SETTINGS')
      : Linking.openSettings(),

  dial: number => Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`),
};
