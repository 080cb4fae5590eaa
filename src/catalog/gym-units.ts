import { GYM_PRESETS, weightRange } from '@/catalog/gym-presets';
import type { Gym } from '@/catalog/gym.types';
import type { Unit } from '@/engine/lift.types';
import { convertWeight } from '@/engine/units';

type Sizes = Record<Unit, readonly number[]>;

export const PLATE_SIZES: Sizes = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5],
  lb: [45, 35, 25, 10, 5, 2.5, 1.25]
};

const BAR_SIZES: Sizes = {
  kg: [0, 5, 7.5, 10, 15, 20, 25, 30, 35],
  lb: [0, 10, 15, 25, 35, 45, 55, 65, 75]
};

const STEP_SIZES: Sizes = {
  kg: [0.5, 1.25, 2.5, 5, 7.5, 10],
  lb: [1, 2.5, 5, 10, 15, 20]
};

const DUMBBELL_SIZES: Sizes = {
  kg: [1, ...weightRange(2, 90, 2)],
  lb: [2.5, ...weightRange(5, 200, 5)]
};

/** The same gym as it would be equipped in another unit, with sizes that are really sold. */
export function gymInUnit(gym: Gym, unit: Unit): Gym {
  if (gym.unit === unit) return gym;

  const nearest = (sizes: Sizes) => (weight: number) => {
    const wanted = convertWeight(weight, gym.unit, unit);
    return sizes[unit].reduce((best, size) =>
      Math.abs(size - wanted) < Math.abs(best - wanted) ? size : best
    );
  };
  const fromPreset = (kind: 'plates' | 'dumbbells') =>
    GYM_PRESETS.map(preset => preset[kind]).find(
      sizes => sizes?.[gym.unit].join() === gym[kind].join()
    )?.[unit];

  const bar = nearest(BAR_SIZES);
  const step = nearest(STEP_SIZES);
  return {
    ...gym,
    unit,
    barWeight: bar(gym.barWeight),
    plates: fromPreset('plates') ?? gym.plates.map(nearest(PLATE_SIZES)),
    dumbbells: fromPreset('dumbbells') ?? [
      ...new Set(gym.dumbbells.map(nearest(DUMBBELL_SIZES)))
    ],
    stackStep: step(gym.stackStep),
    overrides: Object.fromEntries(
      Object.entries(gym.overrides).map(([exerciseId, own]) => [
        exerciseId,
        {
          ...(own.barWeight !== undefined && { barWeight: bar(own.barWeight) }),
          ...(own.step !== undefined && { step: step(own.step) })
        }
      ])
    )
  };
}
