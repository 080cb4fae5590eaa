import { usePagedQuery } from '@/db/hooks/use-paged-query';
import { useQuery } from '@/db/hooks/use-query';
import { loadExerciseDetail } from '@/features/exercises/detail/exercise-detail.repository';
import {
  loadExerciseHistory,
  loadVisibleRecords
} from '@/features/exercises/detail/exercise-history.repository';
import { useFirstVisibleDay } from '@/features/tier/hooks/use-tier';

export function useExercisePage(id: string) {
  const { data, error, refetch } = useQuery(loadExerciseDetail, id);
  return { detail: data, error, retry: () => void refetch() };
}

export function usePastLifts(id: string) {
  const firstVisibleDay = useFirstVisibleDay();
  const pages = usePagedQuery(loadExerciseHistory, id, firstVisibleDay);
  const records = useQuery(loadVisibleRecords, id, firstVisibleDay);

  return {
    history: pages.data &&
      records.data && {
        ...records.data,
        entries: pages.data.pages.flatMap(page => page.entries),
        complete: !pages.hasNextPage
      },
    error: pages.error ?? records.error,
    retry: () => void Promise.all([pages.refetch(), records.refetch()]),
    loadMore: () => void pages.fetchNextPage({ cancelRefetch: false })
  };
}
