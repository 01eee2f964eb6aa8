import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const API_ROOTS =
  'info|health|ready|auth|account|subscription|changes|classes|properties|views|feeds|objects|media';

/** A browser that is sent to one of these, as in a social sign-in, has to reach the server. */
export const API_PATH = new RegExp(`^/(${API_ROOTS})(/|\\?|$)`);

// Requests to the API and to feeds go past the worker. In Chromium, one that reached it just as the user took up a new
// release would keep the old release in charge for minutes.
const DIRECT_ROUTES = [
  ...API_ROOTS.split('|').map((root) => ({ urlPattern: `/${root}{/*}?` })),
  { not: { urlPattern: '/*' } },
].map((condition) => ({ condition, source: 'network' }));
const ROUTES_SCRIPT = 'routes.js';

function integrityOf(file: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

/**
 * The worker holds all files of one release and nothing else. That of a new release fetches its own, and then waits
 * until the user takes it up or the app is closed.
 */
export async function writeServiceWorker(root: string): Promise<void> {
  writeFileSync(
    path.join(root, ROUTES_SCRIPT),
    `addEventListener('install', (event) => event.addRoutes?.(${JSON.stringify(DIRECT_ROUTES)}));\n`,
  );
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
    importScripts: [ROUTES_SCRIPT],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
