import type { Slot, ViewSetting } from '@rowlark/core';
import { languageOf, resultOf } from '../../test/support/chartFixtures';
import {
  buildGroupChart,
  describeGroupChart,
  formatShare,
  groupBarsOf,
  rowLabel,
  sectorAt,
  sectorsOf,
  summarizeSectors,
  totalOf,
  valuesOfSign,
} from '.';

const english = languageOf('en-US');
const ROWS = [
  ['Rent', -100],
  ['Gift', 25],
  ['Gift', 75],
  ['Salary', 300],
  ['Nil', 0],
  ['Unknown', null],
];

function chartOf(settings: Partial<ViewSetting>, amount: Partial<Slot> = {}) {
  const slots = ['Kind', 'Kind', { propertyId: 'Amount', ...amount }];
  const { view, result, columns } = resultOf({ Kind: 'string', Amount: 'double' }, ROWS, slots, settings);
  const chart = buildGroupChart(view, result);
  const values = chart.values.map(({ group, value }) => `${group.key} ${value}`).join(', ');
  return { chart, values, describeFor: (sign?: 1 | -1) => describeGroupChart(chart, columns, english, sign) };
}

test('count mode shows the objects of each group, the largest first', () => {
  const { values, describeFor } = chartOf({ sectorMode: 'count', sectorSlot: 2 });
  expect(values).toBe('Gift 2, Nil 1, Rent 1, Salary 1, Unknown 1');
  expect(describeFor(1)).toEqual({ title: 'Objects by Kind', notes: [] });
});

test.each([
  [2, 'average', 'Salary 300, Rent -100, Gift 50, Nil 0', null],
  [2, null, 'Salary 300, Gift 100, Rent -100, Nil 0', 300],
  [4, null, 'Salary 300, Gift 100, Rent -100, Nil 0', 300],
  [1, null, 'Gift 2, Nil 1, Rent 1, Salary 1, Unknown 1', 6],
] as const)('aggregate mode with slot %d and aggregation %s', (sectorSlot, aggregation, expected, total) => {
  const { chart, values } = chartOf({ sectorMode: 'aggregate', sectorSlot }, { aggregation });
  expect(values).toBe(expected);
  expect(totalOf(chart.values, chart)).toBe(total);
});

test('sectors note every group that they omit, and bars omit only blanks', () => {
  const { describeFor } = chartOf({ sectorMode: 'aggregate' });
  const zero = '1 group at zero is left out: Nil.';
  const blank = '1 group without values is left out: Unknown.';
  expect(describeFor(1).notes).toEqual(['1 negative group is left out: Rent.', zero, blank]);
  expect(describeFor(-1)).toEqual({
    title: 'Amount, sum by Kind (negative values)',
    notes: [zero, '2 positive groups are left out: Salary and Gift.', blank],
  });
  expect(describeFor().notes).toEqual([blank]);
});

test('sectors share the circle clockwise from the top', () => {
  const { chart } = chartOf({ sectorMode: 'aggregate' });
  const sectors = sectorsOf(valuesOfSign(chart, 1));
  expect(sectors).toMatchObject([
    { start: 0, end: 0.75 },
    { start: 0.75, end: 1 },
  ]);
  expect(sectorAt(sectors, -10, 1)?.group.key).toBe('Salary');
  expect(sectorAt(sectors, -10, -1)?.group.key).toBe('Gift');
  expect(sectorsOf(valuesOfSign(chart, -1))).toMatchObject([{ start: 0, end: 1 }]);
});

test('group bars run both ways from zero', () => {
  const bars = groupBarsOf(chartOf({ sectorMode: 'aggregate' }).chart.values);
  expect(bars.map(({ start, end }) => `${start} to ${end}`)).toEqual([
    '0.25 to 1',
    '0.25 to 0.5',
    '0 to 0.25',
    '0.25 to 0.25',
  ]);
});

test("names follow the view's order of groups where it has one", () => {
  const { values } = chartOf({ groupOrder: { slot: 2, sort: 'asc' } }, { aggregation: 'sum' });
  expect(values).toBe('Rent 1, Nil 1, Gift 2, Salary 1, Unknown 1');
});

test('months keep the order of the view', () => {
  const rows = [['2024-01-01'], ['2024-02-01'], ['2024-02-02']];
  const { view, result } = resultOf({ When: 'date' }, rows, [{ propertyId: 'When', precision: 1 }]);
  expect(buildGroupChart(view, result).values.map(({ value }) => value)).toEqual([1, 2]);
});

test('a share is written for the locale, and a sliver is not called nothing', () => {
  expect(formatShare(0.4387, languageOf('de-DE'))).toBe('43,9%');
  expect(formatShare(0.0001, english)).toBe('<0.1%');
});

test('a text of many pages names its group and its object in one short line', () => {
  const notes = 'A line of notes\n'.repeat(5_000);
  const { view, result, columns } = resultOf({ Notes: 'text' }, [[notes]], ['Notes', 'Notes']);
  const sectors = sectorsOf(buildGroupChart(view, result).values);
  expect(summarizeSectors(sectors, columns, languageOf('en-US'))).toMatch(
    /^Sector chart of one group, A line.{1,300}$/,
  );
  expect(rowLabel(result.total.members[0], columns)).toMatch(/^A line.{1,300}$/);
});
