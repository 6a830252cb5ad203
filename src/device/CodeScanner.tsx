import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../services/ports';
import { type Frame, scanFrames } from './qrFrames';

const TYPES: ScannedObjectType[] = ['qr', 'data-matrix', 'code-128', 'code-39'];
/** Decoding runs on the JavaScript thread, so frames stay small. */
const FRAME_WIDTH = 480;

function IosScanner({ onCodes, onError }: CodeScannerProps) {
  const output = useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      onCodes(objects.filter(isScannedCode).flatMap(code => code.value ?? [])),
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      onError={onError}
      style={styles.fill}
    />
  );
}

async function snapshotOf(camera: CameraRef | null): Promise<Frame> {
  if (!camera) {
    throw new Error('The camera has no view.');
  }
  const full = await camera.takeSnapshot();
  const small = await full.resizeAsync(
    FRAME_WIDTH,
    Math.round((full.height * FRAME_WIDTH) / full.width),
  );
  try {
    const { buffer, width, height, pixelFormat } =
      await small.toRawPixelDataAsync();
    if (pixelFormat !== 'RGBA') {
      throw new Error(`Cannot read ${pixelFormat} pixels.`);
    }
    return { data: new Uint8ClampedArray(buffer), width, height };
  } finally {
    // The bitmaps are native memory, which the garbage collector frees late.
    full.dispose();
    small.dispose();
  }
}

// The library's object output exists on iOS only, and its scanner needs ML Kit.
function AndroidScanner({ onCodes, onError }: CodeScannerProps) {
  const camera = useRef<CameraRef>(null);
  useEffect(
    () => scanFrames(() => snapshotOf(camera.current), onCodes, onError),
    [onCodes, onError],
  );
  return (
    <Camera
      ref={camera}
      isActive
      device="back"
      // A surface view would ignore the rounded corners around it.
      implementationMode="compatible"
      onError={onError}
      style={styles.fill}
    />
  );
}

/** Fills its parent. Show it only once camera access is granted. */
export function CodeScanner(props: CodeScannerProps) {
  return Platform.OS === 'android' ? (
    <AndroidScanner {...props} />
  ) : (
    <IosScanner {...props} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
