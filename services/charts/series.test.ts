import type { Slot, ViewSetting } from '@rowlark/core';
import { languageOf, seriesChartOf } from '../../test/support/chartFixtures';
import { describeSeriesChart, legendOf, readSpot, seriesLabel, summarizeSeries } from '.';

const english = languageOf('en-US');
const TYPES = { Arm: 'string', When: 'date', High: 'integer', Low: 'integer', Note: 'string' } as const;
const ROWS = [
  ['left', '2024-02-10', 131, 85, 'after a run'],
  ['left', '2024-01-05', 120, 80, null],
  ['left', '2024-01-20', 125, null, null],
  ['right', '2024-01-07', 140, 90, null],
  ['right', null, 150, 95, null],
  [null, '2024-02-01', null, 70, null],
];
const BY_MONTH = { propertyId: 'When', precision: 1 };
const [JANUARY, FEBRUARY] = [Date.UTC(2024, 0), Date.UTC(2024, 1)];

function read(slots: (Partial<Slot> | string | null)[], settings?: Partial<ViewSetting>) {
  const { chart, columns, view } = seriesChartOf(TYPES, ROWS, slots, settings);
  const series = chart.series.map((one) => [
    seriesLabel(one, chart, columns, english),
    one.marks.map(({ y }) => y),
  ]);
  return { ...describeSeriesChart(chart, view.rulers, english), series: Object.fromEntries(series) };
}

test.each([
  ['Note', 'High'],
  ['When', 'Note'],
  ['When', null],
])('%s and %s make no chart', (x, y) => {
  expect(seriesChartOf(TYPES, ROWS, [null, x, y]).chart).toBeUndefined();
});

test.each([
  ['line', null, 'High, average by month', [122.5, 131], [140]],
  ['area', null, 'High, average by month', [122.5, 131], [140]],
  ['bar', null, 'High, sum by month', [245, 131], [140]],
  ['bar', 'max', 'High, max by month', [125, 131], [140]],
  ['line', 'count', 'High, count by month', [2, 1], [1]],
  ['point', 'sum', 'High by When', [120, 125, 131], [140]],
] as const)('a %s chart with aggregation %s shows "%s"', (chartKind, aggregation, title, left, right) => {
  expect(read(['Arm', BY_MONTH, { propertyId: 'High', aggregation }], { chartKind })).toEqual({
    title,
    series: { left, right },
    notes: ['1 object has no When and is left out.', '1 object has no High and is left out.'],
  });
});

test('one property as group and as X gives one series, by rising X whatever the sort', () => {
  const { chart } = seriesChartOf(TYPES, ROWS, ['When', { ...BY_MONTH, sort: 'desc' }, 'High']);
  expect(chart.series.map(({ marks }) => marks.map(({ x }) => x))).toEqual([[JANUARY, FEBRUARY]]);
});

test('X is rounded before it is combined, and a sum is rounded once', () => {
  const slots = [null, { propertyId: 'X', precision: 0 }, { propertyId: 'Y', precision: 1 }];
  const rows = [
    [0.6, 0.14],
    [1.4, 0.14],
    [-0.2, 1],
  ];
  const { chart } = seriesChartOf({ X: 'double', Y: 'double' }, rows, slots, { chartKind: 'bar' });
  expect(chart.series[0]!.marks).toMatchObject([
    { x: 0, y: 1 },
    { x: 1, y: 0.3 },
  ]);
});

test('dates on Y are averaged, never summed', () => {
  const rows = [
    [1, '2024-01-01'],
    [1, '2024-01-05'],
  ];
  const { chart } = seriesChartOf({ X: 'integer', Y: 'date' }, rows, [null, 'X', 'Y'], { chartKind: 'bar' });
  expect(chart.series[0]!.marks).toMatchObject([{ y: Date.UTC(2024, 0, 3) }]);
});

test('a value too large for an axis is left out and noted', () => {
  const { chart } = seriesChartOf(
    { X: 'integer', Y: 'double' },
    [
      [1, 1.7e308],
      [2, 3],
    ],
    [null, 'X', 'Y'],
  );
  expect(describeSeriesChart(chart, [], english).notes).toEqual(['1 value is too large to draw.']);
});

describe('slots 3 and 4', () => {
  test('are plotted on request, where they are of the same kind as Y', () => {
    const slots = [null, BY_MONTH, 'High', 'Low', 'When'];
    expect(read(slots).series).toEqual({ High: [128.33, 131] });
    const { title, series } = read(slots, { plotsExtraSlots: true });
    expect(title).toBe('High and Low, average by month');
    expect(series).toEqual({ High: [128.33, 131], Low: [85, 77.5] });
  });

  test('keep an aggregation of their own, and say so', () => {
    const high = (aggregation: 'min' | 'max') => ({ propertyId: 'High', aggregation });
    expect(read(['Arm', BY_MONTH, high('max'), high('min')], { plotsExtraSlots: true })).toMatchObject({
      title: 'High max and High min by month',
      series: { 'left · High max': [125, 131], 'left · High min': [120, 131] },
    });
  });
});

test('a mark is read as an aggregate or as its one object, and a chart in a few sentences', () => {
  const rulers = [{ axis: 'y', value: 135, label: 'Limit' } as const];
  const { chart, columns, layOut } = seriesChartOf(TYPES, ROWS, ['Arm', BY_MONTH, 'High', 'Low', 'Note'], {
    rulers,
  });
  const layout = layOut();
  const readings = layout.spots.get(chart.series[0]!)!.map((spot) => readSpot(spot, chart, columns, english));
  expect(
    readings.map(({ cells }) => cells.map(({ label, value }) => `${label}: ${value}`).join(', ')),
  ).toEqual(['Arm: left, When: Jan 2024, High average: 122.5', 'Arm: left, When: Feb 2024, High: 131']);
  expect(readings.map(({ caption }) => caption)).toEqual([undefined, 'Low 85 · after a run']);
  expect(summarizeSeries(chart, layout, english)).toBe(
    'Line chart of 2 series. When from Jan 2024 to Feb 2024. High average from 122.5 to 140. Limit at 135.',
  );
});

test('of 200 series the weightiest eight are named, and none is lost', () => {
  const items = Array.from({ length: 200 }, (_, weight) => ({ id: `s${weight}`, weight }));
  const entries = legendOf(items, ({ weight }) => weight);
  expect(entries.map(({ item }) => item?.weight)).toEqual([
    192,
    193,
    194,
    195,
    196,
    197,
    198,
    199,
    undefined,
  ]);
  expect(new Set(entries.flatMap(({ members }) => members)).size).toBe(200);
});
