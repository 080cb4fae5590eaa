import { pullUp } from '@tools/demos/families/pull';
import { type Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'pull-up': pullUp()
};
