import { createExerciseMatcher } from '@/catalog/exercise-matching';
import { canonicalWords } from '@/catalog/exercise-words';
import type { Exercise } from '@/catalog/exercise.types';
import type { Reader } from '@/db/store.types';
import { EQUIPMENT, type Loading } from '@/engine/lift.types';
import { loadTakenNames } from '@/features/exercises/custom/custom-exercise.repository';
import {
  MAX_NAME_LENGTH,
  nameKey
} from '@/features/exercises/custom/custom-exercise.schema';
import {
  loadExerciseLookup,
  loadExercises
} from '@/features/exercises/exercise.repository';
import type { FileLift, OwnRecords } from '@/features/import/import.types';
import { cutText } from '@/lib/cut-text';
import { derivedId } from '@/lib/ids';

/** One of the file's exercises, and where its sets will go. */
export interface Match {
  name: string;
  /** Null for one that becomes a custom exercise, under `newId`. */
  exercise: Exercise | null;
  newId: string;
  lifts: FileLift[];
}

/** Other apps log added weight and holds under an exercise's plain name. */
function variantName(
  { name, sets }: FileLift,
  plain: Exercise | null,
  find: (name: string) => Exercise | null
): string {
  if (!plain) return name;
  if (plain.loading !== 'timed' && sets.every(set => set.reps === 0))
    return `${name} (Hold)`;
  const isWeighted =
    plain.loading === 'bodyweight' && sets.some(set => set.weight > 0);
  return (isWeighted && find(`Weighted ${plain.name}`)?.name) || name;
}

export async function loadMatches(
  reader: Reader,
  lifts: readonly FileLift[],
  records: OwnRecords
): Promise<Match[]> {
  const lookup = await loadExerciseLookup(reader);
  const byWords = createExerciseMatcher(await loadExercises(reader));
  const taken = await loadTakenNames(reader, null);
  const idByName = new Map(taken.map(({ name, id }) => [nameKey(name), id]));
  const liveIds = new Set(idByName.values());
  const live = (id = '') => (liveIds.has(id) ? lookup.get(id) : null);
  const idFor = (name: string) =>
    derivedId(`imported exercise ${nameKey(name)}`);

  const found = new Map<string, Exercise | null>();
  function find(name: string): Exercise | null {
    if (!found.has(name)) {
      // The derived id finds an imported exercise that has since been renamed.
      found.set(
        name,
        live(idByName.get(nameKey(name))) ?? live(idFor(name)) ?? byWords(name)
      );
    }
    return found.get(name) ?? null;
  }

  const matches = new Map<string, Match>();
  function matchFor(fullName: string, ownId?: string): Match {
    const name = cutText(fullName, MAX_NAME_LENGTH).trim();
    const key = ownId ?? nameKey(name);
    const match = matches.get(key) ?? {
      name,
      exercise: ownId
        ? (live(ownId) ?? live(idByName.get(nameKey(name))))
        : find(name),
      newId: ownId ?? idFor(name),
      lifts: []
    };
    matches.set(key, match);
    return match;
  }

  for (const { id, name } of records.exercises.values()) matchFor(name, id);
  for (const lift of lifts) {
    const name = lift.own
      ? lift.name
      : variantName(lift, find(lift.name), find);
    matchFor(name, lift.own?.exerciseId).lifts.push(lift);
  }
  return [...matches.values()];
}

/** How a new exercise is set up, going by its name and its sets. */
export function describeNew({ name, lifts }: Match) {
  const sets = lifts.flatMap(lift => lift.sets);
  const words = canonicalWords(name);
  let loading: Loading = 'loaded';
  if (sets.every(set => set.reps === 0)) loading = 'timed';
  else if (words.some(word => /^ass?ist/.test(word))) loading = 'assisted';
  else if (words.includes('weighted')) loading = 'weighted';
  else if (sets.every(set => set.weight === 0)) loading = 'bodyweight';
  const stated = EQUIPMENT.find(equipment => words.includes(equipment));
  const isLoad = loading === 'loaded' || loading === 'assisted';
  const equipment = stated ?? (isLoad ? 'machine' : 'bodyweight');
  return { name, loading, equipment };
}
