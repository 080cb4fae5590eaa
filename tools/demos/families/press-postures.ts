import {
  LEFT,
  seated,
  trunkAt,
  type Posture,
  type TrunkShape
} from '@tools/demos/kit';

const DECLINE_HEIGHT = 62;

/** On a bench with the shoulder blades pinched. Below flat, the legs hook over its high end. */
export function lyingBack(incline = 0): Posture {
  const shape = { lean: incline - 85, bend: -9, nod: 2, protract: -1.5 };
  if (incline >= 0) return seated({ ...shape, width: 27 });
  return {
    trunk: seated({ ...shape, height: DECLINE_HEIGHT }).trunk,
    legs: { raise: 12, spread: 3, bend: 92 }
  };
}

/** Right foot forward, braced against a push or a pull. */
export const staggered = (shape: TrunkShape = {}): Posture => ({
  trunk: trunkAt([0, 88, -4], shape),
  legs: side =>
    side === LEFT
      ? { foot: [13, 0, -36], toeOut: 6, heel: 16 }
      : { foot: [-13, 0, 20], toeOut: 6 }
});
