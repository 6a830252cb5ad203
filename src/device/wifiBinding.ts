import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { Network } from '../services/ports/network';

const BIND_DEADLINE_MS = 500;

/** The binding belongs to the whole process, so its last user releases it. */
let users = 0;

const setBound = (bound: boolean) =>
  WifiManager.forceWifiUsageWithOptions(bound, { noInternet: true }).then(
    () => true,
    () => false,
  );

async function releaseIfUnused() {
  if (users === 0) {
    await setBound(false);
  }
}

/** Android's request cannot be withdrawn: it binds whenever WiFi next appears. */
function bindInTime() {
  return new Promise<boolean>(resolve => {
    const timer = setTimeout(() => resolve(false), BIND_DEADLINE_MS);
    void setBound(true).then(bound => {
      clearTimeout(timer);
      resolve(bound);
      return releaseIfUnused();
    });
  });
}

export const whileBoundToWifi: Network['whileBoundToWifi'] = async work => {
  // iOS has no binding, and keeps a WiFi-only request's look-up on WiFi.
  if (Platform.OS !== 'android') {
    return work();
  }
  users += 1;
  try {
    return (await bindInTime()) ? await work() : null;
  } finally {
    users -= 1;
    await releaseIfUnused();
  }
};
