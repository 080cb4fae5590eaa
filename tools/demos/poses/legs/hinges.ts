import {
  curve,
  DOWN,
  FORWARD,
  holdBar,
  kettlebellAt,
  LEFT,
  LEFTWARD,
  reach,
  standing,
  swing,
  type Demos
} from '@tools/demos/kit';

export const DEMOS: Demos = {
  'kettlebell-swing': {
    view: [108, 10],
    pose: t => {
      const posture = standing({
        lean: curve(t, [0, 66], [0.6, 6], [1, -2]),
        sit: curve(t, [0, 8], [0.6, 0.5], [1, 0]),
        width: 24,
        nod: -16 * (1 - t),
        protract: 3
      });
      const hands = reach(posture.trunk, {
        width: 4.5,
        toward: swing(DOWN, FORWARD, curve(t, [0, -34], [0.55, 24], [1, 84]))
      });
      return { ...posture, arms: holdBar(hands, 4.5, [1, 0, 0]) };
    },
    props: ({ body }) =>
      kettlebellAt(body.hands, LEFTWARD, body.arm(LEFT).hand.y)
  }
};
