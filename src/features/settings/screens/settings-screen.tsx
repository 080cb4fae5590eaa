import { Screen } from '@/components/ui/screen';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
