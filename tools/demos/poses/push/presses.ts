import { benchPress, overheadPress } from '@tools/demos/families/press';
import { pushUp } from '@tools/demos/families/push-up';
import {
  add,
  backdrop,
  BACKWARD,
  beams,
  cableStation,
  dipBars,
  dumbbells,
  FORWARD,
  handle,
  handleEnd,
  handOnHip,
  holdBar,
  landmine,
  LEFT,
  lever,
  mix,
  onFloor,
  pivotThrough,
  RIGHT,
  seat,
  seated,
  SIDES,
  standing,
  step,
  sub,
  swing,
  trunkAt,
  trunkPad,
  trunkReaching,
  UP,
  weightStack,
  type Body,
  type Demos,
  type Vec
} from '@tools/demos/kit';

const DIP_BARS: Vec = [0, 100, 0];
const DIP_TOP = trunkReaching(
  DIP_BARS,
  { width: 28, toward: [0, -1, -0.08], bend: 10 },
  { lean: 12 }
).pelvis.origin;

const LANDMINE_HINGE: Vec = [16, 5, 192];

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
  },

  dip: {
    view: [56, 10],
    pose: t => ({
      trunk: trunkAt(add(DIP_TOP, [0, -21 * t, -6 * t]), {
        lean: mix(12, 32, t),
        nod: -8 * t
      }),
      arms: holdBar(DIP_BARS, 28, [0.25, 0.3, -1], FORWARD),
      legs: { raise: mix(18, 34, t), bend: 75, point: 30 }
    }),
    props: ({ start }) => dipBars(start)
  },

  'rope-pushdown': {
    view: [118, 8],
    thumb: 0.35,
    focus: 'upper',
    pose: t => ({
      ...standing({ lean: 14, sit: 2 }),
      arms: {
        raise: mix(12, 10, t),
        spread: 4,
        rotate: mix(-30, -5, t),
        bend: mix(108, 6, t),
        roll: mix(-10, -45, t),
        plumb: true
      }
    }),
    props: rep =>
      cableStation(rep, { pulley: [0, 190, 54], attachment: 'rope' })
  },

  'landmine-press': {
    view: [72, 10],
    working: LEFT,
    pose: t => {
      const posture = standing({
        lean: mix(4, 12, t),
        sit: 2,
        protract: side => (side === LEFT ? 4 * t : 0)
      });
      const hand = step(
        LANDMINE_HINGE,
        swing(BACKWARD, UP, mix(38.5, 52, t)),
        220
      );
      return {
        ...posture,
        arms: side =>
          side === LEFT
            ? { hand, elbow: [0.3, -1, 0], thumb: [0, 1, -0.7] }
            : handOnHip(posture.trunk)(RIGHT)
      };
    },
    props: ({ body }) =>
      landmine(
        LANDMINE_HINGE,
        step(LANDMINE_HINGE, sub(body.arm(LEFT).grip, LANDMINE_HINGE), 225)
      )
  },

  'machine-chest-press': {
    view: [64, 12],
    pose: t => {
      const posture = seated({ lean: -10, protract: mix(-2, 1, t) });
      const hands = step(
        [0, 178, 30],
        swing([0, -1, 0], FORWARD, mix(-14, 12.5, t)),
        88
      );
      return { ...posture, arms: holdBar(hands, 32, [1, -0.6, -0.6]) };
    },
    props: ({ t, body, start, middle, end }) => [
      seat(start),
      trunkPad(start, 'back'),
      SIDES.map(side => {
        const tip = (at: Body) =>
          add(handleEnd(at.arm(side)), [side * 3, 0, 0]);
        const pivot = pivotThrough(tip(start), tip(middle), tip(end));
        const corner: Vec = [pivot[0], pivot[1], -42];
        return [
          handle(body.arm(side)),
          backdrop(
            lever(pivot, [tip(body)]),
            beams(pivot, corner, onFloor(corner), [0, 2.5, -42])
          )
        ];
      }),
      weightStack([0, 0, -42], 28 * t)
    ]
  }
};
