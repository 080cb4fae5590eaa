import type { Exercise } from '@/catalog/exercise.types';
import { isCompound } from '@/catalog/movement-patterns';
import type { Station } from '@/catalog/stations';
import type { Unit } from '@/engine/lift.types';
import { isUnloaded } from '@/engine/loading/difficulty';

type Weights = Record<Unit, number>;
type Setup = Pick<Exercise, 'equipment' | 'loading' | 'pattern' | 'stations'>;

const OWN_BARS: Partial<Record<Station, Weights>> = {
  'ez-bar': { kg: 10, lb: 25 },
  'trap-bar': { kg: 25, lb: 55 },
  'smith-machine': { kg: 10, lb: 20 },
  // The bar rests on its pivot, so lifters count the plates alone.
  landmine: { kg: 0, lb: 0 }
};

function defaultIncrement({ loading, stations }: Setup): Weights {
  if (isUnloaded(loading)) return { kg: 0, lb: 0 };
  return stations.includes('leg-press')
    ? { kg: 5, lb: 10 }
    : { kg: 2.5, lb: 5 };
}

function defaultRestSeconds({ equipment, loading, pattern }: Setup): number {
  const unloaded = isUnloaded(loading);
  if (!isCompound(pattern)) return unloaded ? 60 : 90;
  if (equipment === 'barbell') return 180;
  return unloaded ? 90 : 120;
}

/** The increment, rest and bar that follow from how an exercise is set up. */
export function exerciseDefaults(
  setup: Setup
): Pick<Exercise, 'increment' | 'restSeconds' | 'barWeight'> {
  const barWeight = setup.stations
    .map(station => OWN_BARS[station])
    .find(Boolean);
  return {
    increment: defaultIncrement(setup),
    restSeconds: defaultRestSeconds(setup),
    ...(barWeight && { barWeight })
  };
}
