import { rankAlternatives } from '@/catalog/exercise-alternatives';
import type { BundledExercise } from '@/catalog/exercise.types';
import { BUNDLED_EXERCISES, exerciseBySlug } from '@/catalog/exercises';
import { gymAllows } from '@/catalog/gym-coverage';
import type { Gym } from '@/catalog/gym.types';
import type { MovementPattern } from '@/catalog/movement-patterns';
import type {
  Scheme,
  Template,
  TemplateDay,
  TemplateLift
} from '@/catalog/templates/template.types';
import type { ProgramDay, Slot } from '@/engine/program.types';
import { defaultSlot } from '@/engine/slot-defaults';
import { randomId } from '@/lib/random-id';

/** Too technical or too hard to be handed to a lifter who didn't ask for them. */
const NEVER_SWAPPED_IN = new Set([
  'archer-push-up',
  'barbell-deficit-deadlift',
  'barbell-overhead-squat',
  'burpee',
  'dragon-flag',
  'dumbbell-overhead-lunge',
  'handstand-push-up',
  'jefferson-curl',
  'jump-squat',
  'l-sit',
  'nordic-curl',
  'pistol-squat',
  'snatch-grip-deadlift',
  'toes-to-bar',
  'zercher-squat'
]);

const SWAP_CANDIDATES = BUNDLED_EXERCISES.filter(
  ({ slug, pattern, loading }) =>
    !NEVER_SWAPPED_IN.has(slug) &&
    pattern !== 'olympic' &&
    loading !== 'weighted'
);

/** With nothing to pull on, the back is still worked from the floor. */
const LAST_RESORTS: Partial<Record<MovementPattern, string>> = {
  'horizontal-pull': 'prone-t-raise',
  'vertical-pull': 'prone-y-raise'
};

function standIn(
  { slugs }: TemplateLift,
  usable: (exercise: BundledExercise) => boolean
): BundledExercise | undefined {
  const wanted = exerciseBySlug(slugs[0]);
  const lastResort = LAST_RESORTS[wanted.pattern];
  return (
    slugs.map(exerciseBySlug).find(usable) ??
    rankAlternatives(wanted, SWAP_CANDIDATES.filter(usable), usable)[0] ??
    (lastResort ? [exerciseBySlug(lastResort)].find(usable) : undefined)
  );
}

/** A scheme carries over only to a lift that is counted and loaded the same way. */
function schemeFor(
  { slugs, scheme }: TemplateLift,
  exercise: BundledExercise
): Partial<Scheme> {
  const wanted = exerciseBySlug(slugs[0]);
  const { sets, repMin } = scheme;
  if (wanted.loading !== exercise.loading) return { sets };
  const needsBarbell = wanted.equipment === 'barbell' && repMin < 6;
  return needsBarbell && exercise.equipment !== 'barbell'
    ? { model: 'double', sets, repMin: 6, repMax: 12 }
    : scheme;
}

function fitDay({ lifts }: TemplateDay, gym: Gym): Slot[] {
  // The day's own lifts are reserved, so that no stand-in doubles one of them.
  const taken = new Set(lifts.map(({ slugs }) => slugs[0]));
  const fitted = lifts.map(lift => {
    const wanted = exerciseBySlug(lift.slugs[0]);
    if (gymAllows(gym, wanted)) return wanted;
    const exercise = standIn(
      lift,
      other => !taken.has(other.slug) && gymAllows(gym, other)
    );
    if (exercise) taken.add(exercise.slug);
    return exercise;
  });

  return lifts.flatMap((lift, index) => {
    const exercise = fitted[index];
    if (!exercise) return [];
    return {
      ...defaultSlot(exercise, gym.unit, schemeFor(lift, exercise)),
      ...(lift.increment &&
        exercise.slug === lift.slugs[0] && {
          increment: lift.increment[gym.unit]
        }),
      id: randomId(),
      exerciseId: exercise.id,
      supersetWithNext: Boolean(lift.supersetWithNext && fitted[index + 1])
    };
  });
}

/**
 * A template's days with fresh ids. A lift that the gym can't do is swapped for
 * its nearest alternative, or left out if nothing there trains the same muscles.
 */
export function templateDays(template: Template, gym: Gym): ProgramDay[] {
  return template.days.map(day => ({
    id: randomId(),
    name: day.name,
    weekday: null,
    slots: fitDay(day, gym)
  }));
}
