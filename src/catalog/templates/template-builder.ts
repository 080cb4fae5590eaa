import type {
  Scheme,
  TemplateDay,
  TemplateLift
} from '@/catalog/templates/template.types';

type Choice = string | TemplateLift['slugs'];
type Extras = Pick<Scheme, 'repPattern' | 'lastSetAmrap'>;

function lift(choice: Choice, scheme: Scheme): TemplateLift {
  return { slugs: typeof choice === 'string' ? [choice] : choice, scheme };
}

export function linear(
  choice: Choice,
  sets: number,
  reps: number,
  extras?: Extras
): TemplateLift {
  return lift(choice, {
    model: 'linear',
    sets,
    repMin: reps,
    repMax: reps,
    ...extras
  });
}

/** For a timed hold the range is in seconds. */
export function double(
  choice: Choice,
  sets: number,
  repMin: number,
  repMax: number,
  extras?: Extras
): TemplateLift {
  return lift(choice, { model: 'double', sets, repMin, repMax, ...extras });
}

export function dup(choice: Choice, sets = 3): TemplateLift {
  return lift(choice, { model: 'dup', sets, repMin: 5, repMax: 12 });
}

export function superset(
  first: TemplateLift,
  second: TemplateLift
): TemplateLift[] {
  return [{ ...first, supersetWithNext: true }, second];
}

export function day(
  name: string,
  lifts: readonly (TemplateLift | TemplateLift[])[]
): TemplateDay {
  return { name, lifts: lifts.flat() };
}
