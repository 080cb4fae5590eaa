import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The steps share one route, so Android's Back would otherwise leave the app. */
export function useHardwareBack(back: (() => void) | undefined): void {
  useEffect(() => {
    if (!back || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [back]);
}
