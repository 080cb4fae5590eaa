import { squat } from '@tools/demos/families/squat';
import type { Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'barbell-back-squat': squat()
};
