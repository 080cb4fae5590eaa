import type { Store } from '@/db/store.types';
import type {
  HeldTokens,
  TokenVault
} from '@/features/sync/account/token-vault.types';

const KEY = 'sync-tokens';

/** A browser has no keychain, so the tokens lie in the site's own storage. */
export function tokenVault({ values }: Store): TokenVault {
  return {
    read: async () => values.get<HeldTokens>(KEY) ?? null,
    write: async tokens => values.set(KEY, tokens),
    erase: async () => values.remove(KEY)
  };
}
