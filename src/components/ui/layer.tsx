import { useEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface LayerProps extends ViewProps {
  /** Under a sheet or dialog: out of reach of touch, keys and screen readers. */
  inactive: boolean;
}

/** One storey of the interface: the app itself, a sheet or a dialog. */
export function Layer({ inactive, ...props }: LayerProps) {
  const ref = useRef<View>(null);
  const isDialog = props.role !== undefined;

  // A browser's keyboard focus moves into a dialog, and back when it is uncovered.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as unknown as HTMLElement;
    const focused = document.activeElement;
    const holdsFocus =
      focused instanceof HTMLElement && element.contains(focused);
    element.inert = inactive;
    if (!inactive && isDialog && !holdsFocus)
      element.focus({ preventScroll: true });
    if (!inactive || !holdsFocus || focused instanceof HTMLInputElement) return;
    return () => {
      element.inert = false;
      focused.focus({ preventScroll: true });
    };
  }, [inactive, isDialog]);

  return (
    <View
      ref={ref}
      collapsable={false}
      aria-hidden={inactive}
      tabIndex={isDialog ? -1 : undefined}
      style={{ pointerEvents: inactive ? 'none' : 'auto' }}
      {...props}
    />
  );
}
