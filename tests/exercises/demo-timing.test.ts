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
    frameAt(tick * 16)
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
      assert.ok(Math.abs(frameAt(timeAtFrame(frame, pausedAt)) - frame) < 1e-9);
    }
    assert.equal(
      Math.sign(frameAt(timeAtFrame(5, pausedAt) + 16) - 5),
      direction
    );
  }
});
