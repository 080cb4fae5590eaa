import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState, LoadingState } from '@/components/ui/states';

/** Stands in for a section whose query has no data to show. */
export function QueryState({ query }: { query: UseQueryResult }) {
  return query.isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState />
  );
}
