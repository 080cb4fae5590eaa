import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { exerciseBySlug } from '@/catalog/exercises';
import { isWithinLimits } from '@/engine/entry-limits';
import {
  loadableWeights,
  nearestLoad,
  platesPerSide,
  stepWeight
} from '@/engine/loads';
import { suggestStartingWeight } from '@/engine/starting-weight';
import { weightText } from '@/engine/units';
import { warmupSets } from '@/engine/warmups';
import {
  BARBELL,
  DOUBLE,
  DUMBBELL,
  DUP,
  FIVES,
  GYM,
  Lifter,
  MACHINE,
  POUND_GYM,
  written
} from '@tests/engine/lifter';
import { previewLift } from '@tests/support/preview-lift';

const nearest = (exercise, gym, weight) =>
  nearestLoad(loadableWeights(exercise, gym), weight);

describe('loadable weights', () => {
  it('round to the nearest, ties down, within what the gym has', () => {
    assert.deepEqual(
      [5, 61.25, 61.3, 900].map(weight => nearest(BARBELL, GYM, weight)),
      [20, 60, 62.5, 297.5]
    );
    assert.deepEqual(
      [1, 17.5, 18, 50].map(weight => nearest(DUMBBELL, GYM, weight)),
      [4, 15, 20, 34]
    );
  });

  it('solve plates exactly', () => {
    const gym = { ...GYM, plates: [25, 15, 15] };
    assert.equal(nearest(BARBELL, gym, 80), 80);
    assert.deepEqual(platesPerSide(80, BARBELL, gym), [15, 15]);
    assert.deepEqual(platesPerSide(102.5, BARBELL, GYM), [25, 15, 1.25]);
    assert.deepEqual(
      [20, 19, 21].map(weight => platesPerSide(weight, BARBELL, GYM)),
      [[], null, null]
    );
  });

  it('use an exercise’s own bar or step, and the gym’s over both', () => {
    const curl = { ...BARBELL, barWeight: { kg: 10, lb: 25 } };
    const gym = { ...GYM, overrides: { lift: { barWeight: 7, step: 0 } } };
    assert.equal(nearest(curl, GYM, 0), 10);
    assert.equal(nearest(curl, gym, 10), 9.5);
    assert.equal(
      nearest(MACHINE, { ...GYM, overrides: { lift: { step: 7 } } }, 30),
      28
    );
  });

  it('step from any weight, and stop at the ends', () => {
    const loads = loadableWeights(DUMBBELL, GYM);
    assert.deepEqual(
      [15, 16, 34].map(weight => stepWeight(loads, weight, 1)),
      [20, 20, 34]
    );
    assert.deepEqual(
      [20, 16, 4].map(weight => stepWeight(loads, weight, -1)),
      [15, 15, 4]
    );
  });

  it('still step when the gym lists nothing for the lift', () => {
    assert.equal(nearest(DUMBBELL, { ...GYM, dumbbells: [] }, 21), 20);
  });
});

describe('around the working sets', () => {
  const warmups = (startWeight, exercise = BARBELL) =>
    written(
      warmupSets(
        new Lifter({ startWeight }, exercise).prescribe().plan,
        exercise
      )
    );

  it('warm-ups climb in loadable jumps', () => {
    assert.equal(warmups(100), '20x10 45x5 65x3 85x2');
    assert.equal(warmups(30), '20x10');
    assert.equal(warmups(20), '');
    assert.equal(warmups(30, DUMBBELL), '15x8 24x4');
  });

  it('a suggested start is light, and grows with experience', () => {
    assert.equal(suggestStartingWeight(BARBELL, POUND_GYM), 45);
    const [goblet, split] = ['goblet-squat', 'dumbbell-split-squat'].map(slug =>
      suggestStartingWeight(exerciseBySlug(slug), GYM)
    );
    assert.ok(split < goblet);
    assert.equal(suggestStartingWeight(BARBELL, GYM, 'advanced'), 50);
  });

  it('figures have no float noise, and entries have limits', () => {
    assert.equal(weightText(0.1 + 0.2, 'kg'), '0.3 kg');
    assert.deepEqual(
      [5.5, 6.5, 7.2, 10, NaN].map(rpe => isWithinLimits('rpe', rpe)),
      [false, true, false, true, false]
    );
  });

  for (const scheme of [FIVES, DOUBLE, DUP]) {
    it(`a ${scheme.model} preview is what training then gives`, () => {
      const lifter = new Lifter({
        ...scheme,
        startWeight: 100,
        repPattern: 'ascending'
      }).train();
      const { state, exercise, gym } = lifter;
      const { slot } = lifter.prescribe().plan;
      const before = JSON.stringify(state);
      const plans = previewLift({
        state,
        exercise,
        gym,
        slot,
        count: 7,
        day: lifter.day + 12
      });
      assert.equal(JSON.stringify(state), before);
      lifter.train('', { after: 12 });
      for (const plan of plans) {
        assert.deepEqual(plan, lifter.prescribe().plan);
        lifter.train();
      }
    });
  }
});
