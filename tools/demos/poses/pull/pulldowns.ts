import { pulldown } from '@tools/demos/families/pull';
import { type Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'lat-pulldown': pulldown()
};
