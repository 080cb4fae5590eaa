/** Plates are summed as whole thousandths, so that equal sums are equal. */
const SCALE = 1000;

const toWhole = (weight: number) => Math.round(weight * SCALE);

/** Every total above zero and up to `limit` that some of the plates make, ascending. */
export function plateSums(plates: readonly number[], limit: number): number[] {
  const most = toWhole(limit);
  const sums = new Set([0]);
  for (const plate of plates) {
    const size = toWhole(plate);
    for (const sum of [...sums]) {
      if (sum + size <= most) sums.add(sum + size);
    }
  }
  return [...sums]
    .filter(sum => sum > 0)
    .sort((a, b) => a - b)
    .map(sum => sum / SCALE);
}

/** Plates that make exactly `total`, heaviest first, or null if none do. */
export function pickPlates(
  plates: readonly number[],
  total: number
): number[] | null {
  const sorted = plates.filter(plate => plate > 0).sort((a, b) => b - a);
  const deadEnds = new Set<string>();

  function pick(index: number, left: number): number[] | null {
    if (left === 0) return [];
    const plate = sorted[index];
    const key = `${index}:${left}`;
    if (plate === undefined || left < 0 || deadEnds.has(key)) return null;
    const rest = pick(index + 1, left - toWhole(plate));
    const found = rest ? [plate, ...rest] : pick(index + 1, left);
    if (!found) deadEnds.add(key);
    return found;
  }

  return pick(0, toWhole(total));
}
