import type { Gym } from '@/catalog/gym.types';
import { gyms } from '@/db/schema/planning.schema';
import type { Store } from '@/db/store.types';

/** Adds the gym, or writes over the one with its id. */
export function saveGym(store: Store, gym: Gym): Promise<void> {
  return store.write(writer => writer.put(gyms, gym));
}
