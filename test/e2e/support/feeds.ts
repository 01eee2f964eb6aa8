import type { Page } from '@playwright/test';
import { startFeedSource, type FeedSource } from '../../support/feedSource';
import { test as base, button, expect, field } from '../fixtures';
import { radio } from './views';

const INTERVAL_SEC = 5;

/** Adds `source`, a feed's host, and a page clock that `passInterval` can move on. */
export const test = base.extend<{ source: FeedSource }>({
  source: async ({ page }, provide) => {
    await page.clock.install();
    const source = await startFeedSource();
    await provide(source);
    await source.close();
  },
});

/** On the Feed screen. */
export async function fillFeed(
  page: Page,
  url: string,
  ...choices: ('CSV' | 'JSON' | 'Append' | 'Replace')[]
) {
  await field(page, 'URL').fill(url);
  await field(page, 'Interval in seconds').fill(String(INTERVAL_SEC));
  for (const name of choices) await radio(page, name).click();
}

export async function startFeed(...settings: Parameters<typeof fillFeed>) {
  await fillFeed(...settings);
  await button(settings[0], 'Start').click();
}

/** The card with the state ("Running", "Stopped", "Offline", "Error"), the last run and its message. */
export function feedStatus(page: Page) {
  return page.getByRole('group', { name: 'Feed status' });
}

export function passInterval(page: Page) {
  return page.clock.fastForward(INTERVAL_SEC * 1_000);
}

/** Skips ahead until the source has had `count` requests. Small steps keep a slow reply clear of the timeout. */
export async function tickUntil(page: Page, source: FeedSource, count = source.requests.length + 1) {
  await expect
    .poll(
      async () => {
        if (source.requests.length < count) await page.clock.fastForward(1_000);
        return source.requests.length;
      },
      { intervals: [100] },
    )
    .toBeGreaterThanOrEqual(count);
}
