import {
  add,
  ankleOf,
  distance,
  FORWARD,
  LEFT,
  lerp,
  mirror,
  mix,
  palmsDown,
  plank,
  plyoBox,
  pointIn,
  SHOULDERS,
  solveBody,
  solveFor,
  step,
  STRAIGHT_LEG,
  sub,
  swing,
  trunkAt,
  UP,
  type Demo,
  type Pose,
  type Posture,
  type Rep,
  type Side,
  type TrunkShape,
  type Vec
} from '@tools/demos/kit';

interface PushUp {
  /** From the midline to each hand. */
  width?: number;
  handsHeight?: number;
  feetHeight?: number;
  /** Of the shoulders above the hands, at the bottom. */
  clearance?: number;
  /** How far up the trunk the hands are at the bottom; the shoulders are at 50. */
  handsAt?: number;
  elbow?: Vec;
  fingers?: Vec;
  /** The rigid body, given the height of its shoulders. */
  body?: (height: number, shape: TrunkShape) => Posture;
  view?: Demo['view'];
  props?: Demo['props'];
}

const shapeAt = (t: number) => ({ nod: -10, protract: mix(1.5, -2, t) });

/** Lowers a rigid body from straight arms until its shoulders are at `bottom`. */
export function pressAway(
  body: NonNullable<PushUp['body']>,
  arms: Pose['arms'],
  bottom: number
): Demo['pose'] {
  const at = (height: number, t: number) => ({
    ...body(height, shapeAt(t)),
    arms
  });
  const top = solveFor(
    height => solveBody(at(height, 0)).arm(LEFT).bend,
    12,
    bottom,
    bottom + 45
  );
  return t => at(mix(top, bottom, t), t);
}

export function pushUp({
  width = 28,
  handsHeight = 0,
  feetHeight = 0,
  clearance = 19,
  handsAt = 41,
  elbow = [0.7, 0.4, -1],
  fingers = FORWARD,
  body = (height, shape) => plank(height, { feetHeight, ...shape }),
  view = [48, 12],
  props
}: PushUp = {}): Demo {
  const bottom = handsHeight + clearance;
  const [, , z] = pointIn(body(bottom, {}).trunk.chest, [0, handsAt, 14]);
  const arms = palmsDown([width, handsHeight, z], elbow, fingers);
  return { view, thumb: 0, pose: pressAway(body, arms, bottom), props };
}

/** A box whose near edge is under the heels of the hands. */
export const boxUnderHands = ({ start }: Rep) =>
  plyoBox(add(start.hands, [0, 0, 13]), 72, 40);

interface PikePushUp {
  feetHeight?: number;
  /** How far the hands are ahead of the toes. */
  hands: number;
  /** The shoulders, from the point between the hands. */
  top: Vec;
  bottom: Vec;
  heel: readonly [top: number, bottom: number];
}

/** Straight legs and a straight back, folded at the hips. The head lands ahead of the hands. */
export function pikePushUp({
  feetHeight = 0,
  hands,
  top,
  bottom,
  heel
}: PikePushUp): Demo {
  const back = SHOULDERS[1];
  return {
    view: [112, 6],
    thumb: 0.7,
    pose: t => {
      const legs = (side: Side) => ({
        foot: mirror([9, feetHeight, -13], side),
        heel: mix(...heel, t)
      });
      const ankles = sub(ankleOf(legs(LEFT)), [9, 0, 0]);
      const shoulders = add([0, 0, hands], lerp(top, bottom, t));
      const hipsAt = (lean: number) =>
        step(shoulders, swing(UP, FORWARD, lean), -back);
      const lean = solveFor(
        angle => distance(hipsAt(angle), ankles),
        STRAIGHT_LEG,
        110,
        190
      );
      return {
        trunk: trunkAt(hipsAt(lean), { lean, nod: -6 }),
        legs,
        arms: palmsDown([26, 0, hands], [0.55, 0, -1])
      };
    },
    props: () => feetHeight > 0 && plyoBox([0, feetHeight, -8])
  };
}
