import { NativeModules } from 'react-native';
import { secrets, values } from './testing/storage';
import { keychain } from './keychain';
import { keyValues } from './keyValues';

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
  jest
    .spyOn(NativeModules.RNKeychainManager, 'setGenericPasswordForOptions')
    .mockResolvedValueOnce(false);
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
