import type { Value, ViewSetting } from '@rowlark/core';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { ACCENTS } from '../../theme';
import { createViewEngine } from '../views';
import { buildGroupChart, buildSeriesChart, createPainter, legendOf } from '.';

const TYPES = { Name: 'string', X: 'integer', High: 'integer', Low: 'integer', Mid: 'integer' } as const;
const SLOTS = ['Name', 'X', 'High'];
const ROWS = ['ash', 'beech', 'birch'].map((name, i) => [name, 1, i + 1, 0, 0]);

function colorsOf(
  rows: Value[][],
  view: ViewSetting,
  search = '',
  paint = createPainter(),
  types: Parameters<typeof tableOf>[0] = TYPES,
) {
  const result = createViewEngine('en-US').run({ ...tableOf(types, rows), view, search });
  const items =
    view.chartKind === 'sector'
      ? buildGroupChart(view, result).values
      : buildSeriesChart(view, result)!.series;
  const layers = paint(
    legendOf(items, (item) => item.group?.members[0].keys[2] ?? 0),
    'light',
  );
  return Object.fromEntries(
    layers.flatMap(({ item, color }) =>
      item ? [[item.group?.key ?? item.measure.column.property.name, color]] : [],
    ),
  );
}

describe.each(['line', 'sector'] as const)('in a %s chart', (chartKind) => {
  const view = viewOf(SLOTS, { chartKind });

  test('an option has the colour that it has in the list', () => {
    const options = [{ label: 'birch' }, { label: 'ash' }, { label: 'beech', color: ACCENTS.pink.light }];
    expect(
      colorsOf(ROWS, view, '', createPainter(), { ...TYPES, Name: { kind: 'choice', options } }),
    ).toEqual({
      birch: ACCENTS.blue.light,
      ash: ACCENTS.green.light,
      beech: ACCENTS.pink.light,
    });
  });

  test('no search, filter or order changes the colour of a group', () => {
    const { ash, beech, birch } = colorsOf(ROWS, view);
    expect(new Set([ash, beech, birch]).size).toBe(3);
    expect(colorsOf(ROWS, view, 'b')).toEqual({ beech, birch });
    const filters = [{ propertyId: 'High', op: 'gt' as const, operand: '2' }];
    expect(colorsOf(ROWS, { ...view, filters })).toEqual({ birch });
    expect(colorsOf(ROWS, { ...view, groupOrder: { slot: null, sort: 'desc' } })).toEqual({
      ash,
      beech,
      birch,
    });
  });

  test('of more groups than colours, those that stay keep theirs and no two share one', () => {
    const rows = Array.from({ length: 40 }, (_, i) => [`${i % 4 ? 'oak' : 'elm'} ${i}`, 1, i]);
    const paint = createPainter();
    const all = colorsOf(rows, view, '', paint);
    const elms = colorsOf(rows, view, 'elm', paint);
    expect([elms['elm 32'], elms['elm 36']]).toEqual([all['elm 32'], all['elm 36']]);
    expect(new Set(Object.values(elms)).size).toBe(10);
    expect(colorsOf(rows, view, '', paint)).toEqual(all);
  });
});

test('extra slots take their own colours, unless two cannot be told apart', () => {
  const colorsWith = (low, mid) =>
    colorsOf(ROWS, viewOf([null, 'X', 'High', low, mid], { plotsExtraSlots: true }));
  const { green, pink, amber, slate, grey } = ACCENTS;
  expect(
    colorsWith({ propertyId: 'Low', color: pink.light }, { propertyId: 'Mid', color: amber.light }),
  ).toEqual({
    High: green.light,
    Low: pink.light,
    Mid: amber.light,
  });
  const { Low, Mid } = colorsWith('Low', 'Mid');
  expect(Low).toBe(slate.light);
  expect([green.light, slate.light, grey.light]).not.toContain(Mid);
});
