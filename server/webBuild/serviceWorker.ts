import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

/** A browser that is sent to one of these, as in a social sign-in, has to reach the server. */
export const API_PATH =
  /^\/(info|health|ready|auth|account|subscription|changes|classes|properties|views|feeds|objects|media)(\/|\?|$)/;

function integrityOf(file: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

/**
 * The worker holds all files of one release and nothing else. That of a new release fetches its own, and then waits
 * until the user takes it up or the app is closed.
 */
export async function writeServiceWorker(root: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(root, 'sw.js'),
    globDirectory: root,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo puts the fonts and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // Should a file of another release arrive, as during a deployment, the whole update fails and is tried again.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(path.join(root, entry.url)) })),
      }),
    ],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
