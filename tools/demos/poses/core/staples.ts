import {
  directionIn,
  dumbbell,
  handOnHip,
  LEFT,
  mirror,
  mix,
  plank,
  plate,
  pointIn,
  RIGHT,
  SHOULDERS,
  SITTING,
  standing,
  trunkAt,
  type Demos
} from '@tools/demos/kit';

const FOREARM_PLANK = 33;
const elbows = pointIn(plank(FOREARM_PLANK).trunk.chest, SHOULDERS)[2];

export const DEMOS: Demos = {
  plank: {
    view: [72, 6],
    // A hold: the only motion is a breath.
    pose: t => ({
      ...plank(FOREARM_PLANK - t * 0.6, { nod: -8, protract: -t * 0.6 }),
      arms: side => ({
        hand: [side * 11, 4.5, elbows + 32],
        elbow: [0, -1, -0.4],
        thumb: [0, 1, 0],
        empty: true
      })
    })
  },

  'russian-twist': {
    view: [52, 30],
    thumb: 0,
    pose: t => {
      const trunk = trunkAt([0, SITTING + 1, 0], {
        lean: -42,
        bend: 12,
        twist: mix(45, -45, t),
        nod: 14
      });
      return {
        trunk,
        arms: side => ({
          hand: pointIn(trunk.chest, [side * 13, 42, 36]),
          elbow: directionIn(trunk.chest, mirror([0.7, -1, 0], side)),
          thumb: trunk.chest.y
        }),
        legs: { raise: 78, bend: 62, point: 15 }
      };
    },
    props: ({ body }) => plate(body.hands, body.chest.z, 14)
  },

  'dumbbell-side-bend': {
    view: [14, 8],
    thumb: 0,
    pose: t => {
      const posture = standing({
        sideBend: mix(24, -8, t),
        tilt: mix(3, -1, t),
        width: 15
      });
      return {
        ...posture,
        arms: side =>
          side === LEFT
            ? { raise: 0, spread: mix(2, 15, t), bend: 5, plumb: true }
            : handOnHip(posture.trunk)(RIGHT)
      };
    },
    props: ({ body }) => dumbbell(body.arm(LEFT))
  }
};
