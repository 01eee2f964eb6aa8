import { inTimeZone } from '../../test/support/timeZone';
import { readRelativeDate, resolveRelativeDate } from './relativeDates';
import { plainWallTime } from './periods';

// 31 March, 22:30 in New York, where it is not yet April.
const now = Date.parse('2024-04-01T02:30:00Z');

test.each([
  ['now', '2024-03-31T22:30'],
  ['Today', '2024-03-31T00:00'],
  ['yesterday', '2024-03-30T00:00'],
  ['6 hours ago', '2024-03-31T16:30'],
  ['30 days ago', '2024-03-01T00:00'],
  ['1 month ago', '2024-02-29T00:00'],
  ['13 months ago', '2023-02-28T00:00'],
  ['in 2 weeks', '2024-04-14T00:00'],
  ['in 1 year', '2025-03-31T00:00'],
])('"%s" is %s', (operand, time) => {
  const resolved = inTimeZone('America/New_York', () => resolveRelativeDate(readRelativeDate(operand), now));
  expect(plainWallTime(resolved, 'minute')).toBe(time);
});

test.each(['30 days', 'in 3 days ago', '2024-03-01', 'constructor'])(
  '"%s" is no relative date',
  (operand) => {
    expect(readRelativeDate(operand)).toBeUndefined();
  },
);
