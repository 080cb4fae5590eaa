import type { Exercise } from '@/catalog/exercise.types';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@/catalog/labels';
import type { Muscle } from '@/engine/muscle.types';

export function muscleList(muscles: readonly Muscle[]): string {
  return muscles.map(muscle => MUSCLE_LABELS[muscle]).join(', ');
}

/** "Quads, Glutes · Barbell" */
export function exerciseSummary(exercise: Exercise): string {
  return [
    muscleList(exercise.primaryMuscles),
    EQUIPMENT_LABELS[exercise.equipment],
    exercise.custom && 'Custom'
  ]
    .filter(Boolean)
    .join(' · ');
}
