/** The one vocabulary of the catalogue, the demos and the recovery map. */
export const MUSCLES = [
  'chest',
  'front-delts',
  'side-delts',
  'rear-delts',
  'biceps',
  'triceps',
  'forearms',
  'traps',
  'upper-back',
  'lats',
  'lower-back',
  'abs',
  'obliques',
  'glutes',
  'abductors',
  'adductors',
  'quads',
  'hamstrings',
  'calves'
] as const;

export type Muscle = (typeof MUSCLES)[number];
