import { compileFormula, createCatalog } from '@rowlark/core';
import { createI18n } from '../../services/i18n';
import { formatterFor } from '../../services/views';
import { optionsOf } from '../../test/support/formattedClasses';
import { openBooks } from '../../test/support/historyScene';
import { describeEntry } from './describeEntry';
import { listedEntriesOf } from './historyModel';

const { t } = createI18n('en-US');
const BOTH = ['dune', 'emma'];

/** Oldest first. */
async function linesOf(store, scope = {}) {
  const wording = { snapshot: store.snapshot(), formatter: formatterFor('en-US'), t };
  return listedEntriesOf(await store.readHistory(scope))
    .map(({ entry, state }) => {
      const { title, notes } = describeEntry(entry, wording);
      return [title, ...notes, ...(state === 'done' ? [] : [state])].join(' · ');
    })
    .reverse();
}

it('tells each kind of save in plain words', async () => {
  const { store, classId, set, setSlot } = await openBooks();
  await set(['emma'], { pages: 500 });
  await set(BOTH, { notes: 'Lent' });
  await set(BOTH, { notes: null });
  await store.save({ objects: [{ classId, values: { title: 'Kim' } }] });
  await store.save({
    importedFrom: 'library.csv',
    objects: [{ id: 'dune', values: { pages: 1 } }, { classId }, { classId }],
  });
  await setSlot({ filters: [{ op: 'gt', operand: '150' }], aggregation: 'sum' });
  await store.save({ properties: [{ id: 'pages', type: 'double' }] });
  await store.save({ properties: [{ id: 'notes', order: -1 }] });
  await store.save({
    classes: [{ id: classId, name: 'Novels' }],
    properties: [{ id: 'pages', presence: 'deleted' }],
  });
  await store.save({ objects: BOTH.map((id) => ({ id, presence: 'deleted' })) });
  expect(await linesOf(store)).toEqual([
    'Added the class Novels · 2 added',
    'Edited Emma · Pages 474 → 500',
    'Set Notes on 2 objects · to Lent',
    'Cleared Notes on 2 objects',
    'Added Kim',
    'Imported library.csv · 2 added, 1 updated',
    'Changed the view V1 · Filters (Pages) none → greater than 150.00 · Aggregation (Pages) none → Sum',
    'Edited the property Pages · Type integer → double',
    'Reordered the properties',
    'Deleted the property Pages · 2 values · and 1 more change',
    'Deleted 2 objects',
  ]);
});

it('shows formats and formulas as people read them, and undoes them', async () => {
  const { store, classId, books, set, rows } = await openBooks();
  const { stored: formula } = compileFormula('[Pages] * 2', classId, createCatalog([books()]));
  const saves = [
    await store.save({
      properties: [
        { id: 'pages', type: 'double', format: { kind: 'money', currency: 'EUR' }, required: true },
      ],
    }),
    await set(['dune'], { pages: 9 }),
    await store.save({ properties: [{ id: 'notes', type: 'double', formula }] }),
  ];
  expect((await linesOf(store)).slice(1)).toEqual([
    'Edited the property Pages · Type integer → money (EUR) · Required off → on',
    'Edited Dune · Pages €412.00 → €9.00',
    'Edited the property Notes · Type text → double · Formula none → [Pages] * 2',
  ]);
  for (const saved of saves) expect((await store.undo(saved)).left.size).toBe(0);
  expect(books().properties.slice(1)).toMatchObject([
    { type: 'integer', format: null, required: null },
    { type: 'text', formula: null },
  ]);
  expect(rows()[0]).toEqual(['Dune', 412, null]);
});

it('names what links, ticks, defaults, options and chart settings stand for', async () => {
  const { store, classId, viewId, set, setSlot } = await openBooks();
  const setProperty = (id: string, settings: object) => store.save({ properties: [{ id, ...settings }] });
  const choiceOf = (...labels: string[]) => ({ format: { kind: 'choice', options: optionsOf(...labels) } });
  await setProperty('pages', { format: { kind: 'yesNo' }, default: { kind: 'value', value: 1 } });
  await setSlot({ filters: [{ op: 'eq', operand: '0' }], aggregation: 'sum' });
  await setProperty('notes', { type: 'string', format: { kind: 'link', classId } });
  await setProperty('notes', { default: { kind: 'value', value: 'emma' } });
  await setSlot({ propertyId: 'notes', filters: [{ op: 'neq', operand: 'emma' }], aggregation: null });
  await set(['dune'], { notes: 'emma' });
  await setProperty('notes', { format: null, default: { kind: 'last' } });
  await setProperty('title', choiceOf('Dune', 'Emma'));
  await setProperty('title', choiceOf('Dune', 'Kim'));
  await setProperty('title', choiceOf('Kim', 'Dune'));
  const ruler = { axis: 'x', scale: 'date', value: Date.UTC(2024, 2, 14), label: '' } as const;
  await store.save({ views: [{ id: viewId, sectorMode: 'aggregate', sectorSlot: 3, rulers: [ruler] }] });
  await store.save({ classes: [{ id: classId, icon: 'partly-sunny' }] });
  expect((await linesOf(store)).slice(1).map((line) => line.replace(/^.*? · /, ''))).toEqual([
    'Type integer → yes or no · Default none → Yes',
    'Filters (Pages) none → equal to No · Aggregation (Pages) none → Number ticked',
    'Type text → link (Books)',
    'Default none → Emma',
    expect.stringContaining('equal to No → not equal to Emma'),
    'Notes (empty) → Emma',
    'Type link (Books) → string · Default Emma → Last used',
    'Type string → choice · Options none → Dune, Emma',
    'Options Dune, Emma → Dune, Kim',
    'Options Dune, Kim → Kim, Dune',
    'Sector value Object count → Aggregate · Sector slot none → Third · Rulers none → X axis at Mar 14, 2024',
    'Icon Grid → Weather',
  ]);
});

it('words a view’s own filters, its orders, a period and highlights', async () => {
  const { store, classId, viewId, setSlot } = await openBooks();
  const setView = (settings: object) => store.save({ views: [{ id: viewId, ...settings }] });
  await store.save({ properties: [{ id: 'read', classId, name: 'Read', type: 'date' }] });
  await setSlot({ propertyId: 'read' });
  await setSlot({ period: 'week' });
  await setSlot({ highlights: [{ op: 'lt', operand: 'today', color: '#DC2626' }] });
  await setView({
    filters: [
      { propertyId: 'title', op: 'noneOf', operand: '', operands: ['Dune', ''] },
      { propertyId: 'read', op: 'within', operand: 'last month' },
      { propertyId: 'notes', op: 'empty', operand: '' },
    ],
  });
  await setView({
    rowOrder: { propertyId: 'title', sort: 'desc' },
    groupOrder: { slot: null, sort: 'desc' },
  });
  await setView({ rowOrder: { propertyId: null, sort: 'desc' } });
  expect((await linesOf(store)).slice(3).map((line) => line.replace(/^.*? · /, ''))).toEqual([
    'Precision (Read) Day → Week',
    'Highlights (Read) none → less than today (Red)',
    expect.stringContaining('Filters none → Title is none of Dune, (empty); Read'),
    'Order of rows none → Title, Z to A · Order of groups none → Number of objects, High to low',
    'Order of rows Title, Z to A → When added, Newest first',
  ]);
});

it('shows where a long text was changed', async () => {
  const { store, set } = await openBooks();
  const filler = 'All work and no play. '.repeat(200);
  await set(['dune'], { notes: `${filler}Call Ann. ${filler}`.trim() });
  await set(['dune'], { notes: `${filler}Call Bob. ${filler}`.trim() });
  expect((await linesOf(store)).at(-1)).toBe(
    'Edited Dune · Notes …play. Call Ann. All work… → …play. Call Bob. All work…',
  );
});

it("shows an undo and a redo as the entry's state, and of an object only its own part", async () => {
  const { store, classId, set } = await openBooks();
  const last = async (scope?) => (await linesOf(store, scope)).slice(1);
  const bulk = await set(BOTH, { pages: 1 });
  const first = await store.undo({ ...bulk, objectId: 'emma' });
  expect(await last()).toEqual(['Set Pages on 2 objects · to 1 · partlyUndone']);
  expect(await last({ classId, objectId: 'emma' })).toEqual(['Edited Emma · Pages 474 → 1 · undone']);
  expect(await last({ classId, objectId: 'dune' })).toEqual(['Edited Dune · Pages 412 → 1']);
  const second = await store.undo(bulk);
  expect(await last()).toEqual(['Set Pages on 2 objects · to 1 · undone']);
  await store.undo(second);
  await store.undo(first);
  expect(await last()).toEqual(['Set Pages on 2 objects · to 1']);
});
