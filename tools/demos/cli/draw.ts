import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { run } from '@tools/demos/cli/run';
import { loadLibrary, select } from '@tools/demos/library';
import {
  isDrawn,
  readStamps,
  stampOf,
  writeAssetIndex,
  writeStamps
} from '@tools/demos/output';

/** Draws slugs from a shared queue in a process of its own, until the queue is empty. */
function work(queue: string[], onDrawn: (slug: string) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const worker = fork(path.join(__dirname, 'draw-worker.ts'));
    const next = () =>
      queue.length > 0 ? worker.send(queue.shift()!) : worker.disconnect();
    worker.on('message', (slug: string) => {
      onDrawn(slug);
      next();
    });
    worker.on('exit', code =>
      code === 0 ? resolve() : reject(new Error('A drawing process failed.'))
    );
    next();
  });
}

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { jobs: { type: 'string' }, force: { type: 'boolean' } }
  });
  const jobs = Number(values.jobs ?? availableParallelism());
  if (!Number.isInteger(jobs) || jobs < 1)
    throw new Error('--jobs takes a whole number from 1.');

  const library = loadLibrary();
  const slugs = library.map(entry => entry.slug);
  const wanted = new Map(
    select(library, positionals).map(entry => [entry.slug, stampOf(entry)])
  );
  const known = readStamps();
  const queue = [...wanted]
    .filter(
      ([slug, stamp]) => values.force || !known.has(stamp) || !isDrawn(slug)
    )
    .map(([slug]) => slug);

  // A merge can leave two lines for one slug, so the stamps are kept as lines.
  let stamps = [...known].filter(line => {
    const slug = line.split(' ')[0]!;
    return wanted.has(slug)
      ? wanted.get(slug) === line && !queue.includes(slug)
      : slugs.includes(slug);
  });
  const save = () => {
    writeStamps(stamps);
    writeAssetIndex(slugs.filter(isDrawn));
  };

  const total = queue.length;
  let done = 0;
  console.log(`Drawing ${total} of ${wanted.size} demos.`);
  save();
  const onDrawn = (slug: string) => {
    stamps = [...stamps, wanted.get(slug)!];
    save();
    console.log(`${++done}/${total} ${slug}`);
  };
  await Promise.all(
    Array.from({ length: Math.min(jobs, total) }, () => work(queue, onDrawn))
  );
});
