import { useQuery } from '@/db/hooks/use-query';
import { loadUpdateOffer } from '@/features/programs/from-session/session-day.repository';

export function useUpdateOffer(sessionId: string) {
  return useQuery(loadUpdateOffer, sessionId).data;
}
