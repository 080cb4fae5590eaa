import { regionNumber } from '@tools/demos/anatomy/regions';
import { ease } from '@tools/demos/math/scalar';
import { PROBE, type Solid } from '@tools/demos/render/solid';

const probe = PROBE;

// A label is a region's number with two flags above it.
export const REGION_BITS = 0x7f;
export const ON_RIGHT = 0x80;
export const UNDER_SHORTS = 0x100;
export const LABEL_COUNT = 0x200;

const HAIR = regionNumber('hair');
const SOLE = regionNumber('sole');
const HEM = 16;

/** Labels the surface of `solid` at the probe, and leaves the muscle's fibre shade in the probe's distance. */
export function labelSurface(solid: Solid, torso: Solid): number {
  const { paint, side, segment } = solid.part;
  const flag = side === -1 ? ON_RIGHT : 0;
  if (segment || paint === 'torso') {
    const source = segment ? solid : torso;
    source.measure();
    const cell = probe[4]! | 0;
    const angle = cell % 360;
    const region = source.table!.region[cell]!;
    probe[3] = source.table!.fibre[cell]!;
    if (source !== torso)
      return (
        region |
        flag |
        (segment === 'thigh' && probe[5]! < HEM ? UNDER_SHORTS : 0)
      );
    const waistband = 7 + (3.5 * Math.min(angle, 360 - angle, 110)) / 110;
    return (
      (region || solid.region) |
      (angle >= 180 ? ON_RIGHT : 0) |
      (probe[5]! < waistband ? UNDER_SHORTS : 0)
    );
  }
  probe[3] = 0;
  if (paint === 'glute') {
    probe[3] = Math.sin((solid.local(1) + 0.8 * side! * solid.local(0)) * 1.7);
    return solid.region | flag | UNDER_SHORTS;
  }
  if (paint === 'sole' && solid.local(4) < -6.3) return SOLE | flag;
  if (paint === 'hair') {
    const forward = solid.local(2);
    if (
      solid.local(1) >
      -5.5 + 5 * ease(-5, -1, forward) + 4.8 * ease(2, 5.5, forward)
    )
      return HAIR;
  }
  return solid.region | flag;
}
