import { weeksOf } from './weeks';

it.each([
  ['2024-09', 0, '2024-09-01', '2024-10-12'],
  ['2024-09', 1, '2024-08-26', '2024-10-06'],
  ['2024-03', 6, '2024-02-24', '2024-04-05'],
])('lays out %s in weeks that start on weekday %d', (month, firstWeekday, first, last) => {
  const weeks = weeksOf(Date.parse(month), firstWeekday);
  expect(weeks.map(([day]) => new Date(day).getUTCDay())).toEqual(Array(6).fill(firstWeekday));
  expect([weeks.flat()[0], weeks.flat().at(-1)]).toEqual([Date.parse(first), Date.parse(last)]);
});
