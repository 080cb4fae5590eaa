import {
  barbell,
  directionIn,
  holdBar,
  mix,
  ORIGIN,
  pointIn,
  stance,
  standingHeight,
  trunkAt,
  type Demo,
  type Pose,
  type Trunk,
  type Vec
} from '@tools/demos/kit';

/** Where a high bar rests, in the chest frame. */
export const HIGH_BAR: Vec = [0, 56, -8.6];

export const barOnBack = (trunk: Trunk, rest = HIGH_BAR) =>
  holdBar(
    pointIn(trunk.chest, rest),
    42,
    directionIn(trunk.chest, [0.3, -1, -0.4])
  );

interface Squat {
  /** The point of the chest frame that stays over the middle of the foot. */
  balance?: Vec;
  /** Of the trunk, at the bottom. */
  lean?: number;
  /** Of the hips, at the bottom. */
  depth?: number;
  width?: number;
  toeOut?: number;
  arms?: (trunk: Trunk, t: number) => Pose['arms'];
  props?: Demo['props'];
}

export function squat({
  balance = HIGH_BAR,
  lean = 40,
  depth = 44,
  width = 20,
  toeOut = 22,
  arms = trunk => barOnBack(trunk, balance),
  props = ({ body }) => barbell(body)
}: Squat = {}): Demo {
  return {
    view: [46, 10],
    pose: t => {
      const tipped = mix(5, lean, t ** 0.8);
      const shape = {
        lean: tipped,
        bend: -4,
        nod: -tipped * 0.45,
        protract: -1.5
      };
      const ahead = pointIn(trunkAt(ORIGIN, shape).chest, balance)[2];
      const trunk = trunkAt(
        [
          0,
          mix(standingHeight(width) - 0.2, depth, t),
          mix(0, 5 - ahead, t ** 0.7)
        ],
        shape
      );
      return { trunk, arms: arms(trunk, t), legs: stance(width, toeOut) };
    },
    props
  };
}
