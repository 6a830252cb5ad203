import { Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'];

export const runOn = os =>
  beforeEach(() => {
    Platform.OS = os;
  });
