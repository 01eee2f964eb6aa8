import { pillsThatFit, restOf } from './pillsThatFit';

const LABELS = ['Resting', 'Ringed', 'In flight', 'Juvenile', 'Calling'];

test.each([
  [undefined, 1, 4, '+1'],
  [230, 1, 3, '+2'],
  [230, 1.8, 2, '+3'],
  [40, 1, 1, '+4'],
])('a line of %s points at a text scale of %d holds %d pills and %s', (width, fontScale, count, rest) => {
  expect(pillsThatFit(LABELS, width, fontScale)).toBe(count);
  expect(restOf(LABELS, count)).toBe(rest);
});

test('labels that all fit need no room for a count', () => {
  expect(pillsThatFit(LABELS.slice(0, 2), 135)).toBe(2);
  expect(pillsThatFit(LABELS.slice(0, 3), 135)).toBe(1);
  expect(restOf(LABELS, 5)).toBe('');
});
