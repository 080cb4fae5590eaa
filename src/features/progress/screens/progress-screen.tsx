import { Screen } from '@/components/ui/screen';
import { ProgressPanel } from '@/features/progress/components/progress-panel';

export function ProgressScreen() {
  return (
    <Screen title="Progress">
      <ProgressPanel />
    </Screen>
  );
}
