import { useQuery } from '@/db/hooks/use-query';
import { loadExercises } from '@/features/exercises/exercise.repository';

/** The exercises that a gym is measured against, the lifter's own included. */
export function useGymExercises() {
  return useQuery(loadExercises);
}
