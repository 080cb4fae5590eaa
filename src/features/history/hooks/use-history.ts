import { usePagedQuery } from '@/db/hooks/use-paged-query';
import { useQuery } from '@/db/hooks/use-query';
import { rowsByMonth } from '@/features/history/history-rows';
import {
  hasSessionsBefore,
  loadHistoryPage
} from '@/features/history/history.repository';
import { useFirstVisibleDay } from '@/features/tier/hooks/use-tier';

export function useHistory() {
  const firstVisibleDay = useFirstVisibleDay();
  const { data, error, refetch, hasNextPage, fetchNextPage } = usePagedQuery(
    loadHistoryPage,
    firstVisibleDay
  );
  const someHidden = useQuery(hasSessionsBefore, firstVisibleDay).data;

  return {
    rows: data && rowsByMonth(data.pages.flatMap(page => page.sessions)),
    error,
    retry: () => void refetch(),
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    /** The list has reached the oldest session that the tier shows, and there are older ones. */
    endsEarly: Boolean(someHidden) && !hasNextPage
  };
}
