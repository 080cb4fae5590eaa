import type { Exercise } from '@/catalog/exercise.types';
import { gymAllows, type GymEquipment } from '@/catalog/gym-coverage';
import { STATION_LABELS } from '@/catalog/stations';

export interface EquipmentNeed {
  label: string;
  missing: boolean;
}

function loadLabel({ equipment, loading }: Exercise): string | null {
  if (equipment === 'barbell') return 'Plates';
  if (equipment === 'dumbbell') return 'Dumbbells';
  return loading === 'weighted' ? 'A plate or dumbbell' : null;
}

/** Each thing that an exercise needs, and whether the gym lacks it. */
export function equipmentNeeds(
  exercise: Exercise,
  gym: GymEquipment | null
): EquipmentNeed[] {
  const lacks = (setup: Parameters<typeof gymAllows>[1]) =>
    gym !== null && !gymAllows(gym, setup);
  const needs = exercise.stations.map(station => ({
    label: STATION_LABELS[station],
    missing: lacks({
      equipment: 'bodyweight',
      loading: 'bodyweight',
      stations: [station]
    })
  }));

  const label = loadLabel(exercise);
  const missing = lacks({ ...exercise, stations: [] });
  // A kettlebell takes its weights from the gym's dumbbell list, which matters only if that is empty.
  const implied = exercise.stations.includes('kettlebell') && !missing;
  return label && !implied ? [...needs, { label, missing }] : needs;
}
