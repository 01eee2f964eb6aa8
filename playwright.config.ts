import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumLaunchOptions } from './test/support/chromium';

// The headless shell is Chromium without its own windows and menus, which cost a third of a short test.
const { executablePath, args } = chromiumLaunchOptions('chromium-headless-shell');

// A page lives for seconds here, too short for V8's best compilers to earn back their work.
const SHORT_LIVED_PAGES = '--js-flags=--max-opt=2 --liftoff-only --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/webBuild.ts',
  fullyParallel: true,
  // One more than the cores, since tests also wait. Each has a server, and PostgreSQL takes only 100 connections by default.
  workers: Math.min(availableParallelism() + 1, 5),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath, args: [...args, SHORT_LIVED_PAGES] },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // Without a GPU every frame is dear. The acceptance tests run with motion.
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
