import {
  CLASS_DEFAULTS,
  convertValue,
  mediaKeyForUrl,
  newConversion,
  notationOfLocale,
  PLAIN,
  readDate,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import fc from 'fast-check';
import { openLocalStore } from '../../test/support/localStore';
import { inTimeZone } from '../../test/support/timeZone';
import { planClassEdit, planNewClass, type PropertyDesign } from '.';
import { pinZone } from './retyping';

const german = notationOfLocale('de-DE');

const property = (id: string, type: PropertyType = 'string', name = id) => ({ id, name, type });
const [a, b, c, d] = [property('a'), property('b'), property('c'), property('d')];

/** A class of the strings a, b and c with `values` in a, and an editor that has just been opened on it. */
async function openEditor(values: Value[] = []) {
  const store = await openLocalStore();
  const { classId, change } = planNewClass({ ...CLASS_DEFAULTS, name: 'Things', properties: [a, b, c] });
  await store.save({ ...change, objects: values.map((value) => ({ classId, values: { a: value } })) });
  const current = () => store.snapshot().classes[0]!;
  const opened = current();
  const edit = (properties: PropertyDesign[]) =>
    planClassEdit(opened, { ...opened, properties }, current(), { notation: german, classes: [], room: 0 });
  return {
    store,
    classId,
    current,
    edit,
    plan: (properties: PropertyDesign[]) => edit(properties).change,
    names: () => current().properties.map(({ name }) => name),
    values: () => current().objects.map((object) => object.values.a),
  };
}

test('an untouched class makes no change', async () => {
  const { plan } = await openEditor();
  expect(Object.values(plan([a, b, c])).flat()).toEqual([]);
});

test('any adding, deleting and reordering is stored as it was arranged', async () => {
  const arrangements = fc.shuffledSubarray([a, b, c, d, property('e')]);
  await fc.assert(
    fc.asyncProperty(arrangements, async (arranged) => {
      const { store, plan, names } = await openEditor();
      await store.save(plan(arranged));
      expect(names()).toEqual(arranged.map(({ name }) => name));
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('two properties can swap their names', async () => {
  const { store, plan, names } = await openEditor();
  await store.save(plan([{ ...a, name: 'b' }, { ...b, name: 'a' }, c]));
  expect(names()).toEqual(['b', 'a', 'c']);
});

test('what another device did while the editor was open stays', async () => {
  const { store, classId, current, plan, names } = await openEditor();
  await store.save({
    classes: [{ id: classId, name: 'Renamed' }],
    properties: [
      { id: 'a', name: 'theirs', order: 7 },
      { id: 'b', presence: 'deleted' },
      { ...property('e'), classId, order: 8 },
    ],
  });
  await store.save(plan([property('a', 'text'), { ...b, name: 'revived' }, { ...c, name: 'mine' }, d]));
  expect(names()).toEqual(['mine', 'theirs', 'e', 'd']);
  expect([current().name, current().properties[1]!.type]).toEqual(['Renamed', 'text']);
});

test("a change of type converts in the device's notation, and clears exactly what it warns of", async () => {
  const { store, edit, values } = await openEditor(['12', '2,5', 'many', null, '3,0']);
  const { change, losses } = edit([property('a', 'integer'), b, c]);
  expect(losses).toMatchObject([{ to: { type: 'integer' }, cleared: ['2,5', 'many'] }]);
  await store.save(change);
  expect(values()).toEqual([12, null, null, null, 3]);
});

test('deleting warns of the values that go, and not of an empty property', async () => {
  const { edit } = await openEditor(['x', null]);
  expect(edit([c]).losses).toMatchObject([{ property: a, to: undefined, cleared: ['x'] }]);
});

test('strings that become pictures are sent for download, each address once', async () => {
  const source = { kind: 'picture', sourceUrl: 'https://example.com/a.jpg' } as const;
  const { store, plan, values } = await openEditor([source.sourceUrl, 'none', source.sourceUrl]);
  const change = plan([property('a', 'picture'), b, c]);
  await store.save(change);
  expect(change.media).toEqual([source]);
  expect(values()).toEqual([mediaKeyForUrl(source), null, mediaKeyForUrl(source)]);
});

test('an added property shows in the views that have room', async () => {
  const { store, current, plan } = await openEditor();
  await store.save(plan([a, b, c, d]));
  expect(current().views[0]!.slots.map(({ propertyId }) => propertyId)).toEqual([null, 'a', 'b', 'c', 'd']);
});

test.each(['Europe/Berlin', 'America/St_Johns', 'Australia/Lord_Howe'])(
  'times that were retyped in %s read the same in any other zone',
  (zone) => {
    const times = fc.date({ min: new Date('1880-01-01'), max: new Date('2090-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(fc.array(times), (dates) => {
        const texts = dates.map((date) => date.toISOString().slice(0, 16));
        const pinned = inTimeZone(zone, () => pinZone(german, texts));
        expect(
          inTimeZone('Asia/Tokyo', () =>
            texts.map((text) => convertValue(text, PLAIN.string, PLAIN.date, newConversion(pinned))),
          ),
        ).toEqual(inTimeZone(zone, () => texts.map((text) => readDate(text, german))));
      }),
      { seed: 5, numRuns: 30 },
    );
  },
);
