import type { Body } from '@tools/demos/body/body';
import { sideName } from '@tools/demos/body/sides';
import { pointIn, type Frame } from '@tools/demos/math/frame';
import type { Vec } from '@tools/demos/math/vec';
import type { Ball } from '@tools/demos/scene/part';

/** A ball just inside the skin. */
export interface Probe extends Ball {
  name: string;
  /** Probes of different limbs must not overlap. */
  limb: string;
  /** Far enough from the shoulder or hip that it must stay out of the trunk. */
  distal: boolean;
}

type Spot = readonly [local: Vec, radius: number];

const along = (...spots: [number, number][]) =>
  spots.map(([y, radius]): Spot => [[0, y, 0], radius]);
const pair = (x: number, y: number, z: number, radius: number): Spot[] => [
  [[x, y, z], radius],
  [[-x, y, z], radius]
];

export function probesOf(body: Body): Probe[] {
  const on = (
    frame: Frame,
    name: string,
    limb: string,
    distal: boolean,
    spots: Spot[]
  ) =>
    spots.map(([local, radius]) => ({
      centre: pointIn(frame, local),
      radius,
      name,
      limb,
      distal
    }));
  return [
    ...on(body.pelvis, 'hips', 'trunk', false, [
      ...pair(6, 1, -2, 9),
      ...pair(5, 10, 0, 8.5),
      ...pair(4, 18, 1, 8)
    ]),
    ...on(body.chest, 'chest', 'trunk', false, [
      ...pair(4, 27, 1, 9),
      ...pair(5, 36, 0.5, 10.5),
      ...pair(5.5, 44, 0, 10.5),
      [[0, 58, -1], 5.5]
    ]),
    ...on(body.head, 'head', 'head', false, [
      [[0, 15, 1], 8.5],
      [[0, 8, 4], 6]
    ]),
    ...body.arms.flatMap(({ side, upper, fore, hand, open }) => {
      const name = sideName(side);
      return [
        ...on(
          upper,
          `${name} upper arm`,
          `${name} arm`,
          false,
          along([2, 6], [11, 5], [19, 4.8])
        ),
        ...on(
          fore,
          `${name} forearm`,
          `${name} arm`,
          true,
          along([0, 3.8], [7, 4.2], [14, 3.3], [21, 2.4])
        ),
        ...on(
          hand,
          `${name} hand`,
          `${name} arm`,
          true,
          open ? along([5, 1.8], [13, 1]) : along([1, 2])
        )
      ];
    }),
    ...body.legs.flatMap(({ side, thigh, shin, foot, toes }) => {
      const name = sideName(side);
      return [
        ...on(
          thigh,
          `${name} thigh`,
          `${name} leg`,
          false,
          along([12, 8], [21, 8], [29, 7], [36, 5.6])
        ),
        ...on(
          shin,
          `${name} shin`,
          `${name} leg`,
          true,
          along([0, 5], [8, 4.4], [16, 4.6], [24, 4], [31, 3], [38, 3])
        ),
        ...on(foot, `${name} foot`, `${name} leg`, true, [
          [[0, -4.3, -2], 3.7],
          [[0, -4.5, 5], 3.5]
        ]),
        ...on(toes, `${name} foot`, `${name} leg`, true, [
          [[0, 0, 0], 2.4],
          [[0, 0, 4], 2]
        ])
      ];
    })
  ];
}
