import { lyingBack, staggered } from '@tools/demos/families/press-postures';
import {
  benchUnder,
  mix,
  type ArmPose,
  type Demo,
  type Vec
} from '@tools/demos/kit';
import { twinCables } from '@tools/demos/props/press-stations';

/** Arms that hug from wide open at 0 to closed at 1, palms facing. `raise` is where they meet: 90 is in front of the shoulders. */
export const huggingArms = (closed: number, raise = 88, open = 96) => ({
  raise,
  spread: mix(open, 5, closed),
  rotate: -90,
  bend: mix(30, 24, closed),
  roll: 90
});

/** Lying back, from over the chest to a stretch. */
export function lyingFly(
  incline: number,
  load: NonNullable<Demo['props']>
): Demo {
  return {
    view: [incline > 0 ? 24 : 34, 28 - incline * 0.4],
    thumb: 0.7,
    pose: t => ({
      ...lyingBack(incline),
      arms: huggingArms(1 - t, 84 + incline * 0.85, 98)
    }),
    props: rep => [benchUnder(rep.start), load(rep)]
  };
}

/** Standing ahead of two pulleys. `pulley` is the left one. */
export function standingFly(
  pulley: Vec,
  lean: number,
  arms: (t: number) => ArmPose
): Demo {
  return {
    view: [14, 10],
    thumb: 0.4,
    pose: t => ({
      ...staggered({ lean, nod: -lean / 2, protract: mix(-2, 3, t) }),
      arms: arms(t)
    }),
    props: rep => twinCables(rep, pulley)
  };
}
