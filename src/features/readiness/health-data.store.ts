import type { Store } from '@/db/store.types';

export function eraseHealthData({ health }: Pick<Store, 'health'>): void {
  health.keys().forEach(health.remove);
}
