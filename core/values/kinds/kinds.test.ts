import { FORMAT_TYPES, formatSchema, notationOfLocale, parseValue, rulesOf } from '../..';
import { formatterFor } from '../../../services/views';

const withFormat = (format) => ({ type: FORMAT_TYPES[format.kind][0], format: formatSchema.parse(format) });
const [yesNo, rating, percent, duration, web, phone, email] = [
  'yesNo',
  'rating',
  'percent',
  'duration',
  'web',
  'phone',
  'email',
].map((kind) => withFormat({ kind }));
const [euros, yen, crowns] = ['EUR', 'JPY', 'DKK'].map((currency) => withFormat({ kind: 'money', currency }));
const kilos = withFormat({ kind: 'unit', unit: 'kg' });
const [choice, tags] = ['choice', 'tags'].map((kind) => withFormat({ kind, options: [{ label: 'Dairy' }] }));

test.each([
  ['TRUE', 1, yesNo],
  ['no', 0, yesNo],
  ['2', undefined, yesNo],
  ['4/5', 4, rating],
  ['★★★☆☆', 3, rating],
  ['45', undefined, rating],
  ['€1,200.50', 1200.5, euros],
  ['-5 eur', -5, euros],
  ['$5', undefined, euros],
  ['12 kr.', 12, crowns],
  ['kr.50', 50, crowns],
  ['12€50', undefined, euros],
  ['€5 USD', undefined, euros],
  ['7', 0.07, percent],
  ['14.5 %', 0.145, percent],
  ['78.2KG', 78.2, kilos],
  ['172 lb', undefined, kilos],
  ...['1:30', '1:30:00', '90m', '90 min', '1h 30m', '1h30', '1.5 hours'].map((text) => [
    text,
    5400,
    duration,
  ]),
  ['37:30', 135_000, duration],
  ['-0:30', -1800, duration],
  ['0:01:02.25', 62.25, duration],
  ['90', undefined, duration],
  ['1:75', undefined, duration],
  ['dairy ', 'Dairy', choice],
  ['Bread', 'Bread', choice],
  ['dairy,fresh , Dairy,', 'Dairy, fresh', tags],
  [',', null, tags],
])('"%s" is read as %s', (text, value, property) =>
  expect(parseValue(property, text, notationOfLocale('en-US'))).toBe(value),
);

test.each([
  ['en-US', 20, '€20.00', euros],
  ['en-US', -1.749, '-€1.749', euros],
  ['de-DE', 1200.5, '1.200,50 €', euros],
  ['en-US', 1200, '¥1,200', yen],
  ['en-US', 0.07, '7%', percent],
  ['de-DE', 0.145, '14,5 %', percent],
  ['de-DE', 78.2, '78,2 kg', kilos],
  ['en-US', 135_000, '37:30', duration],
  ['de-DE', 62.25, '0:01:02,25', duration],
  ['en-US', 0, '0:00', duration],
  ['en-US', 0, 'No', yesNo],
])('in %s, %s shows as %s', (locale, value, shown, property) =>
  expect(formatterFor(locale).value(property, value).replace(/\s/g, ' ')).toBe(shown),
);

test.each([
  ['example.com/a?b', 'https://example.com/a?b', web],
  ['http://example.com', 'http://example.com', web],
  ['javascript:alert(1)//a.com', undefined, web],
  ['file:///etc/a.txt', undefined, web],
  ['+44 (0)20 7946-0000 ext. 12', 'tel:+442079460000', phone],
  ['(555) 010.0199', 'tel:5550100199', phone],
  ['ask reception', undefined, phone],
  ['jo@example.com', 'mailto:jo@example.com', email],
  ['jo@example.com?body=hi', undefined, email],
  ['jo?body=hi@example.com', 'mailto:jo%3Fbody%3Dhi@example.com', email],
  ['jo', undefined, email],
])('%s opens %s', (value, address, property) => expect(rulesOf(property).addressOf(value)).toBe(address));
