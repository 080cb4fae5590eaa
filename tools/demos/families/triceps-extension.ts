import {
  cableStation,
  holdBar,
  LEFT,
  leftArmOnly,
  mix,
  solveBody,
  standing,
  sub,
  type ArmPose,
  type Demo,
  type Pose,
  type Posture
} from '@tools/demos/kit';

interface Hinge {
  /** Of the upper arms, against the chest. */
  raise: number;
  bend: number;
  /** From the midline to each hand. */
  width: number;
  /** How far the elbows point outward. */
  flare?: number;
}

/** Both elbows hinge while the hands stay the same distance apart on one weight. */
export function hingeElbows(
  posture: Posture,
  { raise, bend, width, flare = 0.2 }: Hinge
): Pose {
  const free = solveBody({ ...posture, arms: { raise, bend } });
  const elbow = sub([flare, 0, 0], free.arm(LEFT).upper.z);
  return { ...posture, arms: holdBar(free.hands, width, elbow) };
}

/** The left arm points up and its hand drops behind the head as `bent` goes to 1. */
export const overheadArm = (bent: number): ArmPose => ({
  raise: 168,
  spread: 3,
  rotate: -32,
  bend: mix(8, 128, bent)
});

/** A level upper arm, whose forearm swings from hanging to straight behind. */
export const kickbackArm = (t: number): ArmPose => ({
  raise: -88,
  spread: 7,
  bend: mix(90, 4, t),
  plumb: true
});

/** Facing a high pulley, elbows pinned to the ribs. */
export function pushdown(
  attachment: 'bar' | 'rope' | 'd-handle',
  hands: (t: number) => { rotate: number; roll: number }
): Demo {
  const single = attachment === 'd-handle';
  const posture = standing({ lean: 13, sit: 2 });
  return {
    view: [single ? 144 : 114, 8],
    thumb: 0.35,
    focus: 'upper',
    working: single ? LEFT : undefined,
    pose: t => {
      const arm = {
        raise: mix(8, 13, t),
        spread: 4,
        bend: mix(108, 6, t),
        plumb: true,
        ...hands(t)
      };
      return single ? leftArmOnly(posture, arm) : { ...posture, arms: arm };
    },
    props: rep =>
      cableStation(rep, { pulley: [single ? 18 : 0, 190, 52], attachment })
  };
}
