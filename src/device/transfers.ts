import { DeviceEventEmitter } from 'react-native';

export const PROGRESS_INTERVAL_MS = 50;

let inFlight = 0;

/** Wraps every use of react-native-blob-util's `fetch`. */
export async function asTransfer<T>(work: () => Promise<T>) {
  inFlight += 1;
  try {
    return await work();
  } finally {
    inFlight -= 1;
    if (inFlight === 0) {
      // The library never removes these, and each one holds on to its reply.
      DeviceEventEmitter.removeAllListeners('ReactNativeBlobUtilProgress');
    }
  }
}
