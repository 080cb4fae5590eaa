import type { Body } from '@tools/demos/body/body';
import { SIDES } from '@tools/demos/body/sides';
import { upright } from '@tools/demos/math/frame';
import {
  add,
  atHeight,
  FORWARD,
  step,
  UP,
  type Vec
} from '@tools/demos/math/vec';
import { barbell } from '@tools/demos/props/free-weights';
import { beam, beams, post, rod } from '@tools/demos/props/structure';
import { backdrop, box, cylinder, type Parts } from '@tools/demos/scene/part';

const UPRIGHT_X = 52;

/** Two uprights at `z`. With `pins`, safety arms at that height reach `pinLength` forward. */
export function rack(
  z: number,
  { height = 190, pins = 0, pinLength = 55 } = {}
): Parts {
  return backdrop(
    SIDES.map(side => [
      post([side * UPRIGHT_X, height, z], 70, FORWARD),
      pins > 0 &&
        beam(
          [side * UPRIGHT_X, pins - 2, z],
          [side * UPRIGHT_X, pins - 2, z + pinLength],
          4
        )
    ])
  );
}

/** A bar on vertical rails. Keep the bar's z fixed. */
export function smithMachine(bar: Vec, plates = 16): Parts {
  const top = 218;
  const at = (x: number, y: number, z = 0): Vec => [x, y, bar[2] + z];
  return [
    barbell(bar, plates),
    SIDES.map(side =>
      cylinder(at(side * UPRIGHT_X, bar[1]), UP, 3.2, 14, 'plate')
    ),
    backdrop(
      beam(at(-UPRIGHT_X, top, -10), at(UPRIGHT_X, top, -10)),
      SIDES.map(side => [
        rod(at(side * UPRIGHT_X, 3), at(side * UPRIGHT_X, top), 1.3),
        post(at(side * UPRIGHT_X, top, -10), 70, FORWARD),
        beam(at(side * UPRIGHT_X, top, -10), at(side * UPRIGHT_X, top))
      ])
    )
  ];
}

/** A bar between two uprights that stand on the floor. */
export function pullUpBar(centre: Vec, halfWidth = 62): Parts {
  const ends = SIDES.map(side => add(centre, [side * halfWidth, 0, 0]));
  return [
    rod(ends[0]!, ends[1]!, 1.5),
    backdrop(ends.map(end => post(step(end, UP, 3), 60, FORWARD)))
  ];
}

/** Parallel bars through the hands. */
export function dipBars({ arms }: Body): Parts {
  return arms.map(({ grip, side }) => {
    const far = add(grip, [0, 0, 36]);
    const corner = add(far, [side * 6, 0, 0]);
    return [
      rod(add(grip, [0, 0, -18]), far, 1.6),
      backdrop(
        beams(
          far,
          corner,
          atHeight(corner, 2.5),
          atHeight(add(corner, [0, 0, -75]), 2.5)
        )
      )
    ];
  });
}

/** A wall whose face is at `z`, seen as a narrow panel. `behind` is the side its bulk is on. */
export const wall = (z: number, behind: 1 | -1, height = 200) =>
  backdrop(
    box(upright([0, height / 2, z + behind * 2]), [90, height, 4], 'frame')
  );
