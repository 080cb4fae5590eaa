import { lightBarbell, lowCable } from '@tools/demos/families/curl';
import {
  holdBar,
  mix,
  standing,
  twoDumbbells,
  type Demo,
  type Demos
} from '@tools/demos/kit';

/** `grip` is from the midline to each hand, at the thighs and at the chest. */
function uprightRow(
  props: Demo['props'],
  grip: [number, number],
  around = 24
): Demo {
  return {
    view: [around, 10],
    focus: 'upper',
    pose: t => ({
      ...standing({ shrug: 1.5 * t }),
      arms: holdBar([0, mix(83.5, 123, t), mix(12, 17, t)], mix(...grip, t), [
        1,
        mix(0.2, 0.75, t),
        -0.35
      ])
    }),
    props
  };
}

export const DEMOS: Demos = {
  'barbell-upright-row': uprightRow(lightBarbell, [25, 25]),
  'dumbbell-upright-row': uprightRow(twoDumbbells, [16, 26]),
  'cable-upright-row': {
    ...uprightRow(lowCable('bar', 52), [22, 22], 48),
    focus: undefined
  }
};
