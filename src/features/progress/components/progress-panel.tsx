import { View } from 'react-native';

import { useQuery } from '@/db/hooks/use-query';
import { HiddenHistoryBanner } from '@/features/history/components/hidden-history-banner';
import { hasSessionsBefore } from '@/features/history/history.repository';
import { BodyweightSection } from '@/features/progress/bodyweight/bodyweight-section';
import { ChangelogSection } from '@/features/progress/changelog/changelog-section';
import { ForecastSection } from '@/features/progress/forecast/forecast-section';
import { GoalsSection } from '@/features/progress/goals/goals-section';
import { LiftsSection } from '@/features/progress/lifts/lifts-section';
import { useFirstVisibleDay } from '@/features/tier/hooks/use-tier';

/** The tab's content, for a screen or a tablet's column. It does not scroll by itself. */
export function ProgressPanel() {
  const { data: someHidden } = useQuery(
    hasSessionsBefore,
    useFirstVisibleDay()
  );
  return (
    <View className="gap-4">
      <LiftsSection />
      {someHidden && <HiddenHistoryBanner />}
      <GoalsSection />
      <ForecastSection />
      <BodyweightSection />
      <ChangelogSection />
    </View>
  );
}
