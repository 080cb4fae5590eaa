import { Directory, Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/db/store.types';

/** In the cache folder, which neither iOS nor Android backs up. */
export function openHealthStorage(): KeyValueStorage {
  const { uri } = new Directory(Paths.cache, 'health');
  return createMMKV({
    id: 'health',
    path: decodeURIComponent(uri.replace('file://', ''))
  });
}
