import {
  FOREARM_ON_THIGH,
  squeezing,
  staggeredHinge
} from '@tools/demos/families/row';
import {
  add,
  atHeight,
  box,
  FORWARD,
  handleEnd,
  holdBar,
  landmine,
  LEFT,
  mix,
  rods,
  standing,
  step,
  sub,
  swing,
  UP,
  upright,
  type Demos,
  type Vec
} from '@tools/demos/kit';

/** A point `radius` cm along a landmine bar that lies along `along` and is raised by `angle`. */
const onLandmine = (hinge: Vec, along: Vec, angle: number, radius: number) =>
  step(hinge, swing(along, UP, angle), radius);

const T_BAR_HINGE: Vec = [0, 5, -160];
const tBar = (t: number, radius: number) =>
  onLandmine(T_BAR_HINGE, FORWARD, mix(12.8, 22, t), radius);

const MEADOWS_HINGE: Vec = [222, 5, 18];
const meadowsBar = (t: number, radius: number) =>
  onLandmine(MEADOWS_HINGE, [-1, 0, 0], mix(8, 21, t), radius);

export const DEMOS: Demos = {
  't-bar-row': {
    view: [122, 14],
    pose: t => ({
      ...standing({
        lean: 55,
        sit: 7,
        width: 24,
        bend: -3,
        nod: -14,
        protract: squeezing(t)
      }),
      arms: holdBar(
        add(tBar(t, 180), [0, 11, 0]),
        7.5,
        [0.6, 0.5, -1],
        [0, 0.2, 1]
      )
    }),
    props: ({ t, body }) => [
      landmine(T_BAR_HINGE, tBar(t, 226)),
      // Keeps the hinge in the picture.
      box(upright(atHeight(T_BAR_HINGE, 1.2)), [20, 2.4, 20], 'frame'),
      body.arms.map(arm =>
        rods(
          [tBar(t, 180), handleEnd(arm, 1), handleEnd(arm, -1), tBar(t, 180)],
          1.2
        )
      )
    ]
  },

  'meadows-row': {
    view: [138, 26],
    working: LEFT,
    pose: t => ({
      ...staggeredHinge(t),
      arms: side =>
        side === LEFT
          ? {
              hand: meadowsBar(t, 201),
              elbow: [1, 0.6, -0.5],
              thumb: sub(meadowsBar(t, 1), MEADOWS_HINGE)
            }
          : FOREARM_ON_THIGH
    }),
    props: ({ t }) => landmine(MEADOWS_HINGE, meadowsBar(t, 207), 15)
  }
};
