import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../services/ports';

// The library holds one secret per service, so each name is a service.
export const keychain: Keychain = {
  async read(name) {
    const entry = await getGenericPassword({ service: name });
    return entry ? entry.password : null;
  },

  async write(name, secret) {
    const stored = await setGenericPassword(name, secret, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the secret.');
    }
  },

  async remove(name) {
    await resetGenericPassword({ service: name });
  },

  async removeAll() {
    const names = await getAllGenericPasswordServices();
    await Promise.all(names.map(keychain.remove));
  },
};
