import { Screen } from '@/components/ui/screen';

export function ProgressScreen() {
  return <Screen title="Progress" />;
}
