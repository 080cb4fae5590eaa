import { halfWidth } from '@tools/demos/anatomy/profile';
import { regionNumber } from '@tools/demos/anatomy/regions';
import {
  SEGMENTS,
  type MuscleShape,
  type SegmentName
} from '@tools/demos/anatomy/segments';
import { clamp, cos, mix, sin } from '@tools/demos/math/scalar';

const ANGLES = 360;
export const ROWS_PER_CM = 5;
const SMOOTHING_PASSES = 14;

/** A segment's surface: one cell per degree around it, and `ROWS_PER_CM` rows along it. */
export interface RadiusTable {
  bottom: number;
  top: number;
  bottomCap: number;
  topCap: number;
  radius: Float32Array;
  region: Uint8Array;
  fibre: Float32Array;
}

type Corner = readonly [angle: number, height: number];

const rowCount = (cells: ArrayLike<number>) => cells.length / ANGLES;

function loft(name: SegmentName, bottom: number, rows: number): Float32Array {
  const power = SEGMENTS[name].squareness;
  const radius = new Float32Array(ANGLES * rows);
  for (let row = 0; row < rows; row++) {
    const height = bottom + row / ROWS_PER_CM;
    const outer = halfWidth(name, 'outer', height);
    const inner = halfWidth(name, 'inner', height);
    const front = halfWidth(name, 'front', height);
    const back = halfWidth(name, 'back', height);
    for (let angle = 0; angle < ANGLES; angle++) {
      const across = Math.abs(sin(angle) / (angle < 180 ? outer : inner));
      const deep = Math.abs(cos(angle) / (cos(angle) > 0 ? front : back));
      radius[row * ANGLES + angle] =
        (across ** power + deep ** power) ** (-1 / power);
    }
  }
  return radius;
}

function cutCorners(outline: Corner[]): Corner[] {
  return outline.flatMap((a, i) => {
    const b = outline[(i + 1) % outline.length]!;
    return [0.2, 0.8].map((t): Corner => [
      mix(a[0], b[0], t),
      mix(a[1], b[1], t)
    ]);
  });
}

function crossings(outline: Corner[], height: number): number[] {
  const angles: number[] = [];
  outline.forEach((a, i) => {
    const b = outline[(i + 1) % outline.length]!;
    if (a[1] > height !== b[1] > height)
      angles.push(mix(a[0], b[0], (height - a[1]) / (b[1] - a[1])));
  });
  return angles.sort((a, b) => a - b);
}

function paint(
  table: RadiusTable,
  [region, , , corners, fibres]: MuscleShape,
  mirrored: boolean,
  cmPerDegree: number
) {
  const number = regionNumber(region);
  const outline = cutCorners(
    cutCorners(
      cutCorners(
        corners
          .split(' ')
          .map(pair => pair.split(',').map(Number) as [number, number])
      )
    )
  );
  for (let row = 0; row < rowCount(table.region); row++) {
    const height = table.bottom + row / ROWS_PER_CM;
    const spans = crossings(outline, height);
    for (let i = 0; i < spans.length; i += 2) {
      for (let angle = Math.ceil(spans[i]!); angle < spans[i + 1]!; angle++) {
        if (mirrored && (angle < 0 || angle > 179)) continue;
        const fan = fibres
          ? Math.atan2((angle - fibres[0]) * cmPerDegree, fibres[1] - height) *
            fibres[2]
          : 0;
        for (const column of mirrored
          ? [angle, 359 - angle]
          : [(angle + ANGLES) % ANGLES]) {
          table.region[row * ANGLES + column] = number;
          table.fibre[row * ANGLES + column] = Math.sin(fan * 2);
        }
      }
    }
  }
}

/** How far each cell is from its region's border, by sweeping the table both ways. */
function borderDistances(
  region: Uint8Array,
  mirrored: boolean,
  cmPerDegree: number
): Float32Array {
  const columnSteps = [-1, 0, -1, 1, -2, 2, -1, 1];
  const rowSteps = [0, -1, -1, -1, -1, -1, -2, -2];
  const gaps = columnSteps.map((step, i) =>
    Math.hypot(step * cmPerDegree, rowSteps[i]! / ROWS_PER_CM)
  );
  const distances = new Float32Array(region.length).fill(30);
  for (const way of [1, -1, 1, -1]) {
    for (let i = 0; i < region.length; i++) {
      const cell = way > 0 ? i : region.length - 1 - i;
      const column = cell % ANGLES;
      for (let n = 0; n < gaps.length; n++) {
        const otherColumn = (column + columnSteps[n]! * way + ANGLES) % ANGLES;
        const other = cell - column + rowSteps[n]! * way * ANGLES + otherColumn;
        if (other < 0 || other >= region.length) continue;
        const apart =
          region[other] !== region[cell] ||
          (mirrored && column < 180 !== otherColumn < 180);
        const found = apart ? gaps[n]! / 2 : distances[other]! + gaps[n]!;
        if (found < distances[cell]!) distances[cell] = found;
      }
    }
  }
  return distances;
}

function smooth(cells: Float32Array) {
  const across = new Float32Array(cells.length);
  for (let cell = 0; cell < cells.length; cell++) {
    const column = cell % ANGLES;
    const before = column === 0 ? cell + ANGLES - 1 : cell - 1;
    const after = column === ANGLES - 1 ? cell - column : cell + 1;
    across[cell] = (cells[before]! + cells[cell]! + cells[after]!) / 3;
  }
  for (let cell = 0; cell < cells.length; cell++) {
    const below = cell < ANGLES ? cell : cell - ANGLES;
    const above = cell + ANGLES < cells.length ? cell + ANGLES : cell;
    cells[cell] = (across[below]! + across[cell]! + across[above]!) / 3;
  }
}

function buildTable(name: SegmentName): RadiusTable {
  const { sections, caps, muscles, mirrored } = SEGMENTS[name];
  const bottom = sections[0]![0];
  const top = sections.at(-1)![0];
  const radius = loft(name, bottom, (top - bottom) * ROWS_PER_CM + 2);
  const table = {
    bottom,
    top,
    bottomCap: caps[0],
    topCap: caps[1],
    radius,
    region: new Uint8Array(radius.length),
    fibre: new Float32Array(radius.length)
  };
  const cmPerDegree = (radius.reduce((a, b) => a + b) / radius.length) * sin(1);
  for (const muscle of muscles) paint(table, muscle, mirrored, cmPerDegree);

  const shapes = new Map(muscles.map(shape => [regionNumber(shape[0]), shape]));
  const distances = borderDistances(table.region, mirrored, cmPerDegree);
  const swell = distances.map((cm, cell) => {
    const shape = shapes.get(table.region[cell]!);
    return shape ? shape[1] * (1 - Math.exp(-cm / shape[2])) : 0;
  });
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) smooth(swell);
  swell.forEach((cm, cell) => {
    radius[cell]! += cm;
    table.fibre[cell]! *= clamp(distances[cell]! / 1.2);
  });
  return table;
}

const tables: Partial<Record<SegmentName, RadiusTable>> = {};

export const radiusTable = (name: SegmentName) =>
  (tables[name] ??= buildTable(name));
