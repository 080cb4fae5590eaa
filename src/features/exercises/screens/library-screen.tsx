import { router } from 'expo-router';

import { Screen } from '@/components/ui/screen';
import { ExerciseBrowser } from '@/features/exercises/components/exercise-browser';

export function LibraryScreen() {
  return (
    <Screen back title="Exercises" scroll={false}>
      <ExerciseBrowser onPress={({ id }) => router.push(`/exercises/${id}`)} />
    </Screen>
  );
}
