import {
  dumbbells,
  ease,
  ezBar,
  mix,
  preacherBench,
  seated,
  standing,
  type Demos
} from '@tools/demos/kit';

export const DEMOS: Demos = {
  'dumbbell-curl': {
    view: [36, 8],
    focus: 'upper',
    thumb: 0.7,
    pose: t => ({
      ...standing(),
      arms: {
        raise: mix(0, 12, t),
        spread: 12,
        bend: mix(8, 132, t),
        roll: 88 * ease(0.08, 0.6, t)
      }
    }),
    props: ({ body }) => dumbbells(body)
  },
  'ez-bar-preacher-curl': {
    view: [52, 14],
    thumb: 0.5,
    pose: t => ({
      ...seated({ lean: 6, protract: 3 }),
      arms: { raise: 52, bend: mix(16, 112, t), roll: 74, plumb: true }
    }),
    props: ({ body, start }) => [preacherBench(start), ezBar(body)]
  }
};
