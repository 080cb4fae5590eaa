import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import type { Exercise } from '@/catalog/exercise.types';
import { FlashList } from '@/components/styled/flash-list';
import { Section } from '@/components/ui/section';
import { DemoSheet } from '@/features/exercises/components/demo-sheet';
import { ExerciseRow } from '@/features/exercises/components/exercise-row';
import type { ExerciseGroup } from '@/features/exercises/exercise-list';

type Item = Exercise | string;

export interface RowBehaviour {
  onPress: (exercise: Exercise) => void;
  /** Makes the rows checkboxes. */
  checkedIds?: readonly string[];
  /** Lets a thumbnail open its demo over the list. */
  previews?: boolean;
}

interface ExerciseGroupsProps extends RowBehaviour {
  groups: readonly ExerciseGroup[];
  /** The list returns to its top when this changes. */
  filterKey: unknown;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

/** Titled groups of exercises. Only the rows on screen are drawn. */
export function ExerciseGroups({
  groups,
  filterKey,
  header,
  footer,
  onPress,
  checkedIds,
  previews
}: ExerciseGroupsProps) {
  const list = useRef<FlashListRef<Item>>(null);
  const [previewed, setPreviewed] = useState<Exercise | null>(null);
  const items = groups.flatMap(({ title, exercises }) => [title, ...exercises]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function preview(exercise: Exercise) {
    Keyboard.dismiss();
    setPreviewed(exercise);
  }

  return (
    <>
      <FlashList<Item>
        ref={list}
        testID="exercise-list"
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        // A browser takes any scroll for a drag, even the return to the top after a keystroke.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Section title={item} className="pt-3 pb-1" />
          ) : (
            <ExerciseRow
              exercise={item}
              checked={checkedIds?.includes(item.id)}
              onPress={onPress}
              onPreview={previews ? preview : undefined}
            />
          )
        }
      />
      <DemoSheet
        exercise={previewed}
        open={previewed !== null}
        onClose={() => setPreviewed(null)}
      />
    </>
  );
}
