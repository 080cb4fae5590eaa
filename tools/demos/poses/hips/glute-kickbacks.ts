import { cuffedLeg } from '@tools/demos/families/cuffed-leg';
import { ALL_FOURS } from '@tools/demos/families/mat-postures';
import {
  add,
  ANKLE_HEIGHT,
  beams,
  box,
  LEFT,
  LEFTWARD,
  lever,
  mix,
  pivotThrough,
  pointIn,
  shifted,
  SIDES,
  trunkAt,
  UP,
  weightStack,
  type Body,
  type Demos
} from '@tools/demos/kit';
import { chestPadWithHandles } from '@tools/demos/props/leg-machines';

const sole = (body: Body) =>
  shifted(body.leg(LEFT).foot, [0, -ANKLE_HEIGHT - 1.5, 5]);

export const DEMOS: Demos = {
  'donkey-kick': {
    view: [112, 16],
    working: LEFT,
    pose: t => ({
      ...ALL_FOURS,
      legs: side =>
        side === LEFT
          ? { raise: mix(72, -14, t), bend: 92, point: mix(40, 0, t) }
          : ALL_FOURS.legs(side)
    })
  },

  'cable-glute-kickback': cuffedLeg({
    view: [108, 8],
    pulley: [0, 10, 60],
    shape: () => ({ lean: 32, nod: -8 }),
    leg: t => ({
      raise: mix(50, -16, t),
      bend: mix(42, 12, t),
      spread: 2,
      point: -16
    }),
    holding: SIDES
  }),

  'machine-glute-kickback': {
    view: [104, 12],
    working: LEFT,
    pose: t => ({
      trunk: trunkAt([0, 91.5, 0], { lean: 58, nod: -10 }),
      arms: side => ({
        hand: [side * 22, 102, 78],
        elbow: [side * 0.3, -1, -0.3],
        thumb: UP
      }),
      legs: side =>
        side === LEFT
          ? { raise: mix(88, -4, t), bend: mix(100, 10, t) }
          : { foot: [-9, 0, 4] }
    }),
    props: ({ t, body, start, middle, end }) => {
      const axle = (of: Body) =>
        add(pointIn(sole(of), [0, -3, 0]), [-40, 0, 0]);
      const pivot = pivotThrough(axle(start), axle(middle), axle(end));
      return [
        chestPadWithHandles(start, 22, 52),
        box(sole(body), [20, 3, 32], 'frame'),
        lever(pivot, [axle(body), add(axle(body), [40, 0, 0])]),
        beams(
          pivot,
          [pivot[0], pivot[1], 30],
          [pivot[0], 2.5, 30],
          [0, 2.5, 30]
        ),
        weightStack([-42, 0, 30], 30 * t, { height: 115, facing: LEFTWARD })
      ];
    }
  }
};
