import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Exercise } from '@/catalog/exercise.types';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ExerciseBrowser } from '@/features/exercises/components/exercise-browser';
import { ArchivedExercises } from '@/features/exercises/custom/components/archived-exercises';
import { CustomExerciseSheet } from '@/features/exercises/custom/components/custom-exercise-sheet';

function openDetail({ id }: Exercise) {
  Keyboard.dismiss();
  router.push(`/exercises/${id}`);
}

export function LibraryScreen() {
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <Screen
      back
      title="Exercises"
      scroll={false}
      actions={
        <>
          <ArchivedExercises />
          <IconButton
            icon={Plus}
            variant="secondary"
            label="New exercise"
            className="mr-1"
            onPress={() => setNewName('')}
          />
        </>
      }
    >
      <ExerciseBrowser onPress={openDetail} onCreate={setNewName} />
      <CustomExerciseSheet
        open={newName !== null}
        name={newName ?? ''}
        onClose={() => setNewName(null)}
        onSaved={openDetail}
      />
    </Screen>
  );
}
