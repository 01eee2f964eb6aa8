import type { PropertyType, Ruler, Value, ViewSetting } from '@rowlark/core';
import { languageOf, seriesChartOf } from '../../test/support/chartFixtures';
import {
  barsPath,
  describeSeriesChart,
  moveRuler,
  nearestSpot,
  rulerValue,
  suggestRuler,
  thinLine,
  turnRuler,
} from '.';
import type { Axis } from './axes';

function chartOf(rows: Value[][], settings: Partial<ViewSetting> = {}, X: PropertyType = 'integer') {
  return seriesChartOf({ X, Y: 'double', Group: 'string' }, rows, ['Group', 'X', 'Y'], settings);
}

function labelsOf({ ticks }: Axis) {
  return ticks.map(({ lines }) => lines.join('/').replace(/\s/g, ' ')).join(' | ');
}

function spotsOf(rows: Value[][], chartKind: ViewSetting['chartKind']) {
  const layout = chartOf(rows, { chartKind }).layOut();
  return { layout, spots: [...layout.spots.values()].flat() };
}

test.each([
  ['double', [0.12, 0.58], 'en-US', '0.1 | 0.2 | 0.3 | 0.4 | 0.5 | 0.6'],
  ['double', [1000, 1002], 'de-DE', '1.000,0 | 1.000,5 | 1.001,0 | 1.001,5 | 1.002,0'],
  ['double', [-1.2e6, 0.9e6], 'en-US', '-1.5M | -1M | -0.5M | 0 | 0.5M | 1M'],
  ['double', [1e22, 3e22], 'en-US', '1e22 | 1.5e22 | 2e22 | 2.5e22 | 3e22'],
  ['double', [0.000001, 0.000003], 'en-US', '0.000001 | 0.000002 | 0.000003'],
  ['integer', [1, 2], 'en-US', '1 | 2'],
  ['integer', [1965, 1965], 'en-US', '1964 | 1965 | 1966'],
  ['integer', [1e6, 1e6 + 2], 'en-US', '1,000,000 | 1,000,001 | 1,000,002'],
] as const)('%s values %j in %s get round ticks', (Y, values, locale, labels) => {
  const rows = values.map((value, x) => [x, value]);
  const { layOut } = seriesChartOf({ X: 'integer', Y }, rows, [null, 'X', { propertyId: 'Y', precision: 6 }]);
  expect(labelsOf(layOut(undefined, locale).y)).toBe(labels);
});

test.each([
  ['2012-01-01', '2015-12-31', 2, '2012 | 2013 | 2014 | 2015'],
  ['2023-11-20', '2024-02-03', 1, 'Nov/2023 | Dec | Jan/2024 | Feb'],
  ['2024-02-28', '2024-03-01', 2, 'Feb 28/2024 | Feb 29 | Mar 1'],
  ['2024-01-01', '2024-01-01', 2, 'Dec 31/2023 | Jan 1/2024 | Jan 2'],
  ['2024-01-01', '2024-01-09', 1, 'Dec/2023 | Jan/2024 | Feb'],
  ['2023-02-01', '2023-04-09', 1, 'Feb/2023 | Mar | Apr'],
  ['2023-01-01', '2024-01-09', 0, '2023 | 2024'],
])('dates from %s to %s at precision %d are ticked no finer than that', (from, to, precision, labels) => {
  const slots = [null, { propertyId: 'X', precision }, 'Y'];
  const { layOut } = seriesChartOf(
    { X: 'date', Y: 'integer' },
    [
      [from, 1],
      [to, 2],
    ],
    slots,
  );
  expect(labelsOf(layOut().x)).toBe(labels);
});

test.each([
  ['bar', 1, [0, 100]],
  ['area', 1, [0, 100]],
  ['bar', -1, [-100, 0]],
  ['line', 1, [90, 100]],
] as const)('the Y axis of a %s chart with sign %d runs over %j', (chartKind, sign, domain) => {
  expect(
    spotsOf(
      [
        [1, 90 * sign],
        [2, 100 * sign],
      ],
      chartKind,
    ).layout.y.domain,
  ).toEqual(domain);
});

describe('rulers', () => {
  const ROWS = [
    [1, 10],
    [2, 30],
    [3, 20],
  ];

  test('stretch their axes', () => {
    const rulers: Ruler[] = [
      { axis: 'y', value: 200, label: 'Goal' },
      { axis: 'x', value: -7.5, label: '' },
    ];
    const { plot, x, rulers: placed } = chartOf(ROWS, { chartKind: 'bar', rulers }).layOut();
    expect(x.domain[0]).toBeLessThan(-7.5);
    expect(placed).toMatchObject([
      { label: 'Goal', value: '200', line: { x1: plot.left, x2: plot.right, y1: plot.top, y2: plot.top } },
      { value: '-7.5', line: { x1: x.place(-7.5), y1: plot.top, y2: plot.bottom } },
    ]);
  });

  test('have their labels on the side where they hide no mark', () => {
    const rulers = [10, 90].map((value): Ruler => ({ axis: 'y', value, label: 'Limit' }));
    const { rulers: placed } = chartOf(
      [
        [1, 12],
        [9, 92],
      ],
      { rulers },
    ).layOut();
    expect(placed.map(({ strip }) => strip.side)).toEqual(['right', 'left']);
  });

  test('have their labels at a height where they hide no mark', () => {
    const rulers: Ruler[] = [
      { axis: 'y', value: 96, label: 'Limit' },
      { axis: 'x', value: 5, label: 'Moved' },
    ];
    const rows = Array.from({ length: 20 }, (_, x) => [x, x === 10 ? 0 : 99]);
    const { rulers: placed, spots } = chartOf(rows, { rulers }).layOut();
    const heights = [...spots.values()].flat().map(({ y }) => y);
    for (const { strip } of placed)
      expect(heights.filter((y) => y > strip.top && y < strip.top + strip.height)).toEqual([]);
  });

  test('start amid the data, and take a value that was set to the other axis', () => {
    const { chart } = chartOf(ROWS);
    const suggested = suggestRuler('y', chart);
    expect(suggested.value).toBe(20);
    expect(turnRuler(suggested, 'x', chart)).toMatchObject({ axis: 'x', value: 2 });
    expect(turnRuler({ ...suggested, value: 7 }, 'x', chart)).toMatchObject({ axis: 'x', value: 7 });
    expect(moveRuler(suggested, 1e308, chart)).toBeUndefined();
  });

  test.each(['2024-03-10', '2024-07-04T13:30:00.000Z'])('on a date axis give %s back', (date) => {
    const { chart } = chartOf([['2024-01-01', 1]], {}, 'date');
    expect(rulerValue(moveRuler(suggestRuler('x', chart), date, chart)!, chart)).toBe(date);
  });

  test('that were set as numbers are not drawn as dates in 1970', () => {
    const rulers: Ruler[] = [{ axis: 'x', value: 200, label: '', scale: 'number' }];
    const { chart, layOut } = chartOf([['2024-01-01', 1]], { rulers }, 'date');
    expect(layOut().rulers).toEqual([]);
    expect(describeSeriesChart(chart, rulers, languageOf('en-US')).notes).toEqual([
      expect.stringContaining('no longer fits the X axis'),
    ]);
  });
});

describe('bars', () => {
  test('that share an X stand side by side', () => {
    const {
      layout,
      spots: [a, b],
    } = spotsOf(
      [
        [1, 5, 'a'],
        [1, 7, 'b'],
      ],
      'bar',
    );
    expect(b!.x - a!.x).toBeGreaterThanOrEqual(layout.barWidth);
    expect(b!.base).toBe(a!.base);
  });

  test('in a crowd are stacked, up and down from zero', () => {
    const rows = Array.from({ length: 30 }, (_, x) => [
      [x, 5, 'a'],
      [x, -2, 'b'],
      [x, 7, 'c'],
    ]).flat();
    const { layout, spots } = spotsOf(rows, 'bar');
    const ends = spots.filter(({ mark }) => mark.x === 0).flatMap(({ base, y }) => [base, y]);
    expect(ends).toEqual([0, 5, 0, -2, 5, 12].map((value) => layout.y.place(value)));
  });

  test('answer a tap above a short one with that one', () => {
    const rows = Array.from({ length: 12 }, (_, x) => [x, x === 5 ? 1 : 100]);
    const { layout, spots } = spotsOf(rows, 'bar');
    expect(nearestSpot(layout, { x: spots[5]!.x, y: spots[5]!.y - 80 })).toBe(spots[5]);
  });
});

test('9,999 marks are drawn with a few for each column, and keep their spikes', () => {
  const rows = Array.from({ length: 9_999 }, (_, x) => [x, { 5_000: 900, 5_001: -900 }[x] ?? x % 7]);
  const line = spotsOf(rows, 'line');
  const corners = thinLine(line.spots);
  expect(corners.length).toBeLessThan(4 * line.layout.width);
  expect(corners.map(({ mark }) => mark.y)).toEqual(expect.arrayContaining([900, -900]));
  expect(nearestSpot(line.layout, { x: line.layout.width / 2, y: 0 })?.mark.x).toBe(5_000);

  const { layout, spots } = spotsOf(rows, 'bar');
  const path = barsPath(spots, layout);
  expect(path.split('M').length).toBeLessThan(layout.width);
  expect(path).toContain(`V${Math.round(layout.y.place(900) * 100) / 100}h1`);
});
