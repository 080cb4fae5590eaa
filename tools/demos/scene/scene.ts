import { DEMO_FRAME_COUNT } from '@/catalog/demo-sheet';
import { solveBody, type Body } from '@tools/demos/body/body';
import { flesh } from '@tools/demos/body/flesh';
import { ease, mix } from '@tools/demos/math/scalar';
import type { Demo } from '@tools/demos/scene/demo.types';
import { flatten, type Part } from '@tools/demos/scene/part';

/** One moment of a demo. */
export interface Scene {
  t: number;
  body: Body;
  figure: Part[];
  equipment: Part[];
}

/** The `t` of each frame. The rep slows at both ends. */
const FRAME_TIMES = Array.from({ length: DEMO_FRAME_COUNT }, (_, frame) => {
  const even = frame / (DEMO_FRAME_COUNT - 1);
  return mix(even, ease(0, 1, even), 0.6);
});

export function scenesOf(
  demo: Demo,
  times: readonly number[] = FRAME_TIMES
): Scene[] {
  const bodyAt = (t: number) => solveBody(demo.pose(t));
  const fixed = { start: bodyAt(0), middle: bodyAt(0.5), end: bodyAt(1) };
  return times.map(t => {
    const body = bodyAt(t);
    return {
      t,
      body,
      figure: flesh(body),
      equipment: flatten(demo.props?.({ t, body, ...fixed }))
    };
  });
}
