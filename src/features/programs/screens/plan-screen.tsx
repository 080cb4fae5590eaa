import { Screen } from '@/components/ui/screen';

export function PlanScreen() {
  return <Screen title="Plan" />;
}
