import { barOnBack, HIGH_BAR } from '@tools/demos/families/squat';
import {
  add,
  beam,
  beams,
  footPlate,
  handle,
  handleEnd,
  mirror,
  mix,
  pointIn,
  seat,
  SIDES,
  sled,
  sleeve,
  smithMachine,
  stance,
  step,
  trunkAt,
  trunkPad,
  trunkPinned,
  underFeet,
  type Body,
  type Demos,
  type Vec
} from '@tools/demos/kit';

const RAIL: Vec = [0, 1, 1];
const railPoint = (body: Body) => pointIn(underFeet(body), [0, 14, -36]);

export const DEMOS: Demos = {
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
  'smith-machine-squat': {
    view: [40, 10],
    pose: t => {
      const trunk = trunkPinned(HIGH_BAR, [0, mix(147, 99, t), -8], {
        lean: mix(4, 30, t),
        bend: -4,
        nod: -12 * t,
        protract: -1.5
      });
      return { trunk, arms: barOnBack(trunk), legs: stance(18, 18, 4) };
    },
    props: ({ body }) => smithMachine(body.hands)
  }
};
