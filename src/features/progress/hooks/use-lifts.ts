import { useQuery } from '@/db/hooks/use-query';
import {
  loadLiftChart,
  loadTrainedLifts
} from '@/features/progress/lifts/lift-chart.repository';
import { useLifterSettings } from '@/features/settings/hooks/use-lifter-settings';
import { useFirstVisibleDay } from '@/features/tier/hooks/use-tier';

export function useTrainedLifts() {
  return useQuery(loadTrainedLifts, useFirstVisibleDay());
}

export function useLiftChart(exerciseId: string, firstDay: number) {
  return useQuery(
    loadLiftChart,
    exerciseId,
    firstDay,
    useLifterSettings().unit
  );
}
