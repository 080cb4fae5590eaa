import { hangingAt, type Load } from '@tools/demos/families/loads';
import {
  ANKLE_HEIGHT,
  barbell,
  cos,
  curve,
  FORWARD,
  holdBar,
  LEFT,
  mix,
  PLATE_RADIUS,
  pointIn,
  SHIN,
  SHOULDERS,
  sin,
  stance,
  standing,
  standingHeight,
  STRAIGHT_LEG,
  sub,
  THIGH,
  trunkAt,
  trunkReaching,
  type Demo,
  type Vec
} from '@tools/demos/kit';

interface Deadlift {
  /** The hands' height and the trunk's lean at the bottom. */
  from?: number;
  lean?: number;
  /** From the midline to each hand and each foot. */
  grip?: number;
  width?: number;
  toeOut?: number;
  /** How far the hands are ahead of the ankles, at the bottom and at lockout. */
  path?: readonly [number, number];
  /** Palms face the legs. */
  neutral?: boolean;
  /** The height of what the lifter stands on. */
  floor?: number;
  view?: Demo['view'];
  props?: Demo['props'];
}

const FROM_BEHIND: Demo['view'] = [128, 12];

/** From the bottom to lockout, with the bar close to the legs and the arms straight. */
export function deadlift({
  from = PLATE_RADIUS,
  lean = 69,
  grip = 27,
  width = 12,
  toeOut = 6,
  path = [10.5, 12.5],
  neutral = false,
  floor = 0,
  view = FROM_BEHIND,
  props = ({ body }) => barbell(body, PLATE_RADIUS)
}: Deadlift = {}): Demo {
  const tall = trunkAt([0, floor + standingHeight(width) - 0.1, 1], {
    lean: -1
  });
  const lockout = hangingAt(tall, grip, path[1]);
  const [, drop, ahead] = sub(lockout, pointIn(tall.chest, SHOULDERS));
  return {
    view,
    thumb: 0.2,
    pose: t => {
      const tipped = mix(lean, -1, t ** 1.9);
      const bar: Vec = [0, mix(from, lockout[1], t), mix(...path, t ** 0.6)];
      const toward: Vec = [0, -1, mix(-0.07, -ahead / drop, t ** 3)];
      return {
        trunk: trunkReaching(
          bar,
          { width: grip, toward },
          { lean: tipped, nod: -tipped * 0.25, protract: mix(2, 0, t) }
        ),
        arms: holdBar(
          bar,
          grip,
          [neutral ? 0.1 : 0.6, 0, -1],
          neutral ? FORWARD : 'in'
        ),
        legs: side => ({ foot: [side * width, floor, 0], toeOut })
      };
    },
    props
  };
}

interface Hinge {
  load: Load;
  /** Of the trunk, and of the thighs from upright, at the bottom. */
  lean?: number;
  thighs?: number;
  width?: number;
  view?: Demo['view'];
}

/** The hips go back over upright shins and soft knees, and the spine stays straight. */
function hinged(
  t: number,
  { load, lean = 72, thighs = 32, width = 12 }: Hinge
) {
  const shin = mix(3, -1, t);
  const thigh = mix(3, thighs, t ** 0.85);
  const splay = STRAIGHT_LEG + ANKLE_HEIGHT - standingHeight(width);
  return trunkAt(
    [
      0,
      ANKLE_HEIGHT + SHIN * cos(shin) + THIGH * cos(thigh) - splay,
      SHIN * sin(shin) - THIGH * sin(thigh)
    ],
    { lean: mix(2, lean, t), bend: -3 * t, nod: -12 * t, ...load.shoulders }
  );
}

/** From standing to a hamstring stretch. */
export const hinge = (how: Hinge): Demo => ({
  view: how.view ?? FROM_BEHIND,
  pose: t => {
    const trunk = hinged(t, how);
    return {
      trunk,
      arms: how.load.arms(trunk, t),
      legs: stance(how.width ?? 12, 6)
    };
  },
  props: how.load.props
});

/** Overhand on straight arms, sliding down the legs from `top` to `bottom` cm ahead of the ankles. */
export const downTheLegs = (
  props: Demo['props'],
  { grip = 25, top = 12, bottom = 8 } = {}
): Load => ({
  arms: (trunk, t) =>
    holdBar(
      hangingAt(trunk, grip, mix(top, bottom, t ** 0.6)),
      grip,
      [0.6, 0, -1]
    ),
  props
});

/** On the left leg, with the right one reaching back in line with the trunk. */
export const singleLegHinge = (load: Load): Demo => ({
  view: [112, 12],
  working: LEFT,
  pose: t => {
    const trunk = hinged(t, { load, lean: 80, thighs: 24 });
    return {
      trunk,
      arms: load.arms(trunk, t),
      legs: side =>
        side === LEFT
          ? { foot: [5, 0, 0], toeOut: 4 }
          : {
              raise: mix(8, 0, t),
              bend: mix(48, 4, t ** 0.7),
              point: mix(5, 10, t)
            }
    };
  },
  props: load.props
});

/** From the backswing of a kettlebell to standing tall. */
export const hipSnap = (t: number) =>
  standing({
    lean: curve(t, [0, 66], [0.6, 6], [1, -2]),
    sit: curve(t, [0, 8], [0.6, 0.5], [1, 0]),
    width: 24,
    nod: -16 * (1 - t),
    protract: 3
  });

/** The same movement, begun from its other end. */
export const reversed = (demo: Demo): Demo => ({
  ...demo,
  thumb: 1 - (demo.thumb ?? 1),
  pose: t => demo.pose(1 - t)
});
