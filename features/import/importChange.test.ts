import { createImporter } from '../../test/support/importer';
import { runNow } from '../../services/async/steps';
import { classNameFromFile, nextChange } from './importChange';

it('updates whatever the room, adds what fits, and later adds just the rest', async () => {
  const books = await createImporter('Title:string,Pages:integer,Cover:picture', 't99');
  await books.type(...Array.from({ length: 96 }, (_, index) => [`Book ${index}`]));
  await books.import('Title,Pages\nA,1\nB,2');
  const { record, summary } = await books.import(
    'Title,Pages,Cover\nA,1,\nB,20,\nE,5,,x\nC,3,https://example.com/c\nD,4,https://example.com/d',
    { key: 'Title' },
  );
  expect(summary).toBe('1 added, 3 skipped (limit, already there, too many cells)');
  expect(runNow(nextChange({ ...record, saves: [] }, 1))).toMatchObject({
    classes: [{ importPlans: [{ keyPropertyId: 'Title' }, {}] }],
    objects: [{ values: { Pages: 20 } }, { values: { Title: 'C' } }],
    media: [{ sourceUrl: 'https://example.com/c' }],
  });
  expect(runNow(nextChange(record, 900))).toEqual({
    objects: [expect.objectContaining({ values: expect.objectContaining({ Title: 'D' }) })],
    media: [{ kind: 'picture', sourceUrl: 'https://example.com/d' }],
    importedFrom: '',
  });
});

it.each([
  ['reading_list (2).csv', 'Reading list'],
  ['statement-2024-03.CSV', 'Statement 2024-03'],
  ['Umsatzanzeige_DE12500105170648489890_20270109.csv', 'Umsatzanzeige'],
])('names the class of %s', (file, name) => expect(classNameFromFile(file)).toBe(name));
