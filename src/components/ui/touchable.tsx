import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { cn } from '@/lib/cn';
import { haptic as playHaptic, type HapticKind } from '@/lib/haptics';
import { motion } from '@/lib/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
}

/** Anything that can be pressed: it dims and shrinks under the finger. */
export function Touchable({
  className,
  style,
  disabled,
  haptic,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const reduceMotion = useReducedMotion();

  function scaleTo(toValue: number) {
    if (reduceMotion) return;
    Animated.timing(scale, {
      toValue,
      duration: motion.pressMs,
      useNativeDriver: Platform.OS !== 'web'
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      className={cn(
        'active:opacity-80',
        disabled && 'opacity-45 active:opacity-45',
        className
      )}
      style={[{ transform: [{ scale }] }, style]}
      onPress={event => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      onPressIn={event => {
        scaleTo(motion.pressScale);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        scaleTo(1);
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}
