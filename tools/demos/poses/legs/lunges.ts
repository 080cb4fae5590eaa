import { splitSquat } from '@tools/demos/families/lunge';
import type { Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'dumbbell-split-squat': splitSquat()
};
