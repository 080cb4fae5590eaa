import {
  distance,
  inLineFrom,
  LEFT,
  mix,
  solveBody,
  solveFor,
  type ArmPose,
  type Demo,
  type TrunkShape,
  type Vec
} from '@tools/demos/kit';
import { suspensionStraps } from '@tools/demos/props/pulling-stations';

const ANKLES: Vec = [0, 7.4, 0];
const ANCHOR: Vec = [0, 212, 16];

/** A rigid body on its heels, tipped back by `lean` degrees. */
export const onHeels = (shape: TrunkShape) => ({
  trunk: inLineFrom(ANKLES, shape),
  legs: { raise: 0, spread: 1, point: 18 }
});

/** Leaning back on straps. They keep their length, so the body rises as the arms bend. */
export function onStraps(
  startLean: number,
  arms: (t: number) => ArmPose
): Pick<Demo, 'pose' | 'props'> {
  const posed = (t: number, lean: number) => ({
    ...onHeels({ lean, protract: mix(2, -2, t) }),
    arms: arms(t)
  });
  const strapLength = (t: number, lean: number) =>
    distance(solveBody(posed(t, lean)).arm(LEFT).grip, ANCHOR);
  const taut = strapLength(0, startLean);
  return {
    pose: t =>
      posed(
        t,
        solveFor(lean => strapLength(t, lean), taut, -70, 0)
      ),
    props: ({ body }) => suspensionStraps(body, ANCHOR)
  };
}
