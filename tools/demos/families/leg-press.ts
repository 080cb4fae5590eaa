import {
  add,
  aimed,
  beam,
  beams,
  footPlate,
  handle,
  handleEnd,
  holdBar,
  LEFT,
  mix,
  onFloor,
  pointIn,
  scale,
  seat,
  shifted,
  sled,
  step,
  trunkAt,
  trunkPad,
  UP,
  type Body,
  type Demo,
  type LegPose,
  type Parts,
  type PlantedFoot,
  type Side,
  type Vec
} from '@tools/demos/kit';
import { plateHorns } from '@tools/demos/props/squat-machines';

const RAIL: Vec = [0, 1, 1];

/** Hands on the handles beside a seat, for hips at `hips`. */
export const besideSeat = (hips: Vec) =>
  holdBar(add(hips, [0, -2, 2]), 30, [0.6, -1, -0.4], [0, 0.8, 0.6]);

/** A seat with its back pad and side handles. */
export const pressSeat = (start: Body): Parts => [
  seat(start, 24),
  trunkPad(start, 'back'),
  start.arms.map(arm => [
    handle(arm),
    beams(handleEnd(arm), add(start.pelvis.origin, [0, -20, 0]))
  ])
];

/** A foot on the sled, `distance` cm up the rails. */
export const onSled = (
  side: Side,
  distance: number,
  width = 17
): PlantedFoot => ({
  foot: step([side * width, 47, -5], RAIL, distance),
  normal: [0, -0.75, -1],
  toes: [0, 1, -1],
  toeOut: width * 0.7,
  travels: true
});

interface LegPress {
  /** How far up the rails the sled is. */
  distance?: (t: number) => number;
  legs?: (side: Side, distance: number, t: number) => LegPose;
  /** From the ankles to the middle of the platform, towards the toes. */
  platform?: number;
  view?: Demo['view'];
}

/** The 45-degree sled. */
export function legPress({
  distance = t => mix(91, 56, t),
  legs = (side, at) => onSled(side, at),
  platform = 6,
  view = [110, 18]
}: LegPress = {}): Demo {
  const hips: Vec = [0, 42, 0];
  const surface = (t: number) => {
    const { foot, normal = UP, toes } = onSled(LEFT, distance(t), 0);
    return shifted(aimed(foot, scale(normal, -1), toes), [0, 0, platform]);
  };
  const carriage = (t: number) => pointIn(surface(t), [0, 14, -30 - platform]);
  return {
    view,
    thumb: 0.6,
    pose: t => ({
      trunk: trunkAt(hips, { lean: -58, nod: 8 }),
      arms: besideSeat(hips),
      legs: side => legs(side, distance(t), t)
    }),
    props: ({ t, start }) => {
      const back = pointIn(surface(t), [0, 16, 0]);
      const along = (to: number) => step(carriage(0), RAIL, to - distance(0));
      return [
        pressSeat(start),
        footPlate(surface(t)),
        beams(pointIn(surface(t), [0, 5, 0]), back, carriage(t)),
        plateHorns(back, 35),
        sled(along(12), along(108), carriage(t), 22),
        beam(onFloor(hips), onFloor(along(12)))
      ];
    }
  };
}
