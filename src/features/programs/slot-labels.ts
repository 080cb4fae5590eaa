import type { Model, RepPattern } from '@/engine/lift.types';

export const MODEL_NAMES: Record<Model, string> = {
  linear: 'Linear',
  double: 'Double',
  dup: 'DUP'
};

export const PATTERN_NAMES: Record<RepPattern, string> = {
  none: 'Straight sets',
  ascending: 'Lighter to heavier',
  descending: 'Heavier to lighter',
  undulating: 'Undulating'
};

export const MODEL_DESCRIPTIONS: Record<Model, string> = {
  linear: 'Adds weight whenever you make all the reps.',
  double: 'Adds reps up to the max, then adds weight.',
  dup: 'Rotates heavy 5s, medium 8s and light 12s.'
};

export const PATTERN_DESCRIPTIONS: Record<RepPattern, string> = {
  none: 'Every set has the same weight and reps.',
  ascending: 'Builds up to one top set, with fewer reps each time.',
  descending: 'The top set first, then lighter sets with more reps.',
  undulating: 'Alternates the top set with a lighter one.'
};
