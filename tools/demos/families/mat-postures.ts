import {
  add,
  directionIn,
  FORWARD,
  handOnHip,
  hipOf,
  kneeling,
  LEFT,
  mix,
  palmsDown,
  plate,
  pointIn,
  SHOULDERS,
  STRAIGHT_LEG,
  supine,
  trunkAt,
  trunkPinned,
  type ArmPose,
  type Pose,
  type Rep,
  type Side,
  type Trunk,
  type TrunkShape
} from '@tools/demos/kit';

type Arms = (side: Side) => ArmPose;

/** Palms on the floor beside the hips of someone who lies face up. */
export const ARMS_ON_FLOOR = palmsDown([29, 0, 6], [1, -0.1, 0]);

export const handsByEars =
  ({ head, chest }: Trunk): Arms =>
  side => ({
    hand: pointIn(head, [side * 16, 11, 1]),
    elbow: directionIn(chest, [side, 0, 0.3]),
    open: true
  });

export const armsCrossed =
  ({ chest }: Trunk): Arms =>
  side => ({
    hand: pointIn(chest, [-side * 8, 46, 16 + side * 2.5]),
    elbow: directionIn(chest, [side * 0.5, -1, 0.6]),
    empty: true
  });

/** Both hands on the rim of a plate, hugged to the chest. */
export const holdPlate =
  ({ chest }: Trunk): Arms =>
  side => ({
    hand: pointIn(chest, [side * 15, 42, 17]),
    elbow: directionIn(chest, [side * 0.8, -1, 0]),
    thumb: directionIn(chest, [0, 1, -1])
  });

export const heldPlate = ({ body }: Rep) => plate(body.hands, body.chest.z, 17);

/** On hands and knees. */
export const ALL_FOURS = {
  ...kneeling({ lean: 81, nod: -6 }),
  arms: palmsDown([20, 0, 50], [0.3, 0, -1])
};

const ON_RIGHT_SIDE = trunkAt([0, 16, 0], { tilt: -82, sideBend: 17 });

/** On the right side, with the head on one hand and the other on the floor. Add the legs. */
export const SIDE_LYING = {
  trunk: ON_RIGHT_SIDE,
  arms: (side: Side): ArmPose =>
    side === LEFT
      ? palmsDown([-42, 0, 30], [0.6, 0.4, 1], [-1, 0, 0.3])(LEFT)
      : {
          hand: pointIn(ON_RIGHT_SIDE.head, [-9.5, 14, 2]),
          elbow: [-1, -0.45, 0.9],
          empty: true
        }
};

/** On the right forearm with straight legs. `ankles` are the heights of the upper and the lower one. */
export function onForearm(
  shape: TrunkShape,
  ankles: readonly [upper: number, lower: number]
): Pose {
  const trunk = trunkPinned(add(SHOULDERS, [-18.6, 0, 0]), [0, 33, 0], shape);
  return {
    trunk,
    arms: side =>
      side === LEFT
        ? handOnHip(trunk)(side)
        : { hand: [0, 4.5, 32], elbow: [0, -1, -0.4], empty: true },
    legs: side => {
      const [x, y] = hipOf(trunk, side);
      const height = ankles[side === LEFT ? 0 : 1];
      const along = Math.sqrt(STRAIGHT_LEG ** 2 - (y - height) ** 2);
      return { ankle: [x + along, height, 0], knee: FORWARD };
    }
  };
}

/** Face up, with the shoulder blades curled off the floor as `t` goes to 1. */
export const curledUp = (t: number, shape: TrunkShape = {}) =>
  supine({ bend: mix(2, 40, t), nod: mix(4, 14, t), ...shape });

/** For movements that change sides: 1 while this side has its turn, and 0 while the other does. */
export const turnOf = (side: Side, t: number) => (side === LEFT ? t : 1 - t);
