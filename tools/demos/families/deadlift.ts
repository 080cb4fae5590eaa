import {
  barbell,
  holdBar,
  mix,
  PLATE_RADIUS,
  pointIn,
  reach,
  SHOULDERS,
  stance,
  standingHeight,
  trunkAt,
  trunkReaching,
  type Demo,
  type Vec
} from '@tools/demos/kit';

interface Deadlift {
  /** The bar's height and the trunk's lean at the bottom. */
  from?: number;
  lean?: number;
  /** From the midline to each hand and each foot. */
  grip?: number;
  width?: number;
  toeOut?: number;
  props?: Demo['props'];
}

/** From the bottom to lockout, with the bar close to the legs and the arms straight. */
export function deadlift({
  from = PLATE_RADIUS,
  lean = 66,
  grip = 27,
  width = 12,
  toeOut = 6,
  props = ({ body }) => barbell(body, PLATE_RADIUS)
}: Deadlift = {}): Demo {
  const tall = trunkAt([0, standingHeight(width) - 0.1, 1], { lean: -1 });
  const lockout = reach(tall, { width: grip, toward: [0, -1, 0.2] });
  const armsAtLockout =
    (lockout[2] - pointIn(tall.chest, SHOULDERS)[2]) /
    (pointIn(tall.chest, SHOULDERS)[1] - lockout[1]);
  return {
    view: [128, 12],
    thumb: 0.35,
    pose: t => {
      const tipped = mix(lean, -1, t ** 1.9);
      const bar: Vec = [
        0,
        mix(from, lockout[1], t),
        mix(10.5, lockout[2], t ** 0.6)
      ];
      const toward: Vec = [0, -1, mix(-0.07, armsAtLockout, t ** 3)];
      return {
        trunk: trunkReaching(
          bar,
          { width: grip, toward },
          { lean: tipped, nod: -tipped * 0.25, protract: mix(2, 0, t) }
        ),
        arms: holdBar(bar, grip, [0.6, 0, -1]),
        legs: stance(width, toeOut)
      };
    },
    props
  };
}
