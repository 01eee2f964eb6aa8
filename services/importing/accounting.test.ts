import { notationOfLocale } from '@rowlark/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { rowCellsOf, readImportNow, skippedLines } from '.';
import { propertiesOf } from '../../test/support/importing';
import { createI18n } from '../i18n';

const device = { notation: notationOfLocale('en-US'), t: createI18n('en-US').t };
const HEADER = ['Date', 'Weight', 'Note'];
const properties = fc.constantFrom([], propertiesOf('Date:date,Weight:double,Note:string'));

const entry = fc
  .tuple(fc.integer({ min: 10, max: 28 }), fc.nat(900), fc.constantFrom('ok', '', 'two\nlines', 'a, "b"'))
  .map(([day, weight, note]) => [`2024-03-${day}`, `${weight / 10}`, note]);
const oddRow = fc.constantFrom(
  ...[[''], ['', '', ''], HEADER, ['## Costs'], ['Kind', 'Price'], ['Tyres', '210'], ['', 'kg', '']],
  ...[['yesterday', 'skipped', 'ill'], ['Total', '160', ''], ['Source: my scales'], ['-------']],
  ['2024-03-01', '80', 'too', 'many'],
);
const dialect = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
});

/** The rows that hold anything, by the line that each starts on. */
function contentByLine(rows) {
  const content = new Map();
  let line = 1;
  for (const cells of rows) {
    if (cells.some(Boolean)) content.set(line, cells);
    line += cells.join().split('\n').length;
  }
  return content;
}

const lettersOf = (cells) => cells.join('').replace(/\W/g, '');

it('makes each line with content the header, a row or a line left out, which can be taken back in whole', () => {
  const files = fc.array(fc.oneof(entry, oddRow), { minLength: 2, maxLength: 30, size: 'medium' });
  fc.assert(
    fc.property(files, dialect, properties, (rows, written, given) => {
      const content = contentByLine(rows);
      fc.pre(content.size > 0);
      const read = (keptLines) =>
        readImportNow(
          Papa.unparse(rows, written),
          { ...device, properties: given },
          { separator: written.delimiter, keptLines },
        ).reading.table;

      const table = read([]);
      const leftOut = table.leftOut.filter(({ text }) => text !== '').map(({ line }) => line);
      const counted = [table.layout.headerLine || [], table.lines, leftOut].flat();
      expect(counted.sort((a, b) => a - b)).toEqual([...content.keys()]);

      const whole = read([...content.keys()]);
      expect(skippedLines(whole)).toEqual([]);
      content.delete(whole.layout.headerLine);
      expect(whole.lines.map((_, row) => lettersOf(rowCellsOf(whole, row)))).toEqual(
        [...content.values()].map(lettersOf),
      );
    }),
    { seed: 14, numRuns: 300 },
  );
});

it('keeps every entry of a log, wherever empty lines and rows of words interrupt it', () => {
  const interruption = fc.constantFrom(
    [''],
    ['', '', ''],
    ['yesterday', 'skipped', 'ill'],
    ['away', 'no scales'],
  );
  const body = fc.array(fc.oneof({ weight: 2, arbitrary: entry }, interruption), {
    maxLength: 40,
    size: 'medium',
  });
  fc.assert(
    fc.property(entry, body, dialect, properties, (first, rest, written, given) => {
      const rows = [HEADER, first, ...rest];
      const { table } = readImportNow(Papa.unparse(rows, written), { ...device, properties: given }).reading;
      const entryLines = [...contentByLine(rows)]
        .filter(([, [day]]) => /^\d/.test(day))
        .map(([line]) => line);
      expect(table.lines).toEqual(expect.arrayContaining(entryLines));
    }),
    { seed: 503, numRuns: 300 },
  );
});

it('lists the sentences around a code fence, and takes one back in', () => {
  const text = 'Here it is:\n```csv\nName,Count\nAnn,1\n```\nBo,2';
  const read = (keptLines) => readImportNow(text, { ...device, properties: [] }, { keptLines }).reading.table;
  expect(read([]).leftOut.filter((left) => left.text)).toMatchObject([
    { line: 1, text: 'Here it is:' },
    { line: 6, text: 'Bo,2' },
  ]);
  expect(read([6]).lines).toEqual([4, 6]);
});
