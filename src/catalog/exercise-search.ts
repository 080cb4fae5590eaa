import uFuzzy from '@leeoniya/ufuzzy';

import { canonicalWords, plainWords, wordsKey } from '@/catalog/exercise-words';
import type { Exercise } from '@/catalog/exercise.types';
import { MUSCLE_GROUPS } from '@/catalog/muscle-groups';
import { prominence } from '@/catalog/staples';
import type { Muscle } from '@/engine/muscle.types';

/** What a query word is worth, by where it was found and how it was typed. */
const FIELD = { name: 1, muscle: 0.95, equipment: 0.9, alias: 0.7 };
const FIT = { exact: 1, prefix: 0.8, typo: 0.7 };
/** For a query that is a whole name or alias. */
const WHOLE_LABEL_BONUS = 0.5;
const STAPLE_BONUS = 0.3;
const COST_PER_NAME_WORD = 0.01;

/** Shorter words are one slip away from too many others. */
const MIN_TYPO_LENGTH = 4;
const MAX_QUERY_LENGTH = 100;
const COMPOUND = /^(pull|push|dead|cross|wood)(down|over|lift|chop)$/;
const LATIN_WORD = /^[a-z]+$/;

const EVERYDAY_WORDS: Partial<Record<Muscle, string>> = {
  chest: 'pecs pectorals',
  'front-delts': 'deltoids',
  'side-delts': 'deltoids',
  'rear-delts': 'deltoids',
  lats: 'latissimus',
  traps: 'trapezius',
  'upper-back': 'rhomboids',
  abs: 'abdominals',
  forearms: 'grip',
  quads: 'quadriceps thighs',
  adductors: 'inner thighs',
  abductors: 'outer thighs hips',
  glutes: 'legs hips'
};

const MUSCLE_WORDS = new Map(
  MUSCLE_GROUPS.flatMap(({ label, muscles }) =>
    muscles.map(muscle => [
      muscle,
      plainWords(`${muscle} ${label} ${EVERYDAY_WORDS[muscle] ?? ''}`)
    ])
  )
);

/** Allows one slip after the first letter. The defaults are stricter on short words. */
const typoFinder = new uFuzzy({
  intraMode: 1,
  intraRules: () => ({
    intraSlice: [1, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1
  })
});

interface Entry<T> {
  exercise: T;
  position: number;
  /** The part of its score that no query changes. */
  prior: number;
}

/** The exercises that hold a word or label, and what it is worth in each. */
type Postings<T> = Map<Entry<T>, number>;

function raise<T>(
  postings: Postings<T>,
  entry: Entry<T>,
  weight: number
): void {
  if (weight > (postings.get(entry) ?? 0)) postings.set(entry, weight);
}

function buildIndex<T extends Exercise>(exercises: readonly T[]) {
  const byWord = new Map<string, Postings<T>>();
  const byLabel = new Map<string, Postings<T>>();

  exercises.forEach((exercise, position) => {
    const prior =
      STAPLE_BONUS * prominence(exercise) -
      COST_PER_NAME_WORD * plainWords(exercise.name).length;
    const entry = { exercise, position, prior };
    const add = (
      index: Map<string, Postings<T>>,
      keys: readonly string[],
      weight: number
    ) => {
      for (const key of keys) {
        const postings: Postings<T> = index.get(key) ?? new Map();
        raise(postings, entry, weight);
        index.set(key, postings);
      }
    };
    const addLabel = (label: string, weight: number) => {
      const words = canonicalWords(label);
      // The parts let a half-typed "pull d" find "pulldown".
      const parts = words.flatMap(word => COMPOUND.exec(word)?.slice(1) ?? []);
      add(byWord, [...words, ...parts, ...plainWords(label)], weight);
      add(byLabel, [wordsKey(words)], WHOLE_LABEL_BONUS);
    };

    addLabel(exercise.name, FIELD.name);
    for (const alias of exercise.aliases) addLabel(alias, FIELD.alias);
    add(byWord, [exercise.equipment], FIELD.equipment);
    for (const muscle of exercise.primaryMuscles) {
      add(byWord, MUSCLE_WORDS.get(muscle) ?? [], FIELD.muscle);
    }
  });

  return { byWord, byLabel, vocabulary: [...byWord.keys()] };
}

/** The indexed words that a typed word may mean. Typos are a last resort. */
function readings(
  typed: string,
  vocabulary: string[]
): [word: string, fit: number][] {
  const started = vocabulary.filter(word => word.startsWith(typed));
  if (started.length > 0) {
    return started.map(word => [word, word === typed ? FIT.exact : FIT.prefix]);
  }
  if (typed.length < MIN_TYPO_LENGTH || !LATIN_WORD.test(typed)) return [];
  const near = new Set(typoFinder.filter(vocabulary, typed));
  return vocabulary
    .filter((word, position) => near.has(position) && word[0] === typed[0])
    .map(word => [word, FIT.typo]);
}

/**
 * Searches names, aliases, muscles and equipment, best first. Every word of the
 * query must be found. An empty query returns the list as it was given.
 */
export function createExerciseSearch<T extends Exercise>(
  exercises: readonly T[]
): (query: string) => T[] {
  const { byWord, byLabel, vocabulary } = buildIndex(exercises);

  const findWord = (typed: string): Postings<T> => {
    const found: Postings<T> = new Map();
    for (const [word, fit] of readings(typed, vocabulary)) {
      byWord
        .get(word)
        ?.forEach((weight, entry) => raise(found, entry, weight * fit));
    }
    return found;
  };

  return query => {
    const words = canonicalWords(query.slice(0, MAX_QUERY_LENGTH));
    const found = words.map(findWord);
    const [first] = found;
    if (!first) return [...exercises];

    const wholeLabels = byLabel.get(wordsKey(words));
    const scoreOf = (entry: Entry<T>) =>
      found.reduce((sum, postings) => sum + (postings.get(entry) ?? 0), 0) /
        words.length +
      (wholeLabels?.get(entry) ?? 0) +
      entry.prior;

    return [...first.keys()]
      .filter(entry => found.every(postings => postings.has(entry)))
      .map(entry => ({ entry, score: scoreOf(entry) }))
      .sort((a, b) => b.score - a.score || a.entry.position - b.entry.position)
      .map(({ entry }) => entry.exercise);
  };
}
