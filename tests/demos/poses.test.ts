import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { describe, it } from 'node:test';

import { globSync } from 'glob';

import { BUNDLED_EXERCISES } from '@/catalog/exercises';
import { checkDemo } from '@tools/demos/checks/check-demo';
import { loadLibrary } from '@tools/demos/library';
import { ASSETS, isDrawn, readStamps, stampOf } from '@tools/demos/output';

const library = loadLibrary();

it('every exercise in the catalogue has a pose', () => {
  const posed = new Set(library.map(entry => entry.slug));
  assert.deepEqual(
    BUNDLED_EXERCISES.map(exercise => exercise.slug).filter(
      slug => !posed.has(slug)
    ),
    []
  );
});

describe('every pose is physically possible', () => {
  for (const { slug, demo } of library)
    it(slug, () => assert.deepEqual(checkDemo(demo), []));
});

describe('the committed pictures', () => {
  it('show every pose as it is now', () => {
    const stamps = readStamps();
    const stale = library.filter(
      entry => !isDrawn(entry.slug) || !stamps.has(stampOf(entry))
    );
    assert.deepEqual(
      stale.map(entry => entry.slug),
      [],
      'Run `pnpm demos`.'
    );
  });

  it('take 35 MB at most', () => {
    const files = globSync('**/*.webp', { cwd: ASSETS, absolute: true });
    const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
    assert.ok(bytes <= 35e6, `They take ${bytes} bytes.`);
  });
});
