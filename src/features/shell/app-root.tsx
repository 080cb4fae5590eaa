import { Stack } from 'expo-router';

import { useFreshEntitlement } from '@/features/billing/hooks/use-billing';
import { DeletionGate } from '@/features/data-deletion/components/deletion-gate';
import { useFreshReadings } from '@/features/readiness/hooks/use-health-access';
import { useScheduledReminders } from '@/features/reminders/hooks/use-scheduled-reminders';
import { RestAlerts } from '@/features/rest-timer/components/rest-alerts';
import { useLifterSettings } from '@/features/settings/hooks/use-lifter-settings';
import { prepareStore } from '@/features/shell/prepare-store';
import { useBackgroundSync } from '@/features/sync/hooks/use-sync';
import { SidebarLayout } from '@/features/tablet/components/sidebar-layout';
import { UpgradeSheet } from '@/features/tier/components/upgrade-sheet';
import { useTrialClock } from '@/features/tier/hooks/use-trial-clock';
import { useSiri } from '@/features/voice/hooks/use-siri';
import { useWatch } from '@/features/watch/hooks/use-watch';
import { StoreProvider } from '@/providers/store-provider';
import { UiProvider } from '@/providers/ui-provider';

/** The screens, and whatever must run on all of them. */
function App() {
  useTrialClock();
  useWatch();
  useSiri();
  useFreshEntitlement();
  useFreshReadings();
  useScheduledReminders();
  useBackgroundSync();

  return (
    <UiProvider preference={useLifterSettings().theme}>
      <SidebarLayout>
        <Stack screenOptions={{ headerShown: false }} />
      </SidebarLayout>
      <UpgradeSheet />
      <RestAlerts />
    </UiProvider>
  );
}

export function AppRoot() {
  return (
    <StoreProvider prepare={prepareStore}>
      <DeletionGate>
        <App />
      </DeletionGate>
    </StoreProvider>
  );
}
