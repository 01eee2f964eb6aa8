import path from 'node:path';
import { runExpo } from '../../dev/expoCli';

export const WEB_BUILD = path.join(__dirname, '..', '..', 'dev', 'dist');

/** The dev entry, built as a release would be, for the browser tests and benchmarks. */
export default function buildWeb(): Promise<void> {
  return runExpo('export', '--platform', 'web', '--output-dir', 'dist', 'dev');
}
