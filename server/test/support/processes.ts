import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {onTestFinished} from 'vitest';

/** Runs a TypeScript entry point, and resolves when it has printed its first line. */
export async function spawnEntryPoint(
  path: string,
  env: NodeJS.ProcessEnv,
  ...args: string[]
) {
  const child = spawn(process.execPath, ['--import', 'tsx', path, ...args], {
    cwd: new URL('../..', import.meta.url),
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exitCode = new Promise(resolve => child.on('exit', resolve));
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return {child, firstLine, exitCode};
}
