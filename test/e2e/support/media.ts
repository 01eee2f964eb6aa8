import type { Page } from '@playwright/test';
import { TEST_MOVIE, testPicture } from '../../support/mediaHost';
import { button, chooseFile, expect, type PickableFile } from '../fixtures';

export const MOVIE_FILE: PickableFile = { name: 'clip.webm', mimeType: 'video/webm', buffer: TEST_MOVIE };

export async function pictureFile(buffer?: Buffer): Promise<PickableFile> {
  return { name: 'cover.jpg', mimeType: 'image/jpeg', buffer: buffer ?? (await testPicture()) };
}

/** In the Object editor. It does not wait for the app to take the file. */
export async function offerFile(page: Page, property: string, file: PickableFile, from = 'Library') {
  await chooseFile(page, `${property} from ${from}`, file);
}

/** Fills an empty picture or movie property in the Object editor. */
export async function pickFile(page: Page, property: string, file: PickableFile, from?: string) {
  await offerFile(page, property, file, from);
  await expect(button(page, `Remove ${property}`)).toBeVisible();
}

/** The property's picture in the editor, or its first thumbnail in the list. */
export function pictureOf(page: Page, property: string) {
  const thumbnail = page.getByRole('img', { name: property, exact: true });
  return button(page, `View ${property}`).or(thumbnail).locator('img').first();
}

/** Waits until the browser has really drawn it. */
export async function expectPicture(page: Page, property: string) {
  await expect(pictureOf(page, property)).toBeVisible();
  await expect(pictureOf(page, property)).not.toHaveJSProperty('naturalWidth', 0);
}

export function filesOnDevice(page: Page, folder: 'unsent' | 'seen') {
  return page.evaluate(async (prefix) => {
    const name = (await caches.keys()).find((known) => known.startsWith(prefix));
    return name ? (await (await caches.open(name)).keys()).length : 0;
  }, folder);
}
