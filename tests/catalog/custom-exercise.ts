import type { Exercise } from '@/catalog/exercise.types';
import { exerciseBySlug } from '@/catalog/exercises';

export function customExercise(
  name: string,
  changes: Partial<Exercise> = {}
): Exercise {
  return {
    ...exerciseBySlug('barbell-back-squat'),
    id: `custom ${name}`,
    name,
    aliases: [],
    custom: true,
    ...changes
  };
}
