import { useQuery } from '@/db/hooks/use-query';
import { loadForecast } from '@/features/progress/forecast/forecast.repository';
import { useToday } from '@/lib/use-now';

export function useForecast() {
  return useQuery(loadForecast, useToday());
}
