import type { Page } from '@playwright/test';
import type { PropertyType, Value, ViewSetting } from '@rowlark/core';
import sharp from 'sharp';
import { test as base, button, choose, expect, field, text } from './fixtures';
import {
  addRuler,
  chooseChartKind,
  drawnBars,
  drawnPoints,
  drawnRulers,
  selectedValues,
  yValueAt,
} from './support/chart';
import { savedFile } from './support/exporting';
import { inViewSettings, radio, search, seedView } from './support/views';

interface Table {
  name: string;
  types: Record<string, PropertyType>;
  rows: Value[][];
}

type OpenChart = (
  table: Table,
  slots: Parameters<typeof seedView>[2],
  settings?: Partial<ViewSetting>,
) => Promise<void>;

const test = base.extend<{ openChart: OpenChart }>({
  openChart: ({ page, account: { api }, open }, provide) =>
    provide(async ({ name, types, rows }, slots, settings) => {
      const dataClass = await api.createClass(name, types, rows);
      await seedView(api, dataClass, slots, { displayMode: 'chart', ...settings });
      await open(`/class/${dataClass.id}`);
      await selectedValues(page).waitFor();
    }),
});

const PRESSURE: Table = {
  name: 'Pressure',
  types: { Arm: 'string', Day: 'date', Systolic: 'integer', Diastolic: 'integer' },
  rows: [
    ['left', '2024-03-01', 120, 80],
    ['left', '2024-03-01', 126, 84],
    ['left', '2024-03-05', 131, 85],
    ['right', '2024-03-09', 150, 95],
    ['right', '2024-03-10', null, null],
  ],
};

const ACCOUNT: Table = {
  name: 'Account',
  types: { Category: 'string', Items: 'integer', Amount: 'double' },
  rows: [
    ['Salary', 1, 3000],
    ['Rent', 1, -900],
    ['Food', 4, -200],
    ['Food', 2, -100],
  ],
};

/** The labels that, as the browser has set them, leave the drawing or touch another. */
function clashingLabels(page: Page) {
  return page.getByTestId('chart-drawing').evaluate((drawing) => {
    const frame = drawing.getBoundingClientRect();
    const labels = [...drawing.querySelectorAll('text, [data-testid=chart-ruler-label]')];
    const boxes = labels.map((label) => label.getBoundingClientRect());
    const overlap = (a: DOMRect, b: DOMRect) => ({
      width: Math.min(a.right, b.right) - Math.max(a.left, b.left),
      height: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
    });
    const clashes = (box: DOMRect) =>
      overlap(box, frame).width < box.width - 1 ||
      overlap(box, frame).height < box.height - 1 ||
      boxes.some((other) => other !== box && Math.min(...Object.values(overlap(box, other))) > 1);
    return labels.filter((_, i) => clashes(boxes[i]!)).map(({ textContent }) => textContent);
  });
}

test('the legend hides a series, and the arrows lead to the objects behind a point', async ({
  page,
  openChart,
}) => {
  await openChart(PRESSURE, ['Arm', 'Day', 'Systolic']);
  await expect(page.getByRole('heading', { name: 'Systolic, average by day' })).toBeVisible();
  await expect(text(page, '1 object has no Systolic and is left out.')).toBeVisible();
  expect(await drawnPoints(page)).toHaveLength(3);

  await button(page, 'Hide right').click();
  await expect(page.getByRole('img', { name: /1 series.*Systolic average from 123 to 131/ })).toBeVisible();
  expect(await drawnPoints(page)).toHaveLength(2);
  await button(page, 'Show right').click();
  await expect.poll(() => drawnPoints(page)).toHaveLength(3);

  await button(page, 'Next value').press('Enter');
  await expect(selectedValues(page)).toContainText(/left.*Mar 1, 2024.*123/);
  await button(page, 'Show 2 objects').click();
  await button(page, /Systolic 126/).click();
  await expect(field(page, 'Diastolic')).toHaveValue('84');
});

test('a second measure and two rulers are set in View settings and drawn in place', async ({
  page,
  openChart,
}) => {
  await openChart(PRESSURE, [null, 'Day', 'Systolic', 'Diastolic']);
  await inViewSettings(page, async () => {
    await page.getByRole('switch', { name: 'Also plot the third and fourth' }).first().click();
    await addRuler(page, { axis: 'Y', value: '-20.5', label: 'Floor' });
    await field(page, 'Ruler value').fill('low');
    await expect(page.getByRole('group', { name: 'Ruler 1' }).getByRole('alert')).toBeVisible();
    await addRuler(page, { axis: 'X', value: '3/5/2024', label: 'New pills' });
    await expect(button(page, 'Add ruler')).toBeHidden();
  });

  await expect(page.getByRole('group', { name: 'Legend' }).getByRole('button')).toHaveText([
    'Systolic',
    'Diastolic',
  ]);
  await expect(page.getByTestId('chart-ruler-label')).toHaveText(['Floor-20.5', 'New pillsMar 5, 2024']);
  const [floor, pills] = await drawnRulers(page);
  const points = await drawnPoints(page);
  expect(await yValueAt(page, floor!.y1)).toBeCloseTo(-20.5, 1);
  expect(points.filter(({ x }) => Math.abs(x - pills!.x1) < 1)).toHaveLength(2);

  await inViewSettings(page, () => button(page, 'Remove ruler 1').click());
  await expect(page.getByTestId('chart-ruler-label')).toHaveText(['New pillsMar 5, 2024']);
});

test('a sector chart names what it omits and can show it, and group bars show both signs', async ({
  page,
  openChart,
}) => {
  await openChart(ACCOUNT, ['Category', 'Items', 'Amount'], { chartKind: 'sector' });
  await expect(button(page, 'Hide Food, 2, 50%')).toBeVisible();
  await inViewSettings(page, async () => {
    await radio(page, 'Aggregate').click();
    await choose(page, 'Aggregate to show', 'Amount sum');
  });
  await expect(text(page, '2 negative groups are left out: Rent and Food.')).toBeVisible();

  await button(page, 'Show the negative ones').click();
  await page.getByRole('img', { name: /largest is Rent, with 75%/ }).click({ position: { x: 45, y: 45 } });
  await expect(selectedValues(page)).toContainText(/Food.*-300\.00.*25%/);

  await inViewSettings(page, () => chooseChartKind(page, 'Group bars'));
  const [salary, rent] = await page
    .getByTestId('chart-group-bar')
    .evaluateAll((bars) => bars.map((bar) => bar.getBoundingClientRect()));
  expect(rent!.right).toBeCloseTo(salary!.left, 0);
  expect(rent!.width / salary!.width).toBeCloseTo(0.3);
});

test('a chart is shared as a picture that holds its bars', async ({ page, openChart }) => {
  await openChart(PRESSURE, [null, 'Day', { propertyId: 'Systolic', color: '#7C3AED' }], {
    chartKind: 'bar',
  });
  const { name, buffer } = await savedFile(page, button(page, 'Share chart as an image'));
  expect(name).toMatch(/^Pressure - Systolic, sum by day.*\.png$/);
  const pixels = (await sharp(buffer).removeAlpha().raw().toBuffer()).toString('hex').match(/.{6}/g)!;
  expect(pixels.filter((color) => color === '7c3aed').length / pixels.length).toBeGreaterThan(0.05);
});

test('a filtered chart by quarter says so, keeps its colours, and leaves room for its values', async ({
  page,
  openChart,
}) => {
  const rows = ['Food', 'Rent', 'Travel'].flatMap((category, i) =>
    ['2023-11-05', '2024-02-10', '2024-08-20', '2024-10-02'].map((day) => [
      category,
      day,
      100 * (i + 1),
      'By card',
    ]),
  );
  await page.setViewportSize({ width: 390, height: 760 });
  await openChart(
    { name: 'Costs', types: { Category: 'string', Day: 'date', Amount: 'integer', Note: 'string' }, rows },
    [
      'Category',
      { propertyId: 'Day', precision: 1, period: 'quarter' },
      { propertyId: 'Amount', filters: [{ op: 'gt', operand: '100' }] },
      'Note',
    ],
    { chartKind: 'bar', rulers: [{ axis: 'x', value: Date.UTC(2024, 8, 28), label: 'Moved' }] },
  );
  await expect(page.getByRole('heading', { name: 'Amount, sum by quarter' })).toBeVisible();
  await expect(text(page, 'Costs · 8 of 12 objects')).toBeVisible();
  const xAxis = page.getByTestId('chart-axis-x');
  await expect(xAxis.locator('text')).toHaveText(['Q4', '2023', 'Q1', '2024', 'Q2', 'Q3', 'Q4']);
  const [moved] = await drawnRulers(page);
  expect((await drawnBars(page)).filter(({ left }) => left > moved!.x1)).toHaveLength(2);

  await button(page, 'Next value').click();
  await expect(selectedValues(page)).toContainText(/Rent.*Q4 2023.*200.*By card/);
  await expect(xAxis).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('group', { name: 'Legend' })).toBeInViewport({ ratio: 0.99 });

  const bars = page.getByTestId('chart-bars');
  const travelColor = await bars.first().getAttribute('fill');
  await search(page, 'travel');
  await expect(text(page, 'Filtered: Amount > 100 · Search “travel”')).toBeVisible();
  await expect(bars).toHaveCount(1);
  await expect(bars).toHaveAttribute('fill', travelColor!);
  await expect(button(page, 'Hide Travel')).toBeVisible();
});

test('with 200 groups, long labels and close rulers, no label clashes at any width', async ({
  page,
  openChart,
}) => {
  const start = Date.UTC(2024, 10, 30, 18);
  const rows = Array.from({ length: 400 }, (_, i) => [
    `Meter ${i % 200}`,
    new Date(start + i * 300_000).toISOString(),
    -123_456_789 + i,
  ]);
  const label = 'W'.repeat(20);
  await openChart(
    { name: 'Meters', types: { Meter: 'string', Time: 'date', Reading: 'integer' }, rows },
    ['Meter', { propertyId: 'Time', precision: 4 }, 'Reading'],
    {
      rulers: [
        { axis: 'y', value: -123_456_300, label },
        { axis: 'x', value: start, label },
      ],
    },
  );
  await expect(button(page, 'Hide 192 others')).toBeAttached();
  for (const [width, height] of [
    [320, 568],
    [390, 844],
    [1280, 800],
  ] as const) {
    await page.setViewportSize({ width, height });
    await expect(page.getByTestId('chart-drawing').locator('svg')).toHaveCSS('width', `${width - 62}px`);
    expect(await clashingLabels(page)).toEqual([]);
  }
});
