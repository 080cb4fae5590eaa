import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 768;

/** True where a sidebar replaces the tab bar. The same breakpoint as `md:`. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
