import type { BundledExercise, Exercise } from '@/catalog/exercise.types';
import { BUNDLED_EXERCISES } from '@/catalog/exercises';

/** The bundled exercise whose demo a custom one shows. */
export function demoLender({
  custom,
  demo
}: Pick<Exercise, 'custom' | 'demo'>): BundledExercise | undefined {
  return custom
    ? BUNDLED_EXERCISES.find(({ slug }) => slug === demo)
    : undefined;
}
