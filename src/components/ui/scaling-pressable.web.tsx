import { Pressable } from 'react-native';
import type { ScalingPressableProps } from '@/components/ui/scaling-pressable.types';

// In a browser, Animated would render the button again at every frame.
const SCALING =
  'web:transition-[scale] web:duration-120 web:motion-safe:active:scale-97';

export function ScalingPressable({
  className = '',
  ...props
}: ScalingPressableProps) {
  return (
    <Pressable
      className={props.disabled ? className : `${SCALING} ${className}`}
      {...props}
    />
  );
}
