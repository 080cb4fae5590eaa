import {
  cableStation,
  directionIn,
  DOWN,
  ease,
  FORWARD,
  LEFTWARD,
  pointIn,
  RIGHT,
  SHOULDERS,
  step,
  swing,
  trunkAt,
  UP,
  type ArmPose,
  type Demo,
  type PlantedFoot,
  type Side,
  type Trunk,
  type Vec
} from '@tools/demos/kit';

interface Twist {
  /** Of the chest, to the left. The hips take two fifths of it. */
  turn: number;
  lean?: number;
  /** Lowers the hips, in cm. */
  sit?: number;
}

/** A wide stance in which the foot that is left behind pivots on its ball. */
export function twisting({ turn, lean = 0, sit = 3 }: Twist) {
  const trunk = trunkAt([turn * 0.06, 90.5 - sit, -lean * 0.3], {
    turn: turn * 0.4,
    twist: turn * 0.6,
    lean
  });
  const legs = (side: Side): PlantedFoot => {
    const pivot = ease(10, 70, -side * turn);
    const toeOut = 12 - 52 * pivot;
    const ball: Vec = [side * 27, 0, 13];
    return {
      foot: step(ball, swing(FORWARD, LEFTWARD, side * toeOut), -13),
      toeOut,
      heel: 28 * pivot
    };
  };
  return { trunk, legs };
}

/** Both hands round one handle, `span` cm from the shoulders and `raise` degrees up from the belly. */
export function claspedHands({ chest }: Trunk, raise: number, span = 57) {
  const toward = directionIn(chest, swing(DOWN, FORWARD, raise));
  const hands = step(pointIn(chest, SHOULDERS), toward, span);
  return (side: Side): ArmPose => ({
    hand: step(hands, chest.x, side * 1.1),
    elbow: directionIn(chest, [side, -0.8, -0.4]),
    thumb: directionIn(chest, swing(FORWARD, UP, raise))
  });
}

/** A cable on the right, drawn across the body by a turn of the trunk. */
export function cableTwist(
  pulley: Vec,
  at: (t: number) => Twist & { raise: number }
): Demo {
  return {
    view: [12, 8],
    thumb: 0.7,
    pose: t => {
      const posture = twisting(at(t));
      return { ...posture, arms: claspedHands(posture.trunk, at(t).raise) };
    },
    props: rep =>
      cableStation(rep, { pulley, attachment: 'd-handle', side: RIGHT })
  };
}
