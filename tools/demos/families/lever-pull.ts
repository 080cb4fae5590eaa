import {
  backdrop,
  beam,
  beams,
  capsule,
  cross,
  distance,
  holdBar,
  LEFT,
  LEFTWARD,
  lerp,
  lever,
  mirror,
  onFloor,
  RIGHT,
  rod,
  seat,
  seated,
  SIDES,
  step,
  sub,
  weightStack,
  type ArmPose,
  type Body,
  type Demo,
  type Parts,
  type Side,
  type TrunkShape,
  type Vec
} from '@tools/demos/kit';

interface LeverPull {
  view: Demo['view'];
  shape: (t: number) => TrunkShape;
  /** The left hand's place at each end of the rep. Both have the same x. */
  from: Vec;
  to: Vec;
  /** From the middle of the hand's path to the pivot. The sign picks the side of the path. */
  pivotOffset: number;
  elbow: Vec;
  thumbs: 'in' | Vec;
  /** Makes it a one-arm pull, and says what the right arm does. */
  freeArm?: ArmPose;
  /** The pads that hold the lifter in place. */
  restraint: (start: Body) => Parts;
}

const TOWER_Z = 100;

/** A seated pull on two levers, whose handles travel on an arc. */
export function leverPull({
  view,
  shape,
  from,
  to,
  pivotOffset,
  elbow,
  thumbs,
  freeArm,
  restraint
}: LeverPull): Demo {
  const pivot = step(
    lerp(from, to, 0.5),
    cross(LEFTWARD, sub(to, from)),
    pivotOffset
  );
  const handAt = (t: number) =>
    step(pivot, sub(lerp(from, to, t), pivot), distance(pivot, from));
  const outboard = ([x, y, z]: Vec, side: Side): Vec => [side * (x + 13), y, z];
  const travel = (t: number, side: Side) => (freeArm && side === RIGHT ? 0 : t);

  const leverOn = (side: Side, t: number): Parts => {
    const hand = mirror(handAt(travel(t, side)), side);
    const axis = thumbs === 'in' ? ([-side, 0, 0] as const) : thumbs;
    const root = step(hand, axis, -9);
    const hub = outboard(pivot, side);
    const tip: Vec = [hub[0], root[1], root[2]];
    const corner: Vec = [hub[0], hub[1], TOWER_Z];
    return [
      capsule(root, step(hand, axis, 8), 1.6, 1.6, 'pad'),
      rod(root, tip, 1.6),
      backdrop(
        lever(hub, [tip]),
        beams(hub, corner, [0, hub[1], TOWER_Z]),
        beams(corner, onFloor(corner), [0, 2.5, TOWER_Z])
      )
    ];
  };

  return {
    view,
    working: freeArm && LEFT,
    pose: t => ({
      ...seated({ width: 17, ...shape(t) }),
      arms: side =>
        freeArm && side === RIGHT
          ? freeArm
          : holdBar(
              sub(handAt(t), [from[0], 0, 0]),
              from[0],
              elbow,
              thumbs
            )(side)
    }),
    props: ({ t, start }) => [
      seat(start),
      restraint(start),
      SIDES.map(side => leverOn(side, t)),
      backdrop(beam([0, 2.5, 0], [0, 2.5, TOWER_Z])),
      weightStack([0, 0, TOWER_Z], 3 + 32 * t, {
        height: Math.max(140, pivot[1])
      })
    ]
  };
}
