import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export interface ScalingPressableProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}
