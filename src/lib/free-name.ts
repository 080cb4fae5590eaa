import { cutText } from '@/lib/cut-text';

/** The stem and its ending within the length limit, numbered if that name is taken. */
export function freeName(
  stem: string,
  ending: string,
  taken: readonly string[],
  maxLength: number
): string {
  for (let count = 1; ; count++) {
    const suffix = count === 1 ? ending : `${ending} ${count}`;
    const name = cutText(stem, maxLength - suffix.length).trimEnd() + suffix;
    if (!taken.includes(name)) return name;
  }
}

/** "Legs" gives "Legs copy", then "Legs copy 2". */
export function copyName(
  name: string,
  taken: readonly string[],
  maxLength: number
): string {
  return freeName(name.replace(/ copy( \d+)?$/, ''), ' copy', taken, maxLength);
}
