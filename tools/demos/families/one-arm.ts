import {
  handOnHip,
  LEFT,
  type ArmPose,
  type Side,
  type Trunk
} from '@tools/demos/kit';

/** The left arm works, and the right hand rests on the hip. */
export const leftArmOnly =
  (trunk: Trunk, left: ArmPose) =>
  (side: Side): ArmPose =>
    side === LEFT ? left : handOnHip(trunk)(side);
