import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery as useCachedQuery,
  type UseQueryResult
} from '@tanstack/react-query';

import { useStore } from '@/db/hooks/use-store';
import { loaderQuery, type Loader } from '@/db/query-client';

/**
 * Runs a repository's loader, and again after any commit to what it read.
 * A screen that is out of sight catches up when it comes back.
 */
export function useQuery<Args extends unknown[], Result>(
  loader: Loader<Args, Result>,
  ...args: Args
): UseQueryResult<Result> {
  const focused = useIsFocused();
  return useCachedQuery({
    ...loaderQuery(useStore(), loader, args),
    enabled: focused,
    // The screen in sight may keep the same query fresh.
    notifyOnChangeProps: focused ? undefined : [],
    placeholderData: keepPreviousData
  });
}
