import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync
} from 'expo-haptics';
import { Platform } from 'react-native';

const effects = {
  select: () => selectionAsync(),
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error)
};

export type HapticKind = keyof typeof effects;

export function haptic(kind: HapticKind): void {
  if (Platform.OS === 'web') return;
  // A device without a motor rejects, which must not fail the action.
  effects[kind]().catch(() => undefined);
}
