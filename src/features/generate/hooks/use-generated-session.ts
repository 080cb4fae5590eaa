import { useQuery } from '@/db/hooks/use-query';
import { loadGeneratedSession } from '@/features/generate/generated-session.repository';
import { useToday } from '@/lib/use-now';

export function useGeneratedSession() {
  return useQuery(loadGeneratedSession, useToday());
}
