import type { Page } from '@playwright/test';
import { button, chooseFile } from '../fixtures';

/** On Import: puts `content` on the clipboard and presses Paste, which opens the preview. */
export async function pasteForImport(page: Page, content: string) {
  await button(page, 'Paste').waitFor();
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), content);
  await button(page, 'Paste').click();
}

export async function pickForImport(page: Page, name: string, content: string | Buffer) {
  await chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** The preview's rows, without its header. */
export function previewRows(page: Page) {
  return page
    .getByRole('table', { name: 'Preview' })
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });
}

export async function startImport(page: Page) {
  await button(page, /^((Import|Update) [\d,]+ objects?|Add [\d,]+, update [\d,]+)$/).click();
}
