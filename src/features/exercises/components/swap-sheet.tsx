import { useState } from 'react';

import type { Exercise } from '@/catalog/exercise.types';
import { ExerciseChoiceSheet } from '@/features/exercises/components/exercise-choice-sheet';
import { CustomExerciseSheet } from '@/features/exercises/custom/components/custom-exercise-sheet';
import { swapGroups } from '@/features/exercises/exercise-suggestions';

interface SwapSheetProps {
  exercise: Exercise | null | undefined;
  open: boolean;
  onClose: () => void;
  /** Called once the sheet has been asked to close. */
  onPick: (exercise: Exercise) => void;
  gymId?: string | null;
}

/** Ranks the alternatives to a lift. A search reaches any other exercise. */
export function SwapSheet({
  exercise,
  open,
  onClose,
  onPick,
  gymId
}: SwapSheetProps) {
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      <ExerciseChoiceSheet
        open={open}
        onClose={onClose}
        title="Swap exercise"
        subtitle={exercise ? `Instead of ${exercise.name}` : undefined}
        gymId={gymId}
        allows={({ id }) => id !== exercise?.id}
        suggest={library => (exercise ? swapGroups(exercise, library) : [])}
        onCreate={setNewName}
        onPick={onPick}
      />
      <CustomExerciseSheet
        open={newName !== null}
        name={newName ?? ''}
        onClose={() => setNewName(null)}
        onSaved={created => {
          onClose();
          onPick(created);
        }}
      />
    </>
  );
}
