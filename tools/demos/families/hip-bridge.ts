import {
  flatBench,
  holdBar,
  LEFT,
  LEFTWARD,
  mix,
  pointIn,
  RIGHT,
  stance,
  trunkPinned,
  type Demo,
  type LegPose,
  type Pose,
  type Trunk
} from '@tools/demos/kit';

const BENCH_TOP = 37;

/** The shoulder blades stay on the bench while the hips rise to level. */
const thrusting = (t: number) =>
  trunkPinned([0, 42, -11], [0, BENCH_TOP, mix(-43, -45, t)], {
    lean: mix(-46, -89, t),
    nod: mix(8, 28, t)
  });

/** The shoulders stay on the floor while the hips rise into line with the knees. */
export const bridging = (t: number) =>
  trunkPinned([0, 48, -10.5], [0, 0.7, -48], {
    lean: mix(-90, -119, t),
    bend: 7 * t,
    nod: 35 * t
  });

/** Where a bar lies in the crease of the hips. */
export const hipCrease = ({ pelvis }: Trunk, t: number) =>
  pointIn(pelvis, [0, mix(8, 3, t), mix(13, 11, t)]);

interface Bridge {
  arms: (trunk: Trunk, t: number) => Pose['arms'];
  /** Only the left leg pushes. */
  single?: boolean;
  view?: Demo['view'];
  props?: Demo['props'];
}

export const holdHipBar: Bridge['arms'] = (trunk, t) =>
  holdBar(hipCrease(trunk, t), 32, [1, 0.5, -0.6]);

interface BridgeShape {
  trunkFor: (t: number) => Trunk;
  feet: (single: boolean) => ReturnType<typeof stance>;
  /** The right leg, when only the left one pushes. */
  freeLeg: (t: number) => LegPose;
  view: Demo['view'];
}

const bridge =
  ({ trunkFor, feet, freeLeg, view: usualView }: BridgeShape) =>
  ({ arms, single = false, view = usualView, props }: Bridge): Demo => ({
    view,
    working: single ? LEFT : undefined,
    pose: t => ({
      trunk: trunkFor(t),
      arms: arms(trunkFor(t), t),
      legs: side => (single && side === RIGHT ? freeLeg(t) : feet(single)(side))
    }),
    props
  });

export const hipThrust = bridge({
  trunkFor: thrusting,
  feet: single => stance(single ? 9 : 17, 10, 42),
  freeLeg: t => ({ raise: mix(105, 80, t), bend: 90 }),
  view: [74, 3]
});

export const gluteBridge = bridge({
  trunkFor: bridging,
  feet: single => stance(single ? 9 : 13, 6, 35),
  freeLeg: t => ({ raise: mix(62, 8, t), bend: 3, point: 15 }),
  view: [84, 5]
});

export const thrustBench = () => flatBench([0, BENCH_TOP, -56], LEFTWARD, 90);
