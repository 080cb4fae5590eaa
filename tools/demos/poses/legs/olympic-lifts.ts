import {
  barbell,
  curve,
  holdBar,
  PLATE_RADIUS,
  stance,
  trunkAt,
  type Demos,
  type Vec
} from '@tools/demos/kit';

export const DEMOS: Demos = {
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
  }
};
