import { PERIOD_NAMES, PERIODS, type Period, type ViewSetting } from '@rowlark/core';
import { languageOf } from '../../test/support/chartFixtures';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { createViewEngine } from '../views';
import { buildSeriesChart, describeSeriesChart, layOutSeries, readSpot } from '.';

const english = languageOf('en-US');
const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

function chartBy(period: Period, dates: string[], settings: Partial<ViewSetting> = {}, weekday = MONDAY) {
  const slot = { propertyId: 'When', ...PERIODS[period].grain };
  const view = viewOf([null, slot, 'Count'], { chartKind: 'bar', ...settings });
  const rows = dates.map((date) => [date, 1]);
  const table = tableOf({ When: 'date', Count: 'integer' }, rows);
  const result = createViewEngine('en-US', weekday).run({ ...table, view });
  const chart = buildSeriesChart(view, result)!;
  const frame = { width: 328, height: 320, fontSize: 11 };
  const layout = layOutSeries(chart, chart.series, view.rulers, frame, english);
  const spots = [...layout.spots.values()].flat();
  return {
    layout,
    spots,
    title: describeSeriesChart(chart, [], english).title,
    labels: layout.x.ticks.map(({ lines }) => lines.join('/')).join(' | '),
    reading: readSpot(spots[0]!, chart, result.columns, english).cells.map(({ value }) => value),
  };
}

test.each([
  [SUNDAY, 'Dec 24/2023 | Dec 31 | Jan 7/2024', [1, 2, 1]],
  [MONDAY, 'Dec 25/2023 | Jan 1/2024 | Jan 8', [2, 1, 1]],
  [SATURDAY, 'Dec 30/2023 | Jan 6/2024', [3, 1]],
])('weeks that start on weekday %d have their bars and ticks on that day', (weekday, labels, counts) => {
  const chart = chartBy('week', ['2023-12-30', '2023-12-31', '2024-01-01', '2024-01-08'], {}, weekday);
  expect([chart.title, chart.labels]).toEqual(['Count, sum by week', labels]);
  expect(chart.spots.map(({ mark }) => mark.y)).toEqual(counts);
  expect(chart.layout.x.ticks.map(({ value }) => value)).toEqual(chart.spots.map(({ mark }) => mark.x));
});

test('many weeks are ticked every few, and years of them by the year', () => {
  const { ticks } = chartBy('week', ['2024-01-03', '2024-11-20']).layout.x;
  expect(ticks.length).toBeGreaterThan(3);
  expect(new Set(ticks.map(({ value }) => new Date(value).getUTCDay()))).toEqual(new Set([MONDAY]));
  expect(chartBy('week', ['2020-06-01', '2024-06-01']).labels).toBe('2021 | 2022 | 2023 | 2024');
});

test('quarters are named as such', () => {
  expect(chartBy('quarter', ['2023-08-15', '2023-09-30', '2024-04-01'])).toMatchObject({
    title: 'Count, sum by quarter',
    labels: 'Q3/2023 | Q4 | Q1/2024 | Q2',
    reading: ['Q3 2023', '2'],
  });
  expect(chartBy('quarter', ['2024-02-01']).labels).toBe('Q4/2023 | Q1/2024 | Q2');
  expect(chartBy('quarter', ['2019-02-01', '2024-02-01']).labels).toMatch(/^2019 \| 2020/);
});

describe.each(PERIOD_NAMES)('a ruler on an axis of each %s', (period) => {
  const { shift, usualLength } = PERIODS[period];
  // A Monday, on which every period starts.
  const start = Date.UTC(2024, 0, 1);
  const startOf = (count: number) => shift(start, count);
  const datesOf = (counts: number[]) => counts.map((count) => new Date(startOf(count)).toISOString());
  const lastMoment =
    startOf(2) - (usualLength > PERIODS.day.usualLength ? PERIODS.day : PERIODS.minute).usualLength;
  const rulersAt = (...values: number[]) => values.map((value) => ({ axis: 'x' as const, value, label: '' }));

  test.each(['bar', 'line', 'area', 'point'] as const)('is nearest to its own %s', (chartKind) => {
    const rulers = rulersAt(lastMoment, startOf(2));
    const { layout, spots } = chartBy(period, datesOf([0, 1, 2, 3]), { chartKind, rulers });
    const nearest = layout.rulers.map(({ line }) => {
      const distances = spots.map(({ x }) => Math.abs(x - line.x1));
      return distances.indexOf(Math.min(...distances));
    });
    expect(nearest).toEqual([1, 2]);
  });

  test('crosses no bar from an empty period', () => {
    const { layout, spots } = chartBy(period, datesOf([0, 2, 4, 6, 8]), { rulers: rulersAt(lastMoment) });
    for (const { x } of spots)
      expect(Math.abs(x - layout.rulers[0]!.line.x1)).toBeGreaterThan(layout.barWidth / 2);
  });
});
