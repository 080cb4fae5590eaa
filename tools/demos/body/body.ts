import { solveArm, type Arm, type ArmPose } from '@tools/demos/body/arm';
import { solveLeg, type Leg, type LegPose } from '@tools/demos/body/leg';
import {
  forSide,
  LEFT,
  SIDES,
  type Side,
  type Sided
} from '@tools/demos/body/sides';
import type { Trunk } from '@tools/demos/body/trunk';
import { lerp, type Vec } from '@tools/demos/math/vec';

export interface Pose {
  trunk: Trunk;
  arms: Sided<ArmPose>;
  legs: Sided<LegPose>;
}

/** A trunk and legs, waiting for arms. */
export type Posture = Omit<Pose, 'arms'>;

/** A pose with every joint placed. */
export interface Body extends Trunk {
  arms: readonly Arm[];
  legs: readonly Leg[];
  arm(side: Side): Arm;
  leg(side: Side): Leg;
  /** Midway between the two grips. */
  hands: Vec;
}

export function solveBody({ trunk, ...pose }: Pose): Body {
  const arms = SIDES.map(side =>
    solveArm(trunk, side, forSide(pose.arms, side))
  );
  const legs = SIDES.map(side =>
    solveLeg(trunk, side, forSide(pose.legs, side))
  );
  return {
    ...trunk,
    arms,
    legs,
    arm: side => arms[side === LEFT ? 0 : 1]!,
    leg: side => legs[side === LEFT ? 0 : 1]!,
    hands: lerp(arms[0]!.grip, arms[1]!.grip, 0.5)
  };
}
