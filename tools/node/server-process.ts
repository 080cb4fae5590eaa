import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

type Settings = Record<string, string>;

/** With these settings alone, so that no `DATABASE_URL` of the caller's is ever used. */
const launch = (args: string[], settings: Settings) =>
  spawn(process.execPath, ['--import', 'tsx', 'server/cli.ts', ...args], {
    cwd: join(__dirname, '../..'),
    env: settings as NodeJS.ProcessEnv
  });

export async function runServerCommand(args: string[], settings: Settings) {
  const child = launch(args, settings);
  const [output, errors] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit')
  ]);
  return { code: child.exitCode, output: (output + errors).trim() };
}

/** What `pnpm server:start` runs, on a free port. */
export async function spawnServer(settings: Settings) {
  const child = launch(['start'], { PORT: '0', ...settings });
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error('The server did not start.');
  async function close(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }
  return { url, close };
}
