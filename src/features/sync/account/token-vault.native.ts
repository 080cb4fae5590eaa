import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync
} from 'expo-secure-store';

import type { TokenVault } from '@/features/sync/account/token-vault.types';

const KEY = 'sync-tokens';
// Readable with the phone locked in a pocket, and never restored to a second phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function tokenVault(): TokenVault {
  return {
    read: async () => JSON.parse((await getItemAsync(KEY, OPTIONS)) ?? 'null'),
    write: tokens => setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
    erase: () => deleteItemAsync(KEY, OPTIONS)
  };
}
