import { useEffect, useMemo } from 'react';

import { useQuery } from '@/db/hooks/use-query';
import { createExerciseFinder } from '@/features/exercises/exercise-list';
import { loadLibrary } from '@/features/exercises/library.repository';

/** After the screen or sheet has slid in, and before anyone has typed. */
const PREPARE_DELAY_MS = 450;

export function useExerciseFinder(gymId: string | null = null) {
  const { data: library, error, refetch } = useQuery(loadLibrary, gymId);
  const finder = useMemo(
    () => library && createExerciseFinder(library),
    [library]
  );

  useEffect(() => {
    const timer = setTimeout(() => finder?.prepare(), PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [finder]);

  return { library, finder, error, retry: () => void refetch() };
}
