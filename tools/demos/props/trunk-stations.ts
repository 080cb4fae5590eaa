import {
  add,
  atHeight,
  beam,
  beams,
  behindPad,
  centred,
  cylinder,
  footPlate,
  FORWARD,
  handle,
  handleEnd,
  LEFTWARD,
  lever,
  onFloor,
  onLimb,
  onTrunk,
  pad,
  pointIn,
  post,
  roller,
  rollerCentre,
  underFeet,
  weightStack,
  type Body,
  type Parts,
  type Vec
} from '@tools/demos/kit';

/** A plate under the soles and a roller behind the ankles, on one leg. Also gives the point to brace from. */
function ankleAnchor(body: Body) {
  const soles = underFeet(body);
  const heels = centred(onLimb(body, 'shin', 'back', 33));
  const mount = pointIn(soles, [0, 5, 0]);
  return {
    mount,
    parts: [
      footPlate(soles, 42, 34),
      roller(heels, 42),
      beam(rollerCentre(heels), mount, 3),
      post(mount, 50)
    ]
  };
}

/** A 45° bench, built round someone who lies straight on it. */
export function romanChair(straight: Body): Parts {
  const thighs = centred(onLimb(straight, 'thigh', 'front', 19));
  const { mount, parts } = ankleAnchor(straight);
  return [
    parts,
    pad(thighs, 42, 24),
    post(behindPad(thighs), 50),
    beams(behindPad(thighs), onFloor(mount), onFloor(behindPad(thighs)))
  ];
}

/** A glute-ham bench with its round pad centred on `centre`. */
export function gluteHamBench(body: Body, centre: Vec): Parts {
  const { mount, parts } = ankleAnchor(body);
  return [
    parts,
    cylinder(centre, LEFTWARD, 16, 46, 'pad', 3),
    post(centre, 56),
    [2.5, centre[1] - 20].map(y =>
      beam(atHeight(centre, y), atHeight(mount, y))
    )
  ];
}

/** A back pad and two forearm pads with upright handles. */
export function captainsChair(body: Body): Parts {
  const back = onTrunk(body, 'back', 36);
  const spine = behindPad(back);
  return [
    pad(back, 32, 50),
    body.arms.map(arm => {
      const rest = onLimb(body, 'forearm', 'back', 9, arm.side);
      const [x, y] = behindPad(rest);
      const corner: Vec = [x, y, spine[2]];
      return [
        pad(rest, 11, 28),
        handle(arm),
        beams(atHeight(handleEnd(arm), y), corner, atHeight(spine, y)),
        post(corner, 80, FORWARD)
      ];
    })
  ];
}

/** A lever on the far side that turns about `pivot` and carries the midline point `load`, with its stack. */
export function trunkLever(pivot: Vec, load: Vec, t: number): Parts {
  const far = (point: Vec) => add(point, [-36, 0, 0]);
  return [
    lever(far(pivot), [far(load), load]),
    beams(far(pivot), onFloor(far(pivot)), onFloor(pivot)),
    beam(onFloor(far(pivot)), [-54, 2.5, pivot[2]]),
    weightStack([-54, 0, pivot[2]], 30 * t, { height: 125, facing: LEFTWARD })
  ];
}
