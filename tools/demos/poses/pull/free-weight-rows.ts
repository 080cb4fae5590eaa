import { bentOverRow } from '@tools/demos/families/pull';
import { type Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'barbell-row': bentOverRow()
};
