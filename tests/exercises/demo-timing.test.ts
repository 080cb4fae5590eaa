import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  frameAt,
  LAST_FRAME,
  REP_MS,
  timeAtFrame
} from '@/features/exercises/demo/demo-timing';

test('the loop reaches both ends and never jumps, also from one rep to the next', () => {
  const frames = Array.from({ length: REP_MS / 4 }, (_, tick) =>
    frameAt(tick * 16, false)
  );
  assert.deepEqual([Math.min(...frames), Math.max(...frames)], [0, LAST_FRAME]);
  assert.ok(
    frames.slice(1).every((frame, tick) => Math.abs(frame - frames[tick]) < 0.5)
  );
});

test('playing resumes from the paused frame, in the direction that it had', () => {
  for (const [pausedAt, direction] of [
    [REP_MS * 0.3, 1],
    [REP_MS * 2.8, -1]
  ]) {
    for (let frame = 0; frame <= LAST_FRAME; frame++) {
      assert.ok(
        Math.abs(frameAt(timeAtFrame(frame, pausedAt, false), false) - frame) <
          1e-9
      );
    }
    assert.equal(
      Math.sign(frameAt(timeAtFrame(5, pausedAt, false) + 16, false) - 5),
      direction
    );
  }
});

test('a one-way demo never runs backward, and resumes from the paused frame', () => {
  const frames = Array.from({ length: REP_MS }, (_, ms) => frameAt(ms, true));
  assert.deepEqual([frames[0], frames.at(-1)], [0, LAST_FRAME]);
  assert.ok(frames.slice(1).every((frame, ms) => frame >= frames[ms]));
  assert.equal(frameAt(REP_MS, true), 0);

  const resumed = timeAtFrame(5, REP_MS * 0.8, true);
  assert.ok(Math.abs(frameAt(resumed, true) - 5) < 1e-9);
});
