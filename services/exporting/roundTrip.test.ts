import { buffer } from 'node:stream/consumers';
import { nameKey, notationOfLocale, PLAIN, rulesOf, type Value } from '@rowlark/core';
import fc from 'fast-check';
import { basicSheet, csvFile, csvText } from '.';
import { readText } from '../../test/support/importing';
import { inTimeZone } from '../../test/support/timeZone';
import { tableOf } from '../../test/support/viewFixtures';
import { createI18n } from '../i18n';
import { countWarnings, readImportNow, valuesAt } from '../importing';

const { t } = createI18n('en-US');

const PIECES = [
  ...',;\t|"\'=+-@ \n\r\\#[]{}<>`.0159aZé녹😀＝\u00a0\u2028\ufeff',
  ...[
    '\r\n',
    '""',
    '="0123"',
    '```',
    'sep=;',
    'Total',
    'n/a',
    'null',
    'kg',
    '1,5',
    '1e3',
    '2024-03-01',
    '__proto__',
    '<html>',
  ],
];

const hardString = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 })
  .map((pieces) => rulesOf(PLAIN.string).check(pieces.join('')) as string)
  .filter((text) => text !== null);

const instantIn = (first: string, last: string) =>
  fc
    .date({ min: new Date(first), max: new Date(last), noInvalidDate: true })
    .map((date) => date.toISOString());
const instant = fc.oneof(
  instantIn('0001-01-01', '9999-12-31T23:59:59.999Z'),
  instantIn('2024-03-09', '2024-11-04'),
);

const VALUES = {
  string: hardString,
  integer: fc.oneof(fc.maxSafeInteger(), fc.integer({ min: -3, max: 3_000 })),
  double: fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0),
    fc.integer({ min: -99_999, max: 99_999 }).map((thousandths) => thousandths / 1_000),
  ),
  date: fc.oneof(
    instant,
    instant.map((date) => date.slice(0, 10)),
  ),
};

const column = fc.record({
  name: fc.oneof(fc.constantFrom('Title', 'Amount', 'Date', 'Größe', 'Note'), hardString),
  type: fc.constantFrom('string', 'integer', 'double', 'date'),
});

function tables(minLength: number, maxLength: number) {
  return fc
    .uniqueArray(column, { minLength, maxLength, selector: ({ name }) => nameKey(name) })
    .chain((columns) => {
      const row = fc
        .tuple(...columns.map(({ type }) => fc.option<Value>(VALUES[type])))
        // Import leaves out empty rows.
        .filter((values) => values.some((value) => value !== null));
      return fc.record({
        columns: fc.constant(columns),
        rows: fc.array(row, { minLength: 1, maxLength: 8 }),
      });
    });
}

const device = fc.record({
  zone: fc.constantFrom(
    'UTC',
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
});

test.each([
  ['one column', 'comma', 1, 1],
  ['one column', 'semicolon', 1, 1],
  ['several columns', 'comma', 2, 5],
  ['several columns', 'semicolon', 2, 5],
] as const)('export then import returns the same values on any device: %s, %s', (_, dialect, least, most) => {
  const returnsSameValues = fc.property(
    tables(least, most),
    device,
    device,
    ({ columns, rows }, sender, receiver) => {
      const table = tableOf(Object.fromEntries(columns.map(({ type }, i) => [`p${i}`, type])), rows);
      const properties = table.properties.map((property, i) => ({ ...property, name: columns[i].name }));
      const text = inTimeZone(sender.zone, () => csvText(basicSheet(properties, table.objects), dialect));
      const { reading, problem } = inTimeZone(receiver.zone, () =>
        readImportNow(text, { properties, notation: notationOfLocale(receiver.locale), t }),
      );
      const values = reading && Array.from({ length: reading.rowCount }, (_, row) => valuesAt(reading, row));
      expect({ text, problem, values, warnings: reading && countWarnings(reading) }).toEqual({
        text,
        values: table.objects.map((object) => object.values),
        warnings: 0,
      });
    },
  );
  fc.assert(returnsSameValues, { seed: 4180, numRuns: 300 });
});

describe.each(['comma', 'semicolon'] as const)(
  'with %ss, a last row that looks like no data comes back',
  (dialect) => {
    test.each([
      ['Total', 61.2],
      ['Total', 75.5],
      ['Total body', 75.5],
      ['Grand total', 1],
      [null, 75.5],
      ['Note: ask "Jo", too', null],
    ])('%s, %s', (...last) => {
      const rows = [['Shell, Ulm', 40], ['Aral; Bonn', 35.5], last];
      const table = tableOf({ Station: 'string', Litres: 'double' }, rows);
      const text = csvText(basicSheet(table.properties, table.objects), dialect);
      expect(text).not.toMatch(/"$/);
      expect(readText(text).rows).toEqual(rows);
      expect(readText(text, { into: 'Station:string,Litres:double' }).rows).toEqual(rows);
    });
  },
);

test.each([
  ['an undated "Total"', [null, 'Total', 7, 1]],
  ['the sums of the others', [null, null, 3, 30]],
])('a saved file that ends in %s comes back whole', async (_, last) => {
  const rows = [['2026-03-01', 'Legs', 1, 10], ['2026-03-02', 'Arms', 2, 20], last];
  const table = tableOf({ Day: 'date', Workout: 'string', Sets: 'integer', Reps: 'integer' }, rows);
  const file = await buffer(csvFile('Log', basicSheet(table.properties, table.objects)).content);
  expect(readText(file).rows).toEqual(rows);
});

test.each([
  ['Excel', '\ufeffItem,Cost\r\nTea,1\r\nJam,2\r\nTotal,3\r\n'],
  ['Google Sheets', 'Item,Cost\r\nTea,1\r\nJam,2\r\nTotal,3'],
  ['a shop', '\ufeffItem,Cost\r\nTea,1.25\r\nJam,2.25\r\nTotal,3.50'],
])('the total in a file from %s is still left out', (_, text) => {
  expect(readText(Buffer.from(text)).rows).toHaveLength(2);
});
