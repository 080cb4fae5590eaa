import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { convertWeight, weightText } from '@/engine/units';
import {
  BARBELL,
  DOUBLE,
  DUMBBELL,
  FIVES,
  GYM,
  Lifter,
  MACHINE,
  POUND_GYM
} from '@tests/engine/lifter';

describe('faults seen in other loggers', () => {
  it('weight does not rise after reps done at a lighter load', () => {
    assert.equal(
      new Lifter({ startWeight: 60 }).train('55x5, 55x5, 55x5').first(),
      '57.5x5'
    );
  });

  it('double progression adds no weight at the bottom of the range', () => {
    const lifter = new Lifter(
      { ...DOUBLE, startWeight: 36, increment: 6 },
      MACHINE,
      { ...GYM, stackStep: 6 }
    );
    lifter.choose({ type: 'set-weight', weight: 42 });
    assert.equal(lifter.train('42x8, 42x8, 42x8').first(), '42x9');
    assert.equal(lifter.train('42x12, 42x12, 42x12').first(), '48x8');
  });

  it('an increase smaller than the equipment’s step does not stall the lift', () => {
    const stack = settings =>
      new Lifter(
        { ...settings, startWeight: 65, increment: 5 },
        MACHINE,
        POUND_GYM
      );
    assert.equal(stack(FIVES).run(2), '60x5 70x5');
    assert.equal(stack(DOUBLE).train('60x12, 60x12, 60x12').first(), '70x8');
  });

  it('an increment of zero stays zero', () => {
    const fixed = settings =>
      new Lifter({ ...settings, startWeight: 40, increment: 0 });
    assert.equal(fixed(FIVES).repeat(3).first(), '40x5');
    assert.equal(fixed(DOUBLE).repeat(8).first(), '40x12');
  });

  it('a mid-workout reduction is rounded', () => {
    assert.equal(
      new Lifter({ startWeight: 140 }, BARBELL, POUND_GYM)
        .open('140x5@10')
        .remaining(),
      '135x5 135x5'
    );
  });

  it('rounding counts the bar', () => {
    const gym = { ...POUND_GYM, plates: [45, 25, 10, 10, 5] };
    const shown = startWeight =>
      new Lifter({ startWeight }, BARBELL, gym).first();
    assert.deepEqual([50, 60, 135].map(shown), ['45x5', '55x5', '135x5']);
  });

  it('a pound value does not shrink with use or with a change of unit', () => {
    const lifter = new Lifter(
      { startWeight: 40, increment: 0 },
      DUMBBELL,
      POUND_GYM
    );
    for (let visit = 0; visit < 20; visit++)
      lifter.train().train(undefined, { gym: GYM });
    assert.equal(lifter.prescribe().plan.base, 40);
    assert.equal(
      weightText(convertWeight(convertWeight(40, 'lb', 'kg'), 'kg', 'lb')),
      '40'
    );
  });
});
