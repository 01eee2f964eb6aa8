import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const WITHOUT_INTERNET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(...args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...WITHOUT_INTERNET, ...process.env },
    stdio: 'inherit',
  });
}

export async function runExpo(...args: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(...args), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
