import '../../global.css';
import { Stack } from 'expo-router';
import { UiProvider } from '@/providers/ui-provider';

export { RouteError as ErrorBoundary } from '@/components/navigation/route-error';

export default function RootLayout() {
  return (
    <UiProvider preference="system">
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}
