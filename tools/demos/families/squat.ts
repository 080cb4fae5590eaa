import { barOnBack, type Load } from '@tools/demos/families/loads';
import {
  clamp,
  mix,
  ORIGIN,
  plyoBox,
  pointIn,
  standingHeight,
  trunkAt,
  type Demo,
  type Vec
} from '@tools/demos/kit';

interface Squat {
  load?: Load;
  /** Of the trunk, at the bottom. */
  lean?: number;
  /** Of the hips, at the bottom. */
  depth?: number;
  width?: number;
  toeOut?: number;
  /** How far ahead of the ankles the load's balance point ends up. */
  over?: number;
  /** Where the balance point starts, for a bar that must travel in a straight line. */
  plumbFrom?: number;
  /** The height of what the lifter stands on. */
  floor?: number;
  view?: Demo['view'];
  /** Equipment besides the load. */
  station?: Demo['props'];
}

const CENTRE_OF_MASS: Vec = [0, 38, 2];

/** From standing to the bottom, with the heels down and the load over the middle of the foot. */
export function squat({
  load = barOnBack(),
  lean = 40,
  depth = 44,
  width = 20,
  toeOut = 22,
  over = 5,
  plumbFrom,
  floor = 0,
  view = [46, 10],
  station
}: Squat = {}): Demo {
  const balance = load.balance ?? CENTRE_OF_MASS;
  // A load behind the spine tips the lifter forward even at the top.
  const atTop = clamp(1 - balance[2] * 0.6, 0, 9);
  return {
    view,
    pose: t => {
      const tipped = mix(atTop, lean, t ** 0.8);
      const shape = {
        lean: tipped,
        bend: -4,
        nod: -tipped * 0.45,
        ...load.shoulders
      };
      const ahead = pointIn(trunkAt(ORIGIN, shape).chest, balance)[2];
      const height = mix(standingHeight(width) - 0.2, depth, t);
      const hips =
        plumbFrom !== undefined
          ? mix(plumbFrom, over, t) - ahead
          : mix(0, over - ahead, t ** 0.7);
      const trunk = trunkAt([0, floor + height, hips], shape);
      return {
        trunk,
        arms: load.arms(trunk, t),
        legs: side => ({ foot: [side * width, floor, 0], toeOut })
      };
    },
    props: rep => [load.props?.(rep), station?.(rep)]
  };
}

/** Sitting back on to a box, with the shins nearly upright. */
export const boxSquat = (load: Load, lean: number) =>
  squat({
    load,
    lean,
    depth: 49,
    width: 23,
    over: -5,
    view: [52, 10],
    station: () => plyoBox([0, 39, -45], 46, 38)
  });
