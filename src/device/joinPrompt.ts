import { NativeModules, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { PromptToJoin } from '../services/ports/wifi';

// wifi-reborn would join for this app only; see WifiSavePromptModule.kt.
const android: PromptToJoin = ({ ssid, key, security, hidden }) =>
  NativeModules.WifiSavePrompt.show(ssid, key, security, hidden);

const ios: PromptToJoin = ({ ssid, key, security, hidden }) =>
  WifiManager.connectToProtectedSSID(
    ssid,
    key,
    security === 'wep',
    hidden,
  ).then(
    () => 'accepted',
    ({ code }: { code: string }) =>
      code === 'userDenied' ? 'declined' : 'failed',
  );

export const promptToJoin: PromptToJoin = network =>
  Platform.OS === 'android' ? android(network) : ios(network);
