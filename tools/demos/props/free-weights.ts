import type { Arm } from '@tools/demos/body/arm';
import type { Body } from '@tools/demos/body/body';
import { LEFT, RIGHT, SIDES } from '@tools/demos/body/sides';
import {
  aimed,
  pointIn,
  shifted,
  upright,
  type Frame
} from '@tools/demos/math/frame';
import {
  add,
  atHeight,
  distance,
  DOWN,
  LEFTWARD,
  scale,
  step,
  sub,
  UP,
  type Vec
} from '@tools/demos/math/vec';
import { rod, rods } from '@tools/demos/props/structure';
import {
  backdrop,
  box,
  cylinder,
  ellipsoid,
  type Part,
  type Parts
} from '@tools/demos/scene/part';

/** A full-size plate's radius, and so the height of a bar on the floor. */
export const PLATE_RADIUS = 21;

export const plate = (centre: Vec, axis: Vec, radius = PLATE_RADIUS): Part => ({
  ...cylinder(centre, axis, radius, 4.4, 'plate', 1),
  shape: 'disc'
});

/** The loaded end of a bar, from its collar outward. A radius of 0 leaves it empty. */
export function sleeve(collar: Vec, outward: Vec, radius: number): Parts {
  const at = (cm: number) => step(collar, outward, cm);
  return [
    cylinder(at(11), outward, 2.4, 22, 'steel'),
    cylinder(collar, outward, 3.6, 2.4, 'steel'),
    radius > 0 && [
      plate(at(3.6), outward, radius),
      radius > 15 && plate(at(8.1), outward, radius * 0.7),
      cylinder(at(radius > 15 ? 11.7 : 7.2), outward, 3.8, 2.6, 'steel')
    ]
  ];
}

/** A straight bar through both hands, or level through a point. */
export function barbell(through: Body | Vec, plates = 18): Parts {
  const held = 'hands' in through;
  const centre = held ? through.hands : through;
  const axis = held
    ? sub(through.arm(LEFT).grip, through.arm(RIGHT).grip)
    : LEFTWARD;
  const half = Math.max(
    58,
    held ? distance(centre, through.arm(LEFT).grip) + 9 : 0
  );
  return [
    cylinder(centre, axis, 1.4, half * 2, 'steel'),
    SIDES.map(side =>
      sleeve(step(centre, axis, side * half), scale(axis, side), plates)
    )
  ];
}

/** A cambered bar whose bends run through the hands. */
export function ezBar(body: Body, plates = 12): Parts {
  return body.arms.map(({ grip, hand, side }) => {
    const outward = sub(grip, body.hands);
    const half = distance(grip, body.hands);
    const along = Math.sign(hand.z[0] * side) || 1;
    const slope = add(scale(hand.z, along * 6), scale(hand.y, 1.6));
    const collar = step(grip, outward, Math.max(18, 38 - half));
    const inner = sub(grip, slope);
    return [
      rods([
        step(inner, outward, 6 - half),
        inner,
        add(grip, slope),
        step(grip, outward, 13),
        collar
      ]),
      sleeve(collar, outward, plates)
    ];
  });
}

/** A hexagonal bar around the lifter, held by its side handles. */
export function trapBar(body: Body, plates = PLATE_RADIUS): Parts {
  const half = distance(body.hands, body.arm(LEFT).grip);
  return SIDES.map(side => {
    const at = (x: number, z: number) => add(body.hands, [side * x, 0, z]);
    return [
      rods(
        [
          at(0, 38),
          at(16, 38),
          at(half, 20),
          at(52, 0),
          at(half, -20),
          at(16, -42),
          at(0, -42)
        ],
        1.6
      ),
      rod(at(half, 20), at(half, -20)),
      sleeve(at(53, 0), [side, 0, 0], plates)
    ];
  });
}

export const dumbbellAt = (centre: Vec, axis: Vec): Parts => [
  cylinder(centre, axis, 1.4, 27, 'steel'),
  SIDES.map(end =>
    cylinder(step(centre, axis, end * 10), axis, 6, 6.4, 'plate', 1.2)
  )
];

export const dumbbell = ({ grip, hand }: Arm) => dumbbellAt(grip, hand.z);
export const dumbbells = (body: Body) => body.arms.map(dumbbell);

/** `hang` runs from the handle to the bell. */
export function kettlebellAt(handle: Vec, handleAxis: Vec, hang = DOWN): Parts {
  const frame = aimed(handle, hang, handleAxis);
  const horn = [
    [13, -6],
    [3, -8.5],
    [0, -6],
    [0, 6],
    [3, 8.5],
    [13, 6]
  ] as const;
  return [
    rods(
      horn.map(([y, z]) => pointIn(frame, [0, y, z])),
      1.5
    ),
    ellipsoid(shifted(frame, [0, 18, 0]), [9.5, 9.5, 9.5], 'plate')
  ];
}

export const kettlebell = ({ grip, hand }: Arm, hang = hand.y) =>
  kettlebellAt(grip, hand.z, hang);

/** A bar hinged on the floor under `anchor`, with its sleeve ending at `tip`. Keep the two a steady distance apart. */
export function landmine(anchor: Vec, tip: Vec, plates = 15): Parts {
  const hinge = atHeight(anchor, 5);
  const axis = sub(tip, hinge);
  const collar = step(tip, axis, -32);
  return [
    backdrop(
      box(upright(atHeight(anchor, 1)), [26, 2, 26], 'frame'),
      cylinder(step(hinge, axis, 9), axis, 3.4, 22, 'frame'),
      rod(hinge, collar)
    ),
    sleeve(collar, axis, plates),
    rod(collar, tip, 2)
  ];
}

/** Weight hung from a belt, between the legs. */
export function beltWeight(pelvis: Frame): Parts {
  const centre = add(pointIn(pelvis, [0, 0, 14]), [0, -34, 0]);
  return [
    plate(centre, LEFTWARD, 13),
    SIDES.map(side =>
      rods(
        [
          pointIn(pelvis, [side * 12, 12, 7]),
          pointIn(pelvis, [side * 5, 2, 11]),
          step(centre, UP, 2)
        ],
        0.6
      )
    )
  ];
}
