import {
  trunkAt,
  type LegPose,
  type Side,
  type TrunkShape
} from '@tools/demos/kit';

/** Chest down on an inclined pad, with the toes on the floor behind. */
export const proneOnIncline = (shape: TrunkShape = {}) => ({
  trunk: trunkAt([0, 76, 0], { lean: 54, nod: -8, ...shape }),
  legs: (side: Side): LegPose => ({ foot: [side * 17, 0, -58], heel: 36 })
});
