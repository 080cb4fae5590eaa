import { storedValue } from '@/db/values';
import type { Failure } from '@/features/sync/sync-error';

export interface SyncStatus {
  syncedAt: number | null;
  /** Why the latest try failed. `device` is a fault on this side, such as a full disk. */
  problem: { failure: Failure | 'device'; message: string } | null;
}

export const storedStatus = storedValue<SyncStatus>('sync-status', {
  syncedAt: null,
  problem: null
});
