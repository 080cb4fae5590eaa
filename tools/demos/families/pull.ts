import {
  add,
  BACKWARD,
  cableStation,
  holdBar,
  lerp,
  mix,
  pointIn,
  pullUpBar,
  reach,
  seat,
  seated,
  sin,
  trunkAt,
  trunkReaching,
  type Demo,
  type LegPose,
  type Parts,
  type Posture,
  type Rep,
  type TrunkShape,
  type Vec
} from '@tools/demos/kit';
import { thighRoller } from '@tools/demos/props/pulling-stations';

interface Grip {
  /** From the midline to each hand. */
  grip?: number;
  /** Overhand, underhand, or palms facing each other. */
  thumbs?: 'in' | 'out' | 'back';
}

/** Elbows flare under an overhand grip, and otherwise pass in front of the body. */
function overheadHold(bar: Vec, { grip, thumbs }: Required<Grip>, t: number) {
  return thumbs === 'in'
    ? holdBar(bar, grip, [1, -0.8, mix(0.5, -0.1, t)])
    : holdBar(
        bar,
        grip,
        [0.3, -0.7, mix(1, 0.2, t)],
        thumbs === 'out' ? 'out' : [0, mix(0.1, 0.5, t), -1]
      );
}

export const PULL_UP_BAR: Vec = [0, 206, 0];
export const TUCKED_LEGS: LegPose = { raise: 8, bend: 72, point: 30 };

/** The trunk of someone who hangs from a bar on straight arms. */
export const hangingFrom = (bar: Vec, grip: number, shape: TrunkShape = {}) =>
  trunkReaching(bar, { width: grip, toward: [0, 1, 0.06], bend: 10 }, shape);

interface PullUp extends Grip {
  bar?: Vec;
  around?: number;
  legs?: (t: number) => LegPose;
  props?: Demo['props'];
}

export function pullUp({
  grip = 30,
  thumbs = 'in',
  bar = PULL_UP_BAR,
  around = thumbs === 'in' ? 156 : 128,
  legs = () => TUCKED_LEGS,
  props = () => pullUpBar(bar)
}: PullUp = {}): Demo {
  const hang = hangingFrom(bar, grip).pelvis.origin;
  const top = add(bar, [0, -61, thumbs === 'in' ? -5 : -9]);
  return {
    view: [around, 7],
    pose: t => ({
      // The head swings back to pass the bar.
      trunk: trunkAt(add(lerp(hang, top, t), [0, 0, -4 * sin(180 * t)]), {
        lean: -8 * t,
        bend: -8 * t,
        nod: -4 * t,
        shrug: -t,
        protract: -t
      }),
      arms:
        thumbs === 'back'
          ? holdBar(bar, grip, [0.3, -0.7, 1], BACKWARD)
          : overheadHold(bar, { grip, thumbs }, t * 0.5),
      legs: legs(t)
    }),
    props
  };
}

/** The chest rises and the shoulder blades sink as the hands come down. */
export const pullingDown = (t: number): TrunkShape => ({
  lean: mix(-3, -11, t),
  bend: -9 * t,
  nod: -4,
  shrug: -t,
  protract: mix(1, -2, t)
});

type Attachment = Parameters<typeof cableStation>[1]['attachment'];

/** A seat with a thigh roller, under a pulley on a boom. */
export const pulldownStation = (
  rep: Rep,
  attachment: Attachment,
  x = 0
): Parts => [
  seat(rep.start),
  thighRoller(rep.start),
  cableStation(rep, { pulley: [x, 196, 12], tower: [x, 0, 80], attachment })
];

interface Pulldown extends Grip {
  around?: number;
  /** How far forward the arms reach at the top, for each cm that they reach up. */
  slant?: number;
  posture?: (shape: TrunkShape) => Posture;
  props?: Demo['props'];
}

export function pulldown({
  grip = 37,
  thumbs = 'in',
  around = thumbs === 'in' ? 146 : 122,
  slant = 0.17,
  posture = shape => seated({ ...shape, width: 17 }),
  props = rep =>
    pulldownStation(rep, thumbs === 'back' ? 'v-handle' : 'lat-bar')
}: Pulldown = {}): Demo {
  const trunk = (t: number) => posture(pullingDown(t)).trunk;
  const top = reach(trunk(0), { width: grip, toward: [0, 1, slant], bend: 12 });
  const bottom = pointIn(
    trunk(1).chest,
    thumbs === 'in' ? [0, 53, 15] : [0, 47, 19]
  );
  return {
    view: [around, 10],
    pose: t => ({
      ...posture(pullingDown(t)),
      arms: overheadHold(lerp(top, bottom, t), { grip, thumbs }, t)
    }),
    props
  };
}
