import { Platform } from 'react-native';

/** Props for a ScrollView that may hold no control, so that a browser's arrow keys can reach it. */
export const SCROLLS_BY_KEYBOARD =
  Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};
