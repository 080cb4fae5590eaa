import {
  add,
  cross,
  dot,
  FORWARD,
  LEFTWARD,
  scale,
  squareTo,
  sub,
  swing,
  unit,
  UP,
  type Vec
} from '@tools/demos/math/vec';

export interface Frame {
  origin: Vec;
  x: Vec;
  y: Vec;
  z: Vec;
}

export const upright = (origin: Vec): Frame => ({
  origin,
  x: LEFTWARD,
  y: UP,
  z: FORWARD
});

/** A direction given in a frame's axes, as the world sees it. */
export const directionIn = (frame: Frame, [x, y, z]: Vec) =>
  add(scale(frame.x, x), scale(frame.y, y), scale(frame.z, z));

/** A point given in a frame's axes, as the world sees it. */
export const pointIn = (frame: Frame, local: Vec) =>
  add(frame.origin, directionIn(frame, local));

export const localDirection = (frame: Frame, v: Vec): Vec => [
  dot(frame.x, v),
  dot(frame.y, v),
  dot(frame.z, v)
];
export const localPoint = (frame: Frame, point: Vec) =>
  localDirection(frame, sub(point, frame.origin));

export const shifted = (frame: Frame, local: Vec): Frame => ({
  ...frame,
  origin: pointIn(frame, local)
});

/** Tips y towards z. */
export const pitched = (frame: Frame, angle: number): Frame => ({
  ...frame,
  y: swing(frame.y, frame.z, angle),
  z: swing(frame.z, frame.y, -angle)
});

/** Turns z towards x. */
export const yawed = (frame: Frame, angle: number): Frame => ({
  ...frame,
  z: swing(frame.z, frame.x, angle),
  x: swing(frame.x, frame.z, -angle)
});

/** Tips y towards x. */
export const rolled = (frame: Frame, angle: number): Frame => ({
  ...frame,
  y: swing(frame.y, frame.x, angle),
  x: swing(frame.x, frame.y, -angle)
});

/** A frame whose y runs along `axis` and whose z is as near to `front` as it can be. */
export function aimed(origin: Vec, axis: Vec, front = FORWARD): Frame {
  const y = unit(axis);
  const z = squareTo(front, y);
  return { origin, x: cross(y, z), y, z };
}
