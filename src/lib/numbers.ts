export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Without trailing zeros: 4.5, 52.8 or 48. */
export function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
