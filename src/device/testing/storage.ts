import { NativeModules } from 'react-native';

/**
 * Stands in for the native halves of the keychain and AsyncStorage. The
 * libraries' own JavaScript runs on top of them.
 */
export const secrets = new Map();
export const values = new Map();

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, username, password) =>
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
