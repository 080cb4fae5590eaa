import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { replayHistory } from '@/engine/replay';
import {
  BARBELL,
  BODYWEIGHT,
  Lifter,
  POUND_GYM,
  TENS,
  TIMED
} from '@tests/engine/lifter';

const ADDED = { slot: null };

describe('replay', () => {
  it('follows a deleted session, in whatever order sessions are given', () => {
    const lifter = new Lifter({ startWeight: 60 }).repeat(3);
    assert.equal(lifter.first(), '67.5x5');
    lifter.state = replayHistory({
      sessions: lifter.sessions.slice(0, 2).reverse(),
      events: [],
      traitsOf: () => BARBELL
    });
    assert.equal(lifter.first(), '65x5');
  });

  it('keeps a weight set by hand, even before any session', () => {
    const byHand = { type: 'set-weight', weight: 70 };
    assert.equal(
      new Lifter({ startWeight: 60 }).train().choose(byHand).run(2),
      '70x5 72.5x5'
    );
    assert.equal(new Lifter().choose(byHand).run(2), '70x5 72.5x5');
  });

  it('moves a scheme once when its exercise appears twice', () => {
    const lifter = new Lifter({ startWeight: 100 }).train();
    lifter.finish([lifter.open(), lifter.open('60x12', ADDED)]);
    assert.equal(lifter.first(), '105x5');
  });

  it('keeps a state that does not grow with history', () => {
    const lifter = new Lifter({ startWeight: 60, increment: 0 }).repeat(10);
    const size = () => JSON.stringify(lifter.state).length;
    const early = size();
    lifter.repeat(200);
    assert.ok(size() < early + 30);
  });
});

describe('schemes', () => {
  it('start at the Epley equivalent, rounded down, and then move apart', () => {
    const lifter = new Lifter({ startWeight: 80 }).train();
    assert.equal(lifter.run(2, { slot: TENS }), '70x10 72.5x10');
    assert.equal(lifter.first(), '82.5x5');
  });

  it('ask for a weight with no history, and start from the answer even after a miss', () => {
    const lifter = new Lifter();
    assert.equal(lifter.prescribe().plan.needsWeight, true);
    assert.equal(lifter.first(), '20x5');
    assert.equal(lifter.train('60x5, 60x5, 60x4').first(), '60x5');
    assert.equal(lifter.prescribe().plan.needsWeight, undefined);
  });

  it('use the default increment of the gym’s unit, and lose nothing to a visit', () => {
    const lifter = new Lifter({ startWeight: 100, increment: 2.5 });
    assert.equal(
      lifter.train('220x5', { gym: POUND_GYM }).prescribe().plan.base,
      100
    );
    assert.equal(lifter.run(2, { gym: POUND_GYM }), '220x5 225x5');
  });
});

describe('a lift added to a session', () => {
  const rows = [
    ['60x5, 60x5, 60x5', '62.5x5', 'linear:5-5'],
    ['60x9, 60x7', '62.5x7', 'linear:7-7'],
    ['20x10, 20x10, 20x10', '20x11', 'double:8-12'],
    ['20x12', '22.5x8', 'double:8-12'],
    ['20x15, 20x13', '20x14', 'double:12-20']
  ];
  for (const [log, next, scheme] of rows) {
    it(`goes from a first [${log}] to ${next}, logged or imported`, () => {
      for (const lifter of [
        new Lifter().train(log, ADDED),
        new Lifter().import(log)
      ]) {
        assert.equal(lifter.first(ADDED), next);
        assert.equal(lifter.prescribe(ADDED).plan.scheme, scheme);
      }
    });
  }

  it('uses its latest scheme, with as many sets as were logged', () => {
    const lifter = new Lifter({ startWeight: 100 }).train();
    assert.equal(lifter.train('102.5x5', ADDED).first(), '105x5');
    assert.equal(
      lifter.train('105x5, 105x5, 105x5, 105x3', ADDED).outcome.verdict,
      'strike'
    );
  });

  it('progresses with no load too', () => {
    assert.equal(
      new Lifter({}, BODYWEIGHT).train('0x4, 0x3', ADDED).first(ADDED),
      '0x4'
    );
    assert.equal(
      new Lifter({}, TIMED).train('0x45', ADDED).first(ADDED),
      '0x50'
    );
  });
});

describe('imported sessions', () => {
  it('set the weight when newest, in either unit, and anchor a ramp', () => {
    const lifter = new Lifter({ startWeight: 60 })
      .train()
      .import('135x5, 225x5, 225x5', { unit: 'lb' });
    assert.equal(lifter.first(), '100x5');
    assert.equal(lifter.run(4, { after: 12 }), '90x5 95x5 100x5 102.5x5');
  });

  it('set nothing once a logged session is newer', () => {
    const lifter = new Lifter({ startWeight: 60 }).repeat(2);
    const [imported] = new Lifter().import('100x5', { after: 3 }).sessions;
    lifter.state = replayHistory({
      sessions: [...lifter.sessions, imported],
      events: [],
      traitsOf: () => BARBELL
    });
    assert.equal(lifter.first(), '65x5');
  });

  it('give no strikes, and yield to a weight set by hand', () => {
    const lifter = new Lifter({ startWeight: 100 })
      .repeat(2, '100x4')
      .import('100x5, 100x2');
    assert.equal(lifter.first(), '100x5');
    assert.equal(
      lifter.choose({ type: 'set-weight', weight: 80 }).first(),
      '80x5'
    );
  });
});
