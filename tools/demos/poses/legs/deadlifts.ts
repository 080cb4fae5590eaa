import { deadlift } from '@tools/demos/families/deadlift';
import type { Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'barbell-deadlift': deadlift()
};
