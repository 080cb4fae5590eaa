import { forSide, type Side, type Sided } from '@tools/demos/body/sides';
import {
  pitched,
  pointIn,
  rolled,
  shifted,
  upright,
  yawed,
  type Frame
} from '@tools/demos/math/frame';
import { ORIGIN, sub, type Vec } from '@tools/demos/math/vec';

const WAIST = 22;

/** Landmarks in the chest frame. */
export const SHOULDERS: Vec = [0, 50.3, -0.8];

export interface TrunkShape {
  /** Whole body, forward: 90 is face down and -90 face up. */
  lean?: number;
  /** Whole body, to the left: 90 lies on the left side. */
  tilt?: number;
  /** Whole body, about the vertical, to the left. */
  turn?: number;
  /** Spine: curls forward, or arches when negative. */
  bend?: number;
  /** Spine: bends to the left. */
  sideBend?: number;
  /** Spine: turns the chest to the left. */
  twist?: number;
  /** Chin down, or up when negative. */
  nod?: number;
  /** Shoulders up towards the ears, in cm. They rise by themselves as the arms go overhead. */
  shrug?: Sided<number>;
  /** Shoulders forward, or squeezed back when negative, in cm. */
  protract?: Sided<number>;
}

/** Both frames have their origin at hip level, y up the spine and z out of the front. */
export interface Trunk {
  shape: TrunkShape;
  pelvis: Frame;
  chest: Frame;
  head: Frame;
}

/** A trunk with the midpoint of its hip joints at `hips`. */
export function trunkAt(hips: Vec, shape: TrunkShape = {}): Trunk {
  const {
    lean = 0,
    tilt = 0,
    turn = 0,
    bend = 0,
    sideBend = 0,
    twist = 0,
    nod = 0
  } = shape;
  const pelvis = rolled(pitched(yawed(upright(hips), turn), lean), tilt);
  const waist = yawed(
    rolled(pitched(shifted(pelvis, [0, WAIST, 0]), bend), sideBend),
    twist
  );
  const chest = shifted(waist, [0, -WAIST, 0]);
  return {
    shape,
    pelvis,
    chest,
    head: pitched(shifted(chest, [0, 62, 0]), nod)
  };
}

/** A trunk placed so that a point of its chest frame, such as `SHOULDERS`, is at `target`. */
export const trunkPinned = (
  landmark: Vec,
  target: Vec,
  shape: TrunkShape = {}
) =>
  trunkAt(sub(target, pointIn(trunkAt(ORIGIN, shape).chest, landmark)), shape);

/** `overhead` runs from 0 to 1 as the arm rises and takes the shoulder blade with it. */
export function shoulderOf(
  { chest, shape }: Trunk,
  side: Side,
  overhead = 0
): Vec {
  const rise = forSide(shape.shrug ?? 0, side) + 4.5 * overhead;
  const forward = forSide(shape.protract ?? 0, side);
  return pointIn(chest, [
    side * (18.6 - rise * 0.25 - overhead * 1.4),
    SHOULDERS[1] + rise,
    SHOULDERS[2] + forward
  ]);
}

export const hipOf = ({ pelvis }: Trunk, side: Side) =>
  pointIn(pelvis, [side * 8.6, 0, 0]);
