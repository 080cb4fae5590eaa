import { benchPress, overheadPress } from '@tools/demos/families/press';
import { pushUp } from '@tools/demos/families/push-up';
import {
  cableStation,
  dumbbells,
  mix,
  SIDES,
  standing,
  type Demos
} from '@tools/demos/kit';

export const DEMOS: Demos = {
  'barbell-bench-press': benchPress(),
  'dumbbell-incline-bench-press': benchPress({
    incline: 32,
    implement: 'dumbbells',
    grip: 40
  }),
  'barbell-overhead-press': overheadPress(),
  'push-up': pushUp(),

  'dumbbell-lateral-raise': {
    view: [22, 12],
    pose: t => ({
      ...standing({ lean: 5 }),
      arms: { raise: mix(13, 86, t), plane: 74, bend: 14, plumb: true }
    }),
    props: ({ body }) => dumbbells(body)
  },

  'cable-fly': {
    view: [12, 12],
    pose: t => ({
      ...standing({ lean: 10, sit: 2, width: 16, protract: mix(-2, 3, t) }),
      arms: {
        raise: 88,
        spread: mix(92, 4, t),
        rotate: -90,
        bend: mix(30, 24, t),
        roll: 90
      }
    }),
    props: rep =>
      SIDES.map(side =>
        cableStation(rep, {
          pulley: [side * 88, 140, -62],
          attachment: 'd-handle',
          side
        })
      )
  },

  'triceps-pushdown': {
    view: [112, 8],
    thumb: 0.35,
    focus: 'upper',
    pose: t => ({
      ...standing({ lean: 12, sit: 2 }),
      arms: {
        raise: mix(8, 14, t),
        spread: 3,
        rotate: -12,
        bend: mix(108, 6, t),
        roll: -78,
        plumb: true
      }
    }),
    props: rep => cableStation(rep, { pulley: [0, 190, 50], attachment: 'bar' })
  }
};
