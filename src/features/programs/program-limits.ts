import { cutText } from '@/lib/cut-text';

export const PROGRAM_LIMITS = {
  nameLength: 60,
  dayNameLength: 30,
  days: 14,
  liftsPerDay: 20,
  sets: 10
} as const;

/** "Legs" gives "Legs copy", then "Legs copy 2", cut to fit. */
export function copyName(
  name: string,
  taken: readonly string[],
  maxLength: number
): string {
  const stem = name.replace(/ copy( \d+)?$/, '');
  for (let count = 1; ; count++) {
    const suffix = count === 1 ? ' copy' : ` copy ${count}`;
    const copy = cutText(stem, maxLength - suffix.length).trimEnd() + suffix;
    if (!taken.includes(copy)) return copy;
  }
}
