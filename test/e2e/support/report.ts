import type { Page } from '@playwright/test';
import { button } from '../fixtures';

/** Call it before the app opens. Headless Chromium has no print dialog, so what a frame would print is kept. */
export function watchPrinting(page: Page) {
  return page.addInitScript(() => {
    window.print = () => {
      Object.assign(top!, { printed: `<!DOCTYPE html>${document.documentElement.outerHTML}` });
      dispatchEvent(new Event('afterprint'));
    };
  });
}

/** Opens what was printed last in a page of its own, and makes its PDF. */
export async function printedReport(page: Page, press = () => button(page, 'Print or save as PDF').click()) {
  await page.evaluate(() => delete (window as any).printed);
  await press();
  const html = await (
    await page.waitForFunction(() => (window as any).printed, null, { timeout: 60_000 })
  ).jsonValue();
  const report = await page.context().newPage();
  await report.emulateMedia({ media: 'print' });
  await report.setContent(html as string);
  const pdf = await report.pdf({ preferCSSPageSize: true });
  return { report, pdf, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length };
}

/** The cells that are too narrow for their text, and the rows that are taller than the room that they were given. */
export function misfits(report: Page) {
  return report
    .locator('tr')
    .evaluateAll((rows: HTMLElement[]) =>
      rows
        .filter(
          (row) =>
            row.getBoundingClientRect().height * 0.75 > parseFloat(row.style.height) + 0.5 ||
            [...row.children].some((cell) => cell.scrollWidth > cell.clientWidth) ||
            row.getBoundingClientRect().right > document.body.clientWidth,
        )
        .map((row) => row.innerText),
    );
}
