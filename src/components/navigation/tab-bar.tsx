import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring
} from 'react-native-reanimated';
import { TABS } from '@/components/navigation/tab-items';
import { useBottomBar } from '@/components/ui/bottom-bars.store';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { motion } from '@/lib/motion';
import { useTheme } from '@/theme/theme-provider';

const SIDE_PADDING = 8;
const PILL_ALPHA = '24';

function tabItems({ state, navigation }: BottomTabBarProps) {
  return TABS.map(({ route, label, icon }) => ({
    label,
    icon,
    selected: state.routes[state.index]?.name === route,
    onPress: () => {
      const target = state.routes.find(({ name }) => name === route)?.key;
      const event = navigation.emit({
        type: 'tabPress',
        target,
        canPreventDefault: true
      });
      if (!event.defaultPrevented) navigation.navigate(route);
    }
  }));
}

export function TabBar(props: BottomTabBarProps) {
  const { colors } = useTheme();
  const onLayout = useBottomBar();
  const items = tabItems(props);
  const side = SIDE_PADDING + Math.max(props.insets.left, props.insets.right);
  const itemWidth = (useWindowDimensions().width - 2 * side) / items.length;
  const offset = itemWidth * items.findIndex(item => item.selected);
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(offset, motion.spring) }] }),
    [offset]
  );

  return (
    <View
      onLayout={onLayout}
      className="rounded-t-xl bg-card"
      style={{ paddingBottom: props.insets.bottom, paddingHorizontal: side }}
    >
      <View role="tablist" className="h-[66px] flex-row">
        <Animated.View
          style={[{ position: 'absolute', top: 8, width: itemWidth }, slide]}
        >
          <View
            className="h-8 w-13 self-center rounded-full"
            style={{ backgroundColor: colors.primary + PILL_ALPHA }}
          />
        </Animated.View>
        {items.map(({ label, icon, selected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={selected}
            haptic="select"
            onPress={onPress}
            className="flex-1 items-center gap-0.5 pt-2"
          >
            <View className="h-8 justify-center">
              <Icon as={icon} size={22} tone={selected ? 'primary' : 'muted'} />
            </View>
            <Text
              variant="caption"
              tone={selected ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="font-semibold"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
