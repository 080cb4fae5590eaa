import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { showSnackbar } from '@/components/ui/snackbar';
import type { Done } from '@/features/voice/voice.commands';

export function showDone(
  { message, undo }: Done,
  open = router.navigate
): void {
  open('/session');
  showSnackbar({ message, action: { label: 'Undo', onPress: undo } });
  AccessibilityInfo.announceForAccessibility(message);
}
