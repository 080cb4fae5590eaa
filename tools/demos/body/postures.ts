import {
  FOREARM,
  HAND,
  shoulderFor,
  UPPER_ARM,
  type ArmPose
} from '@tools/demos/body/arm';
import type { Pose, Posture } from '@tools/demos/body/body';
import {
  ANKLE_HEIGHT,
  plantedFrames,
  SHIN,
  THIGH,
  type LegPose,
  type PlantedFoot
} from '@tools/demos/body/leg';
import { spanAt } from '@tools/demos/body/limb';
import { LEFT, type Side } from '@tools/demos/body/sides';
import {
  SHOULDERS,
  trunkAt,
  type Trunk,
  type TrunkShape
} from '@tools/demos/body/trunk';
import { localPoint, pointIn } from '@tools/demos/math/frame';
import { solveFor } from '@tools/demos/math/scalar';
import {
  add,
  DOWN,
  FORWARD,
  ORIGIN,
  scale,
  step,
  sub,
  type Vec
} from '@tools/demos/math/vec';

export const BENCH_HEIGHT = 43;
/** From a surface up to the hip joints of someone who sits, or lies face up, on it. */
export const SITTING = 10;
export const LYING = 11.5;
/** From a surface up to the knee joint of someone who kneels on it. */
export const KNEELING = 5.5;
/** From hip to ankle with the knee all but locked. */
export const STRAIGHT_LEG = THIGH + SHIN - 0.15;

/** Feet flat, each `width` cm from the midline. */
export const stance =
  (width = 13, toeOut = 8, z = 0) =>
  (side: Side): PlantedFoot => ({ foot: [side * width, 0, z], toeOut });

export const standingHeight = (width = 13) =>
  ANKLE_HEIGHT + Math.sqrt(STRAIGHT_LEG ** 2 - (width - 8.6) ** 2);

// Each posture is a trunk and legs: spread it into a pose and add the arms.

/** `sit` bends the knees and hips by lowering the hips that many cm. The hips go back as the trunk leans. */
export function standing({
  width = 13,
  sit = 0,
  ...shape
}: TrunkShape & { width?: number; sit?: number } = {}) {
  const back = Math.max(0, shape.lean ?? 0) * 0.26 + sit * 0.3;
  const height =
    ANKLE_HEIGHT +
    Math.sqrt((standingHeight(width) - ANKLE_HEIGHT) ** 2 - back ** 2);
  return {
    trunk: trunkAt([0, height - sit, -back], shape),
    legs: stance(width)
  };
}

/** Sitting, or lying back at any `lean`, with the feet on the floor. */
export function seated({
  height = BENCH_HEIGHT,
  width = 22,
  ...shape
}: TrunkShape & { height?: number; width?: number } = {}) {
  return {
    trunk: trunkAt(
      [0, height + ((shape.lean ?? 0) < -70 ? LYING : SITTING), 0],
      shape
    ),
    legs: stance(width, 14, 42)
  };
}

/** Face up on the floor with the knees bent and the head towards -z. */
export const supine = (shape: TrunkShape = {}) => ({
  trunk: trunkAt([0, LYING, 0], { lean: -90, ...shape }),
  legs: stance(13, 5, 52)
});

/** A shin that lies on a surface behind a knee joint at `knee`. */
export const kneelingLeg = (knee: Vec): LegPose => ({
  ankle: step(knee, [0, 0.11, -1], SHIN),
  knee: [0, -1, 1],
  point: 60
});

/** On both knees, with the thighs tipped forward by `thighs` degrees. Lean about 80 for all fours. */
export function kneeling({
  thighs = 0,
  ...shape
}: TrunkShape & { thighs?: number } = {}) {
  const knees: Vec = [0, KNEELING, 0];
  return {
    trunk: trunkAt(
      step(knees, trunkAt(ORIGIN, { lean: thighs }).pelvis.y, THIGH),
      shape
    ),
    legs: (side: Side) => kneelingLeg(add(knees, [side * 9.5, 0, 0]))
  };
}

/** Where the ankle of a planted foot is. */
export const ankleOf = (foot: PlantedFoot, side: Side = LEFT) =>
  plantedFrames(foot, side).foot.origin;

/** A trunk in line with straight legs that pivot at `pivot`: the ankles, or the knees with a `length` of `THIGH`. */
export const inLineFrom = (
  pivot: Vec,
  shape: TrunkShape,
  length = STRAIGHT_LEG
) => trunkAt(step(pivot, trunkAt(ORIGIN, shape).pelvis.y, length), shape);

/** Face down and rigid, on toes at z = 0 and `feetHeight`, with the shoulder joints at `shoulderHeight`. */
export function plank(
  shoulderHeight: number,
  {
    feetHeight = 0,
    width = 10,
    ...shape
  }: TrunkShape & { feetHeight?: number; width?: number } = {}
) {
  const legsAt =
    (lean: number) =>
    (side: Side): PlantedFoot => ({
      foot: [side * width, feetHeight, -13],
      heel: Math.max(0, lean - 8)
    });
  const trunkFor = (lean: number) =>
    inLineFrom(
      sub(ankleOf(legsAt(lean)(LEFT)), [width, 0, 0]),
      { ...shape, lean },
      standingHeight(width) - ANKLE_HEIGHT
    );
  const lean = solveFor(
    angle => pointIn(trunkFor(angle).chest, SHOULDERS)[1],
    shoulderHeight,
    0,
    130
  );
  return { trunk: trunkFor(lean), legs: legsAt(lean) };
}

interface Reach {
  /** From the midline to each hand. */
  width: number;
  toward: Vec;
  /** Of the elbows. */
  bend?: number;
}

/** The midpoint of the hands when both arms reach one way. */
export function reach(trunk: Trunk, { width, toward, bend = 6 }: Reach): Vec {
  const span = spanAt(UPPER_ARM, FOREARM + HAND, bend);
  let middle = step(pointIn(trunk.chest, SHOULDERS), toward, span);
  for (let round = 0; round < 3; round++) {
    const shoulder = shoulderFor(trunk, LEFT, middle);
    const [out] = localPoint(trunk.chest, shoulder);
    middle = step(
      sub(shoulder, scale(trunk.chest.x, out)),
      toward,
      Math.sqrt(span ** 2 - (width - out) ** 2)
    );
  }
  return middle;
}

/** The trunk of someone who reaches `bar` that way: hanging from it, or about to lift it. */
export const trunkReaching = (bar: Vec, how: Reach, shape: TrunkShape = {}) =>
  trunkAt(sub(bar, reach(trunkAt(ORIGIN, shape), how)), shape);

/** Both hands on a bar that runs left to right. `elbow` is the way the left one points; the right mirrors it. */
export const holdBar =
  (bar: Vec, width: number, elbow: Vec, thumbs: 'in' | 'out' | Vec = 'in') =>
  (side: Side): ArmPose => ({
    hand: add(bar, [side * width, 0, 0]),
    elbow: mirror(elbow, side),
    thumb:
      typeof thumbs === 'string'
        ? [thumbs === 'in' ? -side : side, 0, 0]
        : mirror(thumbs, side)
  });

/** A point or direction given for the left side, on either side. */
export const mirror = ([x, y, z]: Vec, side: Side): Vec => [side * x, y, z];

/** Palms flat on a level surface; `palm` and `elbow` are the left hand's. */
export const palmsDown =
  (palm: Vec, elbow: Vec, fingers = FORWARD) =>
  (side: Side): ArmPose => ({
    palm: mirror(palm, side),
    facing: DOWN,
    fingers: mirror(fingers, side),
    elbow: mirror(elbow, side)
  });

/** Arms that hang by the sides, with room for a dumbbell. */
export const HANGING_ARMS: ArmPose = {
  raise: 0,
  spread: 12,
  bend: 6,
  plumb: true
};

export const handOnHip =
  ({ pelvis }: Trunk) =>
  (side: Side): ArmPose => ({
    palm: pointIn(pelvis, [side * 14.8, 11, 2]),
    facing: sub(pelvis.origin, pointIn(pelvis, [side, 0.2, 0.2])),
    fingers: sub(pointIn(pelvis, [0, -1, 0.7]), pelvis.origin),
    elbow: sub(pointIn(pelvis, [side, 0, -0.4]), pelvis.origin)
  });

/** The left arm works while the right hand rests on the hip. */
export const leftArmOnly = (posture: Posture, arm: ArmPose): Pose => ({
  ...posture,
  arms: side => (side === LEFT ? arm : handOnHip(posture.trunk)(side))
});
