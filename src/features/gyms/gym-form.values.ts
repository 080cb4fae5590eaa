import type { Exercise } from '@/catalog/exercise.types';
import { PLATE_SIZES } from '@/catalog/gym-units';
import type { Gym } from '@/catalog/gym.types';
import { isUnloaded } from '@/engine/loading/difficulty';
import { checkedNumber, gymSchema } from '@/features/gyms/gym-form.schema';

const OVERRIDE_KINDS = ['barWeight', 'step'] as const;
type OverrideKind = (typeof OVERRIDE_KINDS)[number];

/** A gym as the editor holds it, with its numbers as they were typed. */
export interface GymValues extends Pick<
  Gym,
  'id' | 'name' | 'unit' | 'dumbbells' | 'stations'
> {
  barWeight: string;
  plates: { weight: number; pairs: string }[];
  stackStep: string;
  overrides: { exerciseId: string; kind: OverrideKind; value: string }[];
}

export function toGymValues(gym: Gym): GymValues {
  const { id, name, unit, dumbbells, stations } = gym;
  const sizes = [...new Set([...PLATE_SIZES[unit], ...gym.plates])];
  return {
    id,
    name,
    unit,
    dumbbells,
    stations,
    barWeight: String(gym.barWeight),
    plates: sizes
      .sort((a, b) => b - a)
      .map(weight => ({
        weight,
        pairs: String(gym.plates.filter(plate => plate === weight).length)
      })),
    stackStep: String(gym.stackStep),
    overrides: Object.entries(gym.overrides).flatMap(([exerciseId, own]) =>
      OVERRIDE_KINDS.filter(kind => own[kind] !== undefined).map(kind => ({
        exerciseId,
        kind,
        value: String(own[kind])
      }))
    )
  };
}

/** Only for values whose numbers have passed `gymSchema`. */
export function toGym(values: GymValues): Gym {
  const overrides: Record<string, Gym['overrides'][string]> = {};
  for (const { exerciseId, kind, value } of values.overrides)
    overrides[exerciseId] = {
      ...overrides[exerciseId],
      [kind]: checkedNumber(value)
    };
  return {
    ...values,
    name: values.name.trim(),
    barWeight: checkedNumber(values.barWeight),
    plates: values.plates.flatMap(({ weight, pairs }) =>
      Array<number>(checkedNumber(pairs)).fill(weight)
    ),
    stackStep: checkedNumber(values.stackStep),
    overrides
  };
}

const numbersSchema = gymSchema.omit(['name']);

/** The gym as typed so far, or null while one of its numbers is wrong. */
export function draftGym(values: GymValues): Gym | null {
  return numbersSchema.isValidSync(values) ? toGym(values) : null;
}

/** The exercise's bar or step as it is now, or null if it takes no weight. */
export function newOverride(
  values: GymValues,
  { id, equipment, loading, barWeight }: Exercise
): GymValues['overrides'][number] | null {
  if (isUnloaded(loading)) return null;
  if (equipment !== 'barbell')
    return { exerciseId: id, kind: 'step', value: values.stackStep };
  const value = String(barWeight?.[values.unit] ?? values.barWeight);
  return { exerciseId: id, kind: 'barWeight', value };
}
