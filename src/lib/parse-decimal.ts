const DECIMAL = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads a typed number with a comma or a point. Anything else is null. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim();
  if (!DECIMAL.test(typed)) return null;
  const value = Number(typed.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
