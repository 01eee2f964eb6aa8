import { CFB, utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { inspect } from '../../../dev/inspect/report';
import { VERSION_1_BACKUP } from '../../../test/support/backups';
import { workbookOf, workbookParts, zipOf } from '../../../test/support/workbooks';
import { findTable } from '../findTable';
import { runNow } from '../../async/steps';

const SHEET = 'xl/worksheets/0.xml';
const sheet = {
  rows: [
    ['Title', 'Read', 'Price', 'Took', 'Zip'],
    [{ xml: ' t="s"><v>0</v></c>' }, [45_352, 14], [9.5, '0.00 [$€-407]'], [0.5, '[h]:mm'], [1360, '00000']],
    ['Emma', [45_353.5, 22], { xml: ' t="e"><f>1/0</f><v>#DIV/0!</v></c>' }, true, null],
  ],
  merges: ['E2:E3'],
  tables: ['ref="A1:E3"'],
};
const parts = workbookParts([sheet], { strings: ['<r><t>Du</t></r><r><t>ne</t></r>'] });
const sound = zipOf(parts);
const savedAs = (bookType) =>
  write(
    utils.book_new(
      utils.aoa_to_sheet([
        ['a', 'b'],
        [1, 2],
      ]),
    ),
    { bookType, type: 'buffer' },
  );

function withPassword() {
  const container = CFB.utils.cfb_new();
  for (const name of ['EncryptionInfo', 'EncryptedPackage']) CFB.utils.cfb_add(container, name, [1, 2, 3]);
  return CFB.write(container, { type: 'buffer' });
}

function withStatedSize(archive, size) {
  const bytes = Buffer.from(archive);
  // The size lies 22 bytes before the path, in the directory at the end.
  bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET) - 22);
  return bytes;
}

it.each([
  ['.xls', savedAs('xls'), /\(\.xls\).*save it as \.xlsx/],
  ['.xlsb', savedAs('xlsb'), /\(\.xlsb\).*save it as \.xlsx/],
  ['.ods', savedAs('ods'), /\(\.ods\).*save it as \.xlsx/],
  ['.numbers', zipOf({ 'Index/Document.iwa': '' }), /Numbers, choose Export/],
  ['a workbook with a password', withPassword(), /password.*save a copy/],
  ['a web page named .xls', savedAs('html'), /web page.*save it as \.xlsx/],
  ['a backup', VERSION_1_BACKUP, /backup.*Settings/],
  ['a zip archive', zipOf({ 'books.csv': 'a,b' }), /zip archive.*unpack it/],
  ['half a workbook', sound.slice(0, sound.length / 2), /damaged/],
  ['a sheet that is cut off', zipOf({ ...parts, [SHEET]: parts[SHEET].split('</row>')[0] }), /damaged/],
  ['a string that is not there', zipOf({ ...parts, 'xl/strings.xml': '<sst/>' }), /damaged/],
  ['a sheet past the limit', withStatedSize(sound, 301 * 2 ** 20), /unpacks to more than the 300 MB/],
  ['a sheet that is larger than it says', withStatedSize(sound, 100), /damaged/],
  ['an empty workbook', workbookOf([{}]), /no data rows/],
])('%s is refused with its cause', (_, bytes, message) => {
  expect(inspect(bytes)).toEqual({ messages: [expect.stringMatching(message)] });
});

it('reads a workbook with macros', () => expect(inspect(savedAs('xlsm')).rows).toEqual([[1, 2]]));

it('takes no workbook where CSV or JSON was asked for, as by a feed', () => {
  expect(() => runNow(findTable(sound, { format: 'csv' }, new Map()))).toThrow('workbook');
});

it('gives the same rows or none, whichever bytes are changed', () => {
  const { rows } = inspect(sound);
  const changes = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 });
  const isNeverMisread = fc.property(changes, (changed) => {
    const bytes = sound.slice();
    for (const [at, byte] of changed) bytes[at] = byte;
    expect(inspect(bytes).rows ?? rows).toEqual(rows);
  });
  fc.assert(isNeverMisread, { seed: 20, numRuns: 600 });
});

it('reads or refuses any XML, and never fails otherwise', () => {
  const piece = fc.constantFrom(
    ...[
      '',
      '<',
      '>',
      '"',
      '/',
      '&#9999999;',
      '-1',
      '1e999',
      '1e300',
      '9'.repeat(20),
      '0',
      'ZZZ9',
      '__proto__',
    ],
    ...['<c>', '</c>', '<row>', '<v>', '<![CDATA[', '<!--', ';', '[', '%', 'mm', ' t="d"', ' r="A1"', '../'],
  );
  const edit = fc.tuple(
    fc.constantFrom(SHEET, SHEET, 'xl/styles.xml', ...Object.keys(parts)),
    fc.nat(),
    piece,
  );
  const neverThrows = fc.property(fc.array(edit, { minLength: 1, maxLength: 2 }), (edits) => {
    const changed = { ...parts };
    for (const [path, at, text] of edits) {
      const tokens = changed[path].split(/\b/);
      changed[path] = tokens.with(at % tokens.length, text).join('');
    }
    const { rows, messages } = inspect(zipOf(changed));
    expect((rows ?? messages).length).toBeGreaterThan(0);
  });
  fc.assert(neverThrows, { seed: 20, numRuns: 1_000 });
});
