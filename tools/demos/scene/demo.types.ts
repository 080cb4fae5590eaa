import type { Region } from '@tools/demos/anatomy/regions';
import type { Body, Pose } from '@tools/demos/body/body';
import type { Side } from '@tools/demos/body/sides';
import type { Parts } from '@tools/demos/scene/part';

/** What equipment is built from. Derive moving parts from `body` and fixed ones from `start` or `end`. */
export interface Rep {
  t: number;
  body: Body;
  start: Body;
  middle: Body;
  end: Body;
}

export interface Demo {
  /** Degrees round the lifter (0 in front, 90 at the left, 180 behind), then degrees above. */
  view: readonly [around: number, above: number];
  /** `t` runs from 0, the start of the rep, to 1, its turning point. */
  pose: (t: number) => Pose;
  props?: (rep: Rep) => Parts;
  /** Lights the limb muscles of this side only. */
  working?: Side;
  /** The heads of a lit muscle that this exercise doesn't work. */
  unlit?: readonly Region[];
  /** Moves in on one half of the body. */
  focus?: 'upper' | 'lower';
  /** The `t` that the thumbnail shows; the turning point by default. */
  thumb?: number;
  /** The body leaves the ground. */
  airborne?: boolean;
}

/** Demos by exercise slug. */
export type Demos = Record<string, Demo>;
