import {
  add,
  backdrop,
  cross,
  distance,
  handle,
  handleEnd,
  holdBar,
  LEFTWARD,
  lerp,
  lever,
  mirror,
  mix,
  pointIn,
  reach,
  rod,
  scale,
  seat,
  seated,
  step,
  sub,
  trunkPad,
  type Body,
  type Demo,
  type Parts,
  type Vec
} from '@tools/demos/kit';
import { pivotFrame } from '@tools/demos/props/press-stations';

interface LeverPress {
  /** Of the trunk. */
  lean: number;
  /** The left hand at the start, in the chest frame. */
  from: Vec;
  /** The way the arms point at lockout. */
  toward: Vec;
  /** From pivot to handle. The pivot is above a forward press and behind an upward one; negative puts it opposite. */
  radius: number;
  elbow: Vec;
  thumbs?: 'in' | Vec;
  /** Where the stack stands. */
  stack?: number;
  view: Demo['view'];
  support?: (start: Body) => Parts;
}

/** A seated machine whose two handles swing on levers. */
export function leverPress({
  lean,
  from: [width, height, depth],
  toward,
  radius,
  elbow,
  thumbs = 'in',
  stack = -48,
  view,
  support = start => trunkPad(start, 'back')
}: LeverPress): Demo {
  const sitting = (t: number) => seated({ lean, protract: mix(-2, 0.5, t) });
  const first = pointIn(sitting(0).trunk.chest, [0, height, depth]);
  const last = reach(sitting(1).trunk, { width, toward, bend: 14 });
  const pivot = step(
    lerp(first, last, 0.5),
    scale(cross(sub(last, first), LEFTWARD), radius),
    Math.sqrt(radius ** 2 - distance(first, last) ** 2 / 4)
  );
  return {
    view,
    thumb: 0.6,
    pose: t => ({
      ...sitting(t),
      arms: holdBar(
        step(pivot, sub(lerp(first, last, t), pivot), Math.abs(radius)),
        width,
        elbow,
        thumbs
      )
    }),
    props: ({ t, body, start }) => {
      const hub = add(pivot, [width + 19, 0, 0]);
      return [
        seat(start),
        support(start),
        pivotFrame(hub, stack, 28 * t),
        body.arms.map(arm => {
          const end = handleEnd(arm);
          const tip: Vec = [arm.side * hub[0], end[1], end[2]];
          return [
            handle(arm),
            rod(end, tip),
            backdrop(lever(mirror(hub, arm.side), [tip]))
          ];
        })
      ];
    }
  };
}
