import { Screen } from '@/components/ui/screen';

export function TodayScreen() {
  return <Screen title="Today" />;
}
