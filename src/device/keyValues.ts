// Only the default store is kept out of iCloud backups; named ones are not.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/ports';

export const keyValues: KeyValueStore = {
  async readAll() {
    const values = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    return Object.fromEntries(
      Object.entries(values).filter(
        (entry): entry is [string, string] => entry[1] !== null,
      ),
    );
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
};
