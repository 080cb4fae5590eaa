import { asin, cos, mix, sin } from '@tools/demos/math/scalar';

/** Centimetres: x to the lifter's left, y up from the floor, z forward. */
export type Vec = readonly [x: number, y: number, z: number];

export const ORIGIN: Vec = [0, 0, 0];
export const LEFTWARD: Vec = [1, 0, 0];
export const UP: Vec = [0, 1, 0];
export const DOWN: Vec = [0, -1, 0];
export const FORWARD: Vec = [0, 0, 1];
export const BACKWARD: Vec = [0, 0, -1];

export const add = (...terms: Vec[]): Vec =>
  terms.reduce((a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]]);
export const sub = (a: Vec, b: Vec): Vec => [
  a[0] - b[0],
  a[1] - b[1],
  a[2] - b[2]
];
export const scale = (a: Vec, by: number): Vec => [
  a[0] * by,
  a[1] * by,
  a[2] * by
];
export const dot = (a: Vec, b: Vec) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0]
];
export const length = (a: Vec) => Math.sqrt(dot(a, a));
export const distance = (a: Vec, b: Vec) => length(sub(a, b));
export const unit = (a: Vec) => scale(a, 1 / length(a));
export const lerp = (a: Vec, b: Vec, t: number): Vec => [
  mix(a[0], b[0], t),
  mix(a[1], b[1], t),
  mix(a[2], b[2], t)
];
export const angleBetween = (a: Vec, b: Vec) =>
  90 - asin(dot(unit(a), unit(b)));

/** The point `cm` from `from` in a direction. */
export const step = (from: Vec, direction: Vec, cm: number) =>
  add(from, scale(unit(direction), cm));

export const atHeight = (point: Vec, y: number): Vec => [point[0], y, point[2]];

/** `a` turned by `angle` towards `b`, which is square to it. */
export const swing = (a: Vec, b: Vec, angle: number) =>
  add(scale(a, cos(angle)), scale(b, sin(angle)));

/** The direction nearest to `wish` that is square to the unit vector `axis`. */
export function squareTo(wish: Vec, axis: Vec): Vec {
  const rest = sub(wish, scale(axis, dot(wish, axis)));
  if (length(rest) < 1e-6)
    return squareTo(Math.abs(axis[1]) < 0.9 ? UP : FORWARD, axis);
  return unit(rest);
}

/** Turns `v` by the shortest rotation that takes the unit vector `from` to `to`. `v` is square to `from`. */
export const carry = (v: Vec, from: Vec, to: Vec) =>
  sub(v, scale(add(from, to), dot(v, to) / (1 + dot(from, to))));
