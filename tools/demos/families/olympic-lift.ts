import { CLEAN_GRIP, FRONT_RACK, hangingAt } from '@tools/demos/families/loads';
import {
  barbell,
  clamp,
  curve,
  ease,
  FORWARD,
  holdBar,
  lerp,
  PLATE_RADIUS,
  pointIn,
  sin,
  solveFor,
  stance,
  step,
  trunkAt,
  type Demo,
  type Pose,
  type Trunk,
  type Vec
} from '@tools/demos/kit';

interface OlympicLift {
  /** Starts from just above the knees instead of the floor. */
  hang?: boolean;
  /** From the midline to each hand. */
  grip: number;
  /** How far the hands are ahead of the ankles during the pull. */
  ahead?: number;
  /** Where the hands receive the weight. */
  catchAt: (trunk: Trunk) => Vec;
  /** Of the shoulders, at the catch. */
  protract?: number;
  /** How far the weight swings out to pass the chest. */
  loop: number;
  /** The arms on `bar`, while `turnover` runs from 0, still straight, to 1, the catch. */
  arms: (bar: Vec, turnover: number) => Pose['arms'];
  view: Demo['view'];
  thumb?: number;
  props?: Demo['props'];
}

const KNEES = 0.2;
const EXTENDED = 0.45;

function pulling(t: number, startHeight: number, protract: number) {
  const lean = curve(
    t,
    [0, 66],
    [KNEES, 52],
    [EXTENDED, -5],
    [0.65, -5],
    [1, 9]
  );
  return trunkAt(
    [
      0,
      curve(
        t,
        [0, startHeight],
        [KNEES, 82],
        [EXTENDED, 97],
        [0.6, 96],
        [1, 76]
      ),
      curve(t, [0, -32], [KNEES, -26], [EXTENDED, 4], [0.65, 2], [1, -12])
    ],
    {
      lean,
      nod: -lean * 0.3,
      shrug: curve(t, [0.3, 0], [0.55, 5], [1, 1]),
      protract: curve(t, [0.7, 2], [1, protract])
    }
  );
}

/** Floor, knees, full extension on straight arms, high pull, and a catch in a quarter squat. */
export function olympicLift({
  hang = false,
  grip,
  ahead = 11,
  catchAt,
  protract = 2,
  loop,
  arms,
  view,
  thumb,
  props = ({ body }) => barbell(body, PLATE_RADIUS)
}: OlympicLift): Demo {
  const startHeight = solveFor(
    height => hangingAt(pulling(0, height, protract), grip, ahead)[1],
    PLATE_RADIUS,
    40,
    80
  );
  return {
    view,
    thumb,
    pose: rep => {
      const t = hang
        ? curve(rep, [0, KNEES + 0.02], [EXTENDED, EXTENDED], [1, 1])
        : rep;
      const trunk = pulling(t, startHeight, protract);
      const turnover = clamp((t - EXTENDED) / (1 - EXTENDED));
      const hanging = hangingAt(
        trunk,
        grip,
        ahead + 5 * ease(KNEES, EXTENDED, t)
      );
      const bar = step(
        lerp(hanging, catchAt(trunk), turnover),
        FORWARD,
        loop * sin(180 * turnover)
      );
      const heel = curve(t, [0.3, 0], [EXTENDED, 26], [0.6, 24], [0.85, 0]);
      return {
        trunk,
        arms: arms(bar, turnover),
        legs: side => ({ ...stance(14, 10)(side), heel })
      };
    },
    props
  };
}

/** Elbows that rise out to the sides, then whip under the weight and up in front. */
const cleanElbow = (turnover: number): Vec => [
  curve(turnover, [0.5, 1], [0.8, 0.45], [1, 0.05]),
  curve(
    turnover,
    [0, 0.4],
    [0.35, 0.7],
    [0.6, -0.35],
    [0.78, -0.9],
    [1, -0.06]
  ),
  curve(turnover, [0.4, -0.5], [0.78, 0], [1, 1])
];

export const barbellClean = (hang: boolean) =>
  olympicLift({
    hang,
    grip: CLEAN_GRIP.width,
    catchAt: ({ chest }) => pointIn(chest, FRONT_RACK),
    protract: CLEAN_GRIP.shoulders.protract,
    loop: 9,
    view: [46, 6],
    thumb: hang ? 0.66 : 1,
    arms: (bar, turnover) => side => ({
      ...holdBar(bar, CLEAN_GRIP.width, cleanElbow(turnover))(side),
      wrist: CLEAN_GRIP.wrist * ease(0.6, 1, turnover)
    })
  });
