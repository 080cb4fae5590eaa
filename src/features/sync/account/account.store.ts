import type { Values } from '@/db/store.types';
import { storedValue } from '@/db/values';
import { SyncError } from '@/features/sync/sync-error';

export interface Account {
  server: string;
  email: string;
}

/** One spell of being signed in. Each sign-in has a new id. */
export interface Link extends Account {
  id: string;
}

/** Null while sync is off. */
export const storedLink = storedValue<Link | null>('sync-link', null);

/** Whose history the device holds. It outlives signing out. */
export const storedOwner = storedValue<Account | null>('sync-owner', null);

/** Call before saving anything that a request brought: the lifter may have signed out meanwhile. */
export function requireLink(source: { values: Values }, link: Link): void {
  if (storedLink.read(source)?.id !== link.id) throw new SyncError('stopped');
}
