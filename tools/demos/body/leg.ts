import {
  boneByAngles,
  boneFrame,
  nextBone,
  reachFor,
  type LimbAngles
} from '@tools/demos/body/limb';
import type { Side } from '@tools/demos/body/sides';
import { hipOf, type Trunk } from '@tools/demos/body/trunk';
import {
  aimed,
  pitched,
  pointIn,
  shifted,
  yawed,
  type Frame
} from '@tools/demos/math/frame';
import { sin } from '@tools/demos/math/scalar';
import {
  cross,
  FORWARD,
  scale,
  step,
  sub,
  UP,
  type Vec
} from '@tools/demos/math/vec';

export const THIGH = 43;
export const SHIN = 42;
export const ANKLE_HEIGHT = 8;
/** The joint of the toes, from the ankle. */
const BALL: Vec = [0, -5.6, 13];
const MOST_TOE_BEND = 50;

interface FreeFoot {
  /** Points the toes, or pulls them up when negative. */
  point?: number;
}

interface LegByTarget extends FreeFoot {
  ankle: Vec;
  /** The way the knee points. */
  knee: Vec;
}

export interface PlantedFoot {
  /** The point of the surface that is under the ankle while the heel is down. */
  foot: Vec;
  toeOut?: number;
  /** Lifts the heel about the ball of the foot, or drops it off a step when negative. */
  heel?: number;
  /** For a surface other than the floor: its normal, and the way the toes run on it. */
  normal?: Vec;
  toes?: Vec;
  /** The way the knee points. By default it tracks the toes. */
  knee?: Vec;
  /** The foot is meant to travel: it takes a step or rides a sled. */
  travels?: boolean;
}

export type LegPose = (LimbAngles & FreeFoot) | LegByTarget | PlantedFoot;

export interface Leg {
  side: Side;
  pose: LegPose;
  thigh: Frame;
  shin: Frame;
  /** At the ankle: y up out of the shoe and z to the toes. */
  foot: Frame;
  toes: Frame;
  hip: Vec;
  knee: Vec;
  ankle: Vec;
  bend: number;
}

export function plantedFrames(pose: PlantedFoot, side: Side) {
  const { heel = 0, toeOut = 0, normal = UP, toes = FORWARD } = pose;
  const surface = yawed(aimed(pose.foot, normal, toes), side * toeOut);
  const tiptoe = Math.max(0, heel - MOST_TOE_BEND);
  const ball = shifted(surface, [
    0,
    ANKLE_HEIGHT + BALL[1] + 4.5 * sin(tiptoe),
    BALL[2]
  ]);
  return {
    foot: shifted(pitched(ball, heel), scale(BALL, -1)),
    toes: pitched(ball, tiptoe)
  };
}

function bones(
  trunk: Trunk,
  side: Side,
  pose: LegPose
): { thigh: Frame; bend: number } {
  const hip = hipOf(trunk, side);
  if ('raise' in pose)
    return {
      thigh: boneByAngles(hip, trunk.pelvis, side, pose),
      bend: pose.bend ?? 0
    };
  const reaching = (ankle: Vec, knee: Vec) => {
    const { axis, point, bend } = reachFor(hip, ankle, THIGH, SHIN, knee);
    return { thigh: boneFrame(hip, axis, point, side), bend };
  };
  if ('ankle' in pose) return reaching(pose.ankle, pose.knee);
  const { foot } = plantedFrames(pose, side);
  return reaching(
    foot.origin,
    pose.knee ?? cross(sub(foot.origin, hip), foot.x)
  );
}

export function solveLeg(trunk: Trunk, side: Side, pose: LegPose): Leg {
  const { thigh, bend } = bones(trunk, side, pose);
  const shin = nextBone(thigh, THIGH, -bend);
  const ankle = step(shin.origin, shin.y, SHIN);
  const free = pitched(
    aimed(ankle, scale(shin.y, -1), shin.z),
    'foot' in pose ? 0 : (pose.point ?? 0)
  );
  const rest =
    'foot' in pose ? plantedFrames(pose, side) : { foot: free, toes: free };
  const foot = { ...rest.foot, origin: ankle };
  return {
    side,
    pose,
    thigh,
    shin,
    foot,
    toes: { ...rest.toes, origin: pointIn(foot, BALL) },
    hip: thigh.origin,
    knee: shin.origin,
    ankle,
    bend
  };
}
