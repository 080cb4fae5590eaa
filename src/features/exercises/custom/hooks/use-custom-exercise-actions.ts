import { router } from 'expo-router';

import type { Exercise } from '@/catalog/exercise.types';
import { confirm } from '@/components/ui/confirm';
import { attempt, offerUndo, openSnackbar } from '@/components/ui/snackbar';
import { useQuery } from '@/db/hooks/use-query';
import { useStore } from '@/db/hooks/use-store';
import { setArchived } from '@/features/exercises/custom/custom-exercise.commands';
import {
  loadArchivedExercises,
  loadUsage
} from '@/features/exercises/custom/custom-exercise.repository';
import { mergeExercise } from '@/features/exercises/custom/merge-exercise.commands';
import { plural } from '@/lib/plural';

export function useArchivedExercises(): Exercise[] {
  return useQuery(loadArchivedExercises).data ?? [];
}

export function useCustomExerciseActions() {
  const store = useStore();

  async function archive({ id, name }: Exercise) {
    await setArchived(store, id, true);
    offerUndo(`Archived ${name}`, () => setArchived(store, id, false));
  }

  async function restore({ id, name }: Exercise) {
    await setArchived(store, id, false);
    openSnackbar({ message: `Restored ${name}` });
  }

  async function merge(from: Exercise, into: Exercise) {
    const usage = await store.read(reader => loadUsage(reader, from.id));
    const confirmed = await confirm({
      title: `Merge into ${into.name}?`,
      message: `${from.name} is in ${plural(usage.sessions, 'session')} and ${plural(usage.programs, 'program')}. Its sets, records, notes and goal move to ${into.name}, and it leaves the library. This can’t be undone.`,
      confirmLabel: 'Merge',
      destructive: true
    });
    if (!confirmed) return;
    await mergeExercise(store, from.id, into.id);
    router.replace(`/exercises/${into.id}`);
    openSnackbar({ message: `Merged ${from.name} into ${into.name}` });
  }

  return {
    archive: (exercise: Exercise) => void attempt(() => archive(exercise)),
    restore: (exercise: Exercise) => void attempt(() => restore(exercise)),
    merge: (from: Exercise, into: Exercise) =>
      void attempt(() => merge(from, into))
  };
}
