import fc from 'fast-check';
import Papa from 'papaparse';
import { rowBatchesOf } from './rows';

it('gives back any rows and their line numbers, across chunks and with any line ends', () => {
  const cell = fc.string({ unit: fc.constantFrom('a', ' ', ',', '"', '\n', '\r\n', 'é'.repeat(700)) });
  const row = fc.record({
    cells: fc.array(cell, { minLength: 2 }),
    end: fc.constantFrom('\n', '\r\n', '\r'),
  });
  fc.assert(
    fc.property(
      fc.array(row, { minLength: 20, maxLength: 60 }),
      fc.constantFrom('', '\n', '\r\n'),
      (rows, onlyEnd) => {
        const written = rows.map(({ cells, end }) => Papa.unparse([cells]) + (onlyEnd || end));
        const batches = [...rowBatchesOf(written.join(''), ',')];
        expect(batches.flatMap((batch) => batch.rows)).toEqual(rows.map(({ cells }) => cells));
        expect(batches.flatMap((batch) => batch.lines).at(-1)).toBe(
          written
            .slice(0, -1)
            .join('')
            .split(/\r\n?|\n/).length,
        );
      },
    ),
    { seed: 1, numRuns: 50, endOnFailure: true },
  );
});
