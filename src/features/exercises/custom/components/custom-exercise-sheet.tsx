import { useState } from 'react';

import type { Exercise } from '@/catalog/exercise.types';
import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { CustomExerciseFields } from '@/features/exercises/custom/components/custom-exercise-fields';
import {
  useExerciseEditor,
  type FormSubject
} from '@/features/exercises/custom/hooks/use-exercise-editor';

interface CustomExerciseSheetProps extends FormSubject {
  open: boolean;
  onClose: () => void;
  onSaved?: (exercise: Exercise) => void;
}

function OpenedSheet({
  open,
  onClose,
  onSaved,
  ...subject
}: CustomExerciseSheetProps) {
  const form = useExerciseEditor(subject, saved => {
    onClose();
    onSaved?.(saved);
  });

  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={subject.exercise ? 'Edit exercise' : 'New exercise'}
      size="tall"
      footer={
        <>
          {form.submitCount > 0 && !form.isValid && (
            <Text variant="label" tone="danger">
              Check the {form.errors.name ? 'name' : 'primary muscles'} above.
            </Text>
          )}
          <Button
            size="lg"
            label="Save exercise"
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <CustomExerciseFields form={form} />
    </Sheet>
  );
}

/** Creates or edits a custom exercise. Each opening starts a fresh form. */
export function CustomExerciseSheet(props: CustomExerciseSheetProps) {
  const [{ open, openings }, setShown] = useState({ open: false, openings: 0 });
  if (props.open !== open) {
    setShown({ open: props.open, openings: openings + Number(props.open) });
  }
  return openings > 0 ? <OpenedSheet key={openings} {...props} /> : null;
}
