import type { Muscle } from '@/engine/muscle.types';

export interface MuscleGroup {
  id: string;
  label: string;
  muscles: readonly Muscle[];
}

/** The filter chips. Each muscle is in exactly one group. */
export const MUSCLE_GROUPS: readonly MuscleGroup[] = [
  { id: 'chest', label: 'Chest', muscles: ['chest'] },
  {
    id: 'back',
    label: 'Back',
    muscles: ['lats', 'upper-back', 'traps', 'lower-back']
  },
  {
    id: 'shoulders',
    label: 'Shoulders',
    muscles: ['front-delts', 'side-delts', 'rear-delts']
  },
  { id: 'arms', label: 'Arms', muscles: ['biceps', 'triceps', 'forearms'] },
  {
    id: 'legs',
    label: 'Legs',
    muscles: ['quads', 'hamstrings', 'adductors', 'calves']
  },
  { id: 'glutes', label: 'Glutes', muscles: ['glutes', 'abductors'] },
  { id: 'core', label: 'Core', muscles: ['abs', 'obliques'] }
];
