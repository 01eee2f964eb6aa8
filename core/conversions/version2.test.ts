import { convertValue, currentTypeOf, FORMAT_TYPES, newConversion, readValue, retype } from '..';

const american = { decimalMark: '.', dateOrder: 'mdy', offsets: [[0, -240]] };
const german = { decimalMark: ',', dateOrder: 'dmy', offsets: [[0, 60]] };
const SETTINGS = { rating: { max: 5 }, money: { currency: 'EUR' }, unit: { unit: 'kg' } };
const shape = (kind) =>
  kind in FORMAT_TYPES
    ? { type: FORMAT_TYPES[kind][0], format: { kind, ...SETTINGS[kind] } }
    : { type: kind };

test.each(
  [
    ['9400111899223197428490', 'string', 'double', null],
    ['1,200', 'string', 'integer', 1200],
    ['1.200', 'string', 'integer', 1200, german],
    ['1.5', 'string', 'integer', null],
    [1.759, 'double', 'string', '1,759', german],
    [1.759, 'double', 'tags', '1.759', german],
    ['2024-03-15T01:30:00.000Z', 'date', 'string', '2024-03-14 21:30'],
    ['2024-03-15T01:30:15.000Z', 'date', 'string', '2024-03-14 21:30:15'],
    ['2024-03-14 21:30', 'string', 'date', '2024-03-15T01:30:00.000Z'],
    ['2024-03-14', 'date', 'string', '2024-03-14'],
    ['one\ntwo\nthree', 'text', 'string', 'one\ntwo\nthree'],
    ['one\ntwo,three', 'text', 'tags', 'one, two, three'],
    ['FALSE', 'string', 'yesNo', 0],
    ['maybe', 'string', 'yesNo', null],
    [2, 'integer', 'yesNo', null],
    [1, 'yesNo', 'choice', 'Yes'],
    [45, 'integer', 'rating', null],
    ['€7.50', 'string', 'money', 7.5],
    [7.5, 'money', 'string', '7.5 EUR'],
    ['78.2 kg', 'string', 'unit', 78.2],
    ['172 lb', 'string', 'unit', null],
    ['15%', 'string', 'double', 15],
    ['15%', 'string', 'percent', 0.15, american, 1],
    [7, 'double', 'percent', 0.07],
    [0.07, 'double', 'percent', 0.07, american, 1],
    [0.07, 'percent', 'integer', 7],
    [90, 'integer', 'duration', 5400, american, 60],
    ['1h 30m', 'string', 'duration', 5400],
    [5400, 'duration', 'double', 1.5],
    [5400, 'duration', 'string', '1:30'],
    [5400, 'duration', 'percent', null],
    ['Acme', 'string', 'link', null],
    ['a1B2', 'link', 'string', null],
  ].map(([value, from, to, expected, notation = american, unitSize]) => ({
    value,
    from,
    to,
    expected,
    notation,
    unitSize,
  })),
)('$value from $from to $to is $expected', ({ value, from, to, expected, notation, unitSize }) =>
  expect(convertValue(value, shape(from), shape(to), newConversion(notation, unitSize))).toBe(expected),
);

test('a value that was entered under a format keeps its meaning when the format is undone', () => {
  const minutes = { id: 'p', type: 'integer', retypes: [] };
  const duration = { ...minutes, ...retype(minutes, shape('duration'), newConversion(american, 60)) };
  const entered = { values: { p: 2700 }, writtenAs: { p: currentTypeOf(duration) } };
  expect(readValue({ values: { p: 90 }, writtenAs: {} }, duration)).toBe(5400);
  expect([readValue(entered, duration), readValue(entered, minutes)]).toEqual([2700, 45]);
});
