import path from 'node:path';
import { runExpo } from '../../dev/expoCli';

export const WEB_BUILD = path.join(__dirname, '..', '..', 'dev', 'dist');

/** The dev entry, built as a release would be. */
export function buildWeb(...options: string[]): Promise<void> {
  return runExpo('export', ...options, '--platform', 'web', '--output-dir', 'dist', 'dev');
}

/** For the browser tests. Minifying would be two fifths of a cold build. */
export default function buildForTests(): Promise<void> {
  return buildWeb('--no-minify');
}
