import { useState } from 'react';

import type { Exercise } from '@/catalog/exercise.types';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ExerciseBrowser } from '@/features/exercises/components/exercise-browser';
import { CustomExerciseSheet } from '@/features/exercises/custom/components/custom-exercise-sheet';
import { plural } from '@/lib/plural';

interface ChooseExerciseSheetProps {
  open: boolean;
  onClose: () => void;
  /** In the order of ticking. Called once the sheet has been asked to close. */
  onPick: (exercises: Exercise[]) => void;
  /** One tap picks one exercise. */
  single?: boolean;
  title?: string;
  gymId?: string | null;
}

/** Opens with nothing ticked and only ever adds, so unticking can't lose logged sets. */
export function ChooseExerciseSheet({
  open,
  onClose,
  onPick,
  single = false,
  title = single ? 'Choose an exercise' : 'Add exercises',
  gymId
}: ChooseExerciseSheetProps) {
  const [ticked, setTicked] = useState<Exercise[]>([]);
  const [newName, setNewName] = useState<string | null>(null);
  if (!open && ticked.length > 0) setTicked([]);

  function pick(exercises: Exercise[]) {
    onClose();
    onPick(exercises);
  }

  function choose(exercise: Exercise) {
    if (single) return pick([exercise]);
    setTicked(last =>
      last.some(({ id }) => id === exercise.id)
        ? last.filter(({ id }) => id !== exercise.id)
        : [...last, exercise]
    );
  }

  return (
    <>
      <Sheet
        open={open}
        onClose={onClose}
        title={title}
        size="tall"
        scroll={false}
        footer={
          ticked.length > 0 && (
            <>
              <Text variant="label" tone="muted" numberOfLines={1}>
                {ticked.map(({ name }) => name).join(', ')}
              </Text>
              <Button
                size="lg"
                label={`Add ${plural(ticked.length, 'exercise')}`}
                onPress={() => pick(ticked)}
              />
            </>
          )
        }
      >
        <ExerciseBrowser
          previews
          gymId={gymId}
          checkedIds={single ? undefined : ticked.map(({ id }) => id)}
          onPress={choose}
          onCreate={setNewName}
        />
      </Sheet>
      <CustomExerciseSheet
        open={newName !== null}
        name={newName ?? ''}
        onClose={() => setNewName(null)}
        onSaved={choose}
      />
    </>
  );
}
