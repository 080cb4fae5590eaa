import { PALMS_DOWN } from '@tools/demos/families/curl';
import {
  add,
  backdrop,
  BACKWARD,
  beam,
  beams,
  behindPad,
  benchUnder,
  cableStation,
  DOWN,
  dumbbellAt,
  ezBar,
  FORWARD,
  holdBar,
  lever,
  mix,
  onFloor,
  onLimb,
  pad,
  reach,
  rod,
  seat,
  seated,
  SIDES,
  standing,
  step,
  swing,
  trunkPad,
  UP,
  weightStack,
  type Body,
  type Demo,
  type Demos,
  type Parts,
  type Rep,
  type Vec
} from '@tools/demos/kit';

/** Lying on a bench, the hands arc from over the chest to bench level behind the head. */
function lyingPullover(
  grip: number,
  thumbs: 'in' | Vec,
  weight: (body: Body) => Parts,
  view: Demo['view']
): Demo {
  const posture = seated({ lean: -90 });
  return {
    view,
    thumb: 0.75,
    pose: t => {
      const angle = mix(-4, 80, t);
      const toward = swing(UP, BACKWARD, angle);
      const hands = reach(posture.trunk, {
        width: grip,
        toward,
        bend: mix(24, 36, t)
      });
      const elbow = add(swing(FORWARD, UP, angle), [0.8, 0, 0]);
      return { ...posture, arms: holdBar(hands, grip, elbow, thumbs) };
    },
    props: ({ body, start }) => [benchUnder(start), weight(body)]
  };
}

/** A yoke that turns about the shoulders, with pads behind the upper arms and a bar for the hands. */
function pulloverYoke({ t, body, start, middle }: Rep): Parts {
  const aside = ([, y, z]: Vec, x: number): Vec => [x, y, z];
  return [
    seat(start),
    trunkPad(start, 'back', 0, 62),
    rod(aside(body.hands, -38), aside(body.hands, 38)),
    SIDES.map(side => {
      const contact = onLimb(body, 'upperArm', 'back', 24, side);
      const mount = behindPad(contact);
      const hub = aside(middle.arm(side).shoulder, side * 38);
      const corner: Vec = [side * 43, hub[1], -52];
      return [
        pad(contact, 13, 15),
        beam(mount, aside(mount, hub[0]), 3),
        lever(hub, [aside(mount, hub[0]), aside(body.hands, hub[0])]),
        backdrop(
          beams(aside(hub, corner[0]), corner, onFloor(corner), [0, 2.5, -52])
        )
      ];
    }),
    weightStack([0, 0, -56], 3 + 34 * t)
  ];
}

export const DEMOS: Demos = {
  'dumbbell-pullover': lyingPullover(
    3.4,
    'in',
    body => dumbbellAt(step(body.hands, DOWN, 6), UP),
    [78, 16]
  ),
  'ez-bar-pullover': lyingPullover(16, 'in', body => ezBar(body, 11), [56, 20]),

  'straight-arm-pulldown': {
    view: [112, 10],
    thumb: 0.4,
    pose: t => ({
      ...standing({ lean: 28, sit: 3, nod: -8 }),
      arms: {
        raise: mix(128, -2, t),
        spread: 2,
        bend: 12,
        roll: PALMS_DOWN,
        plumb: true
      }
    }),
    props: rep =>
      cableStation(rep, { pulley: [0, 200, 100], attachment: 'bar' })
  },

  'machine-pullover': {
    view: [58, 8],
    thumb: 0.2,
    pose: t => ({
      ...seated({ lean: -12 }),
      arms: {
        raise: mix(158, 10, t),
        spread: 8,
        rotate: -8,
        bend: 66,
        roll: PALMS_DOWN
      }
    }),
    props: pulloverYoke
  }
};
