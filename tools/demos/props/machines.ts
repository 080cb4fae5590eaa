import type { Arm } from '@tools/demos/body/arm';
import type { Body } from '@tools/demos/body/body';
import { ANKLE_HEIGHT } from '@tools/demos/body/leg';
import { LEFT, SIDES } from '@tools/demos/body/sides';
import { aimed, pointIn, shifted, type Frame } from '@tools/demos/math/frame';
import {
  add,
  atHeight,
  cross,
  distance,
  dot,
  FORWARD,
  LEFTWARD,
  scale,
  step,
  sub,
  UP,
  type Vec
} from '@tools/demos/math/vec';
import { centred } from '@tools/demos/props/contact';
import { beam, beams, rod } from '@tools/demos/props/structure';
import {
  backdrop,
  box,
  capsule,
  cylinder,
  type Parts
} from '@tools/demos/scene/part';

const SLABS = 10;
const SLAB = 4.2;

/** A selectorised stack on the floor under `at`, with its top half raised by `lift` cm. */
export function weightStack(
  at: Vec,
  lift: number,
  { height = 140, facing = FORWARD } = {}
): Parts {
  const frame = aimed(atHeight(at, 0), UP, facing);
  const point = (x: number, y: number) => pointIn(frame, [x, y, 0]);
  const raised = Math.min(Math.max(0, lift), height - 60);
  const slabs = Array.from({ length: SLABS }, (_, i) =>
    box(
      shifted(frame, [0, 8 + i * SLAB + (i >= SLABS / 2 ? raised : 0), 0]),
      [25, SLAB - 0.4, 11],
      'plate',
      0.6
    )
  );
  return backdrop(
    slabs,
    beams(
      point(-17, 2.5),
      point(-17, height),
      point(17, height),
      point(17, 2.5),
      point(-17, 2.5)
    ),
    SIDES.map(side => rod(point(side * 8, 4), point(side * 8, height), 0.9)),
    capsule(
      point(0, 4 + SLABS * SLAB + raised),
      point(0, height),
      0.6,
      0.6,
      'cable'
    )
  );
}

/** An arm that turns about a hub at `pivot` and runs through the given points. */
export const lever = (pivot: Vec, points: Vec[], axle = LEFTWARD): Parts => [
  cylinder(pivot, axle, 5.5, 7, 'plate', 1),
  points.map((to, i) => beam(points[i - 1] ?? pivot, to, 4))
];

/** The centre of the circle through three points: the pivot of a lever whose tip passes through them. */
export function pivotThrough(a: Vec, b: Vec, c: Vec): Vec {
  const [u, v] = [sub(b, a), sub(c, a)];
  const normal = cross(u, v);
  const offset = add(
    scale(cross(normal, u), dot(v, v)),
    scale(cross(v, normal), dot(u, u))
  );
  return add(a, scale(offset, 1 / (2 * dot(normal, normal))));
}

/** An end of the handle in a hand: 1 is the thumb's and -1 the little finger's. */
export const handleEnd = ({ grip, hand }: Arm, end: 1 | -1 = -1) =>
  step(grip, hand.z, end * 9);

/** A machine's handle, in a hand. */
export const handle = (arm: Arm) =>
  capsule(handleEnd(arm, 1), handleEnd(arm, -1), 1.6, 1.6, 'pad');

/** The surface under the soles, on the midline: y points into it and z to the toes. */
export function underFeet(body: Body): Frame {
  const { foot } = body.leg(LEFT);
  return centred(
    aimed(pointIn(foot, [0, -ANKLE_HEIGHT, 6]), scale(foot.y, -1), foot.z)
  );
}

export const footPlate = (surface: Frame, width = 60, length = 44) =>
  box(shifted(surface, [0, 1.5, 0]), [width, 3, length], 'frame');

/** A carriage at `now` on two rails that run from `from` to `to`, all given on the midline. */
export function sled(from: Vec, to: Vec, now: Vec, halfWidth = 30): Parts {
  const axis = sub(to, from);
  const aside = (point: Vec, side: number) =>
    add(point, [side * halfWidth, 0, 0]);
  return [
    beam(aside(now, -1), aside(now, 1)),
    SIDES.map(side => cylinder(aside(now, side), axis, 3.6, 22, 'plate')),
    backdrop(
      [from, to].map(end =>
        beam(aside(atHeight(end, 2.5), -1), aside(atHeight(end, 2.5), 1))
      ),
      SIDES.map(side => [
        rod(aside(from, side), aside(to, side), 1.8),
        beams(
          ...[from, atHeight(from, 2.5), atHeight(to, 2.5), to]
            .filter(
              (point, i, all) => i === 0 || distance(point, all[i - 1]!) > 0
            )
            .map(point => aside(point, side))
        )
      ])
    )
  ];
}
