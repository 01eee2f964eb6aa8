import { PLAIN } from '@rowlark/core';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { tickRulesFor } from '../charts/ticks';
import { basicSheet, csvText, objectsInOrder, roundingColumns, summarySheet } from '../exporting';
import { createI18n } from '../i18n';
import { createViewEngine, formatAggregate, groupLabel } from '.';

const { t } = createI18n('en-US');
const options = (...labels) => labels.map((label) => ({ label }));
const table = tableOf(
  {
    Tags: { kind: 'tags', options: options('party', 'art') },
    Level: { kind: 'choice', options: options('Low', 'High') },
    Paid: { kind: 'yesNo' },
    Fee: { kind: 'money', currency: 'USD' },
    Share: { kind: 'percent' },
    Time: { kind: 'duration' },
    Client: { kind: 'link', classId: 'clients' },
  },
  [
    ['art, party', 'High', 1, 19.99, 0.154, 72_000, 'c1'],
    ['party', 'Low', null, 10, 0.2, 18_000, 'c2'],
    [null, 'Else', 0, 0.005, null, 1_800, 'c3'],
  ],
);
const TITLES = { c1: 'Zenith', c2: 'Acme', c3: 'Acme' };
table.properties[6].findTarget = (id) => ({
  title: TITLES[id],
  titleType: PLAIN.string,
  isDeleted: id === 'c3',
});

const run = (slots, search) => createViewEngine('en-US').run({ ...table, view: viewOf(slots), search });
const groupsBy = (id) => {
  const { groups, columns } = run([id]);
  return groups.map(({ key, count }) => `${groupLabel(key, columns, t)} ${count}`);
};

test.each([
  ['Tags', ['party 2', 'art 1', '(empty) 1']],
  ['Level', ['Low 1', 'High 1', 'Else 1']],
  ['Paid', ['No 2', 'Yes 1']],
  ['Client', ['Acme 1', 'Acme (deleted) 1', 'Zenith 1']],
])('groups by %s', (id, groups) => expect(groupsBy(id)).toEqual(groups));

test('an object with two tags counts, adds up and exports once', () => {
  const result = run(['Tags', { propertyId: 'Fee', aggregation: 'sum' }]);
  expect([result.total.count, result.total.aggregates[1], objectsInOrder(result).length]).toEqual([3, 30, 3]);
  expect(run(['Tags'], 'zenith').matchesElsewhere).toBe(1);
});

test.each([
  ['Tags', 'contains', 'Art', 1],
  ['Tags', 'eq', 'party', 2],
  ['Tags', 'neq', 'art', 2],
  ['Tags', 'containedIn', 'art, music', 1],
  ['Level', 'gt', 'Low', 2],
  ['Paid', 'eq', '0', 2],
  ['Share', 'eq', '15', 1],
  ['Time', 'gt', '4:59', 2],
  ['Client', 'eq', 'c2', 1],
  ['Client', 'contains', 'acm', 2],
])('%s %s %s matches %i', (propertyId, op, operand, count) =>
  expect(run([null, { propertyId, precision: 0, filters: [{ op, operand }] }]).total.count).toBe(count),
);

test.each([
  ['Paid', 'sum', '1', '1'],
  ['Paid', 'average', '33%', '33%'],
  ['Fee', 'max', '$19.99', '19.99'],
  ['Share', 'average', '18%', '18%'],
  ['Time', 'sum', '25:30', '25:30:00'],
  ['Time', 'count', '3', '3'],
])('at precision 0 the %s %s shows as %s and exports as %s', (propertyId, aggregation, shown, cell) => {
  const result = run([null, { propertyId, precision: 0, aggregation }]);
  expect(formatAggregate(result.total.aggregates[1], result.columns[1], aggregation)).toBe(shown);
  expect(csvText(summarySheet(result, t), 'comma').split(',').at(-1)).toBe(cell);
});

test('objects export in their formats, and money keeps its cents at any precision', () => {
  const { columns } = run([null, { propertyId: 'Fee', precision: 0 }]);
  const sheet = basicSheet(table.properties, table.objects, roundingColumns(columns));
  expect(csvText(sheet, 'semicolon').split('\r\n')[1]).toBe(
    '"art, party";High;TRUE;19,99;15,4%;20:00:00;Zenith',
  );
});

test.each([
  ['Fee', [-10_000, 20_000], ['-$10K', '$0', '$10K', '$20K']],
  ['Share', [0, 0.3], ['0%', '10%', '20%', '30%']],
  ['Time', [0, 2_700], ['0:00', '0:15', '0:30', '0:45']],
  ['Time', [0, 110_000], ['0:00', '10:00', '20:00', '30:00']],
])('an axis of %s over %j has round ticks in its format', (id, domain, labels) => {
  const measure = { column: run([null, id]).columns[1], aggregation: 'sum' };
  const ticks = tickRulesFor(measure, { t, locale: 'en-US' }).ticks(domain, 3);
  expect(ticks.map(({ lines }) => lines[0].toUpperCase())).toEqual(labels);
});
