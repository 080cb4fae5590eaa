import type { SegmentName } from '@tools/demos/anatomy/segments';
import type { Arm } from '@tools/demos/body/arm';
import type { Body } from '@tools/demos/body/body';
import {
  handParts,
  headParts,
  melted,
  shoeParts
} from '@tools/demos/body/extremities';
import type { Leg } from '@tools/demos/body/leg';
import { boneFrame } from '@tools/demos/body/limb';
import { LEFT } from '@tools/demos/body/sides';
import {
  aimed,
  directionIn,
  pointIn,
  yawed,
  type Frame
} from '@tools/demos/math/frame';
import { atan2, clamp, ease, mix } from '@tools/demos/math/scalar';
import {
  add,
  carry,
  cross,
  dot,
  lerp,
  ORIGIN,
  scale,
  squareTo,
  step,
  sub,
  unit
} from '@tools/demos/math/vec';
import { capsule, ellipsoid, GROUP, type Part } from '@tools/demos/scene/part';

const segmentPart = (segment: SegmentName, frame: Frame): Part => ({
  shape: 'segment',
  segment,
  frame,
  size: ORIGIN,
  region: 'skin',
  group: GROUP.trunk
});

/** The upper arm as if it had swung into place without turning, which is how the deltoid sits. */
function deltoidFrame({ chest }: Body, { side, upper }: Arm): Frame {
  const rest = unit(directionIn(chest, [side * 0.8, -0.55, 0.25]));
  return boneFrame(
    upper.origin,
    upper.y,
    carry(squareTo(chest.z, rest), rest, upper.y),
    side
  );
}

/** The muscles that stretch from the trunk to the neck and the arm. */
function shoulderParts(body: Body, arm: Arm): Part[] {
  const { chest, head } = body;
  const deltoid = deltoidFrame(body, arm);
  const onChest = (x: number, y: number, z: number) =>
    pointIn(chest, [arm.side * x, y, z]);
  const overhead = ease(0, 0.9, dot(arm.upper.y, chest.y));
  const trapEnd = add(
    arm.shoulder,
    directionIn(chest, [-arm.side * 5, mix(2.2, -0.5, overhead), -1.8])
  );
  const armpit = lerp(
    onChest(15, 43, -4),
    pointIn(deltoid, [-2, 7, -1.5]),
    mix(0.55, 0.4, overhead)
  );
  const asTorso = (part: Part): Part => ({
    ...part,
    paint: 'torso',
    second: chest
  });
  return [
    melted(capsule(onChest(2.4, 59.5, -3.6), trapEnd, 3.2, 2.8, 'traps'), 2.5),
    melted(
      capsule(
        pointIn(head, [arm.side * 0.9, 6, -3.9]),
        onChest(2.6, 53.5, -5.2),
        1.9,
        4.4,
        'traps'
      ),
      1
    ),
    melted(
      capsule(
        onChest(10, 44, 6.2),
        pointIn(deltoid, [-1.5, mix(5, 1, overhead), 1.8]),
        4.6,
        2.3,
        'chest'
      ),
      2
    ),
    melted(
      capsule(
        onChest(9, 49, 4.6),
        pointIn(deltoid, [0, mix(2, 0, overhead), 2]),
        3.4,
        2.2,
        'chest'
      ),
      1.5
    ),
    asTorso(
      melted(capsule(onChest(10.4, 32, -3.2), armpit, 4.4, 4.4, 'lats'), 2.5)
    ),
    asTorso(
      melted(
        capsule(
          onChest(11, 45, -5.8),
          pointIn(deltoid, [-2.5, mix(3, 0, overhead), -1]),
          4.2,
          2.2,
          'upper-back.blade'
        ),
        2
      )
    )
  ];
}

function armParts(body: Body, arm: Arm): Part[] {
  const { z } = deltoidFrame(body, arm);
  const twist = -0.75 * atan2(dot(z, arm.upper.x), dot(z, arm.upper.z));
  const group = arm.side === LEFT ? GROUP.leftArm : GROUP.rightArm;
  return [
    { ...segmentPart('upperArm', arm.upper), twist },
    melted(
      segmentPart(
        'forearm',
        yawed(arm.fore, clamp(arm.roll, -120, 120) * 0.55)
      ),
      1.2
    ),
    ...handParts(arm)
  ].map(part => ({ ...part, group }));
}

function legParts({ pelvis }: Body, leg: Leg): Part[] {
  const { thigh, shin, side } = leg;
  const group = side === LEFT ? GROUP.leftLeg : GROUP.rightLeg;
  const kneecap = {
    ...shin,
    origin: step(leg.knee, add(thigh.z, shin.z), 3.7)
  };
  const gluteAxis = sub(scale(pelvis.y, 1.4), thigh.y);
  const gluteCentre = lerp(
    pointIn(pelvis, [side * 7.2, 2, -5.8]),
    pointIn(thigh, [-0.8, 6, -4.4]),
    0.35
  );
  const glute = ellipsoid(
    aimed(gluteCentre, gluteAxis, cross(pelvis.x, gluteAxis)),
    [7.3, 9.8, 7.3],
    'glutes'
  );
  return [
    { ...melted(glute, 0.8), group: GROUP.trunk, paint: 'glute' },
    ...[
      segmentPart('thigh', thigh),
      melted(segmentPart('shin', shin), 1),
      melted(ellipsoid(kneecap, [2.6, 3, 1.8], 'skin'), 1.2),
      ...shoeParts(leg)
    ].map(part => ({ ...part, group }))
  ];
}

/** The solids that make up the figure. */
export function flesh(body: Body): Part[] {
  const inTrunk = (part: Part) => ({ ...part, group: GROUP.trunk });
  return [
    { ...segmentPart('torso', body.pelvis), second: body.chest },
    ...headParts(body).map(inTrunk),
    ...body.arms.flatMap(arm =>
      [...shoulderParts(body, arm).map(inTrunk), ...armParts(body, arm)].map(
        part => ({ ...part, side: arm.side })
      )
    ),
    ...body.legs.flatMap(leg =>
      legParts(body, leg).map(part => ({ ...part, side: leg.side }))
    )
  ];
}
