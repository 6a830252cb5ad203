import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { Network, WifiLink } from '../services/ports/network';
import { browseRouters } from './routerAnnouncements';
import { whileBoundToWifi } from './wifiBinding';

const NO_ADDRESS = '0.0.0.0';
const NO_SIGNAL_DBM = -127;

// Left alone, NetInfo polls Google. Configuring it again would drop listeners.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
  shouldFetchWiFiSSID: true,
});

/** Asking for WiFi by name works even while mobile data is the default network. */
async function readWifiDetails() {
  const state = await NetInfo.fetch('wifi');
  return state.type === 'wifi' ? state.details : null;
}

async function readSignalDbm() {
  if (Platform.OS !== 'android') {
    return null;
  }
  const dbm = await WifiManager.getCurrentSignalStrength();
  return dbm > NO_SIGNAL_DBM ? dbm : null;
}

async function readWifiLink(): Promise<WifiLink | null> {
  const details = await readWifiDetails();
  if (!details?.ipAddress || details.ipAddress === NO_ADDRESS) {
    return null;
  }
  const { ipAddress, subnet, frequency } = details;
  return {
    address: ipAddress,
    subnetMask: subnet && subnet !== NO_ADDRESS ? subnet : null,
    signalDbm: await readSignalDbm(),
    frequencyMhz: frequency && frequency > 0 ? frequency : null,
  };
}

const connectionOf = (state: NetInfoState) =>
  state.type === 'wifi'
    ? `wifi ${state.details.ipAddress} ${state.details.ssid}`
    : state.type;

export const network: Network = {
  async read() {
    const [wifi, preferred] = await Promise.all([
      readWifiLink(),
      NetInfo.refresh(),
    ]);
    return {
      wifi,
      namesResolveOverMobile:
        Platform.OS === 'android' && wifi !== null && preferred.type !== 'wifi',
    };
  },

  // NetInfo drops quotes from the name on Android; wifi-reborn prompts on iOS.
  readWifiName: async () =>
    Platform.OS === 'android'
      ? WifiManager.getCurrentWifiSSID().catch(() => null)
      : ((await readWifiDetails())?.ssid ?? null),

  // NetInfo also calls listeners when they subscribe and after every refresh.
  onChange(listener) {
    let previous: string | undefined;
    return NetInfo.addEventListener(state => {
      const current = connectionOf(state);
      const changed = previous !== undefined && previous !== current;
      previous = current;
      if (changed) {
        listener();
      }
    });
  },

  whileBoundToWifi,
  browseRouters,
};
