import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../services/ports';

export const camera: Camera = {
  async requestAccess() {
    const devices = await VisionCamera.createDeviceFactory();
    if (!devices.getDefaultCamera('back')) {
      return 'missing';
    }
    // After one refusal Android's status is still "not-determined", so ask.
    const granted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return granted ? 'granted' : 'denied';
  },
};
