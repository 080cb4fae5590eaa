export const MOVEMENT_PATTERNS = [
  'horizontal-press',
  'incline-press',
  'dip',
  'chest-fly',
  'vertical-press',
  'lateral-raise',
  'front-raise',
  'upright-row',
  'reverse-fly',
  'shoulder-rotation',
  'shrug',
  'horizontal-pull',
  'vertical-pull',
  'pullover',
  'curl',
  'triceps-extension',
  'grip',
  'squat',
  'lunge',
  'hinge',
  'olympic',
  'hip-extension',
  'back-extension',
  'leg-extension',
  'leg-curl',
  'hip-abduction',
  'hip-adduction',
  'calf-raise',
  'crunch',
  'leg-raise',
  'brace',
  'rotation',
  'side-bend',
  'other'
] as const;

export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

export const MOVEMENT_PATTERN_LABELS: Record<MovementPattern, string> = {
  'horizontal-press': 'Horizontal press',
  'incline-press': 'Incline press',
  dip: 'Dip',
  'chest-fly': 'Chest fly',
  'vertical-press': 'Vertical press',
  'lateral-raise': 'Lateral raise',
  'front-raise': 'Front raise',
  'upright-row': 'Upright row',
  'reverse-fly': 'Reverse fly',
  'shoulder-rotation': 'Shoulder rotation',
  shrug: 'Shrug',
  'horizontal-pull': 'Row',
  'vertical-pull': 'Vertical pull',
  pullover: 'Pullover',
  curl: 'Biceps curl',
  'triceps-extension': 'Triceps extension',
  grip: 'Wrist and grip',
  squat: 'Squat',
  lunge: 'Lunge',
  hinge: 'Hip hinge',
  olympic: 'Olympic lift',
  'hip-extension': 'Hip extension',
  'back-extension': 'Back extension',
  'leg-extension': 'Leg extension',
  'leg-curl': 'Leg curl',
  'hip-abduction': 'Hip abduction',
  'hip-adduction': 'Hip adduction',
  'calf-raise': 'Calf raise',
  crunch: 'Crunch',
  'leg-raise': 'Leg raise',
  brace: 'Core brace',
  rotation: 'Trunk rotation',
  'side-bend': 'Side bend',
  other: 'Other'
};

const COMPOUND_PATTERNS: ReadonlySet<MovementPattern> = new Set([
  'horizontal-press',
  'incline-press',
  'dip',
  'vertical-press',
  'horizontal-pull',
  'vertical-pull',
  'squat',
  'lunge',
  'hinge',
  'hip-extension',
  'olympic'
]);

/** Whether the movement loads several large muscles across more than one joint. */
export function isCompound(pattern: MovementPattern): boolean {
  return COMPOUND_PATTERNS.has(pattern);
}
