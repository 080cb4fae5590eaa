import { canonicalWords, wordsKey } from '@/catalog/exercise-words';
import type { Exercise } from '@/catalog/exercise.types';
import { EQUIPMENT, type Equipment } from '@/engine/lift.types';

const EQUIPMENT_WORDS: ReadonlySet<string> = new Set(EQUIPMENT);
const CUSTOM_TAG = /\(custom\)/i;
const EACH_SIDE = /\beach side\b/i;

interface ParsedName {
  /** Every kind of equipment that the name states. */
  equipment: Equipment[];
  /** The remaining words, in no order. */
  movement: string;
}

function statedEquipment(words: readonly string[]): Equipment[] {
  // A "Smith machine barbell press" and a "cable machine row" name one thing.
  if (words.includes('smith')) return ['machine'];
  if (words.includes('cable')) return ['cable'];
  return EQUIPMENT.filter(equipment => words.includes(equipment));
}

function parseName(name: string): ParsedName {
  const words = canonicalWords(name);
  return {
    equipment: statedEquipment(words),
    movement: wordsKey(words.filter(word => !EQUIPMENT_WORDS.has(word)))
  };
}

function keyOf({ equipment, movement }: ParsedName): string {
  return `${equipment.join()}:${movement}`;
}

/** Holds null under a key that two exercises claim. */
function indexBy<T extends Exercise>(
  exercises: readonly T[],
  keysOf: (exercise: T) => string[]
): Map<string, T | null> {
  const index = new Map<string, T | null>();
  for (const exercise of exercises) {
    for (const key of new Set(keysOf(exercise))) {
      index.set(key, index.has(key) ? null : exercise);
    }
  }
  return index;
}

/** A label answers as it is written, and with its exercise's equipment stated. */
function labelKeys(label: string, { equipment }: Exercise): string[] {
  const parsed = parseName(label);
  if (!parsed.movement) return [];
  if (parsed.equipment.length > 0) return [keyOf(parsed)];
  return [keyOf(parsed), keyOf({ ...parsed, equipment: [equipment] })];
}

const literal = (name: string) => name.trim().toLowerCase();

/**
 * Finds the exercise that another app's name means, or null. A wrong match
 * would mix two lifts' histories, so nothing is guessed: the words must equal a
 * name or alias, and stated equipment must agree.
 */
export function createExerciseMatcher<T extends Exercise>(
  exercises: readonly T[]
): (name: string) => T | null {
  const byLiteralName = indexBy(exercises, ({ name }) => [literal(name)]);
  const byName = indexBy(exercises, exercise =>
    labelKeys(exercise.name, exercise)
  );
  const byAlias = indexBy(exercises, exercise =>
    exercise.aliases.flatMap(alias => labelKeys(alias, exercise))
  );
  function find(name: string): T | null | undefined {
    const key = keyOf(parseName(name));
    return (byName.has(key) ? byName : byAlias).get(key);
  }

  /**
   * Dumbbells are counted one at a time, and a machine's number is the lifter's
   * own convention. On a barbell, "each side" is a different weight.
   */
  function findEachSide(name: string): T | null {
    const exercise = EACH_SIDE.test(name) && find(name.replace(EACH_SIDE, ' '));
    return exercise && exercise.equipment !== 'barbell' ? exercise : null;
  }

  return name => {
    const untagged = name.replace(CUSTOM_TAG, ' ');
    return (
      byLiteralName.get(literal(name)) ??
      find(name) ??
      find(untagged) ??
      findEachSide(untagged)
    );
  };
}
