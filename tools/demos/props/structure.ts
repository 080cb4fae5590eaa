import { aimed, pointIn, shifted, type Frame } from '@tools/demos/math/frame';
import {
  atHeight,
  distance,
  LEFTWARD,
  lerp,
  step,
  sub,
  type Vec
} from '@tools/demos/math/vec';
import { box, capsule, cylinder, type Part } from '@tools/demos/scene/part';

export const PAD_THICKNESS = 6;
const FOOT_HEIGHT = 2.5;

/** Square tube. */
export const beam = (from: Vec, to: Vec, width = 5) =>
  box(
    aimed(lerp(from, to, 0.5), sub(to, from)),
    [width, distance(from, to) + width * 0.8, width],
    'frame'
  );

/** Square tube through a list of points. */
export const beams = (...points: Vec[]) =>
  points.slice(1).map((to, i) => beam(points[i]!, to));

/** Round steel. 1.4 is the radius that a hand closes on. */
export const rod = (from: Vec, to: Vec, radius = 1.4) =>
  capsule(from, to, radius, radius, 'steel');

export const rods = (points: Vec[], radius = 1.4) =>
  points.slice(1).map((to, i) => rod(points[i]!, to, radius));

/** The point under another at which tubes lie on the floor. */
export const onFloor = (point: Vec) => atHeight(point, FOOT_HEIGHT);

/** A leg from a point down to the floor, on a cross foot. */
export function post(top: Vec, footWidth = 40, footAxis = LEFTWARD): Part[] {
  const base = onFloor(top);
  return [
    beam(base, top),
    beam(
      step(base, footAxis, -footWidth / 2),
      step(base, footAxis, footWidth / 2)
    )
  ];
}

/** A cushion against a contact. `length` runs along the bone. */
export const pad = (contact: Frame, width: number, length: number) =>
  box(
    shifted(contact, [0, PAD_THICKNESS / 2, 0]),
    [width, PAD_THICKNESS, length],
    'pad',
    2.2
  );

/** Where a frame bolts on to the pad at a contact. */
export const behindPad = (contact: Frame) =>
  pointIn(contact, [0, PAD_THICKNESS + 2, 0]);

const ROLLER_RADIUS = 5.5;

/** The axle of the roller at a contact. */
export const rollerCentre = (contact: Frame) =>
  pointIn(contact, [0, ROLLER_RADIUS - 0.5, 0]);

/** A foam roller across a contact. */
export const roller = (contact: Frame, length = 40) =>
  cylinder(rollerCentre(contact), contact.x, ROLLER_RADIUS, length, 'pad', 2);
