import type { Page } from '@playwright/test';
import { button } from '../fixtures';

// Everything that is measured here is in page pixels, as the browser drew it.

/** With View settings open. */
export async function chooseChartKind(
  page: Page,
  name: 'Line' | 'Bar' | 'Point' | 'Area' | 'Sector' | 'Group bars',
) {
  await page
    .getByRole('radiogroup', { name: 'Chart kind' })
    .getByRole('radio', { name, exact: true })
    .click();
}

/** With View settings open. */
export async function addRuler(page: Page, ruler: { axis: 'X' | 'Y'; value: string; label?: string }) {
  const number = (await page.getByRole('group', { name: /^Ruler \d/ }).count()) + 1;
  await button(page, 'Add ruler').click();
  const card = page.getByRole('group', { name: `Ruler ${number}` });
  await card.getByRole('radio', { name: `${ruler.axis} axis` }).click();
  await card.getByRole('textbox', { name: 'Ruler value', exact: true }).fill(ruler.value);
  await card.getByRole('textbox', { name: 'Ruler label' }).fill(ruler.label ?? '');
}

/** The card below the chart. */
export function selectedValues(page: Page) {
  return page.getByRole('region', { name: 'Selected values' });
}

/** One path holds many marks, each starting with a move. From left to right. */
async function drawnMarks(page: Page, testId: string) {
  await page.getByTestId(testId).first().waitFor({ state: 'attached' });
  const boxes = await page.getByTestId(testId).evaluateAll((paths) =>
    paths.flatMap((path) => {
      const origin = path.closest('svg')!.getBoundingClientRect();
      return path
        .getAttribute('d')!
        .split(/(?=M)/)
        .map((outline) => {
          const mark = path.parentNode!.appendChild(
            document.createElementNS(path.namespaceURI, 'path') as SVGPathElement,
          );
          mark.setAttribute('d', outline);
          const { x, y, width, height } = mark.getBBox();
          mark.remove();
          return {
            left: origin.x + x,
            right: origin.x + x + width,
            top: origin.y + y,
            bottom: origin.y + y + height,
          };
        });
    }),
  );
  return boxes.sort((a, b) => a.left - b.left);
}

export function drawnBars(page: Page) {
  return drawnMarks(page, 'chart-bars');
}

/** The dots of a point chart, or of a line or area with few points. */
export async function drawnPoints(page: Page) {
  return (await drawnMarks(page, 'chart-dots')).map(({ left, top }) => ({ x: left, y: top }));
}

export async function drawnRulers(page: Page) {
  await page.getByTestId('chart-drawing').waitFor();
  return page.getByTestId('chart-ruler').evaluateAll((lines) =>
    lines.map((line) => {
      const origin = line.closest('svg')!.getBoundingClientRect();
      const { x, y, width, height } = (line as SVGLineElement).getBBox();
      return { x1: origin.x + x, x2: origin.x + x + width, y1: origin.y + y, y2: origin.y + y + height };
    }),
  );
}

/** The number that a reader would take from the Y axis's grid lines and labels for a height on the page. */
export async function yValueAt(page: Page, y: number) {
  const ticks = await page
    .getByTestId('chart-axis-y')
    .locator('text')
    .evaluateAll((labels) =>
      labels.map((label) => {
        const { top, bottom } = label.parentNode!.querySelector('line')!.getBoundingClientRect();
        return { value: Number(label.textContent.replaceAll(',', '')), y: (top + bottom) / 2 };
      }),
    );
  const [first, last] = [ticks[0]!, ticks.at(-1)!];
  return first.value + ((y - first.y) / (last.y - first.y)) * (last.value - first.value);
}
