import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * Stands in for the native halves of NetInfo, wifi-reborn and zeroconf, which
 * share one state. The libraries' own JavaScript runs on top of them.
 */
export const radios = {};

export const resetRadios = () =>
  Object.assign(radios, {
    onWifi: true,
    defaultNetwork: 'wifi',
    address: '192.168.178.20',
    name: 'The "Attic"',
    signalDbm: -58,
    location: 'granted',
    answerToPrompt: 'granted',
    prompts: 0,
    bound: false,
    waitingToBind: [],
    scan: null,
  });
resetRadios();

const android = () => Platform.OS === 'android';
const readableName = () =>
  radios.onWifi && radios.location === 'granted' ? radios.name : null;
const failure = code => Object.assign(new Error(code), { code });
let iosConfiguration = {};

function wifiDetails() {
  const link = { ipAddress: radios.address, subnet: '255.255.255.0' };
  if (android()) {
    return radios.onWifi
      ? { ...link, frequency: 5180, ssid: readableName()?.replaceAll('"', '') }
      : { frequency: -1 };
  }
  return {
    ...(radios.onWifi ? link : { ipAddress: '0.0.0.0', subnet: '0.0.0.0' }),
    ...('shouldFetchWiFiSSID' in iosConfiguration && { ssid: readableName() }),
  };
}

// Both systems echo the requested type, connected or not.
function netInfoState(requested) {
  const type = requested ?? radios.defaultNetwork;
  const isDefault = type === radios.defaultNetwork;
  return {
    type,
    isConnected: radios.defaultNetwork !== 'none' && (android() || isDefault),
    ...(android() && { isInternetReachable: isDefault }),
    details: type === 'wifi' ? wifiDetails() : {},
  };
}

export function changeRadios(change) {
  Object.assign(radios, change);
  if (radios.onWifi) {
    radios.waitingToBind.splice(0).forEach(bind => bind());
  }
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', netInfoState());
}

NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure: configuration => (iosConfiguration = configuration),
  getCurrentState: async requested => netInfoState(requested),
};

const androidWifi = {
  getCurrentSignalStrength: async () => radios.signalDbm,
  // Without WiFi the request waits for good, and cannot be withdrawn.
  forceWifiUsageWithOptions: (useWifi, { noInternet }) =>
    new Promise(resolve => {
      const apply = () => {
        radios.bound = useWifi;
        resolve(null);
      };
      if (!useWifi || (radios.onWifi && noInternet)) {
        apply();
      } else {
        radios.waitingToBind.push(apply);
      }
    }),
};

async function getCurrentWifiSSID() {
  if (!android() && radios.location === 'undecided') {
    radios.prompts += 1;
    radios.location = radios.answerToPrompt;
  }
  if (radios.location !== 'granted') {
    throw failure(
      android() ? 'locationPermissionMissing' : 'locationPermissionDenied',
    );
  }
  if (!radios.onWifi) {
    throw failure('couldNotDetectSSID');
  }
  return radios.name;
}

NativeModules.WifiManager = new Proxy(
  { getCurrentWifiSSID },
  { get: (both, name) => both[name] ?? (android() ? androidWifi : {})[name] },
);

NativeModules.RNZeroconf = {
  scan: (type, protocol) => (radios.scan = `_${type}._${protocol}`),
  stop: () => (radios.scan = null),
};

export const announce = service =>
  radios.scan && DeviceEventEmitter.emit('RNZeroconfResolved', service);
