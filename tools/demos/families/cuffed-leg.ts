import {
  atHeight,
  cableStation,
  handOnHip,
  LEFT,
  step,
  trunkAt,
  UP,
  type Demo,
  type LegPose,
  type Side,
  type TrunkShape,
  type Vec
} from '@tools/demos/kit';

interface CuffedLeg {
  view: Demo['view'];
  pulley: Vec;
  shape?: (t: number) => TrunkShape;
  /** The left leg, which wears the cuff. */
  leg: (t: number) => LegPose;
  /** The hands that hold the tower. A free one rests on the hip. */
  holding: readonly Side[];
}

/** Standing on the right leg at a low pulley. */
export function cuffedLeg({
  view,
  pulley,
  shape,
  leg,
  holding
}: CuffedLeg): Demo {
  const column = step(pulley, atHeight(pulley, 0), 11);
  return {
    view,
    working: LEFT,
    pose: t => {
      const trunk = trunkAt([0, 92.4, 0], shape?.(t));
      return {
        trunk,
        arms: side =>
          holding.includes(side)
            ? {
                hand: atHeight(column, 126 + side * 5),
                elbow: [side * 0.4, -1, -0.2],
                thumb: UP
              }
            : handOnHip(trunk)(side),
        legs: side => (side === LEFT ? leg(t) : { foot: [-5, 0, 0] })
      };
    },
    props: rep => cableStation(rep, { pulley, attachment: 'ankle-cuff' })
  };
}
