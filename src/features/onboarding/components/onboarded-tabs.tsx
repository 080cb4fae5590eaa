import { Redirect } from 'expo-router';

import { AppTabs } from '@/components/navigation/app-tabs';
import { useSettings } from '@/features/settings/hooks/use-settings';

export function OnboardedTabs() {
  return useSettings().onboarded ? (
    <AppTabs />
  ) : (
    <Redirect href="/onboarding" />
  );
}
