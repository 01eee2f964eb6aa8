import { periodOf } from '@rowlark/core';
import fc from 'fast-check';
import { inTimeZone } from '../../test/support/timeZone';
import { formatterFor } from './formatter';

test.each(['en-US', 'de-DE', 'fr-FR', 'es-ES', 'en-IN', 'de-CH', 'sv-SE'])(
  'numbers read as Intl writes them in %s',
  (locale) => {
    const intl = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(fc.integer(), (cents) => {
        expect(formatterFor(locale).number(cents / 100, 2)).toBe(intl.format(cents / 100));
      }),
      { seed: 1 },
    );
  },
);

test('a date shows as much as its precision holds', () => {
  const time = Date.parse('2024-03-14T09:41:30Z');
  expect(
    [0, 1, 2, 3, 4, 6].map((precision) => formatterFor('en-GB').date(time, periodOf({ precision }))),
  ).toEqual([
    '2024',
    'Mar 2024',
    '14 Mar 2024',
    '14 Mar 2024, 9:00',
    '14 Mar 2024, 9:41',
    '14 Mar 2024, 9:41',
  ]);
});

test.each([
  ['integer', 1965, '1965'],
  ['integer', 19650, '19,650'],
  ['double', 1234.56789, '1,234.56789'],
  ['date', '1492-10-12', '1492-10-12'],
  ['date', '2024-03-01', '1 Mar 2024'],
  ['date', '2024-03-01T02:30:00.000Z', '29 Feb 2024, 21:30'],
  ['picture', 'file-0123456789abcdef', ''],
  ['string', null, ''],
])('the %s %j shows in New York as %j', (type, value, shown) => {
  expect(inTimeZone('America/New_York', () => formatterFor('en-GB').value({ type }, value))).toBe(shown);
});
