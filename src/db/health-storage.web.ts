import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/db/store.types';

export function openHealthStorage(): KeyValueStorage {
  return createMMKV({ id: 'health' });
}
