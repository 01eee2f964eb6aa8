import { cleanText } from '@rowlark/core';
import fc from 'fast-check';
import { runNow } from '../../async/steps';
import { cellText } from '../cells';
import { cellReader, convertColumn } from './convert';
import { bareNumber, plainDate, plainString } from './plainCells';

const pieces = [
  ...' 019.,-+ex\'="＝\0\u0301\u00a0\ud800',
  '2024-02-',
  '29',
  '30',
  'Infinity',
  '9'.repeat(700),
];

it.each([
  ['.', bareNumber],
  ['dmy', plainDate],
  [null, plainString],
])('the quick way to read cells in the format %j never differs from the reader', (readAs, readPlain) => {
  const read = cellReader({ cells: [] }, readAs);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 4 }).map(cleanText), (cell) => {
      const quick = readPlain(cell);
      return quick === undefined || Object.is(quick, cellText(cell) === '' ? null : read(cellText(cell)));
    }),
    { seed: 1, numRuns: 10_000 },
  );
});

it.each([
  ['€1.50', '$5', '€2'],
  ['A$1.50', 'US$5', '$2'],
])('beside %s, %s stays unread and %s does not', (...cells) => {
  const converted = runNow(convertColumn({ cells: [cells[0], ...cells] }, '.'));
  expect(converted).toEqual({ values: [1.5, 1.5, null, 2], unreadable: [2] });
});
