import {
  add,
  barbell,
  beams,
  behindPad,
  centred,
  flatBench,
  handle,
  handleEnd,
  holdBar,
  LEFT,
  LEFTWARD,
  lever,
  mirror,
  mix,
  onFloor,
  onLimb,
  pad,
  pointIn,
  post,
  roller,
  rollerCentre,
  stance,
  trunkAt,
  trunkPad,
  trunkPinned,
  weightStack,
  type Demos
} from '@tools/demos/kit';

export const DEMOS: Demos = {
  'lying-leg-curl': {
    view: [112, 24],
    thumb: 0.7,
    pose: t => ({
      trunk: trunkAt([0, 72, 0], { lean: 98, bend: -6, nod: -14 }),
      arms: side => ({
        hand: mirror([22, 42, 76], side),
        elbow: mirror([0.5, -1, -0.6], side),
        thumb: [0, 1, 0]
      }),
      legs: { raise: 18, bend: mix(6, 112, t) }
    }),
    props: ({ t, body, start }) => {
      const thighs = centred(onLimb(start, 'thigh', 'front', 20));
      const heels = centred(onLimb(body, 'shin', 'back', 34));
      const pivot = add(start.leg(LEFT).knee, [-36, 0, 0]);
      return [
        pad(thighs, 36, 36),
        post(behindPad(thighs)),
        trunkPad(start, 'front', 0, 54),
        start.arms.map(arm => [
          handle(arm),
          beams(handleEnd(arm), [0, 30, 76], [0, 30, 30])
        ]),
        roller(heels, 44),
        lever(pivot, [
          add(rollerCentre(heels), [pivot[0], 0, 0]),
          add(rollerCentre(heels), [-20, 0, 0])
        ]),
        beams(pivot, onFloor(pivot), onFloor(behindPad(thighs)), [0, 2.5, 0]),
        weightStack([-48, 0, 30], 30 * t, { height: 110, facing: LEFTWARD })
      ];
    }
  },

  'barbell-hip-thrust': {
    view: [44, 6],
    pose: t => {
      const lean = mix(-46, -89, t);
      const trunk = trunkPinned([0, 42, -11], [0, 37, mix(-43, -45, t)], {
        lean,
        nod: mix(8, 28, t)
      });
      return {
        trunk,
        arms: holdBar(
          pointIn(trunk.pelvis, [0, mix(8, 3, t), mix(13, 10.5, t)]),
          34,
          [1, 0.2, -0.6]
        ),
        legs: stance(17, 12, 42)
      };
    },
    props: ({ body }) => [flatBench([0, 37, -56], LEFTWARD), barbell(body, 16)]
  }
};
