import type { Exercise } from '@/catalog/exercise.types';
import { Sheet } from '@/components/ui/sheet';
import {
  ExerciseBrowser,
  type BrowserOptions
} from '@/features/exercises/components/exercise-browser';

interface ExerciseChoiceSheetProps extends BrowserOptions {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Called once the sheet has been asked to close. */
  onPick: (exercise: Exercise) => void;
}

/** The library in a sheet, where one tap chooses one exercise. */
export function ExerciseChoiceSheet({
  open,
  onClose,
  title,
  subtitle,
  onPick,
  ...options
}: ExerciseChoiceSheetProps) {
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      size="tall"
      scroll={false}
    >
      <ExerciseBrowser
        previews
        onPress={exercise => {
          onClose();
          onPick(exercise);
        }}
        {...options}
      />
    </Sheet>
  );
}
