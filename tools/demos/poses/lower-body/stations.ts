import {
  cableStation,
  handOnHip,
  kneeling,
  LEFT,
  mix,
  palmsDown,
  trunkAt,
  type Demos
} from '@tools/demos/kit';

export const DEMOS: Demos = {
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
