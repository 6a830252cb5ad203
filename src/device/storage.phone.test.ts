import { NativeModules } from 'react-native';

// The built package is an ES module, which Jest cannot require.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../node_modules/@react-native-async-storage/async-storage/src'),
);

// The libraries' own JavaScript runs on top of these native halves.
const secrets = new Map();
const values = new Map();
let keychainRefuses = false;

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, username, password) =>
    !keychainRefuses &&
    secrets.set(options.service, { username, password, options }),
  getGenericPasswordForOptions: async ({ service }) =>
    secrets.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    secrets.delete(service),
  getAllGenericPasswordServices: async () => [...secrets.keys()],
};
NativeModules.RNAsyncStorage = {
  legacy_getAllKeys: async () => [...values.keys()],
  legacy_multiGet: async keys => keys.map(key => [key, values.get(key)]),
  legacy_multiSet: async pairs => pairs.forEach(pair => values.set(...pair)),
  legacy_multiRemove: async keys => keys.forEach(key => values.delete(key)),
};
const { keychain } = require('./keychain');
const { keyValues } = require('./keyValues');

test('secrets are kept apart, on this device only', async () => {
  await keychain.write('router', 'first');
  await keychain.write('session', 'second');
  expect(await keychain.read('router')).toBe('first');
  expect(secrets.get('router').options.accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );

  await keychain.remove('router');
  expect(await keychain.read('router')).toBeNull();
  expect(await keychain.read('session')).toBe('second');
  await keychain.removeAll();
  expect(secrets.size).toBe(0);
});

test('a secret that was not stored is an error', async () => {
  keychainRefuses = true;
  await expect(keychain.write('router', 'x')).rejects.toThrow('did not store');
});

test('values go to the store that stays out of backups', async () => {
  expect(await keyValues.readAll()).toEqual({});
  await keyValues.write('kept', '{"a":1}');
  await keyValues.write('dropped', '2');
  await keyValues.remove('dropped');
  expect(await keyValues.readAll()).toEqual({ kept: '{"a":1}' });
  expect([...values.keys()]).toEqual(['kept']);
});
