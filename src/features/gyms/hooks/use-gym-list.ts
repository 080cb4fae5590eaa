import { useQuery } from '@/db/hooks/use-query';
import { loadGymList } from '@/features/gyms/gym.repository';

export function useGymList() {
  return useQuery(loadGymList);
}
