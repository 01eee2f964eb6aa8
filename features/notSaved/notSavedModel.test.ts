import { NEUTRAL_NOTATION, newConversion, retype } from '@rowlark/core';
import { describeBatches } from '../../services/i18n/describeRecords';
import { csvText, fullSheet } from '../../services/exporting';
import { createI18n } from '../../services/i18n';
import type { NotSavedEntry } from '../../services/store/types';
import { tableOf } from '../../test/support/viewFixtures';
import { groupHeldChanges, obstacleTo } from './notSavedModel';

const { t } = createI18n('en-US');
const { properties, objects } = tableOf({ Title: 'string', Shelf: 'string', Notes: 'text', Old: 'integer' }, [
  ['Dune', 'Top', 'Lent to Ana'],
  ['Emma', '007'],
]);
const [dune, emma] = objects.map((object) => ({ ...object, writtenAs: {} }));

function entry(fields: Partial<NotSavedEntry>): NotSavedEntry {
  const usual = { position: 1, classId: 'class', className: 'Books', properties, media: [] };
  return { ...usual, kind: 'objects', records: [dune], reason: 'lapsed', ...fields };
}

test('saves that one class has waiting for one reason are shown as one', () => {
  const held = groupHeldChanges(
    [
      entry({ kind: 'properties', records: properties.slice(0, 1) }),
      entry({}),
      entry({ reason: 'setAside' }),
      entry({ records: [{ ...emma, presence: 'deleted' }] }),
    ],
    [],
  );
  expect(
    held.map(({ reason, entries, objects }) => [reason, describeBatches(entries, t), objects.length]),
  ).toEqual([
    ['lapsed', '1 property, 1 object, 1 deletion', 1],
    ['setAside', '1 object', 1],
  ]);
});

test('an export rescues the values that a deleted or retyped property can no longer show', () => {
  const [title, shelf, notes, old] = properties;
  const changed = [
    title,
    { ...shelf, ...retype(shelf, { type: 'integer' }, newConversion(NEUTRAL_NOTATION)) },
    ...[notes, old].map((property) => ({ ...property, presence: 'deleted' as const })),
  ];
  const [held] = groupHeldChanges([entry({ records: [dune, emma], properties: changed })], []);
  const sheet = fullSheet(held.properties, held.objects, () => null);
  expect(csvText(sheet, 'comma')).toBe('Title,Shelf,Notes\r\nDune,Top,Lent to Ana\r\nEmma,007,');
});

test('an export holds the titles that links lead to', () => {
  const shelves = { id: 'shelves', ...tableOf({ Name: 'string' }, [['Attic']]), deletedObjects: [] };
  const [title, shelf] = properties;
  const link = { ...shelf, format: { kind: 'link', classId: shelves.id } };
  const shelved = { ...dune, values: { ...dune.values, [shelf.id]: shelves.objects[0].id } };
  const [held] = groupHeldChanges([entry({ records: [shelved], properties: [title, link] })], [shelves]);
  const sheet = fullSheet(held.properties, held.objects, () => null);
  expect(csvText(sheet, 'comma')).toBe('Title,Shelf\r\nDune,Attic');
});

test.each([
  ['classDeleted', 'deleted', 'classDeleted'],
  ['classDeleted', 'erased', 'classGone'],
  ['classDeleted', undefined, 'classGone'],
  ['classDeleted', 'live', 'limit'],
  ['limit', 'deleted', 'classDeleted'],
  ['limit', 'erased', 'classGone'],
  ['lapsed', 'live', 'limit'],
  ['setAside', 'deleted', 'setAside'],
] as const)('refused as %s, in a class that is now %s, the obstacle is %s', (reason, presence, obstacle) => {
  const notSaved = [entry({ reason })];
  expect(obstacleTo(groupHeldChanges(notSaved, [])[0], presence, { notSaved, canWrite: true })).toBe(
    obstacle,
  );
});

test('objects wait for a class that is itself held', () => {
  const notSaved = [entry({ kind: 'classes', reason: 'tooManyClasses' }), entry({ reason: 'classDeleted' })];
  const obstacles = groupHeldChanges(notSaved, []).map((held) =>
    obstacleTo(held, undefined, { notSaved, canWrite: true }),
  );
  expect(obstacles).toEqual(['tooManyClasses', 'classNotSaved']);
});
