import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming
} from 'react-native-reanimated';
import type { IconGlyph } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { cn } from '@/lib/cn';
import { motion } from '@/lib/motion';

const THUMB_TRAVEL = 20;

export function SwitchTrack({ on }: { on: boolean }) {
  const slide = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(on ? THUMB_TRAVEL : 0, {
            duration: motion.changeMs
          })
        }
      ]
    }),
    [on]
  );
  return (
    <View
      className={cn(
        'h-7 w-12 justify-center rounded-full border px-[3px]',
        on ? 'border-primary bg-primary' : 'border-muted-foreground bg-muted'
      )}
    >
      <Animated.View style={slide}>
        <View
          className={cn(
            'size-5 rounded-full',
            on ? 'bg-[#fff]' : 'bg-muted-foreground'
          )}
        />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      haptic="select"
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack on={value} />}
      {...row}
    />
  );
}
