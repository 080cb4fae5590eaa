/** Multiply an x by it to mirror a pose. */
export type Side = 1 | -1;
export const LEFT: Side = 1;
export const RIGHT: Side = -1;
export const SIDES: readonly Side[] = [LEFT, RIGHT];

/** One value for both sides, or one for each. */
export type Sided<T> = T | ((side: Side) => T);

export const forSide = <T>(value: Sided<T>, side: Side): T =>
  typeof value === 'function' ? (value as (side: Side) => T)(side) : value;

export const sideName = (side: Side) => (side === LEFT ? 'left' : 'right');
