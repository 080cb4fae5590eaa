import { lyingBack } from '@tools/demos/families/press-postures';
import {
  barbell,
  benchUnder,
  directionIn,
  dumbbells,
  holdBar,
  mix,
  pointIn,
  reach,
  SHOULDERS,
  sin,
  smithMachine,
  supine,
  UP,
  type Body,
  type Demo,
  type Parts,
  type Posture,
  type Vec
} from '@tools/demos/kit';
import { declineBench } from '@tools/demos/props/press-stations';

interface BenchPress {
  /** Of the bench, from flat. Negative is a decline. */
  incline?: number;
  /** From the midline to each hand, at the chest and at lockout. */
  grip?: number;
  topGrip?: number;
  implement?: 'barbell' | 'dumbbells' | 'smith';
  /** Where the hands turn round, and the way the left elbow points, in the chest frame. */
  touch?: Vec;
  elbow?: Vec;
  thumbs?: 'in' | Vec;
  posture?: Posture;
  support?: (start: Body) => Parts;
  view?: Demo['view'];
}

export function benchPress({
  incline = 0,
  grip = 36,
  implement = 'barbell',
  topGrip = implement === 'dumbbells' ? 20 : grip,
  touch = [0, 39 + incline * 0.18, 14],
  elbow = [1, -0.7, -0.6],
  thumbs = 'in',
  posture = lyingBack(incline),
  support = incline < 0 ? declineBench : benchUnder,
  view = [38, 30 - incline * 0.4]
}: BenchPress = {}): Demo {
  const { trunk } = posture;
  const bottom = pointIn(trunk.chest, touch);
  const onRails = implement === 'smith';
  const ahead = bottom[2] - pointIn(trunk.chest, SHOULDERS)[2];
  const top = reach(trunk, {
    width: topGrip,
    toward: onRails ? [0, 57, ahead] : UP,
    bend: 12
  });
  return {
    view,
    thumb: 0.3,
    pose: t => ({
      ...posture,
      arms: holdBar(
        [
          0,
          mix(top[1], bottom[1], t),
          onRails ? bottom[2] : mix(top[2], bottom[2], t ** 1.3)
        ],
        mix(topGrip, grip, sin(t * 90)),
        directionIn(trunk.chest, elbow),
        thumbs
      )
    }),
    props: ({ body, start }) => [
      support(start),
      implement === 'barbell' && barbell(body),
      implement === 'dumbbells' && dumbbells(body),
      onRails && smithMachine(body.hands)
    ]
  };
}

/** The floor stops the upper arms, with the weight still well above the chest. */
export const floorPress = (options: BenchPress = {}) =>
  benchPress({
    posture: supine({ protract: -1 }),
    touch: [0, 36, 26],
    elbow: [1, -0.75, -0.3],
    support: () => [],
    view: [56, 28],
    ...options
  });
