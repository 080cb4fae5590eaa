import { gymAllows } from '@/catalog/gym-coverage';
import type { Reader } from '@/db/store.types';
import { loadExercises } from '@/features/exercises/exercise.repository';
import type { PickingContext } from '@/features/generate/pick-lift';
import { loadGym } from '@/features/gyms/gym.repository';
import { loadTrainingState } from '@/features/progression/training-state.repository';
import { loadMuscleLoads } from '@/features/recovery/recovery.repository';

export async function loadPickingContext(
  reader: Reader
): Promise<PickingContext> {
  const gym = await loadGym(reader);
  const { lifts } = await loadTrainingState(reader);
  const exercises = await loadExercises(reader);
  return {
    muscles: await loadMuscleLoads(reader),
    available: exercises.filter(exercise => gymAllows(gym, exercise)),
    timesDone: ({ id }) => lifts[id]?.sessions ?? 0
  };
}
