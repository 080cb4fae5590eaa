import { useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { DayDrop } from '@/features/programs/editor/hooks/use-day-drop';
import { motion } from '@/lib/motion';

const IN_BROWSER = Platform.OS === 'web';
const OPAQUE = { opacity: 1 };
const GUTTERS = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };

interface DragListProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  onMove: (from: number, to: number) => void;
  drop: DayDrop;
  header: ReactElement;
  footer: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

export function DragList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  drop: { pointer, isLeaving, pickUp, letGo },
  header,
  footer,
  ref
}: DragListProps<Item>) {
  // Sideways movement is left to the swipe back.
  const [pan] = useState(() =>
    Gesture.Pan()
      .activeOffsetY([-4, 4])
      .onChange(({ absoluteX, absoluteY }) => {
        'worklet';
        pointer.set({ x: absoluteX, y: absoluteY });
      })
  );
  // A browser reports a row's layout when it resizes, but not when it moves. So
  // rows mount again after whatever may have moved them.
  const [moves, setMoves] = useState(0);
  const measured = useRef(false);

  function resized() {
    if (measured.current) setMoves(count => count + 1);
    measured.current = true;
  }

  return (
    <ReorderableList
      ref={ref}
      data={items}
      keyExtractor={({ id }, index) =>
        IN_BROWSER ? `${id}:${index}:${moves}` : id
      }
      onContentSizeChange={IN_BROWSER ? resized : undefined}
      renderItem={({ item, index }) => renderItem(item, index)}
      onReorder={({ from, to }) => isLeaving() || onMove(from, to)}
      onDragStart={() => {
        'worklet';
        scheduleOnRN(pickUp);
      }}
      onDragEnd={({ from }) => {
        'worklet';
        scheduleOnRN(letGo, from);
      }}
      panGesture={pan}
      shouldUpdateActiveItem
      cellAnimations={OPAQUE}
      animationDuration={motion.changeMs}
      initialNumToRender={items.length || 1}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={GUTTERS}
    />
  );
}
