import { useFormik } from 'formik';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { NumberField } from '@/components/ui/number-field';
import { attempt } from '@/components/ui/snackbar';
import { useStore } from '@/db/hooks/use-store';
import { formatWeight } from '@/engine/units';
import { ExercisePickerSheet } from '@/features/exercises/components/exercise-picker-sheet';
import { EntrySheet } from '@/features/progress/components/entry-sheet';
import type { EntryProps } from '@/features/progress/hooks/use-entry';
import { saveGoal } from '@/features/progress/entry.commands';
import { goalSchema } from '@/features/progress/entry.schema';
import type { Goal } from '@/features/progress/goals/goal.repository';
import { useSettings } from '@/features/settings/hooks/use-settings';

export function GoalSheet({
  entry,
  goals,
  ...sheet
}: EntryProps<Goal> & { goals: readonly Goal[] }) {
  const store = useStore();
  const settings = useSettings();
  const { unit } = entry ?? settings;
  const [picking, setPicking] = useState(false);
  const form = useFormik({
    initialValues: {
      exercise: entry?.exercise,
      target: String(entry?.target ?? '')
    },
    validationSchema: goalSchema,
    async onSubmit(typed) {
      const { exercise, target } = goalSchema.cast(typed);
      const goal = { exerciseId: exercise.id, target, unit };
      if (await attempt(() => saveGoal(store, goal))) sheet.onClose();
    }
  });
  const { exercise, target } = form.values;
  const tried = form.submitCount > 0;
  const taken = !entry && goals.find(goal => goal.exercise.id === exercise?.id);

  return (
    <>
      <EntrySheet
        {...sheet}
        form={form}
        title={entry ? entry.exercise.name : 'Add a goal'}
      >
        {!entry && (
          <Field
            label="Lift"
            error={(tried || Boolean(exercise)) && form.errors.exercise}
            hint={
              taken
                ? `This replaces its goal of ${formatWeight(taken.target, taken.unit)}.`
                : undefined
            }
          >
            <Button
              variant="secondary"
              label={exercise?.name ?? 'Choose a lift'}
              onPress={() => setPicking(true)}
            />
          </Field>
        )}
        <NumberField
          label={`Target 1RM (${unit})`}
          value={target}
          error={tried && form.errors.target}
          hint="Met when your estimated one-rep max gets there."
          returnKeyType="done"
          onChangeText={form.handleChange('target')}
          onSubmitEditing={() => void form.submitForm()}
        />
      </EntrySheet>
      <ExercisePickerSheet
        single
        open={picking}
        title="Choose a goal lift"
        onClose={() => setPicking(false)}
        onPick={([picked]) => void form.setFieldValue('exercise', picked)}
      />
    </>
  );
}
