import type { Exercise } from '@/catalog/exercise.types';
import { exerciseBySlug } from '@/catalog/exercises';

/** The lifts that most programs are built from, the most common first. */
const STAPLE_SLUGS = [
  'barbell-bench-press',
  'barbell-back-squat',
  'barbell-deadlift',
  'barbell-overhead-press',
  'lat-pulldown',
  'barbell-row',
  'pull-up',
  'dumbbell-curl',
  'dumbbell-lateral-raise',
  'triceps-pushdown',
  'barbell-romanian-deadlift',
  'leg-press',
  'dumbbell-bench-press',
  'dumbbell-incline-bench-press',
  'seated-cable-row',
  'leg-extension',
  'dumbbell-seated-shoulder-press',
  'push-up',
  'barbell-curl',
  'dumbbell-hammer-curl',
  'seated-leg-curl',
  'lying-leg-curl',
  'barbell-incline-bench-press',
  'single-arm-dumbbell-row',
  'barbell-hip-thrust',
  'dip',
  'chin-up',
  'face-pull',
  'cable-lateral-raise',
  'rope-pushdown',
  'plank',
  'cable-crunch',
  'hanging-leg-raise',
  'machine-standing-calf-raise',
  'dumbbell-bulgarian-split-squat',
  'barbell-front-squat',
  'barbell-sumo-deadlift',
  'machine-chest-press',
  'pec-deck',
  'cable-fly',
  'dumbbell-fly',
  'ez-bar-skull-crusher',
  'dumbbell-incline-curl',
  'goblet-squat',
  'hack-squat',
  'dumbbell-romanian-deadlift',
  'dumbbell-lunge',
  'machine-row',
  'machine-shoulder-press',
  'dumbbell-overhead-press',
  'chest-supported-dumbbell-row',
  'cable-overhead-triceps-extension',
  'ez-bar-preacher-curl',
  'cable-curl',
  'machine-seated-calf-raise',
  'dumbbell-shrug',
  'dumbbell-reverse-fly',
  'machine-reverse-fly',
  'back-extension',
  'crunch',
  'trap-bar-deadlift',
  'barbell-close-grip-bench-press',
  'dumbbell-overhead-triceps-extension',
  'machine-hip-abduction',
  'machine-hip-adduction',
  'bodyweight-squat',
  'glute-bridge',
  'inverted-row',
  'side-plank',
  'dumbbell-wrist-curl'
];

const CUSTOM_PROMINENCE = 0.75;

const PROMINENCE = new Map(
  STAPLE_SLUGS.map((slug, rank) => [
    exerciseBySlug(slug).id,
    1 - rank / STAPLE_SLUGS.length / 2
  ])
);

/**
 * How likely a lifter is to want an exercise: 0.5 to 1 for a staple, 0 for a
 * variant. One that they made themselves counts as a staple.
 */
export function prominence(exercise: Exercise): number {
  return exercise.custom
    ? CUSTOM_PROMINENCE
    : (PROMINENCE.get(exercise.id) ?? 0);
}
