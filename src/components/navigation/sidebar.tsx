import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, View } from 'react-native';
import { tabItems } from '@/components/navigation/tab-items';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';

const WIDTH = 220;

export function Sidebar(props: BottomTabBarProps) {
  const { top, bottom, left } = props.insets;
  return (
    <View
      className="border-r border-border bg-card"
      style={{
        width: WIDTH + left,
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left
      }}
    >
      <ScrollView contentContainerClassName="gap-6 px-3 pt-8 pb-4">
        <Text variant="heading" className="px-3 font-bold">
          Strength
        </Text>
        <View role="tablist" className="gap-1">
          {tabItems(props).map(({ label, icon, selected, onPress }) => (
            <Touchable
              key={label}
              role="tab"
              aria-selected={selected}
              onPress={onPress}
              className={cn(
                'min-h-12 flex-row items-center gap-3 rounded-md px-3',
                selected ? 'bg-primary-subtle' : 'bg-transparent'
              )}
            >
              <Icon as={icon} tone={selected ? 'primary' : 'muted'} />
              <Text
                variant="strong"
                tone={selected ? 'primary' : 'secondary'}
                className="flex-1"
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
