import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** `preferred` names commands to try before the usual ones. */
export function chromiumLaunchOptions(...preferred: string[]): { executablePath: string; args: string[] } {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = [...preferred, ...COMMANDS].flatMap((name) =>
    folders.map((folder: string) => path.join(folder, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find((file) => existsSync(file));
  if (!executablePath) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
