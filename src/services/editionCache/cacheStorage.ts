import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from '../storage';

/** Not `Paths.cache`, which the system may empty: downloads cannot be played without the catalogue. */
const directory = new Directory(Paths.document, 'catalogue');

const getFile = (key: string) => new File(directory, key.replaceAll('/', '_'));
const listFileKeys = () => (directory.exists ? directory.list().map(({ name }) => name.replaceAll('_', '/')) : []);

async function getItem(key: string): Promise<string | null> {
  const file = getFile(key);
  return file.exists ? file.text() : AsyncStorage.getItem(key);
}

/**
 * Stores each value in a file, because all of AsyncStorage is backed up. Format 1 used AsyncStorage, so a value there
 * stays readable until it is replaced or removed. Keys must not contain `_`.
 */
export const cacheStorage: KeyValueStorage = {
  getAllKeys: async () => [...listFileKeys(), ...(await AsyncStorage.getAllKeys())],
  getItem,
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
  async setItem(key, value) {
    directory.create({ idempotent: true });
    // Written under another name first, so that a kill leaves no partial value.
    const temporaryFile = new File(Paths.cache, 'catalogue.part');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(value);
    await temporaryFile.move(getFile(key), { overwrite: true });
    await AsyncStorage.removeItem(key);
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
    await AsyncStorage.removeItem(key);
  },
};
