import {
  dumbbells,
  HANGING_ARMS,
  LEFT,
  mix,
  trunkAt,
  type Demo,
  type Pose,
  type Trunk
} from '@tools/demos/kit';

interface SplitSquat {
  arms?: (trunk: Trunk) => Pose['arms'];
  props?: Demo['props'];
}

/** Straight down and up in a split stance, left foot forward. */
export function splitSquat({
  arms = () => HANGING_ARMS,
  props = ({ body }) => dumbbells(body)
}: SplitSquat = {}): Demo {
  return {
    view: [62, 10],
    pose: t => {
      const trunk = trunkAt([0, mix(83, 52, t), mix(-2, -3, t)], {
        lean: mix(4, 9, t)
      });
      return {
        trunk,
        arms: arms(trunk),
        legs: side =>
          side === LEFT
            ? { foot: [11, 0, 35], toeOut: 4 }
            : { foot: [-11, 0, -60], heel: mix(48, 72, t) }
      };
    },
    props
  };
}
