import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder: string) => COMMANDS.map((name) => path.join(folder, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find((file) => existsSync(file));
  if (!executablePath) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
