import { deadlift } from '@tools/demos/families/deadlift';
import { splitSquat } from '@tools/demos/families/lunge';
import { squat } from '@tools/demos/families/squat';
import {
  add,
  ankleOf,
  barbell,
  beam,
  beams,
  behindPad,
  centred,
  dumbbells,
  flatBench,
  footPlate,
  handle,
  handleEnd,
  HANGING_ARMS,
  holdBar,
  LEFT,
  LEFTWARD,
  lever,
  mirror,
  mix,
  onFloor,
  onLimb,
  pad,
  plyoBox,
  pointIn,
  post,
  roller,
  rollerCentre,
  seat,
  SIDES,
  sled,
  sleeve,
  stance,
  step,
  STRAIGHT_LEG,
  trunkAt,
  trunkPad,
  trunkPinned,
  underFeet,
  weightStack,
  type Body,
  type Demos,
  type Side,
  type Vec
} from '@tools/demos/kit';

const RAIL: Vec = [0, 1, 1];
const railPoint = (body: Body) => pointIn(underFeet(body), [0, 14, -36]);

export const DEMOS: Demos = {
  'barbell-back-squat': squat(),
  'barbell-deadlift': deadlift(),
  'dumbbell-split-squat': splitSquat(),

  'leg-press': {
    view: [104, 22],
    thumb: 0.6,
    pose: t => ({
      trunk: trunkAt([0, 42, 0], { lean: -58, nod: 8 }),
      arms: side => ({
        hand: mirror([30, 40, 2], side),
        elbow: mirror([0.6, -1, -0.4], side),
        thumb: [0, 0.8, 0.6]
      }),
      legs: side => ({
        foot: step([side * 17, 47, -5], RAIL, mix(89, 58, t)),
        normal: [0, -0.75, -1],
        toes: [0, 1, -1],
        toeOut: 12,
        travels: true
      })
    }),
    props: ({ body, start, end }) => {
      const back = pointIn(underFeet(body), [0, 14, 0]);
      return [
        seat(start, 24),
        trunkPad(start, 'back'),
        start.arms.map(arm => [handle(arm), beams(handleEnd(arm), [0, 22, 0])]),
        footPlate(underFeet(body)),
        beams(pointIn(underFeet(body), [0, 5, 0]), back, railPoint(body)),
        beam(mirror(add(back, [32, 0, 0]), -1), add(back, [32, 0, 0])),
        SIDES.map(side =>
          sleeve(add(back, [side * 35, 0, 0]), [side, 0, 0], 15)
        ),
        sled(
          step(railPoint(end), RAIL, -45),
          step(railPoint(start), RAIL, 18),
          railPoint(body),
          22
        )
      ];
    }
  },

  'lying-leg-curl': {
    view: [112, 24],
    thumb: 0.7,
    pose: t => ({
      trunk: trunkAt([0, 72, 0], { lean: 98, bend: -6, nod: -14 }),
      arms: side => ({
        hand: mirror([22, 42, 76], side),
        elbow: mirror([0.5, -1, -0.6], side),
        thumb: [0, 1, 0]
      }),
      legs: { raise: 18, bend: mix(6, 112, t) }
    }),
    props: ({ t, body, start }) => {
      const thighs = centred(onLimb(start, 'thigh', 'front', 20));
      const heels = centred(onLimb(body, 'shin', 'back', 34));
      const pivot = add(start.leg(LEFT).knee, [-36, 0, 0]);
      return [
        pad(thighs, 36, 36),
        post(behindPad(thighs)),
        trunkPad(start, 'front', 0, 54),
        start.arms.map(arm => [
          handle(arm),
          beams(handleEnd(arm), [0, 30, 76], [0, 30, 30])
        ]),
        roller(heels, 44),
        lever(pivot, [
          add(rollerCentre(heels), [pivot[0], 0, 0]),
          add(rollerCentre(heels), [-20, 0, 0])
        ]),
        beams(pivot, onFloor(pivot), onFloor(behindPad(thighs)), [0, 2.5, 0]),
        weightStack([-48, 0, 30], 30 * t, { height: 110, facing: LEFTWARD })
      ];
    }
  },

  'barbell-hip-thrust': {
    view: [44, 6],
    pose: t => {
      const lean = mix(-46, -89, t);
      const trunk = trunkPinned([0, 42, -11], [0, 37, mix(-43, -45, t)], {
        lean,
        nod: mix(8, 28, t)
      });
      return {
        trunk,
        arms: holdBar(
          pointIn(trunk.pelvis, [0, mix(8, 3, t), mix(13, 10.5, t)]),
          34,
          [1, 0.2, -0.6]
        ),
        legs: stance(17, 12, 42)
      };
    },
    props: ({ body }) => [flatBench([0, 37, -56], LEFTWARD), barbell(body, 16)]
  },

  'dumbbell-calf-raise': {
    view: [128, 8],
    pose: t => {
      const legs = (side: Side) => ({
        foot: mirror([10, 12, 0], side),
        heel: mix(-14, 38, t)
      });
      const [, y, z] = ankleOf(legs(LEFT));
      return {
        trunk: trunkAt([0, y + STRAIGHT_LEG - 0.2, z + 3]),
        arms: HANGING_ARMS,
        legs
      };
    },
    props: ({ body }) => [dumbbells(body), plyoBox([0, 12, 24], 60, 30)]
  }
};
