import assert from 'node:assert/strict';
import { test } from 'node:test';

import { guideFor } from '@/catalog/exercise-guides';
import { BUNDLED_EXERCISES } from '@/catalog/exercises';

test('every exercise has 3 to 5 short steps and 2 mistakes', () => {
  for (const { slug } of BUNDLED_EXERCISES) {
    const guide = guideFor(slug);
    assert.ok(guide, slug);
    assert.ok(guide.steps.length >= 3 && guide.steps.length <= 5, slug);
    assert.equal(guide.mistakes.length, 2, slug);
    for (const line of [...guide.steps, ...guide.mistakes]) {
      assert.match(line, /^[A-Z].{5,110}\.$/);
    }
  }
});

test('no two exercises share their steps or their mistakes', () => {
  for (const part of ['steps', 'mistakes'] as const) {
    const texts = BUNDLED_EXERCISES.map(({ slug }) =>
      guideFor(slug)?.[part].join()
    );
    assert.equal(new Set(texts).size, BUNDLED_EXERCISES.length);
  }
});

test('an unknown slug has no guide', () => {
  assert.equal(guideFor('constructor'), undefined);
});
