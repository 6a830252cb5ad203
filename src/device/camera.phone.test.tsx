import { Resvg } from '@resvg/resvg-js';
import QRCode from 'qrcode/lib/server';
import { act, create } from 'react-test-renderer';
import { camera } from './camera';
import { CodeScanner } from './CodeScanner';
import { runOn } from './testing/platform';

const CODE = 'WIFI:T:WPA;S:Küche;P:secret123;;';
const mockNative = {};

// Like the library: object output on iOS only, snapshots on Android only.
jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = require('react');
  const { Platform } = require('react-native');
  return {
    VisionCamera: {
      createDeviceFactory: async () => ({
        getDefaultCamera: () => mockNative.back,
      }),
      get cameraPermissionStatus() {
        return mockNative.status;
      },
      requestCameraPermission: async () => mockNative.answer,
    },
    isScannedCode: object => 'value' in object,
    useObjectOutput(options) {
      if (Platform.OS !== 'ios') {
        throw new Error('Not available on Android');
      }
      return options;
    },
    Camera({ ref, outputs }) {
      mockNative.outputs = outputs;
      useImperativeHandle(ref, () => ({
        takeSnapshot: mockNative.takeSnapshot,
      }));
      return null;
    },
  };
});

async function showScanner() {
  const props = { onCodes: jest.fn(), onError: jest.fn() };
  let tree;
  await act(async () => {
    tree = create(<CodeScanner {...props} />);
  });
  return { ...props, close: () => act(async () => tree.unmount()) };
}

test.each([
  [{ back: undefined, status: 'authorized' }, 'missing'],
  [{ back: {}, status: 'authorized', answer: false }, 'granted'],
  [{ back: {}, status: 'not-determined', answer: true }, 'granted'],
  [{ back: {}, status: 'not-determined', answer: false }, 'denied'],
])('%j gives %s', async (state, access) => {
  Object.assign(mockNative, state);
  expect(await camera.requestAccess()).toBe(access);
});

describe('on iOS', () => {
  runOn('ios');

  test('the texts of scanned codes are passed on', async () => {
    const { onCodes, close } = await showScanner();
    mockNative.outputs[0].onObjectsScanned([
      { type: 'face' },
      { value: undefined },
      { value: CODE },
    ]);
    expect(onCodes).toHaveBeenCalledWith([CODE]);
    await close();
  });
});

describe('on Android', () => {
  runOn('android');
  afterEach(() => jest.useRealTimers());

  test('a snapshot is decoded and freed, and scanning ends with the view', async () => {
    const svg = await QRCode.toString(CODE, { type: 'svg' });
    jest.useFakeTimers();
    let held = 0;
    function image(width) {
      held += 1;
      return {
        width,
        height: width,
        resizeAsync: async smaller => image(smaller),
        async toRawPixelDataAsync() {
          const { pixels } = new Resvg(svg, {
            fitTo: { mode: 'width', value: width },
          }).render();
          const { buffer } = Uint8Array.from(pixels);
          return { buffer, width, height: width, pixelFormat: 'RGBA' };
        },
        dispose: () => (held -= 1),
      };
    }
    mockNative.takeSnapshot = jest
      .fn(async () => image(1080))
      .mockRejectedValueOnce(new Error("PreviewView isn't ready yet!"));
    const { onCodes, onError, close } = await showScanner();
    await jest.advanceTimersByTimeAsync(900);
    await close();
    await jest.advanceTimersByTimeAsync(5000);
    expect(onCodes.mock.calls).toEqual([[[CODE]]]);
    expect(onError).not.toHaveBeenCalled();
    expect(held).toBe(0);
  });

  test('a camera that never gives a picture is reported', async () => {
    jest.useFakeTimers();
    mockNative.takeSnapshot = () => Promise.reject(new Error('Not ready'));
    const { onError, close } = await showScanner();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onError).toHaveBeenCalledTimes(1);
    await close();
  });
});
