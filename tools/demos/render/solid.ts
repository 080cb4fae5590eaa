import {
  radiusTable,
  ROWS_PER_CM,
  type RadiusTable
} from '@tools/demos/anatomy/radius-table';
import { regionNumber } from '@tools/demos/anatomy/regions';
import {
  localDirection,
  localPoint,
  type Frame
} from '@tools/demos/math/frame';
import { dot } from '@tools/demos/math/vec';
import type { Part } from '@tools/demos/scene/part';

const { abs, max, min, sqrt } = Math;
const rowsPerCm = ROWS_PER_CM;
const SHAPES = ['segment', 'capsule', 'ellipsoid', 'cylinder', 'disc', 'box'];

/**
 * The point being measured (0-2) and its distance (3). A segment also leaves the table cell (4)
 * and the height (5) that it read. Passing these through an array keeps V8 from boxing them.
 */
const probe = new Float64Array(6);
export const PROBE = probe;

function smoothstep(t: number): number {
  return t < 0 ? 0 : t > 1 ? 1 : t * t * (3 - 2 * t);
}

/** atan2 in degrees from 0 to 360, by a polynomial. */
function bearing(x: number, z: number): number {
  const a = abs(x);
  const b = abs(z);
  const q = a < b ? a / b : b / (a + 1e-9);
  const s = q * q;
  let angle =
    q * (57.2881 + s * (-18.9248 + s * (10.3213 + s * (-4.8778 + s * 1.1938))));
  if (a > b) angle = 90 - angle;
  if (z < 0) angle = 180 - angle;
  return x < 0 ? 360 - angle : angle;
}

function matrixInto(frame: Frame, space: Frame): number[] {
  const origin = localPoint(space, frame.origin);
  return [frame.x, frame.y, frame.z].flatMap(axis => {
    const row = localDirection(space, axis);
    return [...row, -dot(row, origin)];
  });
}

/** A part as a signed distance function over points given in `space`. */
export class Solid {
  readonly shape: number;
  readonly group: number;
  readonly region: number;
  readonly table: RadiusTable | null;
  readonly bends: boolean;
  /** Two 3x4 matrices (0-23), then size (24-26), rounding (27), blend (28) and twist (29). */
  readonly numbers: Float64Array;

  constructor(
    readonly part: Part,
    space: Frame
  ) {
    this.shape = SHAPES.indexOf(part.shape);
    this.group = part.group;
    this.region = regionNumber(part.region);
    this.table = part.segment ? radiusTable(part.segment) : null;
    this.bends = part.segment === 'torso';
    this.numbers = Float64Array.from([
      ...matrixInto(part.frame, space),
      ...matrixInto(part.second ?? part.frame, space),
      ...part.size,
      part.rounding ?? 0,
      part.blend ?? 0,
      part.twist ?? 0
    ]);
  }

  /** One coordinate of the probe: 0-2 in the part's frame, 3-5 in its second frame. */
  local(row: number): number {
    const m = this.numbers;
    const i = row * 4;
    return (
      m[i]! * probe[0]! +
      m[i + 1]! * probe[1]! +
      m[i + 2]! * probe[2]! +
      m[i + 3]!
    );
  }

  measure(): void {
    if (this.shape === 0) return this.measureSegment();
    const m = this.numbers;
    const x = this.local(0);
    const y = this.local(1);
    const z = this.local(2);
    const a = m[24]!;
    const b = m[25]!;
    const c = m[26]!;
    const rounding = m[27]!;
    if (this.shape === 1) {
      const along = y < 0 ? 0 : y > a ? a : y;
      probe[3] =
        sqrt(x * x + z * z + (y - along) * (y - along)) -
        (b + ((c - b) * along) / a);
    } else if (this.shape === 2) {
      const u = (x * x) / (a * a);
      const v = (y * y) / (b * b);
      const w = (z * z) / (c * c);
      const k = sqrt(u + v + w);
      probe[3] =
        (k * (k - 1)) / (sqrt(u / (a * a) + v / (b * b) + w / (c * c)) + 1e-9);
    } else if (this.shape === 5) {
      const u = abs(x) - a + rounding;
      const v = abs(y) - b + rounding;
      const w = abs(z) - c + rounding;
      const outside =
        (u > 0 ? u * u : 0) + (v > 0 ? v * v : 0) + (w > 0 ? w * w : 0);
      probe[3] = (outside > 0 ? sqrt(outside) : max(u, v, w)) - rounding;
    } else {
      const radius = sqrt(x * x + z * z);
      const dish =
        this.shape === 4
          ? 0.7 * max(0, min(1, a - 2.2 - radius, radius - 4.5))
          : 0;
      const u = radius - a + rounding;
      const v = abs(y) - b + rounding + dish;
      probe[3] =
        (u > 0 && v > 0 ? sqrt(u * u + v * v) : u > v ? u : v) - rounding;
    }
  }

  private measureSegment(): void {
    const table = this.table!;
    let x = this.local(0);
    let y = this.local(1);
    let z = this.local(2);
    if (this.bends) {
      const chestY = this.local(4);
      const weight = smoothstep(((y + chestY) / 2 - 8) / 28);
      x += weight * (this.local(3) - x);
      y += weight * (chestY - y);
      z += weight * (this.local(5) - z);
    }
    let angle =
      bearing(x, z) + this.numbers[29]! * (1 - smoothstep((y - 3) / 22));
    angle = angle < 0 ? angle + 360 : angle >= 360 ? angle - 360 : angle;
    const height =
      y < table.bottom ? table.bottom : y > table.top ? table.top : y;
    const row = (height - table.bottom) * rowsPerCm;
    const column = angle | 0;
    const across = angle - column;
    const along = row - (row | 0);
    const cell = (row | 0) * 360 + column;
    const next = column === 359 ? cell - 359 : cell + 1;
    const radii = table.radius;
    const radius =
      (radii[cell]! * (1 - across) + radii[next]! * across) * (1 - along) +
      (radii[cell + 360]! * (1 - across) + radii[next + 360]! * across) * along;
    probe[4] = (along > 0.5 ? 360 : 0) + (across > 0.5 ? next : cell);
    probe[5] = y;
    if (y === height) {
      probe[3] = sqrt(x * x + z * z) - radius;
      return;
    }
    const cap = y < height ? table.bottomCap : table.topCap;
    const past = (y - height) / cap;
    const out = (x * x + z * z) / (radius * radius);
    const k = sqrt(out + past * past);
    probe[3] =
      (k * (k - 1)) /
      sqrt(out / (radius * radius) + (past * past) / (cap * cap));
  }
}
