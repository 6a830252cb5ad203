import { randomBytes } from 'node:crypto';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { PHONE_ADDRESS } from '../../../simulator/network/situation';
import { radios } from './radios';
import { httpToHome } from './remoteHome';
import './storage';

/** A stand-in for every native half that the app loads. Import it before the app. */
radios.address = PHONE_ADDRESS;
// Without it, get-random-values takes the test for a remote debugger.
global.nativeCallSyncHook = () => {};
const emitter = { addListener() {}, removeListeners() {} };

const android = Platform.OS === 'android';
Object.defineProperty(Platform, 'Version', { value: android ? 35 : '18.0' });
jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);

Object.assign(NativeModules, {
  ReactNativeBlobUtil: httpToHome,
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNCClipboard: emitter,
  RNShare: { getConstants: () => ({}) },
  RNCWebViewModule: {},
  RNDeviceInfo: {
    ...emitter,
    model: 'Phone',
    systemName: 'System',
    systemVersion: '1',
  },
  RNLocalize: { getLocales: () => [{ languageTag: 'de-DE' }] },
  Passkey: {},
  WifiSavePrompt: { show: async () => 'accepted' },
});

// A phone ends the app's timers with its process, such as the query cache's.
const startTimer = setTimeout;
global.setTimeout = (...args) => startTimer(...args).unref();

// Libraries warn as they load, about their codegen and their imports.
jest.spyOn(console, 'warn').mockImplementation(() => {});

// It never connects, so the app has to make do with HTTP.
global.WebSocket = class {
  static OPEN = 1;
  close() {}
};

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'NativeWebView',
}));
// Nitro modules are C++ objects, with no JavaScript half worth running.
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    createDeviceFactory: async () => ({ getDefaultCamera: () => ({}) }),
    cameraPermissionStatus: 'authorized',
  },
  useObjectOutput: options => options,
  Camera: 'Camera',
}));
