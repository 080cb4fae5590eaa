import type { Body } from '@tools/demos/body/body';
import { LEFT, RIGHT, type Side } from '@tools/demos/body/sides';
import {
  add,
  atHeight,
  cross,
  distance,
  dot,
  length,
  scale,
  squareTo,
  step,
  sub,
  unit,
  UP,
  type Vec
} from '@tools/demos/math/vec';
import { weightStack } from '@tools/demos/props/machines';
import { beam, onFloor, rod, rods } from '@tools/demos/props/structure';
import type { Rep } from '@tools/demos/scene/demo.types';
import {
  backdrop,
  capsule,
  cylinder,
  type Parts
} from '@tools/demos/scene/part';

/** What is on the end of a cable, and the point that the cable hooks on to. */
type Attachment = (
  body: Body,
  pulley: Vec,
  side: Side
) => { hook: Vec; parts: Parts };

export const strap = (from: Vec, to: Vec, radius = 0.7) =>
  capsule(from, to, radius, radius, 'pad');

const straightBar =
  (overhang: number, droop: number): Attachment =>
  (body, pulley) => ({
    hook: body.hands,
    parts: body.arms.map(({ grip }) => {
      const outward = sub(grip, body.hands);
      const end = step(
        body.hands,
        outward,
        Math.max(length(outward) + 7, overhang)
      );
      return [
        rod(body.hands, end),
        droop > 0 &&
          strap(
            end,
            step(step(end, outward, 12), sub(body.hands, pulley), droop),
            1.6
          )
      ];
    })
  });

/** The ends of a held handle, the one nearer to the pulley first. */
function handleEnds(body: Body, pulley: Vec, side: Side): [Vec, Vec] {
  const { grip, hand } = body.arm(side);
  const way = dot(hand.z, sub(pulley, grip)) >= 0 ? 6.5 : -6.5;
  return [step(grip, hand.z, way), step(grip, hand.z, -way)];
}

/** The rope leaves each fist at the thumb (1) or the little finger (-1), and its knob sits at the other end. */
const rope =
  (leaves: 1 | -1): Attachment =>
  (body, pulley) => {
    const apart = distance(body.hands, body.arm(LEFT).grip);
    const hook = step(
      body.hands,
      sub(pulley, body.hands),
      Math.sqrt(Math.max(100, 34 ** 2 - apart ** 2))
    );
    return {
      hook,
      parts: body.arms.map(({ grip, hand }) => {
        const [top, knob] = [
          step(grip, hand.z, 5 * leaves),
          step(grip, hand.z, -6 * leaves)
        ];
        return [
          strap(hook, top, 1.3),
          strap(top, knob, 1.3),
          cylinder(knob, hand.z, 2.6, 3, 'plate', 1.2)
        ];
      })
    };
  };

const ATTACHMENTS = {
  bar: straightBar(24, 0),
  'lat-bar': straightBar(43, 6),
  'd-handle': (body, pulley, side) => {
    const [a, b] = handleEnds(body, pulley, side);
    const hook = step(
      body.arm(side).grip,
      sub(pulley, body.arm(side).grip),
      14
    );
    return { hook, parts: [rod(a, b), strap(a, hook), strap(b, hook)] };
  },
  'v-handle': (body, pulley) => {
    const hook = step(body.hands, sub(pulley, body.hands), 16);
    return {
      hook,
      parts: [LEFT, RIGHT]
        .map(side => handleEnds(body, pulley, side))
        .map(([a, b]) => [rod(a, b), rods([a, hook, b], 0.9)])
    };
  },
  rope: rope(1),
  'low-rope': rope(-1),
  'ankle-cuff': (body, pulley, side) => {
    const { ankle, shin } = body.leg(side);
    const centre = step(ankle, shin.y, -6);
    const hook = step(centre, squareTo(sub(pulley, centre), shin.y), 4);
    return {
      hook,
      parts: { ...cylinder(centre, shin.y, 4, 6, 'pad', 1), worn: true }
    };
  }
} satisfies Record<string, Attachment>;

interface CableStation {
  /** Where the cable leaves the machine, at any height. */
  pulley: Vec;
  attachment: keyof typeof ATTACHMENTS;
  /** The hand or ankle of a one-sided attachment. */
  side?: Side;
  /** Where the tower stands when a boom holds the pulley out from it. By default, just behind the pulley. */
  tower?: Vec;
}

/** A cable tower with its cable, its attachment and a stack that rises as the cable is drawn. */
export function cableStation(
  { body, start, middle, end }: Rep,
  { pulley, attachment, side = LEFT, tower }: CableStation
): Parts {
  const attached = (to: Body) => ATTACHMENTS[attachment](to, pulley, side);
  const drawn = (to: Body) => distance(attached(to).hook, pulley);
  const { hook, parts } = attached(body);
  const away = unit(
    atHeight(tower ? sub(tower, pulley) : sub(pulley, start.pelvis.origin), 0)
  );
  const height = Math.max(196, pulley[1] + 8);
  const wheel = step(pulley, away, 4);
  const column = step(pulley, away, 11);
  const stack = tower ?? step(pulley, away, 26);
  const lift = drawn(body) - Math.min(drawn(start), drawn(middle), drawn(end));
  return [
    parts,
    backdrop(
      capsule(hook, pulley, 0.6, 0.6, 'cable'),
      cylinder(wheel, cross(away, UP), 5, 3, 'plate'),
      weightStack(stack, 3 + lift * 0.6, { height, facing: away }),
      tower
        ? [
            beam(wheel, atHeight(wheel, height), 3),
            beam(atHeight(wheel, height), atHeight(stack, height)),
            beam(onFloor(stack), onFloor(start.pelvis.origin))
          ]
        : [
            beam(wheel, add(column, scale(away, 1)), 6),
            rod(onFloor(column), atHeight(column, height), 2),
            [2.5, height].map(y =>
              beam(atHeight(column, y), atHeight(stack, y))
            )
          ]
    )
  ];
}
