import { SEGMENTS, type SegmentName } from '@tools/demos/anatomy/segments';
import { curve } from '@tools/demos/math/scalar';

const COLUMNS = { outer: 1, inner: 2, front: 3, back: 4 } as const;
export type Face = keyof typeof COLUMNS;

/** From a segment's axis to one face, without the swell of its muscles. */
export function halfWidth(
  segment: SegmentName,
  face: Face,
  height: number
): number {
  const keys = SEGMENTS[segment].sections.map(
    section => [section[0], section[COLUMNS[face]]] as const
  );
  return curve(height, ...keys);
}
