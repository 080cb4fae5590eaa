import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import type { DayDraft } from '@/features/programs/editor/draft/draft.types';
import type {
  DayDrop,
  Point
} from '@/features/programs/editor/hooks/use-day-drop';
import { haptic } from '@/lib/haptics';

interface Box extends Point {
  width: number;
  height: number;
}

function DayTarget({ day, drop }: { day: DayDraft; drop: DayDrop }) {
  const view = useRef<View>(null);
  const [box, setBox] = useState<Box | null>(null);
  const [over, setOver] = useState(false);
  const { pointer } = drop;

  function hover(now: boolean) {
    if (now) haptic('select');
    setOver(now);
    drop.hover(day.id, now);
  }

  useAnimatedReaction(
    () => {
      const at = pointer.get();
      if (!at || !box) return false;
      const [x, y] = [at.x - box.x, at.y - box.y];
      return x >= 0 && x <= box.width && y >= 0 && y <= box.height;
    },
    (now, before) => {
      if (now !== (before ?? false)) scheduleOnRN(hover, now);
    }
  );

  return (
    <View
      ref={view}
      testID="day-target"
      className="grow"
      onLayout={() =>
        view.current?.measure((_left, _top, width, height, x, y) =>
          setBox({ x, y, width, height })
        )
      }
    >
      <Chip
        label={day.name.trim() || 'Unnamed'}
        selected={over}
        tabIndex={-1}
      />
    </View>
  );
}

/** Covers the footer during a drag. With a screen reader or a keyboard, the menu moves the lift. */
export function DayTargets({
  days,
  drop
}: {
  days: DayDraft[];
  drop: DayDrop;
}) {
  if (!drop.dragging || days.length === 0) return null;
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-0 gap-2 border-t border-border bg-background px-4 pt-2 pb-3"
    >
      <Text variant="caption" tone="muted" className="text-center">
        Or drop it on another day
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {days.map(day => (
          <DayTarget key={day.id} day={day} drop={drop} />
        ))}
      </View>
    </View>
  );
}
