import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { button, text } from '../fixtures';

/** On the Export screen. Gives the clipboard's lines. */
export async function copyExport(page: Page, kind: 'Objects' | 'Group summary' = 'Objects') {
  await page.getByRole('radio', { name: new RegExp(`^${kind}`) }).click();
  await button(page, 'Copy').click();
  await text(page, 'Copied').waitFor();
  return (await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/);
}

/** Presses a button, and gives the file that it saves. */
export async function savedFile(page: Page, trigger: Locator = button(page, 'Save/Share')) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
