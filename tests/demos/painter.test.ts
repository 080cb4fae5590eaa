import assert from 'node:assert/strict';
import { it } from 'node:test';

import { MUSCLES } from '@/engine/muscle.types';
import { LEFT, standing } from '@tools/demos/kit';
import { Painter } from '@tools/demos/render/painter';
import { cameraFor } from '@tools/demos/scene/camera';
import { scenesOf } from '@tools/demos/scene/scene';

const SIZE = 160;
const painter = new Painter(SIZE);

/** The column of every orange pixel. */
function litColumns(around, primary, working) {
  const demo = {
    view: [around, 8],
    pose: () => ({ ...standing(), arms: { raise: 25, plane: 90 } })
  };
  const scenes = scenesOf(demo, [0]);
  const pixels = painter.paint(scenes[0], cameraFor(demo, scenes), {
    primary,
    secondary: [],
    working
  });
  return Array.from({ length: SIZE * SIZE }, (_, pixel) => pixel)
    .filter(pixel => pixels[pixel * 4] - pixels[pixel * 4 + 2] > 70)
    .map(pixel => pixel % SIZE);
}

it('lights nothing unasked', () => assert.deepEqual(litColumns(30, []), []));

for (const muscle of MUSCLES) {
  it(`can light the ${muscle}`, () =>
    assert.ok(
      [30, 150].some(around => litColumns(around, [muscle]).length > 10)
    ));
}

it('lights only the working side', () => {
  const columns = litColumns(0, ['biceps', 'quads'], LEFT);
  assert.ok(columns.length > 0 && columns.every(column => column >= SIZE / 2));
});
