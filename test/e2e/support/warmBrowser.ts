import { test as base } from '@playwright/test';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CACHES = ['Cache', 'Code Cache'];

async function withFolder(work: (folder: string) => Promise<void>) {
  const folder = await mkdtemp(path.join(tmpdir(), 'rowlark-browser-'));
  await work(folder);
  await rm(folder, { recursive: true, maxRetries: 5 });
}

/**
 * Each test gets a new browser profile, which shares only its caches with the worker's earlier ones. Playwright's own
 * contexts are private windows, which would compile the app anew at every start.
 */
export const test = base.extend<object, { cacheFolder: string }>({
  cacheFolder: [({}, provide) => withFolder(provide), { scope: 'worker' }],

  context: ({ playwright, cacheFolder }, provide) =>
    withFolder(async (profile) => {
      await mkdir(path.join(profile, 'Default'));
      for (const cache of CACHES) {
        await mkdir(path.join(cacheFolder, cache), { recursive: true });
        await symlink(path.join(cacheFolder, cache), path.join(profile, 'Default', cache));
      }
      const context = await playwright.chromium.launchPersistentContext(profile);
      await provide(context);
      await context.close();
    }),

  page: ({ context }, provide) => provide(context.pages()[0]!),
});
