import {
  mix,
  palmsDown,
  plank,
  pointIn,
  SHOULDERS,
  type Demo
} from '@tools/demos/kit';

interface PushUp {
  /** From the midline to each hand. */
  width?: number;
  handsHeight?: number;
  feetHeight?: number;
  props?: Demo['props'];
}

export function pushUp({
  width = 28,
  handsHeight = 0,
  feetHeight = 0,
  props
}: PushUp = {}): Demo {
  const top = handsHeight + 55.5;
  const hands =
    pointIn(plank(top, { feetHeight }).trunk.chest, SHOULDERS)[2] + 1;
  return {
    view: [42, 12],
    thumb: 0,
    pose: t => ({
      ...plank(mix(top, handsHeight + 21, t), {
        feetHeight,
        nod: -10,
        protract: mix(1.5, -2, t)
      }),
      arms: palmsDown([width, handsHeight, hands], [0.7, 0.4, -1])
    }),
    props
  };
}
