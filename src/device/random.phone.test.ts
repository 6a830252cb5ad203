import { NativeModules } from 'react-native';

test('random bytes come from the system’s generator', () => {
  Object.defineProperty(global, 'crypto', { value: undefined, writable: true });
  global.RN$Bridgeless = true;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: length => Buffer.alloc(length, 7).toString('base64'),
  };
  expect([...require('./random').randomBytes(4)]).toEqual([7, 7, 7, 7]);
});
