import { HAND, type Arm } from '@tools/demos/body/arm';
import type { Leg } from '@tools/demos/body/leg';
import { SIDES } from '@tools/demos/body/sides';
import type { Trunk } from '@tools/demos/body/trunk';
import { pointIn, shifted } from '@tools/demos/math/frame';
import type { Vec } from '@tools/demos/math/vec';
import { box, capsule, ellipsoid, type Part } from '@tools/demos/scene/part';

export const melted = (part: Part, blend: number): Part => ({ ...part, blend });

export function headParts({ head, chest }: Trunk): Part[] {
  const at = (x: number, y: number, z: number) => pointIn(head, [x, y, z]);
  return [
    melted(
      capsule(pointIn(chest, [0, 53, -1.5]), at(0, 7, -0.3), 5.9, 5.2, 'head'),
      2
    ),
    {
      ...melted(
        ellipsoid(shifted(head, [0, 15, 1]), [7.4, 8.6, 9.4], 'head'),
        1
      ),
      paint: 'hair'
    },
    melted(ellipsoid(shifted(head, [0, 9.5, 4]), [6, 7.8, 6.2], 'head'), 1.5),
    melted(capsule(at(0, 13.6, 9.4), at(0, 10, 10.7), 0.5, 1, 'head'), 1),
    ...SIDES.flatMap(side => {
      const jaw = capsule(
        at(side * 4.2, 6.6, 2),
        at(side, 3.4, 7.6),
        1.5,
        1.7,
        'head'
      );
      const brow = capsule(
        at(side, 14.6, 9.1),
        at(side * 4.2, 14.8, 7.7),
        0.7,
        0.7,
        'head'
      );
      const ear = ellipsoid(
        shifted(head, [side * 7.2, 12, 0.6]),
        [0.9, 2.5, 1.5],
        'head.ear'
      );
      const cord = capsule(
        at(side * 4.2, 7, 0.5),
        pointIn(chest, [side * 1.6, 54.5, 4.6]),
        1.4,
        1.1,
        'head'
      );
      return [
        melted(jaw, 1.6),
        melted(brow, 0.9),
        melted(ear, 0.4),
        melted(cord, 1.2)
      ];
    })
  ];
}

const FINGERS = [0, 1, 2, 3];
const FINGER_LENGTHS = [7.4, 8.2, 7.6, 6];
const CURLED_FINGER = [
  [2.7, -1.5],
  [2.2, 2],
  [-1.2, 2.5],
  [-2.5, -0.2]
] as const;

export function handParts({ hand, open }: Arm): Part[] {
  const bone = (
    from: Vec,
    to: Vec,
    thick: number,
    thin: number,
    blend: number,
    finger?: number
  ) =>
    melted(
      capsule(
        pointIn(hand, from),
        pointIn(hand, to),
        thick,
        thin,
        finger === undefined ? 'hand' : `hand.${finger}`
      ),
      blend
    );
  if (open) {
    return [
      bone([0, 0, 0.6], [-0.4, 7.5, 2], 2.1, 1.5, 1),
      bone([0, 0, -0.6], [-0.4, 7, -2], 2.1, 1.5, 1.6),
      bone([-0.4, 2, 1.6], [-1, 7, 6.4], 1.6, 0.95, 0.6),
      ...FINGERS.map(i =>
        bone(
          [-0.6, 8, 2.8 - i * 1.9],
          [-1.1, 8 + FINGER_LENGTHS[i]!, 3.6 - i * 2.4],
          1.1,
          0.85,
          0.2,
          i
        )
      )
    ];
  }
  return [
    bone([0, -1, 0], [2, HAND - 2, 1.5], 2.1, 1.8, 1),
    bone([0, -1, 0], [2, HAND - 2, -1.8], 2.1, 1.7, 1),
    ...FINGERS.flatMap(i => {
      const joints = CURLED_FINGER.map(([x, y]): Vec => [
        x,
        HAND + y,
        3 - i * 2
      ]);
      return joints
        .slice(1)
        .map((to, j) =>
          bone(joints[j]!, to, 1.2 - j * 0.06, 1.14 - j * 0.06, 0.1, i)
        );
    }),
    bone([0.3, HAND - 5.5, 1.5], [-1.8, HAND - 2.4, 4.2], 1.8, 1.25, 0.6),
    bone([-1.8, HAND - 2.4, 4.2], [-2.8, HAND + 0.4, 3.8], 1.2, 1, 0.1)
  ];
}

export function shoeParts({ foot, toes }: Leg): Part[] {
  const at = (y: number, z: number) => pointIn(foot, [0, y, z]);
  const soled = (part: Part, blend: number, second = foot): Part => ({
    ...part,
    blend,
    paint: 'sole',
    second
  });
  return [
    soled(capsule(at(-4.2, -2.2), at(-0.5, -0.3), 3.7, 3.6, 'shoe'), 0.5),
    soled(capsule(at(-2.2, 1.5), at(-5.2, 12), 3.7, 2.6, 'shoe'), 2),
    soled(box(shifted(foot, [0, -6.7, 3.8]), [7.4, 2.4, 19], 'shoe', 1.1), 1.5),
    soled(
      ellipsoid(shifted(toes, [0, 0, 0.4]), [4.5, 2.3, 6.2], 'shoe'),
      1.5,
      shifted(toes, [0, 5.6, 0])
    )
  ];
}
