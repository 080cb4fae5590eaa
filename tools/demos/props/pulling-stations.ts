import {
  add,
  aimed,
  atHeight,
  backdrop,
  beam,
  beams,
  behindPad,
  BENCH_HEIGHT,
  centred,
  cylinder,
  DOWN,
  handle,
  handleEnd,
  KNEELING,
  LEFT,
  onFloor,
  onLimb,
  onTrunk,
  pad,
  PAD_THICKNESS,
  plyoBox,
  post,
  rod,
  roller,
  rollerCentre,
  SIDES,
  squareTo,
  step,
  strap,
  sub,
  unit,
  UP,
  weightStack,
  type Body,
  type Parts,
  type Rep,
  type Vec
} from '@tools/demos/kit';

/** Two straps from the hands to an anchor on a gallows frame. */
export function suspensionStraps(body: Body, anchor: Vec): Parts {
  const corner = add(anchor, [0, 0, 36]);
  return body.arms.map(arm => {
    const ring = step(arm.grip, sub(anchor, arm.grip), 16);
    return [
      handle(arm),
      SIDES.map(end => strap(handleEnd(arm, end), ring)),
      strap(ring, anchor, 1.1),
      arm.side === LEFT && [beam(anchor, corner), post(corner, 60)]
    ];
  });
}

/** An inclined pad under the chest, held up from its low end so that the arms hang clear. */
export function inclineChestPad(body: Body): Parts {
  const low = onTrunk(body, 'front', 8);
  const spine = sub(onTrunk(body, 'front', 42).origin, low.origin);
  const at = (cm: number) =>
    aimed(step(low.origin, spine, cm), squareTo(low.y, unit(spine)), spine);
  const [hinge, head] = [behindPad(at(2)), behindPad(at(36))];
  const rear = onFloor(add(hinge, [0, 0, -42]));
  const front = onFloor(add(hinge, [0, 0, 42]));
  return [
    pad(at(19), 25, 50),
    beams(head, hinge, rear, front),
    beam(behindPad(at(10)), onFloor(behindPad(at(10)))),
    beam(add(front, [-22, 0, 0]), add(front, [22, 0, 0]))
  ];
}

/** A flat bench with a box under each leg, high enough for a bar to hang below it. */
export function raisedBench(height: number, from: number, to: number): Parts {
  const boxes = height - BENCH_HEIGHT;
  const legs = [from + 12, to - 12];
  const under = (z: number): Vec => [0, height - PAD_THICKNESS - 2, z];
  return [
    pad(aimed([0, height, (from + to) / 2], DOWN), 27, to - from),
    beam(under(from + 12), under(to - 12)),
    legs.map(z => [
      beam(under(z), [0, boxes + 2.5, z]),
      beam([-17, boxes + 2.5, z], [17, boxes + 2.5, z]),
      plyoBox([0, boxes, z], 46, 26)
    ])
  ];
}

/** A roller that holds the thighs down. */
export function thighRoller(body: Body): Parts {
  const thighs = centred(onLimb(body, 'thigh', 'front', 31));
  return [roller(thighs, 46), post(rollerCentre(thighs), 12)];
}

/** A tower with handles overhead, and a counterweighted pad that rides it under the knees. */
export function assistTower({ body, start }: Rep, handles: Vec): Parts {
  const shins = [0, body.leg(LEFT).knee[1] - KNEELING, -12] as const;
  const rise = body.pelvis.origin[1] - start.pelvis.origin[1];
  const column = (y: number): Vec => [0, y, 46];
  const carriage = column(shins[1] - 8);
  const top = handles[1] + 12;
  return [
    pad(aimed(shins, DOWN), 42, 46),
    beam(atHeight(shins, carriage[1]), carriage, 6),
    cylinder(carriage, UP, 5.5, 16, 'plate'),
    SIDES.map(side => {
      const at = (x: number) => add(handles, [side * x, 0, 0]);
      return [
        rod(at(13), at(46), 1.5),
        backdrop(
          beams(at(46), [side * 46, top, 46], column(top)),
          beams([side * 36, 2.5, -30], [side * 36, 2.5, 46], column(2.5))
        ),
        plyoBox([side * 36, 26, 16], 18, 30)
      ];
    }),
    backdrop(beam(column(2.5), column(top), 7)),
    weightStack(add(column(0), [0, 0, 14]), 58 - rise, { height: top })
  ];
}
