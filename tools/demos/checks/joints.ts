import { FOREARM, UPPER_ARM, type Arm } from '@tools/demos/body/arm';
import type { Body } from '@tools/demos/body/body';
import { plantedFrames, SHIN, THIGH, type Leg } from '@tools/demos/body/leg';
import { forSide, sideName, SIDES } from '@tools/demos/body/sides';
import { cm, coordinates, over, type Fault } from '@tools/demos/checks/fault';
import { localDirection } from '@tools/demos/math/frame';
import { asin, atan2 } from '@tools/demos/math/scalar';
import {
  angleBetween,
  distance,
  dot,
  sub,
  type Vec
} from '@tools/demos/math/vec';

const REACH_TOLERANCE = 1.2;

const within = (
  subject: string,
  value: number,
  low: number,
  high: number,
  hint = ''
) =>
  over(
    Math.max(low - value, value - high),
    0,
    subject,
    () =>
      `is ${value.toFixed(0)}, outside ${low} to ${high}${hint && `; ${hint}`}`
  );

const keepsLength = (subject: string, from: Vec, to: Vec, length: number) =>
  over(
    Math.abs(distance(from, to) - length),
    0.05,
    subject,
    () => `is ${cm(distance(from, to))} long instead of ${length}`
  );

const reaches = (subject: string, reached: Vec, target: Vec) =>
  over(
    distance(reached, target),
    REACH_TOLERANCE,
    subject,
    () =>
      `misses its target by ${cm(distance(reached, target))}; move the target by ${coordinates(sub(reached, target))}, or the trunk the other way`
  );

function armFaults({ chest }: Body, arm: Arm): Fault[] {
  const name = sideName(arm.side);
  const [across, up, forward] = localDirection(chest, arm.upper.y);
  const { pose } = arm;
  const target =
    'hand' in pose ? pose.hand : 'palm' in pose ? pose.palm : arm.grip;
  // A straight arm borrows rotation from the shoulder.
  const roll = arm.bend < 45 || 'palm' in pose ? 180 : 130;
  return [
    ...keepsLength(`${name} upper arm`, arm.shoulder, arm.elbow, UPPER_ARM),
    ...keepsLength(`${name} forearm`, arm.elbow, arm.wrist, FOREARM),
    ...reaches(`${name} hand`, arm.grip, target),
    ...within(
      `${name} elbow bend`,
      arm.bend,
      0,
      158,
      'move the hand away from the shoulder'
    ),
    ...within(
      `${name} wrist angle`,
      angleBetween(arm.fore.y, arm.hand.y),
      0,
      'palm' in pose ? 105 : 80,
      'line the forearm up with the hand'
    ),
    ...within(
      `${name} forearm roll`,
      arm.roll,
      -roll,
      roll,
      'turn `thumb` or point `elbow` another way'
    ),
    ...within(
      `${name} arm's angle behind the chest`,
      asin(-forward),
      -90,
      up > 0.3 ? 40 : 80
    ),
    ...within(
      `${name} arm's angle across the chest`,
      asin(-across * arm.side),
      -90,
      55
    )
  ];
}

function legFaults({ pelvis }: Body, leg: Leg): Fault[] {
  const name = sideName(leg.side);
  const [out, up, forward] = localDirection(pelvis, leg.thigh.y);
  const { pose } = leg;
  const target =
    'foot' in pose
      ? plantedFrames(pose, leg.side).foot.origin
      : 'ankle' in pose
        ? pose.ankle
        : leg.ankle;
  return [
    ...keepsLength(`${name} thigh`, leg.hip, leg.knee, THIGH),
    ...keepsLength(`${name} shin`, leg.knee, leg.ankle, SHIN),
    ...reaches(`${name} foot`, leg.ankle, target),
    ...within(`${name} knee bend`, leg.bend, 0, 155),
    ...within(`${name} hip flexion`, atan2(forward, -up), -40, 150),
    ...within(`${name} hip abduction`, asin(out * leg.side), -35, 65),
    ...within(
      `${name} ankle (toes pointed)`,
      atan2(dot(leg.foot.z, leg.shin.y), -dot(leg.foot.y, leg.shin.y)),
      -45,
      65,
      'move the foot or change `heel`'
    )
  ];
}

/** Limbs keep their length, reach their targets and stay in human range. */
export function jointFaults(body: Body): Fault[] {
  const {
    bend = 0,
    sideBend = 0,
    twist = 0,
    nod = 0,
    shrug = 0,
    protract = 0
  } = body.shape;
  return [
    ...within('spine bend', bend, -35, 65),
    ...within('spine side bend', sideBend, -38, 38),
    ...within('spine twist', twist, -55, 55),
    ...within('neck', nod, -50, 50),
    ...SIDES.flatMap(side => [
      ...within('shrug', forSide(shrug, side), -5, 8),
      ...within('protraction', forSide(protract, side), -5, 7)
    ]),
    ...body.arms.flatMap(arm => armFaults(body, arm)),
    ...body.legs.flatMap(leg => legFaults(body, leg))
  ];
}
