import { expect, type BrowserContext, type Page } from '@playwright/test';
import { saveSession } from '../../services/session/savedSession';
import { startTestServer, type TestAccount, type TestServer } from '../support/testServer';
import { WEB_BUILD } from '../support/webBuild';
import { test as base } from './support/warmBrowser';

export { expect };

/** What Chromium itself logs for a request that fails or is refused. */
export const FAILED_REQUEST = /Failed to load resource/;

// Paper asks for native animation everywhere, and react-native-web remarks that a browser has none.
const NO_NATIVE_DRIVER = /`useNativeDriver` is not supported/;

interface Fixtures {
  /** A fresh account on the top tier. */
  account: TestAccount;
  /** Opens a path in `page`, signed in. */
  open(path?: string, as?: TestAccount): Promise<void>;
  /** The same in another browser profile, which stands for a second device. */
  openElsewhere(path?: string, as?: TestAccount): Promise<Page>;
  /** Any other console error or warning, and any uncaught exception, fails the test. */
  consoleGuard: { allow(pattern: RegExp): void; watch(context: BrowserContext): void };
}

export async function openSignedIn(page: Page, path: string, account: TestAccount) {
  const entries: Record<string, string | null> = {};
  const store = { get: () => null, set: (key: string, value: string | null) => void (entries[key] = value) };
  saveSession({ preferences: store, secrets: store }, account);
  // Once only, so that signing out survives a reload.
  await page.addInitScript(
    ([marker, items]) => {
      if (location.protocol === 'http:' && !localStorage.getItem(marker))
        Object.assign(localStorage, items, { [marker]: 'done' });
    },
    [`seeded-${account.id}`, entries] as const,
  );
  await page.goto(path);
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: WEB_BUILD });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  account: async ({ server }, provide) => provide(await server.createAccount()),

  open: ({ page, account }, provide) => provide((path = '/', as = account) => openSignedIn(page, path, as)),

  openElsewhere: async ({ browser, account, consoleGuard }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (path = '/', as = account) => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleGuard.watch(context);
      const page = await context.newPage();
      await openSignedIn(page, path, as);
      return page;
    });
    for (const context of contexts) await context.close();
  },

  consoleGuard: [
    async ({ context }, provide) => {
      const allowed = [NO_NATIVE_DRIVER];
      const problems: string[] = [];
      const watch = (watched: BrowserContext) => {
        watched.on(
          'console',
          (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()),
        );
        watched.on('weberror', (error) => problems.push(String(error.error().stack)));
      };
      watch(context);
      await provide({ allow: (pattern) => void allowed.push(pattern), watch });
      expect(problems.filter((text) => !allowed.some((pattern) => pattern.test(text)))).toEqual([]);
    },
    { auto: true },
  ],
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Text on the screen in front. Those behind it stay in the document, hidden. */
export function text(page: Page, shown: string | RegExp) {
  return page.getByText(shown, { exact: true }).filter({ visible: true });
}

/** Picks from a `Select`. */
export async function choose(page: Page, label: string, choice: string | RegExp) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page
    .getByRole('menuitem')
    .filter({ has: page.getByText(choice, { exact: true }) })
    .first()
    .click();
}

export interface PickableFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses a button, and hands a file to the chooser that it opens. */
export async function chooseFile(page: Page, buttonName: string | RegExp, file: PickableFile) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

/** The address follows a step back a moment after the screen does, and a reload before that would undo the step. */
export async function reloadAt(page: Page, path: string) {
  await expect(page).toHaveURL((url) => url.pathname === path);
  await page.reload();
}

export async function signInByMail(page: Page, server: TestServer, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codeFor(email)!);
  await button(page, 'Sign in').click();
}
