import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="There’s nothing here"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Today', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
