import { notationOfLocale } from '@rowlark/core';
import { createI18n } from '../../services/i18n';
import { runNow } from '../../services/async/steps';
import { workbookOf } from '../../test/support/workbooks';
import { afterSave, nextJointChange } from './importChange';
import { createSheetsReader, recordsOfSheets } from './sheetImports';

const sheets = [
  {
    name: 'Books',
    rows: [
      ['Title', 'Pages'],
      ['Dune', 412],
      ['Emma', 474],
    ],
  },
  { name: 'Empty', rows: [] },
  {
    name: 'Loans',
    rows: [
      ['Who', 'Weeks'],
      ['Ada', 2],
      ['Bob', 3],
    ],
  },
];

it('gives the room to the first sheets first, and later adds each of the other rows once', () => {
  const read = createSheetsReader(workbookOf(sheets), sheets);
  const imports = runNow(read({ notation: notationOfLocale('en-US'), t: createI18n('en-US').t }, new Map()));
  const records = recordsOfSheets(imports, 'library.xlsx', ['books']);
  const titlesIn = ({ objects }) => objects.map(({ values }) => Object.values(values).find(isNaN));

  const first = runNow(nextJointChange(records, 3));
  expect(first.classes.map(({ name }) => name)).toEqual(['Books (2)', 'Loans']);
  expect(titlesIn(first)).toEqual(['Dune', 'Emma', 'Ada']);

  const rest = runNow(nextJointChange(afterSave(records, 3), 99));
  expect([rest.classes, rest.properties, titlesIn(rest)]).toEqual([[], [], ['Bob']]);
});
