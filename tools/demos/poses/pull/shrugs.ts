import { mix, standing, trapBar, type Demos } from '@tools/demos/kit';

export const DEMOS: Demos = {
  'trap-bar-shrug': {
    view: [150, 14],
    pose: t => ({
      ...standing({ shrug: mix(-1.5, 6.5, t) }),
      arms: { raise: 0, spread: 11, bend: 4 }
    }),
    props: ({ body }) => trapBar(body, 18)
  }
};
