import type { Exercise } from '@/catalog/exercise.types';
import { Sheet } from '@/components/ui/sheet';
import { ExerciseBrowser } from '@/features/exercises/components/exercise-browser';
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
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Swap exercise"
      subtitle={exercise ? `Instead of ${exercise.name}` : undefined}
      size="tall"
      scroll={false}
    >
      {exercise && (
        <ExerciseBrowser
          previews
          gymId={gymId}
          allows={({ id }) => id !== exercise.id}
          suggest={library => swapGroups(exercise, library)}
          onPress={picked => {
            onClose();
            onPick(picked);
          }}
        />
      )}
    </Sheet>
  );
}
