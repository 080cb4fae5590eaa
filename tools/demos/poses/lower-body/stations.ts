import { barOnBack, HIGH_BAR } from '@tools/demos/families/squat';
import {
  barbell,
  cableStation,
  curve,
  DOWN,
  FORWARD,
  handOnHip,
  holdBar,
  kettlebellAt,
  kneeling,
  LEFT,
  LEFTWARD,
  mix,
  palmsDown,
  PLATE_RADIUS,
  reach,
  smithMachine,
  stance,
  standing,
  swing,
  trunkAt,
  trunkPinned,
  type Demos,
  type Vec
} from '@tools/demos/kit';

export const DEMOS: Demos = {
  'smith-machine-squat': {
    view: [40, 10],
    pose: t => {
      const trunk = trunkPinned(HIGH_BAR, [0, mix(147, 99, t), -8], {
        lean: mix(4, 30, t),
        bend: -4,
        nod: -12 * t,
        protract: -1.5
      });
      return { trunk, arms: barOnBack(trunk), legs: stance(18, 18, 4) };
    },
    props: ({ body }) => smithMachine(body.hands)
  },

  'kettlebell-swing': {
    view: [108, 10],
    pose: t => {
      const posture = standing({
        lean: curve(t, [0, 66], [0.6, 6], [1, -2]),
        sit: curve(t, [0, 8], [0.6, 0.5], [1, 0]),
        width: 24,
        nod: -16 * (1 - t),
        protract: 3
      });
      const hands = reach(posture.trunk, {
        width: 4.5,
        toward: swing(DOWN, FORWARD, curve(t, [0, -34], [0.55, 24], [1, 84]))
      });
      return { ...posture, arms: holdBar(hands, 4.5, [1, 0, 0]) };
    },
    props: ({ body }) =>
      kettlebellAt(body.hands, LEFTWARD, body.arm(LEFT).hand.y)
  },

  // Floor, knees, full extension, high pull and catch.
  'power-clean': {
    view: [56, 8],
    thumb: 0.55,
    pose: t => {
      const lean = curve(t, [0, 66], [0.25, 56], [0.5, -4], [0.7, -5], [1, 8]);
      const hips: Vec = [
        0,
        curve(t, [0, 59], [0.25, 81], [0.5, 97], [0.7, 94], [1, 78]),
        curve(t, [0, -33], [0.25, -28], [0.5, 3], [0.7, 1], [1, -10])
      ];
      const trunk = trunkAt(hips, {
        lean,
        nod: -lean * 0.25,
        shrug: curve(t, [0.3, 0], [0.55, 5], [1, 1.5]),
        protract: 2
      });
      const bar: Vec = [
        0,
        curve(
          t,
          [0, PLATE_RADIUS],
          [0.25, 51],
          [0.4, 83],
          [0.5, 97],
          [0.72, 124],
          [1, 131]
        ),
        curve(t, [0, 11], [0.25, 11], [0.5, 16], [0.72, 24], [1, 9])
      ];
      const elbow: Vec = [
        curve(t, [0.7, 1], [1, 0.35]),
        curve(t, [0.5, 0.3], [0.7, 0.1], [0.9, -0.8], [1, -0.6]),
        curve(t, [0.7, -0.5], [1, 1])
      ];
      const heel = curve(t, [0.3, 0], [0.52, 26], [0.7, 18], [0.85, 0]);
      return {
        trunk,
        arms: side => ({
          ...holdBar(bar, 30, elbow)(side),
          wrist: curve(t, [0.8, 0], [1, -60])
        }),
        legs: side => ({ ...stance(14, 10)(side), heel })
      };
    },
    props: ({ body }) => barbell(body, PLATE_RADIUS)
  },

  'cable-hip-abduction': {
    view: [138, 8],
    working: LEFT,
    pose: t => {
      const trunk = trunkAt([-4, 92.6, 0], { tilt: -5 * t });
      return {
        trunk,
        arms: handOnHip(trunk),
        legs: side =>
          side === LEFT
            ? { raise: 9, spread: mix(2, 34, t), point: -6 }
            : { foot: [-8, 0, -2] }
      };
    },
    props: rep =>
      cableStation(rep, { pulley: [-62, 10, 22], attachment: 'ankle-cuff' })
  },

  'side-lying-hip-abduction': {
    view: [166, 28],
    working: LEFT,
    pose: t => {
      const trunk = trunkAt([0, 16, 0], { tilt: -83 });
      return {
        trunk,
        arms: side =>
          side === LEFT
            ? handOnHip(trunk)(side)
            : { raise: 100, spread: -5, bend: 90, open: true },
        legs: side =>
          side === LEFT
            ? { raise: 0, spread: mix(2, 44, t) }
            : { raise: 25, spread: -6, bend: 50 }
      };
    }
  },

  'donkey-kick': {
    view: [112, 16],
    working: LEFT,
    pose: t => {
      const { trunk, legs } = kneeling({ lean: 81, nod: -6 });
      return {
        trunk,
        arms: palmsDown([20, 0, 50], [0.3, 0, -1]),
        legs: side =>
          side === LEFT
            ? { raise: mix(72, -14, t), bend: 92, point: mix(40, 0, t) }
            : legs(side)
      };
    }
  }
};
