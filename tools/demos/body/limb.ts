import type { Side } from '@tools/demos/body/sides';
import { directionIn, type Frame } from '@tools/demos/math/frame';
import { clamp, cos, sin } from '@tools/demos/math/scalar';
import {
  add,
  angleBetween,
  cross,
  distance,
  scale,
  squareTo,
  step,
  sub,
  swing,
  unit,
  type Vec
} from '@tools/demos/math/vec';

/** A limb by its joint angles, measured against the chest for an arm and the pelvis for a leg. */
export interface LimbAngles {
  /** From hanging: 90 is level and 180 overhead. Negative swings the other way. */
  raise: number;
  /** Which way it rises: 0 forward, 90 out to the side, negative across the body. */
  plane?: number;
  /** Tips it away from the midline, whatever its `raise`. */
  spread?: number;
  /** Turns it outward about its own length. */
  rotate?: number;
  /** Of the elbow or knee: 0 is straight. */
  bend?: number;
}

/** A limb's frame has y down the bone, z out of its front and x out of its outer side. */
export const boneFrame = (origin: Vec, y: Vec, z: Vec, side: Side): Frame => ({
  origin,
  y,
  z,
  x: scale(cross(z, y), side)
});

export function boneByAngles(
  root: Vec,
  against: Frame,
  side: Side,
  { raise, plane = 0, spread = 0, rotate = 0 }: LimbAngles
): Frame {
  const down = scale(against.y, -1);
  const ahead = directionIn(against, [side * sin(plane), 0, cos(plane)]);
  const hinge = directionIn(against, [side * cos(plane), 0, -sin(plane)]);
  const front = add(
    scale(swing(ahead, down, -raise), cos(plane)),
    scale(hinge, -sin(plane))
  );
  const raised = boneFrame(root, swing(down, ahead, raise), front, side);
  const apart = boneFrame(root, swing(raised.y, raised.x, spread), front, side);
  return boneFrame(root, apart.y, swing(apart.z, apart.x, rotate), side);
}

/** The next bone, folded towards the front of `bone` by `bend`. */
export const nextBone = (
  bone: Frame,
  boneLength: number,
  bend: number
): Frame => ({
  origin: step(bone.origin, bone.y, boneLength),
  x: bone.x,
  y: swing(bone.y, bone.z, bend),
  z: swing(bone.z, bone.y, -bend)
});

/** Two-bone inverse kinematics. The middle joint points as near to `pole` as it can. */
export function reachFor(
  root: Vec,
  target: Vec,
  upper: number,
  lower: number,
  pole: Vec
) {
  const line = unit(sub(target, root));
  const span = clamp(
    distance(root, target),
    Math.abs(upper - lower) + 1,
    upper + lower - 0.001
  );
  const along = (span * span + upper * upper - lower * lower) / (2 * span);
  const out = squareTo(pole, line);
  const joint = add(
    root,
    scale(line, along),
    scale(out, Math.sqrt(upper * upper - along * along))
  );
  const axis = unit(sub(joint, root));
  return {
    axis,
    point: squareTo(out, axis),
    bend: angleBetween(axis, sub(step(root, line, span), joint))
  };
}

/** From root to tip of two bones at a bend. */
export const spanAt = (upper: number, lower: number, bend: number) =>
  Math.sqrt(upper * upper + lower * lower + 2 * upper * lower * cos(bend));
