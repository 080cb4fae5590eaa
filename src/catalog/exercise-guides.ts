import type { ExerciseGuide } from '@/catalog/exercise.types';

const GUIDES = new Map<string, ExerciseGuide>();

export function guideFor(slug: string): ExerciseGuide | undefined {
  return GUIDES.get(slug);
}
