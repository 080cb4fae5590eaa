import {
  barbell,
  benchUnder,
  curve,
  directionIn,
  dumbbells,
  holdBar,
  lerp,
  mix,
  pointIn,
  reach,
  seated,
  standing,
  UP,
  type Demo,
  type Vec
} from '@tools/demos/kit';

interface BenchPress {
  /** Of the bench, from flat. */
  incline?: number;
  /** From the midline to each hand, at the chest. */
  grip?: number;
  implement?: 'barbell' | 'dumbbells';
}

export function benchPress({
  incline = 0,
  grip = 36,
  implement = 'barbell'
}: BenchPress = {}): Demo {
  const bar = implement === 'barbell';
  const topGrip = bar ? grip : 20;
  return {
    view: [38, 30 - incline * 0.4],
    thumb: 0.3,
    pose: t => {
      const { trunk, legs } = seated({
        lean: incline - 85,
        bend: -9,
        nod: 2,
        protract: -1.5,
        width: 27
      });
      const top = reach(trunk, { width: topGrip, toward: UP, bend: 12 });
      const touch = pointIn(trunk.chest, [0, 39 + incline * 0.18, 14]);
      const [, y] = lerp(top, touch, t);
      const hands: Vec = [0, y, mix(top[2], touch[2], t ** 1.3)];
      return {
        trunk,
        legs,
        arms: holdBar(
          hands,
          mix(topGrip, grip, Math.sin((t * Math.PI) / 2)),
          directionIn(trunk.chest, [1, -0.7, -0.6])
        )
      };
    },
    props: ({ body, start }) => [
      benchUnder(start),
      bar ? barbell(body) : dumbbells(body)
    ]
  };
}

/** A standing barbell press. The head moves back to let the bar pass, then comes through. */
export function overheadPress({ grip = 27 } = {}): Demo {
  const lockout = reach(standing().trunk, {
    width: grip,
    toward: [0, 1, 0.03],
    bend: 10
  });
  return {
    view: [34, 12],
    focus: 'upper',
    pose: t => {
      const arch = curve(t, [0, -7], [0.35, -8], [0.75, -1], [1, 0]);
      const bar: Vec = [
        0,
        mix(146, lockout[1], t),
        curve(t, [0, 11], [0.35, 9.5], [1, lockout[2]])
      ];
      return {
        ...standing({ bend: arch, nod: arch * 0.6 }),
        arms: holdBar(bar, grip, [mix(0.45, 1, t), -0.8, mix(0.8, 0.45, t)])
      };
    },
    props: ({ body }) => barbell(body, 16)
  };
}
