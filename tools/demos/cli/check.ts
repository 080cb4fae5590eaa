import { parseArgs } from 'node:util';

import { BUNDLED_EXERCISES } from '@/catalog/exercises';
import { solveBody } from '@tools/demos/body/body';
import { LEFT } from '@tools/demos/body/sides';
import { checkDemo } from '@tools/demos/checks/check-demo';
import { coordinates } from '@tools/demos/checks/fault';
import { run } from '@tools/demos/cli/run';
import { loadLibrary, select } from '@tools/demos/library';
import type { Demo } from '@tools/demos/scene/demo.types';

function describeJoints(demo: Demo, t: number): string {
  const body = solveBody(demo.pose(t));
  const { shoulder, elbow, grip, bend: elbowBend } = body.arm(LEFT);
  const { hip, knee, ankle, bend: kneeBend } = body.leg(LEFT);
  const joints = Object.entries({
    shoulder,
    elbow,
    grip,
    hip,
    knee,
    ankle
  }).map(([name, point]) => `${name} ${coordinates(point)}`);
  return `t=${t}: left ${joints.join(' ')}; elbow ${Math.round(elbowBend)}°, knee ${Math.round(kneeBend)}°`;
}

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { joints: { type: 'boolean' }, missing: { type: 'boolean' } }
  });
  const library = loadLibrary();
  if (values.missing) {
    const missing = BUNDLED_EXERCISES.filter(
      ({ slug }) => !library.some(entry => entry.slug === slug)
    );
    console.log(
      missing.map(({ slug }) => slug).join('\n') || 'Every exercise has a pose.'
    );
    return;
  }
  const entries = select(library, positionals);
  let failed = 0;
  for (const { slug, demo } of entries) {
    const faults = checkDemo(demo);
    const lines = [
      ...faults,
      ...(values.joints ? [0, 0.5, 1].map(t => describeJoints(demo, t)) : [])
    ];
    if (lines.length > 0) console.log([slug, ...lines].join('\n  '));
    if (faults.length > 0) failed++;
  }
  console.log(`${entries.length - failed} of ${entries.length} poses pass.`);
  if (failed > 0) process.exitCode = 1;
});
