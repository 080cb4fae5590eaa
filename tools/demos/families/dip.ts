import {
  add,
  dipBars,
  FORWARD,
  holdBar,
  mix,
  pointIn,
  SHOULDERS,
  trunkPinned,
  trunkReaching,
  type Demo,
  type LegPose,
  type Vec
} from '@tools/demos/kit';

const BARS: Vec = [0, 100, 0];
const GRIP = 28;

interface Dip {
  /** Of the trunk, at the bottom. */
  lean?: number;
  legs?: (lean: number) => LegPose;
  view?: Demo['view'];
  props?: Demo['props'];
}

/** From straight arms until the upper arms are level. */
export function dip({
  lean = 32,
  legs = tipped => ({ raise: tipped + 4, bend: 75, point: 30 }),
  view = [56, 10],
  props
}: Dip = {}): Demo {
  const top = trunkReaching(
    BARS,
    { width: GRIP, toward: [0, -1, -0.08], bend: 10 },
    { lean: 12 }
  );
  const shoulders = pointIn(top.chest, SHOULDERS);
  return {
    view,
    thumb: 0.8,
    pose: t => {
      const tipped = mix(12, lean, t);
      return {
        trunk: trunkPinned(SHOULDERS, add(shoulders, [0, -28 * t, 13 * t]), {
          lean: tipped,
          nod: -8 * t
        }),
        arms: holdBar(BARS, GRIP, [0.25, 0.3, -1], FORWARD),
        legs: legs(tipped)
      };
    },
    props: rep => [dipBars(rep.start), props?.(rep)]
  };
}
