import { DAY_MS, LIMITS, viewIdOf } from '@rowlark/core';
import fc from 'fast-check';
import { optionsOf } from '../../test/support/formattedClasses';
import { openBooks } from '../../test/support/historyScene';

const BOTH = ['dune', 'emma'];
const AS_CREATED = [
  ['Dune', 412, null],
  ['Emma', 474, null],
];
const over = (operand: string) => ({ op: 'gt', operand }) as const;
const leftBy = async (undoing) => Object.fromEntries((await undoing).left);

describe('Undo', () => {
  it('goes value by value, and says what has changed since', async () => {
    const { store, set, rows } = await openBooks();
    const bulk = await set(BOTH, { pages: 1 });
    await set(['dune'], { notes: 'Slow start' });
    const later = await set(['emma'], { pages: 2 });
    expect(await leftBy(store.undo(bulk))).toEqual({ changedValues: 1 });
    expect(rows()).toEqual([
      ['Dune', 412, 'Slow start'],
      ['Emma', 2, null],
    ]);
    await store.undo(later);
    expect(await leftBy(store.undo(bulk))).toEqual({});
    expect(rows()[1]).toEqual(['Emma', 474, null]);
  });

  it('of any saves, in any order, is undone in turn by undoing the undos', async () => {
    const values = fc.record(
      { title: fc.constantFrom('A', '7', null), notes: fc.constantFrom('x', null) },
      { requiredKeys: [] },
    );
    const presence = fc.constantFrom('live', 'deleted');
    const change = fc.oneof(
      fc.record({
        objects: fc.uniqueArray(
          fc.record({
            id: fc.constantFrom(...BOTH, 'kim'),
            classId: fc.constant('books'),
            values,
            presence: fc.constant('live'),
          }),
          { selector: ({ id }) => id },
        ),
      }),
      fc.record({ objects: fc.tuple(fc.record({ id: fc.constantFrom(...BOTH), presence })) }),
      fc.record({
        properties: fc.tuple(
          fc.record({ id: fc.constant('pages'), presence, type: fc.constantFrom('string', 'date') }),
        ),
      }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(change, fc.nat()), { maxLength: 6 }), async (steps) => {
        const { store, rows } = await openBooks();
        const saves = [];
        for (const [made, rank] of steps) saves.push({ ...(await store.save(made)), rank });
        const done = rows();
        const undos = [];
        for (const saved of [...saves].sort((a, b) => a.rank - b.rank))
          undos.unshift(await store.undo(saved));
        for (const undo of undos) await store.undo(undo);
        expect(rows()).toEqual(done);
        for (const saved of saves.reverse()) expect(await leftBy(store.undo(saved))).toEqual({});
        expect(rows()).toEqual(AS_CREATED);
      }),
      { seed: 16, numRuns: 60 },
    );
  });

  it('of a new class spares the objects that were edited or added since', async () => {
    const { store, classId, created, set, rows } = await openBooks();
    await set(['dune'], { notes: 'Slow start' });
    await store.save({ objects: [{ classId, values: { title: 'Kim' } }] });
    expect(await leftBy(store.undo(created))).toEqual({ editedObjects: 1, usedClasses: 1 });
    expect(rows().map(([title]) => title)).toEqual(['Dune', 'Kim']);
  });

  it('keeps a type that a later value needs', async () => {
    const { store, set, rows } = await openBooks();
    const widened = await store.save({ properties: [{ id: 'pages', type: 'double' }] });
    await set(['dune'], { pages: 412.5 });
    expect(await leftBy(store.undo(widened))).toEqual({ usedProperties: 1 });
    expect(rows()[0][1]).toBe(412.5);
  });

  it('names a deleted property or class, and works once that is back', async () => {
    const { store, classId, set, rows } = await openBooks();
    const bulk = await set(BOTH, { pages: 1 });
    const property = await store.save({ properties: [{ id: 'pages', presence: 'deleted' }] });
    const dataClass = await store.save({ classes: [{ id: classId, presence: 'deleted' }] });
    expect(await leftBy(store.undo(bulk))).toEqual({ deletedClasses: 1 });
    await store.undo(dataClass);
    expect(await leftBy(store.undo(bulk))).toEqual({ deletedProperty: 2 });
    await store.undo(property);
    await store.undo(bulk);
    expect(rows()).toEqual(AS_CREATED);
  });

  it('stops at the cap, and revives nothing that was deleted for good', async () => {
    const { store, classId } = await openBooks('t99');
    const deleted = await store.save({ objects: BOTH.map((id) => ({ id, presence: 'deleted' })) });
    const erased = await store.save({ objects: [{ id: 'dune', presence: 'erased' }] });
    await store.save({ objects: Array(99).fill({ classId }) });
    expect(erased.entryIds).toEqual([]);
    expect(await leftBy(store.undo(deleted))).toEqual({ erased: 1, limit: 1 });
  });

  it('can be kept to one object', async () => {
    const { store, set, rows } = await openBooks();
    await store.undo({ ...(await set(BOTH, { pages: 1 })), objectId: 'emma' });
    expect(rows().map(([, pages]) => pages)).toEqual([1, 474]);
  });

  it('puts one filter back among those added since, and leaves the rest of the view', async () => {
    const { store, viewId, books, slot, setSlot } = await openBooks();
    await setSlot({ filters: [over('1'), over('2')] });
    const removed = await setSlot({ filters: [over('2')] });
    await setSlot({ filters: [over('2'), over('3')], aggregation: 'sum' });
    await store.save({ views: [{ id: viewId, displayMode: 'chart' }] });
    await store.undo(removed);
    expect(slot()).toMatchObject({ filters: ['1', '2', '3'].map(over), aggregation: 'sum' });
    expect(books().views[0].displayMode).toBe('chart');
  });

  it('takes the first filter or highlight out from among later ones', async () => {
    const { store, viewId, books, slot, setSlot } = await openBooks();
    const [one, two] = ['1', '2'].map((operand) => ({ ...over(operand), propertyId: 'pages' }));
    const [red, green] = ['#DC2626', '#047857'].map((color) => ({ ...over('1'), color }));
    const firsts = [
      await store.save({ views: [{ id: viewId, filters: [one] }] }),
      await setSlot({ highlights: [red] }),
    ];
    await store.save({ views: [{ id: viewId, filters: [one, two] }] });
    await setSlot({ highlights: [red, green] });
    for (const first of firsts) await store.undo(first);
    expect([books().views[0].filters, slot().highlights]).toEqual([[two], [green]]);
  });

  it('gives no filter to a slot that now holds another property', async () => {
    const { store, slot, setSlot } = await openBooks();
    await setSlot({ filters: [over('1')] });
    const removed = await setSlot({ filters: [] });
    await setSlot({ propertyId: 'title' });
    expect([await leftBy(store.undo(removed)), slot().filters]).toEqual([{ changedSettings: 1 }, []]);
  });

  it('takes back the first change to a standard view', async () => {
    const { store, classId, books } = await openBooks();
    const id = viewIdOf(classId, 1);
    await store.undo(
      await store.save({
        views: [
          { id, classId, index: 1, chartKind: 'bar' },
          { id, name: 'Long' },
        ],
      }),
    );
    expect(books().views[1]).toMatchObject({ name: '', chartKind: 'bar' });
  });
});

describe('Undo among formats', () => {
  const linkTo = (classId: string) => ({ type: 'string', format: { kind: 'link', classId } }) as const;

  it('leaves the links alone while their property has to stay a link', async () => {
    const { store, classId, set, rows } = await openBooks();
    await set(['dune'], { notes: 'Emma' });
    const linked = await store.save({
      properties: [{ id: 'notes', ...linkTo(classId) }],
      objects: [{ id: 'dune', values: { notes: 'emma' } }],
    });
    const later = await set(['emma'], { notes: 'dune' });
    const left = await leftBy(store.undo(linked));
    expect(rows().map(([, , notes]) => notes)).toEqual(['emma', 'dune']);
    expect(left).toEqual({ usedProperties: 1, unfitValues: 1 });
    await store.undo(later);
    expect(await leftBy(store.undo(linked))).toEqual({});
    expect(rows().map(([, , notes]) => notes)).toEqual(['Emma', null]);
  });

  it('keeps the class that a later link leads to', async () => {
    const { store, classId, books, set } = await openBooks();
    await store.save({
      classes: [{ id: 'shelves', name: 'Shelves' }],
      properties: [{ id: 'notes', ...linkTo('shelves') }],
    });
    const moved = await store.save({ properties: [{ id: 'notes', ...linkTo(classId) }] });
    await set(['emma'], { notes: 'dune' });
    expect(await leftBy(store.undo(moved))).toEqual({ usedProperties: 1 });
    expect(books().properties[2].format).toEqual({ kind: 'link', classId });
  });

  it('blanks no value for one that its type can no longer hold', async () => {
    const { store, set, rows } = await openBooks();
    const edited = await set(['dune'], { title: '1984' });
    const retyped = await store.save({ properties: [{ id: 'title', type: 'integer' }] });
    const left = await leftBy(store.undo(edited));
    expect([rows()[0][0], left]).toEqual([1984, { unfitValues: 1 }]);
    await store.undo(retyped);
    await store.undo(edited);
    expect(rows()).toEqual(AS_CREATED);
  });

  it('spares new objects that others link to, and those that these link to', async () => {
    const { store, classId, set, rows } = await openBooks();
    await store.save({ properties: [{ id: 'notes', ...linkTo(classId) }] });
    const sequels = { one: 'two', two: null, three: 'four', four: 'three' };
    const added = await store.save({
      objects: Object.entries(sequels).map(([id, notes]) => ({ id, classId, values: { title: id, notes } })),
    });
    await set(['dune'], { notes: 'one' });
    const left = await leftBy(store.undo(added));
    expect(rows().map(([title]) => title)).toEqual(['Dune', 'Emma', 'one', 'two']);
    expect(left).toEqual({ linkedObjects: 2 });
  });

  it('renames a choice back among those added since', async () => {
    const { store, books } = await openBooks();
    const list = (...labels: string[]) =>
      store.save({
        properties: [{ id: 'title', format: { kind: 'choice', options: optionsOf(...labels) } }],
      });
    await list('Dune', 'Emma');
    const renamed = await list('Arrakis', 'Emma');
    await list('Arrakis', 'Emma', 'Kim');
    expect(await leftBy(store.undo(renamed))).toEqual({});
    expect(books().properties[0].format).toMatchObject({ options: optionsOf('Dune', 'Emma', 'Kim') });
  });
});

describe('History', () => {
  it('makes one entry of typing, and none of a switch or a feed', async () => {
    const { store, classId, viewId, slot, setSlot } = await openBooks();
    for (const operand of ['', '1', '15', '150']) await setSlot({ filters: [over(operand)] });
    await store.save({ views: [{ id: viewId, displayMode: 'chart' }] });
    await store.save({ objects: [{ classId, feedId: 'feed', values: { pages: 1 } }] });
    const removed = await setSlot({ filters: [] });
    const entries = await store.readHistory({ classId });
    expect(entries).toHaveLength(3);
    await store.undo(removed);
    expect(slot().filters).toEqual([over('150')]);
    await store.undo({ entryIds: [entries[1].id] });
    expect(slot().filters).toEqual([]);
  });

  it('drops what is over 30 days old', async () => {
    const { store, pass, set, setSlot } = await openBooks();
    const old = await set(BOTH, { pages: 1 });
    pass(29 * DAY_MS);
    expect(await store.readHistory({})).toHaveLength(2);
    pass(2 * DAY_MS);
    expect(await store.readHistory({})).toEqual([]);
    await setSlot({ sort: 'desc' });
    expect(await store.readRevisions(old.entryIds[0], {})).toEqual([]);
  });

  it('drops the oldest past its bytes, and keeps a larger entry until as much has followed it', async () => {
    const limit = jest.replaceProperty(LIMITS, 'historyBytes', 50_000);
    const { store, set } = await openBooks();
    const kept = async () => (await store.readHistory({})).map(({ id }) => id);
    const large = await set(['dune'], { notes: 'a'.repeat(90_000) });
    const small = await set(['emma'], { pages: 1 });
    expect(await kept()).toEqual([...small.entryIds, ...large.entryIds]);
    const next = await set(['emma'], { notes: 'b'.repeat(60_000) });
    expect(await kept()).toEqual(next.entryIds);
    expect(await store.readRevisions(large.entryIds[0], {})).toEqual([]);
    limit.restore();
  });
});
