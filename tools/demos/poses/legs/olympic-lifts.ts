import { hipSnap } from '@tools/demos/families/deadlift';
import { racked } from '@tools/demos/families/loads';
import { barbellClean, olympicLift } from '@tools/demos/families/olympic-lift';
import {
  add,
  curve,
  DOWN,
  ease,
  FORWARD,
  holdBar,
  kettlebell,
  LEFT,
  lerp,
  mix,
  pointIn,
  reach,
  sin,
  swing,
  twoDumbbells,
  type Demos
} from '@tools/demos/kit';

const SNATCH_GRIP = 47;

/** From the backswing, how far the bell has come round the hand into the rack. */
const wrapped = (t: number) => ease(0.45, 1, t);

export const DEMOS: Demos = {
  'power-clean': barbellClean(false),
  'hang-power-clean': barbellClean(true),

  'power-snatch': olympicLift({
    grip: SNATCH_GRIP,
    catchAt: trunk =>
      reach(trunk, { width: SNATCH_GRIP, toward: [0, 1, 0.06] }),
    loop: 14,
    view: [136, 8],
    arms: (bar, turnover) =>
      holdBar(bar, SNATCH_GRIP, [
        1,
        curve(turnover, [0, 0.4], [0.3, 0.8], [0.6, -0.8], [1, -0.6]),
        curve(turnover, [0.5, -0.9], [1, -0.3])
      ])
  }),

  'dumbbell-hang-clean': olympicLift({
    hang: true,
    grip: 28,
    ahead: 5,
    catchAt: ({ chest }) => pointIn(chest, [0, 59, 13]),
    loop: 14,
    view: [68, 8],
    arms: (bar, turnover) => side => ({
      hand: add(bar, [side * 28, 0, 0]),
      elbow: [
        side * 0.3,
        curve(turnover, [0.3, 0], [0.8, -1]),
        curve(turnover, [0.4, -1], [1, 1.6])
      ]
    }),
    props: twoDumbbells
  }),

  'kettlebell-clean': {
    view: [72, 8],
    pose: t => {
      const posture = hipSnap(t);
      const swung = reach(posture.trunk, {
        width: 2,
        toward: swing(DOWN, FORWARD, curve(t, [0, -32], [0.5, 22], [1, 46]))
      });
      const { hand, elbow } = racked(posture.trunk, LEFT);
      const turned = wrapped(t);
      return {
        ...posture,
        arms: side =>
          side === LEFT
            ? {
                hand: add(lerp(add(swung, [2, 0, 0]), hand, turned), [
                  6 * sin(180 * turned),
                  0,
                  0
                ]),
                elbow: lerp([0.7, -0.2, -1], elbow, turned),
                roll: mix(-50, 0, turned)
              }
            : {
                raise: mix(-25, 5, t),
                spread: 26,
                bend: 14,
                open: true,
                plumb: true
              }
      };
    },
    props: ({ t, body }) => {
      const arm = body.arm(LEFT);
      const trailing = lerp(arm.hand.y, [0.3, -1, 0.7], ease(0.4, 0.7, t));
      return kettlebell(
        arm,
        lerp(trailing, racked(body, LEFT).hang, ease(0.65, 1, t))
      );
    }
  }
};
