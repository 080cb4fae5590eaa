import type { Station } from '@/catalog/stations';
import type { GymLoads } from '@/engine/lift.types';

export interface Gym extends GymLoads {
  name: string;
  stations: readonly Station[];
}
