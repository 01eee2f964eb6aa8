import {
  FORMAT_TYPES,
  nameKey,
  notationOfLocale,
  parseValue,
  PLAIN,
  rulesOf,
  type FormatKind,
} from '@rowlark/core';
import fc from 'fast-check';
import { basicSheet, csvText } from '.';
import { createKeeper } from '../../test/support/backups';
import { createI18n } from '../i18n';
import { countWarnings, readImportNow, valuesAt } from '../importing';
import { formatterFor } from '../views';

const { t } = createI18n('en-US');
const KINDS = Object.keys(FORMAT_TYPES) as FormatKind[];
const TARGET_IDS = ['t0', 't1', 't2'];

const locale = fc.constantFrom(
  ...'en-US de-DE fr-FR fr-CA de-CH en-IN sv-SE ja-JP pt-BR tr-TR nl-NL'.split(' '),
);
const PIECES = [
  ...',;\t"\'=+-@ \n#.%:05aZé녹',
  'Total',
  'n/a',
  'kg',
  '1,5',
  'TRUE',
  '2024-03-01',
  '__proto__',
];
const texts = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 })
  .map((pieces) => rulesOf(PLAIN.string).check(pieces.join('')) as string)
  .filter((text) => text !== null);
const decimals = (most: number) =>
  fc
    .tuple(fc.oneof(fc.integer({ min: -2_000, max: 2_000 }), fc.integer()), fc.nat(most))
    .map(([digits, places]) => Number(`${digits}e-${places}`));
const labels = fc.uniqueArray(
  texts.filter((label) => !/[,\n]/.test(label)),
  { minLength: 1, maxLength: 4 },
);

/** A property's settings, and the values that it can then hold. */
const only = (values) => fc.constant({ values });
const FORMATS: Record<FormatKind, fc.Arbitrary<any>> = {
  yesNo: only(fc.constantFrom(0, 1)),
  choice: labels.map((list) => ({
    options: list.map((label) => ({ label })),
    values: fc.constantFrom(...list, 'Not, listed'),
  })),
  tags: labels.map((list) => ({
    options: list.map((label) => ({ label })),
    values: fc.shuffledSubarray([...list, 'unlisted'], { minLength: 1 }).map((tags) => tags.join(', ')),
  })),
  rating: fc.constantFrom(5, 10).map((max) => ({ max, values: fc.nat(max) })),
  count: only(fc.oneof(decimals(0), fc.maxSafeInteger())),
  money: fc
    .constantFrom(...'USD EUR GBP JPY CAD CHF DKK INR BRL KWD'.split(' '))
    .map((currency) => ({ currency, values: decimals(4) })),
  percent: only(decimals(8)),
  unit: fc
    .constantFrom('kg', 'm²', 'L/100 km', '°C', '%', 'Ft', '"')
    .map((unit) => ({ unit, values: decimals(4) })),
  duration: only(
    fc.oneof(
      decimals(3),
      decimals(0).map((minutes) => minutes * 60),
    ),
  ),
  web: only(fc.oneof(fc.webUrl({ withQueryParameters: true }), texts)),
  phone: only(fc.oneof(fc.stringMatching(/^[+0]\d{3,12}$/), texts)),
  email: only(fc.oneof(fc.emailAddress(), texts)),
  link: fc.constant({ classId: 'targets', values: fc.constantFrom(...TARGET_IDS) }),
};

const columnOf = (kind: FormatKind) =>
  FORMATS[kind].map(({ values, ...settings }) => ({
    property: { id: kind, name: kind, type: FORMAT_TYPES[kind][0], format: { kind, ...settings } },
    values,
  }));

const titles = fc.oneof(
  ...Object.entries({
    string: texts,
    double: decimals(3),
    date: fc
      .tuple(fc.date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true }), fc.constantFrom(10, 24))
      .map(([date, length]) => date.toISOString().slice(0, length)),
  }).map(([type, title]) =>
    fc
      .uniqueArray<unknown, string>(title, {
        minLength: 3,
        maxLength: 3,
        selector: (value) => nameKey(`${value}`),
      })
      .map((values) => ({ type, values })),
  ),
);

/** A class with the kind and up to three others, and the class that its link leads to. */
function accounts(kind: FormatKind) {
  const others = fc.shuffledSubarray(
    KINDS.filter((other) => other !== kind),
    { maxLength: 3 },
  );
  return others
    .chain((kinds) => fc.tuple(...[kind, ...kinds].map(columnOf)))
    .chain((columns) => {
      const row = fc
        .record(Object.fromEntries(columns.map(({ property, values }) => [property.id, fc.option(values)])))
        // Import leaves out empty rows.
        .filter((values) => Object.values(values).some((value) => value !== null));
      const properties = columns.map(({ property }) => ({ ...property, classId: 'main' }));
      return fc.tuple(fc.constant(properties), fc.array(row, { minLength: 1, maxLength: 6 }), titles);
    })
    .map(([properties, rows, { type, values: targets }]): any => ({
      classes: ['main', 'targets'].map((id) => ({ id, name: id })),
      properties: [...properties, { id: 'title', classId: 'targets', name: 'Title', type }],
      objects: [
        ...rows.map((values) => ({ classId: 'main', values })),
        ...targets.map((title, at) => ({ id: TARGET_IDS[at], classId: 'targets', values: { title } })),
      ],
    }));
}

/** A class's formats and values, with titles in place of ids. */
function contentOf({ properties, objects }) {
  return properties.map(({ id, type, format, findTarget }) => ({
    type,
    format: { ...format, classId: undefined },
    values: objects.map(({ values }) =>
      findTarget && values[id] ? findTarget(values[id]).title : values[id],
    ),
  }));
}

describe.each(KINDS)('%s', (kind) => {
  test('reads back what it shows and what it puts in a field, in any locale', () => {
    const values = columnOf(kind).chain(({ property, values: all }) => fc.tuple(fc.constant(property), all));
    const readsBack = fc.property(values, locale, ([property, value]: any, tag) => {
      const notation = notationOfLocale(tag);
      const written = rulesOf(property).write(value, notation);
      // A link is picked, and shows a title that only Import reads.
      for (const text of kind === 'link' ? [written] : [written, formatterFor(tag).value(property, value)])
        expect({ text, value: parseValue(property, text, notation) }).toEqual({ text, value });
    });
    fc.assert(readsBack, { seed: 17, numRuns: 150 });
  });

  test('comes back the same through export and import, and through backup and restore', async () => {
    const comesBack = fc.asyncProperty(accounts(kind), locale, async (change, tag) => {
      const [source, other] = [await createKeeper(), await createKeeper()];
      await source.store.save(change);
      const { classes } = source.store.snapshot();
      const [{ properties, objects }] = classes;

      for (const dialect of ['comma', 'semicolon'] as const) {
        const text = csvText(basicSheet(properties, objects), dialect);
        const { reading } = readImportNow(text, { properties, classes, notation: notationOfLocale(tag), t });
        expect({
          text,
          values: reading.table.lines.map((_, row) => valuesAt(reading, row)),
          warnings: countWarnings(reading),
        }).toEqual({ text, values: objects.map(({ values }) => values), warnings: 0 });
      }

      await other.restore(await source.backUp());
      expect(other.store.snapshot().classes.map(contentOf)).toEqual(classes.map(contentOf));
    });
    await fc.assert(comesBack, { seed: 17, numRuns: 12 });
  });
});

test('a percentage keeps all seventeen digits through its cell', () => {
  const { toCell, parse } = rulesOf({ type: 'double', format: { kind: 'percent' } });
  const fractions = fc.oneof(...[1, 1e30].map((max) => fc.double({ min: max / 1e4, max, noNaN: true })));
  fc.assert(
    fc.property(
      fractions,
      (fraction) => parse(`${toCell(fraction)}`, notationOfLocale('en-US')) === fraction,
    ),
    { seed: 17 },
  );
});
