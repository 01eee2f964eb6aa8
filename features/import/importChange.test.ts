import { notationOfLocale } from '@rowlark/core';
import { createI18n } from '../../services/i18n';
import { matchRows, readImportNow } from '../../services/importing';
import { runNow } from '../../services/steps';
import { propertiesOf } from '../../test/support/importing';
import { classNameFromFile, nextChange, summarize } from './importChange';

const { t } = createI18n('en-US');
const into = {
  id: 'books',
  name: 'Books',
  properties: propertiesOf('Title:string,Pages:integer,Cover:picture'),
  views: [],
  objects: [],
  importPlans: [],
};

function orderFor(text, objects, keyPropertyId) {
  const { reading } = readImportNow(text, {
    properties: into.properties,
    notation: notationOfLocale('en-US'),
    t,
  });
  return { into, reading, keyPropertyId, match: runNow(matchRows(reading, objects, keyPropertyId)) };
}

it('updates whatever the room, adds what fits, and later adds just the rest', () => {
  const order = orderFor(
    'Title,Pages,Cover\nA,1,\nB,20,\nC,3,https://example.com/c\nD,4,https://example.com/d\nE,5,,x',
    [
      { id: 'a', values: { Title: 'A', Pages: 1 } },
      { id: 'b', values: { Title: 'B', Pages: 2 } },
    ],
    'Title',
  );
  expect(nextChange({ order, saves: [] }, 1)).toMatchObject({
    classes: [{ importPlans: [{ keyPropertyId: 'Title' }] }],
    objects: [{ id: 'b', values: { Pages: 20 } }, { values: { Title: 'C' } }],
    media: [{ sourceUrl: 'https://example.com/c' }],
  });

  const record = { order, saves: [{ added: 1 }] };
  expect(summarize(record, t)).toBe('1 added, 3 skipped (limit, already there, too many cells)');
  expect(nextChange(record, 900)).toEqual({
    objects: [{ classId: 'books', values: expect.objectContaining({ Title: 'D' }) }],
    media: [{ kind: 'picture', sourceUrl: 'https://example.com/d' }],
  });
});

it.each([
  ['reading_list (2).csv', 'Reading list'],
  ['statement-2024-03.CSV', 'Statement 2024-03'],
  ['Umsatzanzeige_DE12500105170648489890_20270109.csv', 'Umsatzanzeige'],
])('names the class of %s', (file, name) => expect(classNameFromFile(file)).toBe(name));
