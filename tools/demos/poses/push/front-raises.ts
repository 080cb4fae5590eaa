import {
  add,
  BACKWARD,
  barbell,
  cableStation,
  DOWN,
  FORWARD,
  holdBar,
  LEFTWARD,
  mix,
  reach,
  standing,
  swing,
  twoDumbbells,
  type Demo,
  type Demos
} from '@tools/demos/kit';

/** Overhand on nearly straight arms, from the thighs to shoulder height. */
function frontRaise(
  grip: number,
  props: Demo['props'],
  view: Demo['view']
): Demo {
  const posture = standing({ width: 16 });
  return {
    view,
    thumb: 0.6,
    pose: t => {
      const toward = swing(DOWN, FORWARD, mix(16, 90, t));
      const hands = reach(posture.trunk, { width: grip, toward, bend: 14 });
      const under = swing(BACKWARD, DOWN, mix(16, 90, t));
      return { ...posture, arms: holdBar(hands, grip, add(under, LEFTWARD)) };
    },
    props
  };
}

export const DEMOS: Demos = {
  'dumbbell-front-raise': frontRaise(18, twoDumbbells, [48, 26]),
  'barbell-front-raise': frontRaise(
    22,
    ({ body }) => barbell(body, 12),
    [40, 26]
  ),
  'cable-front-raise': frontRaise(
    16,
    rep => cableStation(rep, { pulley: [0, 12, -36], attachment: 'bar' }),
    [52, 22]
  )
};
