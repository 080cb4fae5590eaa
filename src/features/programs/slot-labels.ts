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
