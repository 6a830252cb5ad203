import { AppState, Linking, Platform } from 'react-native';
import { system } from './system';

jest.mock('react-native-device-info', () => ({
  getModel: () => 'Pixel 8',
  getSystemName: () => 'Android',
  getSystemVersion: () => '15',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en' }],
}));

test('describes the phone and its languages', () => {
  expect(system.describePhone()).toBe('Pixel 8, Android 15');
  expect(system.languages()).toEqual(['de-AT', 'en']);
});

test('dials a number that was written for reading', async () => {
  await system.dial('+49 (30) 23125-000');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+493023125000');
});

test('opens WiFi settings where the system has a link to them', async () => {
  Platform.OS = 'android';
  await system.openWifiSettings();
  Platform.OS = 'ios';
  await system.openWifiSettings();
  expect(Linking.sendIntent.mock.calls).toEqual([
    ['android.settings.WIFI_SETTINGS'],
  ]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('reports each return to the front', () => {
  const listener = jest.fn();
  system.onForeground(listener);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active', 'background', 'active'].forEach(onChange);
  expect(listener).toHaveBeenCalledTimes(2);
});
