import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/appServices';

const DATABASE_NAME = 'edgehelm';

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItems: entries => database.setMany(entries),
    removeItems: keys => database.removeMany(keys),
    listKeys: () => database.getAllKeys(),
  };
}
