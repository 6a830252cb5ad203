import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { Permissions } from '../services/ports';
import { network } from './network';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

// Android asks for the local network only of apps that target API 37 or later.
const android: Permissions = {
  isGranted: async kind =>
    kind === 'localNetwork' || PermissionsAndroid.check(FINE_LOCATION),

  async request(kind) {
    if (kind === 'localNetwork') {
      return true;
    }
    // Android ignores a request for the precise location alone.
    const answers = await PermissionsAndroid.requestMultiple([
      FINE_LOCATION,
      COARSE_LOCATION,
    ]);
    return answers[FINE_LOCATION] === 'granted';
  },
};

const IOS_REFUSALS = [
  'locationPermissionDenied',
  'locationPermissionRestricted',
];

// iOS asks for the local network by itself, at the first request to the router.
const ios: Permissions = {
  isGranted: async kind =>
    kind === 'location' && (await network.readWifiName()) !== null
      ? true
      : null,

  async request(kind) {
    if (kind === 'localNetwork') {
      return null;
    }
    // Reading the name through wifi-reborn is what shows the location prompt.
    return WifiManager.getCurrentWifiSSID().then(
      () => true,
      ({ code }: { code: string }) =>
        IOS_REFUSALS.includes(code) ? false : null,
    );
  },
};

const current = () => (Platform.OS === 'android' ? android : ios);

export const permissions: Permissions = {
  isGranted: kind => current().isGranted(kind),
  request: kind => current().request(kind),
};
