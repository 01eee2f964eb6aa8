import { buffer } from 'node:stream/consumers';
import { notationOfLocale, PLAIN, rulesOf } from '@rowlark/core';
import fc from 'fast-check';
import { basicSheet, workbookFile } from '..';
import { inTimeZone, inTimeZoneAsync } from '../../../test/support/timeZone';
import { tableOf } from '../../../test/support/viewFixtures';
import { createI18n } from '../../i18n';
import { countWarnings, readImportNow, valuesAt } from '../../importing';

const { t } = createI18n('en-US');

const PIECES = [
  ...'"\'=+-@ \n\r\t\u0001<>&_x0159aé녹😀\uffff',
  ...[
    '_x0041_',
    '_x005F_',
    '007',
    '1e3',
    '1,5',
    'TRUE',
    '#N/A',
    'n/a',
    'Total',
    '2024-03-01',
    '="0123"',
    '__proto__',
  ],
];
const texts = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 })
  .map((pieces) => rulesOf(PLAIN.string).check(pieces.join('')))
  .filter((text) => text !== null);
const decimals = (most: number) =>
  fc
    .tuple(fc.oneof(fc.integer({ min: -2_000, max: 2_000 }), fc.integer()), fc.nat(most))
    .map(([digits, places]) => Number(`${digits}e-${places}`));
const instants = fc
  .constantFrom(
    ['0001-01-02', '9999-12-30'],
    ['1899-12-25', '1900-03-05'],
    ['2024-03-10T05:00Z', '2024-03-10T09:00Z'],
    ['2024-11-03T04:00Z', '2024-11-03T08:00Z'],
  )
  .chain(([min, max]) => fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true }))
  .map((date) => date.toISOString());

const KINDS: [type: any, values: fc.Arbitrary<unknown>][] = [
  ['string', texts],
  ['integer', fc.oneof(fc.maxSafeInteger(), decimals(0))],
  [
    'double',
    fc.oneof(
      fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0),
      decimals(4),
    ),
  ],
  [
    'date',
    fc.oneof(
      instants,
      instants.map((date) => date.slice(0, 10)),
      instants.map((date) => `${date.slice(0, 11)}05:00:00.000Z`),
    ),
  ],
  [{ kind: 'yesNo' }, fc.nat(1)],
  [{ kind: 'rating', max: 5 }, fc.nat(5)],
  [{ kind: 'count' }, decimals(0)],
  ...['USD', 'EUR', 'JPY', 'CAD', 'CHF', 'KWD'].map((currency): any => [
    { kind: 'money', currency },
    decimals(4),
  ]),
  [{ kind: 'percent' }, decimals(8)],
  ...['kg', 'L/100 km', '%', '"', 'h'].map((unit): any => [{ kind: 'unit', unit }, decimals(4)]),
  [{ kind: 'duration' }, fc.oneof(decimals(0), decimals(6))],
  [{ kind: 'phone' }, fc.stringMatching(/^[+0]\d{3,12}$/)],
];

const tables = fc.array(fc.constantFrom(...KINDS), { minLength: 1, maxLength: 4 }).chain((kinds) => {
  const row = fc
    .tuple(...kinds.map(([, values]) => fc.option(values)))
    // Import leaves out empty rows.
    .filter((values) => values.some((value) => value !== null));
  const types = Object.fromEntries(kinds.map(([type], at) => [`Column ${'ABCD'[at]}`, type]));
  return fc.record({ types: fc.constant(types), rows: fc.array(row, { minLength: 1, maxLength: 6 }) });
});

function workbookOf({ properties, objects }) {
  return buffer(workbookFile('Book', [{ name: 'Data', ...basicSheet(properties, objects) }]).content);
}

test.each([
  ['America/New_York', 'en-US'],
  ['Asia/Kathmandu', 'de-DE'],
])('in %s and %s a workbook imports back to the same values', (zone, locale) =>
  inTimeZoneAsync(zone, () => {
    const comesBack = fc.asyncProperty(tables, async ({ types, rows }) => {
      const { properties, objects } = tableOf(types, rows as any);
      const file = await workbookOf({ properties, objects });
      const { reading, problem } = readImportNow(file, { properties, notation: notationOfLocale(locale), t });
      const values = reading && Array.from({ length: reading.rowCount }, (_, row) => valuesAt(reading, row));
      expect({ problem, values, warnings: reading && countWarnings(reading) }).toEqual({
        values: objects.map((object) => object.values),
        warnings: 0,
      });
    });
    return fc.assert(comesBack, { seed: 20, numRuns: 300 });
  }),
);

test('a new class gets the formats back, and a last row that looks like a total', async () => {
  const formats = [
    { kind: 'money', currency: 'CAD' },
    { kind: 'percent' },
    { kind: 'unit', unit: 'kg' },
    { kind: 'duration' },
    { kind: 'yesNo' },
    { kind: 'rating', max: 5 },
  ] as const;
  const types = Object.fromEntries(formats.map((format) => [format.kind, format]));
  const table = tableOf({ Name: 'string', ...types }, [
    ['Tea', 1.5, 0.1, 0.5, 60, 1, 4],
    ['Jam', 2, 0.2, 1, 120, 0, 1],
    ['Total', 3.5, 0.3, 1.5, 180, 1, 5],
  ]);
  const { reading } = readImportNow(await workbookOf(table), {
    properties: [],
    notation: notationOfLocale('en-US'),
    t,
  });
  expect(reading.columns.slice(1).map(({ property }) => property.format)).toEqual(formats);
  expect(reading.rowCount).toBe(3);
});

test('a device in another zone gets the same days and moments back', async () => {
  const dates = [
    '2026-07-01T10:00:00.000Z',
    '2026-10-25T00:30:00.000Z',
    '2026-10-25T01:30:00.000Z',
    '2026-12-24',
  ];
  const table = tableOf(
    { Name: 'string', When: 'date' },
    dates.map((date) => ['Roof', date]),
  );
  const file = await inTimeZoneAsync('Europe/Amsterdam', () => workbookOf(table));
  const { reading } = inTimeZone('Australia/Sydney', () =>
    readImportNow(file, { properties: [], notation: notationOfLocale('en-AU'), t }),
  );
  expect(reading.columns[1].values).toEqual(dates);
});
