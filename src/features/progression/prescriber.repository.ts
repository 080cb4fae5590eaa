import type { Exercise } from '@/catalog/exercise.types';
import type { Reader } from '@/db/store.types';
import type { SlotSettings } from '@/engine/lift.types';
import { prescribeLift } from '@/engine/prescribe';
import type { Easing, Prescription } from '@/engine/prescription.types';
import { loadExerciseLookup } from '@/features/exercises/exercise.repository';
import { loadGym } from '@/features/gyms/gym.repository';
import {
  loadStateBefore,
  loadTrainingState
} from '@/features/progression/training-state.repository';

interface Occasion {
  day: number;
  gymId?: string | null;
  easing?: Easing | null;
  /** Leaves out everything from this time on, for a workout that is logged late. */
  before?: number;
}

export type Prescriber = (
  exerciseId: string,
  slot: SlotSettings | null
) => Prescription & { exercise: Exercise };

/** Prescribes lifts for one day in one gym, from history as it stands. */
export async function loadPrescriber(
  reader: Reader,
  { day, gymId, easing, before }: Occasion
): Promise<Prescriber> {
  const state =
    before === undefined
      ? await loadTrainingState(reader)
      : await loadStateBefore(reader, before);
  const gym = await loadGym(reader, gymId);
  const exercises = await loadExerciseLookup(reader);

  return (exerciseId, slot) => {
    const exercise = exercises.get(exerciseId);
    return {
      exercise,
      ...prescribeLift({ state, exercise, gym, slot, day, easing })
    };
  };
}
