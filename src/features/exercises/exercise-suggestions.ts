import { rankAlternatives } from '@/catalog/exercise-alternatives';
import type { Exercise } from '@/catalog/exercise.types';
import { gymAllows } from '@/catalog/gym-coverage';
import type { ExerciseGroup } from '@/features/exercises/exercise-list';
import type { Library } from '@/features/exercises/library.repository';

/** The alternatives to a lift, closest first, with those that the gym lacks set apart. */
export function swapGroups(
  exercise: Exercise,
  { exercises, gym }: Pick<Library, 'exercises' | 'gym'>
): ExerciseGroup[] {
  const available = (other: Exercise) => !gym || gymAllows(gym, other);
  const ranked = rankAlternatives(exercise, exercises, available);
  return [
    {
      title: gym ? `Closest at ${gym.name}` : 'Closest',
      exercises: ranked.filter(available)
    },
    {
      title: 'Needs other equipment',
      exercises: ranked.filter(other => !available(other))
    }
  ];
}

/** The exercises most like this one, whatever the gym has. */
export function similarGroups(
  exercise: Exercise,
  exercises: readonly Exercise[]
): ExerciseGroup[] {
  return [
    {
      title: 'Most alike',
      exercises: rankAlternatives(exercise, exercises, () => true)
    }
  ];
}
