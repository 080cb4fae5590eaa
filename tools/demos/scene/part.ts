import type { Region } from '@tools/demos/anatomy/regions';
import { SEGMENTS, type SegmentName } from '@tools/demos/anatomy/segments';
import type { Side } from '@tools/demos/body/sides';
import { aimed, pointIn, type Frame } from '@tools/demos/math/frame';
import { distance, sub, type Vec } from '@tools/demos/math/vec';

/** Parts of one group melt into each other. A limb melts into the trunk near its joint. */
export const GROUP = {
  trunk: 0,
  leftArm: 1,
  rightArm: 2,
  leftLeg: 3,
  rightLeg: 4,
  equipment: 5
} as const;

/** One solid of a scene. Its long axis is its frame's y. */
export interface Part {
  shape: 'segment' | 'capsule' | 'ellipsoid' | 'cylinder' | 'disc' | 'box';
  frame: Frame;
  /** Capsule: length and both radii. Cylinder and disc: radius and half length. Others: half extents. */
  size: Vec;
  region: Region;
  group: number;
  rounding?: number;
  /** How far it melts into the earlier parts of its group, in cm. */
  blend?: number;
  side?: Side;
  segment?: SegmentName;
  /** The torso bends from `frame` into this one. Other parts are painted by it. */
  second?: Frame;
  /** Turns the top of a segment against the rest, in degrees. */
  twist?: number;
  /** Paints a part with more than its one region. */
  paint?: 'hair' | 'sole' | 'torso' | 'glute';
  /** May run out of the picture, so that it never shrinks the figure. */
  backdrop?: boolean;
  /** Goes round the body, as a cuff does, so the checks let the two overlap. */
  worn?: boolean;
}

export type Parts = Part | false | undefined | readonly Parts[];

export function flatten(parts: Parts): Part[] {
  if (!parts) return [];
  return 'shape' in parts ? [parts] : parts.flatMap(flatten);
}

const group = GROUP.equipment;

export const capsule = (
  from: Vec,
  to: Vec,
  fromRadius: number,
  toRadius: number,
  region: Region
): Part => ({
  shape: 'capsule',
  frame: aimed(from, sub(to, from)),
  size: [distance(from, to), fromRadius, toRadius],
  region,
  group
});

export const ellipsoid = (frame: Frame, radii: Vec, region: Region): Part => ({
  shape: 'ellipsoid',
  frame,
  size: radii,
  region,
  group
});

export const cylinder = (
  centre: Vec,
  axis: Vec,
  radius: number,
  length: number,
  region: Region,
  rounding = 0.6
): Part => ({
  shape: 'cylinder',
  frame: aimed(centre, axis),
  size: [radius, length / 2, radius],
  region,
  group,
  rounding
});

/** `size` is the whole width, height and depth. */
export const box = (
  frame: Frame,
  size: Vec,
  region: Region,
  rounding = 0.8
): Part => ({
  shape: 'box',
  frame,
  size: [size[0] / 2, size[1] / 2, size[2] / 2],
  region,
  group,
  rounding
});

export const backdrop = (...parts: Parts[]): Part[] =>
  flatten(parts).map(part => ({ ...part, backdrop: true }));

export interface Ball {
  centre: Vec;
  radius: number;
}

const MOST_MUSCLE_SWELL = 2;

/** Balls whose convex hull holds the part. */
export function hull({
  shape,
  frame,
  size: [a, b, c],
  segment,
  second
}: Part): Ball[] {
  const ball = (local: Vec, radius: number, within = frame) => ({
    centre: pointIn(within, local),
    radius
  });
  if (segment) {
    return SEGMENTS[segment].sections.map(([height, ...widths]) =>
      ball(
        [0, height, 0],
        Math.max(...widths) + MOST_MUSCLE_SWELL,
        second && height > 22 ? second : frame
      )
    );
  }
  if (shape === 'capsule') return [ball([0, 0, 0], b), ball([0, a, 0], c)];
  if (shape === 'ellipsoid') return [ball([0, 0, 0], Math.max(a, b, c))];
  const cut = shape === 'box' ? 1 : Math.SQRT2 - 1;
  return [-1, 1].flatMap(x =>
    [-1, 1].flatMap(y =>
      [-1, 1].flatMap(z => [
        ball([x * a, y * b, z * c * cut], 0),
        ball([x * a * cut, y * b, z * c], 0)
      ])
    )
  );
}
