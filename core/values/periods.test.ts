import { periodOf, PERIOD_NAMES, PERIODS, plainWallTime, truncateWallTime } from './periods';

const THURSDAY = Date.parse('2024-02-29T15:09:26Z');

test.each([
  ['year', '2024'],
  ['quarter', '2024-Q1'],
  ['month', '2024-02'],
  ['week', '2024-02-26'],
  ['day', '2024-02-29'],
  ['hour', '2024-02-29T15:00'],
  ['minute', '2024-02-29T15:09'],
] as const)('a leap day lies in the %s %s', (period, plain) => {
  expect(plainWallTime(truncateWallTime(THURSDAY, period), period)).toBe(plain);
});

test.each([
  ['2024-02-29', 0, '2024-02-25'],
  ['2024-02-29', 6, '2024-02-24'],
  ['2024-02-25', 0, '2024-02-25'],
  ['2024-02-25', 1, '2024-02-19'],
  ['2025-01-01', 1, '2024-12-30'],
  ['1969-12-28', 1, '1969-12-22'],
])('the week of %s, from weekday %d, starts on %s', (day, firstWeekday, start) => {
  expect(truncateWallTime(Date.parse(day), 'week', firstWeekday)).toBe(Date.parse(start));
});

test('each period is found by its grain, and a named one holds only beside its own precision', () => {
  expect(PERIOD_NAMES.map((period) => periodOf(PERIODS[period].grain))).toEqual(PERIOD_NAMES);
  expect([0, 1, 2, 6].map((precision) => periodOf({ precision, period: 'week' }))).toEqual([
    'year',
    'month',
    'week',
    'minute',
  ]);
});
