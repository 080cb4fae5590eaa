import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';

import { ActionSheet } from '@/components/ui/action-sheet';
import { DemoSheet } from '@/features/exercises/components/demo-sheet';
import { SwapSheet } from '@/features/exercises/components/swap-sheet';
import {
  changeLift,
  moveLift,
  removeLift
} from '@/features/programs/editor/draft/lift-operations';
import { swappedDraft } from '@/features/programs/editor/draft/slot-draft';
import type {
  ChosenLift,
  EditorSheet
} from '@/features/programs/editor/hooks/use-editor-sheet';
import type { ProgramForm } from '@/features/programs/editor/hooks/use-program-form';
import { describeDay } from '@/features/programs/program-format';

interface SlotMenuProps {
  form: ProgramForm;
  sheet: EditorSheet;
  lift: ChosenLift;
}

/** What can be done with one lift, and the sheets that those actions lead to. */
export function SlotMenu({
  form: { draft, edit, moveToDay },
  sheet,
  lift
}: SlotMenuProps) {
  const { day, slot, index, exercise } = lift;
  const otherDays = draft.days.filter(({ id }) => id !== day.id);
  const isLast = index === day.slots.length - 1;
  const linked = slot.supersetWithNext;
  const moveBy = (places: number) =>
    edit(current => moveLift(current, day.id, index, index + places));

  return (
    <>
      <ActionSheet
        {...sheet.props('menu')}
        title={exercise.name}
        actions={[
          index > 0 && {
            label: 'Move up',
            icon: ArrowUp,
            onPress: () => moveBy(-1)
          },
          !isLast && {
            label: 'Move down',
            icon: ArrowDown,
            onPress: () => moveBy(1)
          },
          otherDays.length > 0 && {
            label: 'Move to another day',
            icon: CalendarDays,
            onPress: () => sheet.show('move', slot.id)
          },
          !isLast && {
            label: linked ? 'Split the superset here' : 'Superset with next',
            description: linked
              ? undefined
              : 'Alternate their sets, and rest after each round.',
            icon: linked ? Unlink : Link,
            onPress: () =>
              edit(current =>
                changeLift(current, slot.id, { supersetWithNext: !linked })
              )
          },
          {
            label: 'Swap exercise',
            icon: ArrowLeftRight,
            onPress: () => sheet.show('swap', slot.id)
          },
          {
            label: 'See the demo',
            icon: CirclePlay,
            onPress: () => sheet.show('demo', slot.id)
          },
          {
            label: 'Remove',
            icon: Trash,
            destructive: true,
            onPress: () =>
              edit(
                current => removeLift(current, day.id, slot.id),
                `${exercise.name} removed`
              )
          }
        ]}
      />
      <ActionSheet
        {...sheet.props('move')}
        title="Move to"
        subtitle={exercise.name}
        actions={otherDays.map(other => ({
          label: other.name,
          description: describeDay(other),
          onPress: () => moveToDay(slot, day.id, other.id)
        }))}
      />
      <SwapSheet
        {...sheet.props('swap')}
        exercise={exercise}
        onPick={other => {
          sheet.close();
          edit(
            current =>
              changeLift(current, slot.id, swappedDraft(slot, exercise, other)),
            `Swapped for ${other.name}`
          );
        }}
      />
      <DemoSheet {...sheet.props('demo')} exercise={exercise} />
    </>
  );
}
