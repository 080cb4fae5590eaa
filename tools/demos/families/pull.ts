import {
  barbell,
  cableStation,
  centred,
  holdBar,
  lerp,
  mix,
  onLimb,
  pointIn,
  post,
  pullUpBar,
  reach,
  roller,
  rollerCentre,
  seat,
  seated,
  standing,
  trunkAt,
  trunkReaching,
  type Demo,
  type Vec
} from '@tools/demos/kit';

interface Grip {
  /** From the midline to each hand. */
  grip?: number;
  thumbs?: 'in' | 'out';
}

const elbowsFor = (thumbs: Grip['thumbs'], t: number): Vec =>
  thumbs === 'out'
    ? [0.15, -0.7, mix(1, 0.3, t)]
    : [1, -0.8, mix(0.5, -0.1, t)];

export function pullUp({ grip = 35, thumbs = 'in' }: Grip = {}): Demo {
  const bar: Vec = [0, 206, 0];
  const hang = trunkReaching(bar, {
    width: grip,
    toward: [0, 1, 0.06],
    bend: 10
  }).pelvis.origin;
  return {
    view: [156, 7],
    pose: t => ({
      trunk: trunkAt(lerp(hang, [0, bar[1] - 61, -5], t), {
        lean: -8 * t,
        bend: -8 * t,
        nod: -4 * t,
        shrug: -t,
        protract: -t
      }),
      arms: holdBar(bar, grip, elbowsFor(thumbs, t * 0.5), thumbs),
      legs: { raise: 8, bend: 72, point: 30 }
    }),
    props: () => pullUpBar(bar)
  };
}

export function pulldown({ grip = 37, thumbs = 'in' }: Grip = {}): Demo {
  const sitting = (t: number) =>
    seated({
      lean: mix(-3, -11, t),
      bend: -9 * t,
      nod: -4,
      shrug: -t,
      protract: mix(1, -2, t),
      width: 17
    });
  const top = reach(sitting(0).trunk, {
    width: grip,
    toward: [0, 1, 0.17],
    bend: 12
  });
  const bottom = pointIn(sitting(1).trunk.chest, [0, 53, 15]);
  return {
    view: [146, 10],
    pose: t => ({
      ...sitting(t),
      arms: holdBar(lerp(top, bottom, t), grip, elbowsFor(thumbs, t), thumbs)
    }),
    props: rep => {
      const thighs = centred(onLimb(rep.start, 'thigh', 'front', 31));
      return [
        seat(rep.start),
        roller(thighs, 46),
        post(rollerCentre(thighs), 12),
        cableStation(rep, {
          pulley: [0, 190, top[2] + 2],
          tower: [0, 0, 80],
          attachment: 'lat-bar'
        })
      ];
    }
  };
}

export function bentOverRow({
  grip = 28,
  thumbs = 'in',
  lean = 58
}: Grip & { lean?: number } = {}): Demo {
  const hinged = (t: number) =>
    standing({ lean, sit: 5, bend: -3, nod: -14, protract: mix(3, -3, t) });
  const low = reach(hinged(0).trunk, { width: grip, toward: [0, -1, -0.08] });
  const high = pointIn(hinged(1).trunk.chest, [0, 23, 13]);
  return {
    view: [140, 20],
    pose: t => ({
      ...hinged(t),
      arms: holdBar(lerp(low, high, t), grip, [0.55, 0.5, -1], thumbs)
    }),
    props: ({ body }) => barbell(body, 16)
  };
}
