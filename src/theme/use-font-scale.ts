import { useWindowDimensions } from 'react-native';

/** The reader's text size, where 1 is the system's default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
