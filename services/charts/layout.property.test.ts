import { toWallTime, type Ruler } from '@rowlark/core';
import { pairs } from 'd3-array';
import fc from 'fast-check';
import { seriesChartOf } from '../../test/support/chartFixtures';
import { centreInFrame, LINE_HEIGHT, textWidth } from './axes';
import type { SeriesLayout } from './layout';

const TOLERANCE = 0.5;

const around = (centre: number, reach: number) =>
  fc.integer({ min: -1000, max: 1000 }).map((step) => centre + (reach * step) / 1000);
const magnitude = fc.integer({ min: -9, max: 24 }).map((power) => 10 ** power);

/** A type, and values of it that lie together as a real column's do. */
const columns = fc.oneof(
  fc
    .tuple(fc.constantFrom(0, 1, -1), magnitude, magnitude)
    .map(([sign, centre, reach]) => ({ type: 'double' as const, values: around(sign * centre, reach) })),
  fc.constant({ type: 'double' as const, values: fc.double({ noNaN: true, noDefaultInfinity: true }) }),
  fc
    .tuple(fc.constantFrom(0, 2000, 1e9, 9e15), fc.constantFrom(1, 50, 1e6))
    .map(([centre, reach]) => ({ type: 'integer' as const, values: around(centre, reach).map(Math.round) })),
  fc.integer({ min: 14, max: 44 }).map((power) => ({
    type: 'date' as const,
    values: around(Date.UTC(2024, 0), 2 ** power).map((time) => new Date(time).toISOString()),
  })),
);

const layouts = fc.record({ x: columns, y: columns }).chain(({ x, y }) => {
  const rulerOn = (axis: Ruler['axis'], values: fc.Arbitrary<number | string>) =>
    values.map((at) => ({ axis, label: '', value: typeof at === 'string' ? toWallTime(at) : at }));
  const slot = (propertyId: string) => fc.nat(6).map((precision) => ({ propertyId, precision }));
  return fc.record({
    types: fc.constant({ Group: 'string', X: x.type, Y: y.type } as const),
    rows: fc.array(fc.tuple<(string | number)[]>(fc.constantFrom('a', 'b', 'c'), x.values, y.values), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    }),
    slots: fc.tuple(fc.constant('Group'), slot('X'), slot('Y')),
    settings: fc.record({
      chartKind: fc.constantFrom('line', 'bar', 'point', 'area'),
      rulers: fc.array(fc.oneof(rulerOn('x', x.values), rulerOn('y', y.values)), { maxLength: 2 }),
    }),
    frame: fc.record({
      width: fc.constantFrom(258, 328, 1218),
      height: fc.constantFrom(190, 334, 640),
      fontSize: fc.constantFrom(11, 14.3),
    }),
    locale: fc.constantFrom('en-US', 'de-DE', 'ja-JP'),
  });
});

function forEveryLayout(check: (layout: SeriesLayout) => void) {
  fc.assert(
    fc.property(layouts, ({ types, rows, slots, settings, frame, locale }) => {
      const { chart, layOut } = seriesChartOf(types, rows, slots, settings);
      fc.pre(chart.series.length > 0);
      check(layOut(frame, locale));
    }),
    { seed: 3, numRuns: 300 },
  );
}

function expectRising(positions: number[]) {
  expect(pairs(positions).filter(([a, b]) => !(a <= b + TOLERANCE))).toEqual([]);
}

test('every mark and ruler lies inside the plot', () => {
  forEveryLayout(({ plot, spots, rulers, barWidth }) => {
    for (const { x, y, base } of [...spots.values()].flat()) {
      expectRising([plot.left, x - barWidth / 2, x + barWidth / 2, plot.right]);
      expectRising([plot.top, Math.min(y, base), Math.max(y, base), plot.bottom]);
    }
    for (const { line } of rulers) {
      expectRising([plot.left, line.x1, line.x2, plot.right]);
      expectRising([plot.top, line.y1, line.y2, plot.bottom]);
    }
  });
});

test('both axes have labels that differ, and no label overlaps another or leaves the frame', () => {
  forEveryLayout((layout) => {
    const { x, y, width, height, fontSize, plot, rulers } = layout;
    for (const { ticks } of [x, y]) {
      expect(ticks.length).toBeGreaterThan(0);
      for (const [a, b] of pairs(ticks)) expect(a.lines).not.toEqual(b.lines);
    }
    for (const row of [0, 1]) {
      const edges = x.ticks.flatMap(({ value, lines: { [row]: line } }) =>
        line
          ? [-0.5, 0.5].map(
              (side) => centreInFrame(line, x.place(value), layout) + side * textWidth(line, fontSize),
            )
          : [],
      );
      expectRising([0, ...edges, width]);
    }
    const yEdges = y.ticks.flatMap(({ value, lines }) =>
      [0.5, -0.5].map((side) => y.place(value) + side * fontSize * (1 + (lines.length - 1) * LINE_HEIGHT)),
    );
    expectRising([0, ...yEdges.reverse(), height]);
    const strips = rulers.map(({ strip }) => strip).sort((a, b) => a.top - b.top);
    expectRising([0, ...strips.flatMap((strip) => [strip.top, strip.top + strip.height]), plot.bottom]);
  });
});
