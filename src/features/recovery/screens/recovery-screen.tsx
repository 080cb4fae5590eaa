import { Screen } from '@/components/ui/screen';

export function RecoveryScreen() {
  return <Screen title="Recovery" />;
}
