import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { motion } from '@/lib/motion';

export interface Point {
  x: number;
  y: number;
}

// The list settles the dropped row first, and must still have it while it does.
const SETTLE_MS = motion.changeMs + 80;

export type DayDrop = ReturnType<typeof useDayDrop>;

/** Follows a dragged lift, and moves it if it is let go over another day. */
export function useDayDrop(onDrop: (index: number, dayId: string) => void) {
  const pointer = useSharedValue<Point | null>(null);
  const [dragging, setDragging] = useState(false);
  const overDayId = useRef<string | null>(null);

  return {
    pointer,
    dragging,
    /** Such a drag also passes other rows, which is no reorder. */
    isLeaving: () => overDayId.current !== null,
    hover(dayId: string, over: boolean) {
      if (over) overDayId.current = dayId;
      else if (overDayId.current === dayId) overDayId.current = null;
    },
    pickUp() {
      overDayId.current = null;
      pointer.set(null);
      setDragging(true);
    },
    letGo(index: number) {
      const dayId = overDayId.current;
      setDragging(false);
      if (dayId) setTimeout(() => onDrop(index, dayId), SETTLE_MS);
    }
  };
}
