import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { globSync } from 'glob';

const FOLDER = '.cache/licences';
const EXPORT = `--env-file=expo.env node_modules/expo/bin/cli export --platform all --no-bytecode --source-maps --output-dir ${FOLDER}`;
const PACKAGE_IN_PATH = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The packages with code in the web, iOS or Android bundle, read from their source maps. */
export function bundledPackages(): string[] {
  execFileSync(process.execPath, EXPORT.split(' '), { stdio: 'inherit' });
  return globSync(`${FOLDER}/**/*.map`).flatMap(file => {
    const map: { sources: string[] } = JSON.parse(readFileSync(file, 'utf8'));
    return map.sources.flatMap(path => PACKAGE_IN_PATH.exec(path)?.[1] ?? []);
  });
}
