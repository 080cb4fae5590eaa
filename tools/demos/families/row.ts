import { proneOnIncline } from '@tools/demos/families/prone-incline';
import {
  directionIn,
  DOWN,
  handOnHip,
  holdBar,
  LEFT,
  lerp,
  mix,
  pointIn,
  reach,
  RIGHT,
  standing,
  trunkAt,
  type ArmPose,
  type Demo,
  type Posture,
  type Side,
  type Trunk,
  type Vec
} from '@tools/demos/kit';

/** The way the left elbow points, against the chest: x out, y up the spine and z out of the front. */
export const ELBOWS_CLOSE: Vec = [0.25, -1, -0.6];
export const ELBOWS_OUT: Vec = [1, -0.5, -0.5];

/** The shoulder blades spread at the stretch and squeeze at the finish. */
export const squeezing = (t: number) => mix(3, -3, t);
export const squeezingLeft = (t: number) => (side: Side) =>
  side === LEFT ? mix(4, -3, t) : 0;

interface Row {
  view?: Demo['view'];
  posture: (t: number) => Posture;
  /** The way the arms reach at the start. */
  toward?: Vec;
  /** Where the left hand finishes, in the chest's frame. */
  to: Vec;
  /** From the midline to each hand at the start, if they spread as they travel. */
  startGrip?: number;
  elbows?: Vec;
  thumbs?: 'in' | 'out' | Vec;
  /** Makes it a one-arm row, and says what the right arm does. */
  freeArm?: (trunk: Trunk) => ArmPose;
  props: Demo['props'];
}

/** The hands travel in a line from arm's length to the trunk. */
export function row({
  view = [132, 20],
  posture,
  toward = DOWN,
  to: [grip, ...finish],
  startGrip = grip,
  elbows = [0.55, -0.6, -0.9],
  thumbs = 'in',
  freeArm,
  props
}: Row): Demo {
  const from = reach(posture(0).trunk, { width: startGrip, toward, bend: 10 });
  const to = pointIn(posture(1).trunk.chest, [0, ...finish]);
  return {
    view,
    working: freeArm && LEFT,
    pose: t => {
      const { trunk, legs } = posture(t);
      const pulling = holdBar(
        lerp(from, to, t),
        mix(startGrip, grip, t),
        directionIn(trunk.chest, elbows),
        thumbs
      );
      return {
        trunk,
        legs,
        arms: side =>
          freeArm && side === RIGHT ? freeArm(trunk) : pulling(side)
      };
    },
    props
  };
}

/** Standing with a flat back, bent at the hips. */
export const hinged =
  (lean: number, sit = 5) =>
  (t: number) =>
    standing({ lean, sit, bend: -3, nod: -14, protract: squeezing(t) });

export const chestSupported = (t: number) =>
  proneOnIncline({ protract: squeezing(t) });

/** A deep hinge with the right foot forward, for `FOREARM_ON_THIGH`. */
export const staggeredHinge = (t: number): Posture => ({
  trunk: trunkAt([0, 76, -24], {
    lean: 71,
    nod: -12,
    protract: side => (side === LEFT ? squeezing(t) : 3)
  }),
  legs: side =>
    side === LEFT
      ? { foot: [14, 0, -56], heel: 14, toeOut: 12 }
      : { foot: [-16, 0, 16] }
});

export const FOREARM_ON_THIGH: ArmPose = {
  raise: -30,
  rotate: -40,
  bend: 96,
  plumb: true
};

export const freeHandOnHip = (trunk: Trunk) => handOnHip(trunk)(RIGHT);
