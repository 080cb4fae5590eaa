const RADIANS = Math.PI / 180;

// Every angle in the demo tools is in degrees.
export const sin = (angle: number) => Math.sin(angle * RADIANS);
export const cos = (angle: number) => Math.cos(angle * RADIANS);
export const atan2 = (y: number, x: number) => Math.atan2(y, x) / RADIANS;
export const asin = (x: number) => Math.asin(clamp(x, -1, 1)) / RADIANS;

export const clamp = (x: number, low = 0, high = 1) =>
  Math.min(high, Math.max(low, x));
export const mix = (from: number, to: number, t: number) =>
  from + (to - from) * t;

/** Eases from 0 to 1 while `x` goes from `from` to `to`. */
export function ease(from: number, to: number, x: number): number {
  const t = clamp((x - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** A smooth curve through `[position, value]` keys that never overshoots one. */
export function curve(
  t: number,
  ...keys: readonly (readonly [number, number])[]
): number {
  const next = keys.findIndex(([position]) => position >= t);
  if (next <= 0) return keys.at(next)![1];
  const slope = (i: number) =>
    (keys[i + 1]![1] - keys[i]![1]) / (keys[i + 1]![0] - keys[i]![0]);
  const tangent = (i: number) => {
    const before = slope(Math.max(i - 1, 0));
    const after = slope(Math.min(i, keys.length - 2));
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  };
  const [t0, v0] = keys[next - 1]!;
  const [t1, v1] = keys[next]!;
  const u = (t - t0) / (t1 - t0);
  const swing = (1 - u) * tangent(next - 1) - u * tangent(next);
  return mix(v0, v1, ease(0, 1, u)) + (t1 - t0) * u * (1 - u) * swing;
}

/** The `x` between `low` and `high` at which a steadily rising or falling `measure` is `wanted`. */
export function solveFor(
  measure: (x: number) => number,
  wanted: number,
  low: number,
  high: number
): number {
  const rising = measure(high) > measure(low);
  for (let i = 0; i < 24; i++) {
    const middle = (low + high) / 2;
    if (measure(middle) < wanted === rising) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}
