import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/appServices';

export function createKeyValueStorage(databaseName = 'edgehelm'): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    setItems: entries => database.setMany(entries),
    removeItems: keys => database.removeMany(keys),
    listKeys: () => database.getAllKeys(),
  };
}
