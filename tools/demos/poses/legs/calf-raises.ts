import {
  ankleOf,
  dumbbells,
  HANGING_ARMS,
  LEFT,
  mirror,
  mix,
  plyoBox,
  STRAIGHT_LEG,
  trunkAt,
  type Demos,
  type Side
} from '@tools/demos/kit';

export const DEMOS: Demos = {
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
