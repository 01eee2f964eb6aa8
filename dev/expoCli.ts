import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const WITHOUT_INTERNET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function spawnWith(stdio: StdioOptions, args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...WITHOUT_INTERNET, ...process.env },
    stdio,
  });
}

export function spawnExpo(...args: string[]): ChildProcess {
  return spawnWith('inherit', args);
}

/** Its progress goes to stderr, so that the caller's own output stays clean. */
export async function runExpo(...args: string[]): Promise<void> {
  const [exitCode] = await once(spawnWith(['inherit', process.stderr, 'inherit'], args), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
