import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DUMBBELL, DUP, HOTEL, Lifter } from '@tests/engine/lifter';

const at = (startWeight, exercise) =>
  new Lifter({ ...DUP, startWeight }, exercise);
const struckRotation = lifter => lifter.train('20x1').repeat(2);

describe('daily undulating', () => {
  it('rotates, and adds the increment after three hits', () => {
    assert.equal(at(120).run(6), '102.5x5 90x8 77.5x12 105x5 92.5x8 80x12');
  });

  it('takes a better Epley that two sets reached', () => {
    assert.equal(
      at(120).train('115x5, 115x5, 102.5x5').repeat(2).first(),
      '115x5'
    );
    assert.equal(
      at(120).train('115x5, 102.5x5, 102.5x5').repeat(2).first(),
      '105x5'
    );
  });

  it('holds after a hit under the prescribed weight, or an eased day', () => {
    assert.equal(
      at(120).train('100x5, 100x5, 100x5').repeat(2).first(),
      '102.5x5'
    );
    assert.equal(
      at(120).repeat(3, undefined, { easing: 'trim' }).first(),
      '102.5x5'
    );
  });

  it('says why the working max holds', () => {
    const reason = lifter => lifter.prescribe().explanation.reason;
    assert.match(reason(struckRotation(at(120))), /with a miss \(1 of 3\)/);
    assert.match(
      reason(at(120).train('102.5x5').repeat(2)),
      /2 of 3 days clean/
    );
  });

  it('rotates only when the lift is performed', () => {
    assert.equal(at(120).train().train('').first(), '90x8');
  });

  it('takes 10% off after three rotations in a row with a strike', () => {
    const lifter = struckRotation(struckRotation(at(120)));
    assert.equal(lifter.first(), '102.5x5');
    assert.equal(struckRotation(lifter).prescribe().plan.base, 108);
  });

  it('keeps the heavy day at or above the lightest load', () => {
    const lifter = struckRotation(struckRotation(struckRotation(at(25))));
    assert.equal(lifter.outcome.change.to.toFixed(2), '23.53');
  });

  it('seeds from two sets, else from 90% of a lone one, else asks', () => {
    const base = lifter => lifter.prescribe().plan.base;
    assert.equal(
      base(at(null).import('90x10, 90x10').import('80x5, 80x5')),
      120
    );
    assert.equal(base(at(null).import('90x10, 40x5')), 108);
    assert.equal(at(null).prescribe().plan.needsWeight, true);
    assert.equal(
      at(null).import('90x10, 90x10').prescribe({ after: 57 }).plan.needsWeight,
      true
    );
  });

  it('works the e1RM back from a first weight or one set by hand', () => {
    assert.equal(at(null).train('85x5, 85x5, 85x5').first(), '75x8');
    assert.equal(
      at(120).train().choose({ type: 'set-weight', weight: 75 }).run(2),
      '75x8 65x12'
    );
  });

  it('ramps back on the working e1RM while it keeps rotating', () => {
    assert.equal(
      at(120).repeat(3).run(4, { after: 12 }),
      '92.5x5 85x8 77.5x12 105x5'
    );
  });

  it('is eased at a small gym only on the days that do not fit', () => {
    const lifter = at(28, DUMBBELL).repeat(2).train(undefined, { gym: HOTEL });
    assert.equal(lifter.prescribe({ gym: HOTEL }).plan.eased, 'gym');
  });
});
