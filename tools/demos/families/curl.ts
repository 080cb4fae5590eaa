import {
  add,
  backdrop,
  BENCH_HEIGHT,
  cableStation,
  cylinder,
  DOWN,
  ease,
  flatBench,
  FOREARM,
  FORWARD,
  HAND,
  holdBar,
  kneeling,
  LEFT,
  LEFTWARD,
  mix,
  plate,
  preacherBench,
  RIGHT,
  rod,
  seated,
  shoulderOf,
  SIDES,
  standing,
  step,
  swing,
  twoDumbbells,
  UPPER_ARM,
  type ArmPose,
  type Demo,
  type Side,
  type Trunk
} from '@tools/demos/kit';

type Equipment = NonNullable<Demo['props']>;

export const PALMS_UP = 90;
export const PALMS_DOWN = -90;
/** The bends of an EZ bar turn the palms a little inward. */
export const CAMBERED = 70;

/** A short straight bar, which leaves the figure large. */
export const lightBarbell: Equipment = ({ body }) => {
  const end = (side: Side) => add(body.hands, [side * 44, 0, 0]);
  return [
    rod(end(LEFT), end(RIGHT)),
    SIDES.map(side => [
      plate(end(side), LEFTWARD, 11),
      cylinder(end(side), LEFTWARD, 3.2, 11, 'steel')
    ])
  ];
};
export const lowCable =
  (attachment: 'bar' | 'low-rope', z = 62): Equipment =>
  rep =>
    cableStation(rep, { pulley: [0, 14, z], attachment });

interface Curled {
  /** Of the upper arms, forward from the vertical. */
  raise: number;
  bend: number;
  roll: number;
  /** From the midline to each hand. */
  grip: number;
}

/** Arms that bend in the side plane, with the hands a steady distance apart. */
function curledArms(trunk: Trunk, { raise, bend, roll, grip }: Curled) {
  const ahead = (angle: number) => swing(DOWN, FORWARD, angle);
  const [, y, z] = shoulderOf(trunk, LEFT);
  const elbow = step([0, y, z], ahead(raise), UPPER_ARM);
  return holdBar(
    step(elbow, ahead(raise + bend), FOREARM + HAND),
    grip,
    add(ahead(raise + bend / 2 - 90), [0.12, 0, 0]),
    swing(ahead(raise + bend + 90), LEFTWARD, roll)
  );
}

/** A standing curl with both hands on one bar or rope. `whole` keeps a low pulley in the picture. */
export function barCurl(
  props: Equipment,
  { roll = PALMS_UP, grip = 22, around = 32, whole = false } = {}
): Demo {
  return {
    view: [around, 8],
    focus: whole ? undefined : 'upper',
    thumb: 0.55,
    pose: t => {
      const posture = standing();
      const angles = { raise: mix(4, 14, t), bend: mix(16, 128, t) };
      return {
        ...posture,
        arms: curledArms(posture.trunk, { ...angles, roll, grip })
      };
    },
    props
  };
}

/** An arm that curls from a hang at the side. */
export const curlingArm = (t: number, roll: number): ArmPose => ({
  raise: mix(0, 12, t),
  spread: 12,
  bend: mix(8, 132, t),
  roll
});

/** The palm turns up once the dumbbell has passed the thigh. */
export const turningUp = (t: number) => 88 * ease(0.08, 0.6, t);

export const dumbbellCurl = (arms: (t: number) => ArmPose): Demo => ({
  view: [36, 8],
  focus: 'upper',
  thumb: 0.7,
  pose: t => ({ ...standing(), arms: arms(t) }),
  props: twoDumbbells
});

const preacherArm = (t: number, roll: number): ArmPose => ({
  raise: 52,
  bend: mix(16, 112, t),
  roll,
  plumb: true
});

export function preacherCurl(
  equipment: Equipment,
  { roll = PALMS_UP, around = 52, oneArm = false } = {}
): Demo {
  const resting = { raise: 52, rotate: -75, bend: 70, plumb: true };
  return {
    view: [around, 14],
    thumb: 0.5,
    working: oneArm ? LEFT : undefined,
    pose: t => ({
      ...seated({ lean: 6, protract: 3 }),
      arms: side => (oneArm && side === RIGHT ? resting : preacherArm(t, roll))
    }),
    props: rep => [preacherBench(rep.start), equipment(rep)]
  };
}

/** The back of the forearm, which rests while the wrist curls towards the palm. */
const EXTENSORS: Demo['unlit'] = [
  'forearms.extensors',
  'forearms.brachioradialis'
];

/** Seated, with the forearms along the thighs and the palms up. */
export const wristCurl = (equipment: Equipment, around: number): Demo => ({
  view: [around, 26],
  focus: 'upper',
  thumb: 0.1,
  unlit: EXTENSORS,
  pose: t => ({
    ...seated({ lean: 42, bend: 8, nod: -12, width: 18 }),
    arms: {
      raise: -19,
      spread: -4,
      bend: 106,
      roll: PALMS_UP,
      wrist: mix(-62, 58, t),
      plumb: true
    }
  }),
  props: rep => [
    backdrop(flatBench([0, BENCH_HEIGHT, -14], FORWARD, 66)),
    equipment(rep)
  ]
});

/** Kneeling, with the forearms across a bench and the palms down. */
export const reverseWristCurl = (
  equipment: Equipment,
  around: number
): Demo => ({
  view: [around, 18],
  focus: 'upper',
  unlit: ['forearms.flexors'],
  pose: t => ({
    ...kneeling({ thighs: -32, lean: 50, bend: 4, nod: -14 }),
    arms: {
      raise: 22,
      bend: 68,
      roll: PALMS_DOWN,
      wrist: mix(58, -58, t),
      plumb: true
    }
  }),
  props: rep => {
    const [, y, z] = rep.start.arm(LEFT).elbow;
    return [
      backdrop(flatBench([0, y - 4, z + 8], LEFTWARD, 84)),
      equipment(rep)
    ];
  }
});
