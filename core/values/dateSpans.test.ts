import { inTimeZone } from '../../test/support/timeZone';
import { DAY_MS } from '../limits';
import { readDateSpan } from './dateSpans';

function daysOf(operand: string, now: string, firstWeekday = 1) {
  const [start, end] = readDateSpan(operand, Date.parse(now), firstWeekday)!;
  return [start, end - DAY_MS].map((day) => new Date(day).toISOString().slice(0, 10)).join(' ');
}

test.each([
  ['today', '2024-03-31 2024-03-31'],
  [' Yesterday ', '2024-03-30 2024-03-30'],
  ['this week', '2024-03-25 2024-03-31'],
  ['last week', '2024-03-18 2024-03-24'],
  ['last month', '2024-02-01 2024-02-29'],
  ['next month', '2024-04-01 2024-04-30'],
  ['this quarter', '2024-01-01 2024-03-31'],
  ['last quarter', '2023-10-01 2023-12-31'],
  ['last year', '2023-01-01 2023-12-31'],
  ['last 1 day', '2024-03-31 2024-03-31'],
  ['last 30 days', '2024-03-02 2024-03-31'],
  ['next 7 days', '2024-03-31 2024-04-07'],
])('on Sunday 31 March 2024, "%s" is %s', (operand, days) => {
  expect(daysOf(operand, '2024-03-31T12:00Z')).toBe(days);
});

test('a span follows the first day of the week and the time zone', () => {
  expect(daysOf('this week', '2024-03-31T12:00Z', 0)).toBe('2024-03-31 2024-04-06');
  const inAuckland = inTimeZone('Pacific/Auckland', () => daysOf('this quarter', '2024-03-31T12:00Z'));
  expect(inAuckland).toBe('2024-04-01 2024-06-30');
});

test.each(['', 'soon', 'last 0 days', 'last 10000 days', 'this day', 'constructor'])(
  '"%s" is no span',
  (operand) => {
    expect(readDateSpan(operand, 0, 1)).toBeUndefined();
  },
);
