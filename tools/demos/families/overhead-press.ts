import {
  barbell,
  curve,
  ease,
  holdBar,
  mix,
  pointIn,
  reach,
  smithMachine,
  standing,
  type ArmPose,
  type Body,
  type Demo,
  type Parts,
  type Posture,
  type TrunkShape,
  type Vec
} from '@tools/demos/kit';

interface OverheadPress {
  posture?: (shape: TrunkShape, t: number) => Posture;
  /** How far the bar has been pressed at `t`. */
  pressed?: (t: number) => number;
  /** How far the upper back arches to let the bar pass the face. */
  arch?: number;
  /** Keeps the bar on vertical rails. */
  smith?: boolean;
  grip?: number;
  support?: (start: Body) => Parts;
}

/** A barbell press. The head moves back to let the bar pass, then comes through. */
export function overheadPress({
  posture = standing,
  pressed = t => t,
  arch = 7,
  smith = false,
  grip = 27,
  support
}: OverheadPress = {}): Demo {
  return {
    view: [34, 12],
    thumb: 0.6,
    pose: t => {
      const up = pressed(t);
      const bend = -arch * curve(up, [0, 1], [0.4, 1.1], [0.8, 0.15], [1, 0]);
      const tall = posture({}, t).trunk;
      const racked = pointIn(
        posture({ bend: -arch }, t).trunk.chest,
        [0, 52, 15]
      );
      const lockout = reach(tall, {
        width: grip,
        toward: [0, 1, smith ? 0.25 : 0.03],
        bend: 10
      });
      const bar: Vec = [
        0,
        mix(racked[1], lockout[1], up),
        mix(racked[2], lockout[2], smith ? 0 : ease(0.3, 1, up))
      ];
      return {
        ...posture({ bend, nod: bend * 0.6 }, t),
        arms: holdBar(bar, grip, [mix(0.35, 0.9, up), -0.8, mix(0.9, 0.7, up)])
      };
    },
    props: ({ body, start }) => [
      support?.(start),
      smith ? smithMachine(body.hands) : barbell(body, 16)
    ]
  };
}

/** An arm whose forearm stays upright under the weight, whichever way the elbow points. */
const underWeight = (raise: number, plane: number, roll: number) => ({
  raise,
  plane,
  rotate: plane,
  bend: 183 - raise,
  roll,
  plumb: true
});

/** From the shoulder to lockout, palm forward and elbow a little ahead of the body. */
export const pressingArm = (t: number): ArmPose =>
  underWeight(mix(48, 171, t), 60, -20);

/** The same press from a palm that faces the shoulder, turning as it rises. */
export const turningArm = (t: number) =>
  underWeight(
    mix(40, 171, t),
    66 * ease(0, 0.65, t),
    mix(88, -20, ease(0.05, 0.75, t))
  );
