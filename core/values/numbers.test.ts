import fc from 'fast-check';
import { notationOfLocale } from './localeNotation';
import { readNumber, readNumberWith } from './numbers';

describe('a number with a known decimal mark', () => {
  it.each([
    ['.', '1,249.00', 1249],
    ['.', '-$18.75', -18.75],
    ['.', '$ (1,200.50)', -1200.5],
    ['.', '1.50-', -1.5],
    ['.', '−12.5', -12.5],
    ['.', '1.5E-3', 0.0015],
    ['.', '.5', 0.5],
    ['.', 'CHF 1’234.50', 1234.5],
    ['.', 'Rs.500', 500],
    ['.', '₹12,34,567.80', 1234567.8],
    ['.', '45.10 DR', -45.1],
    ['.', '45.10CR', 45.1],
    ['.', '45.10 Dr.', -45.1],
    ['.', '－６．４', -6.4],
    [',', '-1.200', -1200],
    [',', '1\u202f234,5 €', 1234.5],
    [',', 'R$ 1.234,56', 1234.56],
    [',', '12,-', 12],
    [',', '1,5E+03', 1500],
  ])('with "%s", %s is %d', (mark, text, value) => expect(readNumberWith(mark, text)).toBe(value));

  it.each([
    '',
    ' ',
    '\u00a0',
    '-',
    '$',
    '1,5',
    '0,125',
    '1,2345',
    '1.2.3',
    '12€50',
    '--5',
    '(5',
    '-(5)',
    '0x1F',
    ' 0x1F',
    'Infinity',
    '1e999',
    '5²',
    '1 2',
    '12 kg',
  ])('"%s" is none with the point', (text) => expect(readNumberWith('.', text)).toBeUndefined());

  it.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'pt-BR', 'nl-NL'])(
    'reads amounts as %s writes them',
    (locale) => {
      const { format } = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
        currencySign: 'accounting',
      });
      const { decimalMark } = notationOfLocale(locale);
      fc.assert(
        fc.property(
          fc.integer(),
          (cents) => readNumberWith(decimalMark, format(cents / 100)) === cents / 100,
        ),
        { seed: 1 },
      );
    },
  );
});

describe('a typed number', () => {
  it.each([
    ['en-US', '1.200', 1.2],
    ['en-US', '1,200.5', 1200.5],
    ['en-US', '1,200', 1200],
    ['en-US', '1,5', undefined],
    ...['4dr', '(1979)', 'RM 101', '8+', '5-', '$ -'].map((text) => ['en-US', text, undefined]),
    ['en-US', '−1.5e3', -1500],
    ['de-DE', '1,200', 1.2],
    ['de-DE', '1.5', 1.5],
    ['de-DE', '0.125', 0.125],
    ['de-DE', '1.200,5', 1200.5],
    ['de-DE', '1.200', 1200],
  ])('in %s, %s is %s', (locale, text, value) =>
    expect(readNumber(text, notationOfLocale(locale))).toBe(value),
  );
});
