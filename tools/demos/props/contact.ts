import { halfWidth, type Face } from '@tools/demos/anatomy/profile';
import type { Body } from '@tools/demos/body/body';
import { LEFT, type Side } from '@tools/demos/body/sides';
import { aimed, directionIn, type Frame } from '@tools/demos/math/frame';
import { add, scale, step, type Vec } from '@tools/demos/math/vec';

const MUSCLE = 0.7;
const GLUTES = 11.5;
const NORMALS: Record<Face, Vec> = {
  front: [0, 0, 1],
  back: [0, 0, -1],
  outer: [1, 0, 0],
  inner: [-1, 0, 0]
};

// A contact is a frame on the skin: y points away from the body and z runs along the bone.
function contact(bone: Frame, face: Face, along: number, depth: number): Frame {
  const normal = directionIn(bone, NORMALS[face]);
  return aimed(
    add(step(bone.origin, bone.y, along), scale(normal, depth)),
    normal,
    bone.y
  );
}

/** `height` runs from 0 at the hips to 50 at the shoulders. The outer face is the left. */
export function onTrunk(
  { pelvis, chest }: Body,
  face: Face,
  height: number
): Frame {
  const depth =
    face === 'back' && height < 8
      ? GLUTES
      : halfWidth('torso', face, height) + MUSCLE;
  return contact(height < 22 ? pelvis : chest, face, height, depth);
}

/** `along` is in cm from the upper joint: the thigh is 43 long, the shin 42, the upper arm 29 and the forearm 26. */
export function onLimb(
  body: Body,
  limb: 'thigh' | 'shin' | 'upperArm' | 'forearm',
  face: Face,
  along: number,
  side: Side = LEFT
): Frame {
  const bones = {
    thigh: body.leg(side).thigh,
    shin: body.leg(side).shin,
    upperArm: body.arm(side).upper,
    forearm: body.arm(side).fore
  };
  return contact(
    bones[limb],
    face,
    along,
    halfWidth(limb, face, along) + MUSCLE
  );
}

/** A point or contact moved sideways onto the midline, for one pad under both limbs. */
export const centred = (frame: Frame): Frame =>
  aimed(
    [0, frame.origin[1], frame.origin[2]],
    [0, frame.y[1], frame.y[2]],
    [0, frame.z[1], frame.z[2]]
  );
