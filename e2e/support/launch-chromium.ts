import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync
    );
  if (!executablePath)
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM to its path.'
    );
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}
