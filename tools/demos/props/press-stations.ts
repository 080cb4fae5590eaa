import {
  backdrop,
  beam,
  beams,
  behindPad,
  benchUnder,
  cableStation,
  centred,
  mirror,
  onFloor,
  onLimb,
  onTrunk,
  post,
  RIGHT,
  roller,
  rollerCentre,
  SIDES,
  weightStack,
  type Body,
  type Parts,
  type Rep,
  type Vec
} from '@tools/demos/kit';

/** A bench with one roller behind the knees and one over the ankles. */
export function declineBench(body: Body): Parts {
  const knees = centred(onLimb(body, 'thigh', 'back', 36));
  const ankles = centred(onLimb(body, 'shin', 'front', 33));
  return [
    benchUnder(body),
    [knees, ankles].map(contact => roller(contact, 42)),
    beams(
      behindPad(onTrunk(body, 'back', 0)),
      rollerCentre(knees),
      rollerCentre(ankles)
    ),
    post(rollerCentre(knees))
  ];
}

/** A tower and a handle for each hand. `pulley` is the left hand's. */
export const twinCables = (rep: Rep, pulley: Vec): Parts =>
  SIDES.map(side =>
    cableStation(rep, {
      pulley: mirror(pulley, side),
      attachment: 'd-handle',
      side
    })
  );

/** A stack at `z`, and an arch round it that carries a pair of pivots. `pivot` is the left one. */
export function pivotFrame(pivot: Vec, z: number, lift: number): Parts {
  const corner: Vec = [pivot[0], pivot[1], z];
  return backdrop(
    weightStack([0, 0, z], lift, { height: Math.max(pivot[1], 110) }),
    [corner, onFloor(corner)].map(end => beam(end, mirror(end, RIGHT))),
    beam([0, 2.5, z], [0, 2.5, 0]),
    SIDES.map(side =>
      beams(...[pivot, corner, onFloor(corner)].map(at => mirror(at, side)))
    )
  );
}
