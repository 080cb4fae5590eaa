import { createContext, use } from 'react';

import type { Store } from '@/db/store.types';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('The store is not open yet.');
  return store;
}
