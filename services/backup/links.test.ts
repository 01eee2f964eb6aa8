import { findLooseLinks, openBackup } from '.';
import { createKeeper, inMemory } from '../../test/support/backups';
import { createLinkedKeeper } from '../../test/support/linkedClasses';
import { formatterFor } from '../views';

const classNamed = ({ store }, name: string) => store.snapshot().classes.find((one) => one.name === name);

/** Everything in a copy of Work that refers to a client. */
function referencesIn({ properties: [, link], objects, views }) {
  const [{ slots, filters }] = views;
  return {
    classId: link.format?.classId,
    values: objects.map(({ values }) => values[link.id]),
    shown: objects.map(({ values }) => formatterFor('en-US').value(link, values[link.id])),
    others: [link.default.value, slots[1].filters[0].operand],
    listed: [...filters, ...slots[1].highlights].flatMap(({ operands }) => operands),
  };
}

test.each([
  ['beside the originals', true, ' (2)'],
  ['into another account', false, ''],
])('restored %s, links lead to the copies, also of a deleted object', async (_, isSameAccount, suffix) => {
  const source = await createLinkedKeeper();
  const keeper = isSameAccount ? source : await createKeeper();
  await keeper.restore(await source.backUp());
  const {
    id,
    objects: [acme],
    deletedObjects,
  } = classNamed(keeper, `Clients${suffix}`);
  expect(deletedObjects.map(({ values }) => Object.values(values))).toEqual([['B2', 'Bolt']]);
  expect(referencesIn(classNamed(keeper, `Work${suffix}`))).toEqual({
    classId: id,
    values: [acme.id, deletedObjects[0].id],
    shown: ['Acme', 'Bolt (deleted)'],
    others: [acme.id, acme.id],
    listed: [acme.id, '', acme.id, ''],
  });
  expect(acme.id).not.toBe('acme');
});

describe.each([
  ['backed up', { only: 'Work' }, {}],
  ['restored', {}, { only: 'Work' }],
])('with only the linking class %s', (_, backedUp, chosen) => {
  test('its links lead to the original class in the same account', async () => {
    const keeper = await createLinkedKeeper();
    await keeper.restore(await keeper.backUp(backedUp), chosen);
    expect(referencesIn(classNamed(keeper, 'Work (2)'))).toEqual(referencesIn(classNamed(keeper, 'Work')));
  });

  test('they become their titles in another', async () => {
    const keeper = await createKeeper();
    await keeper.restore(await (await createLinkedKeeper()).backUp(backedUp), chosen);
    expect(referencesIn(classNamed(keeper, 'Work'))).toEqual({
      values: ['Acme', 'Bolt'],
      shown: ['Acme', 'Bolt'],
      others: ['Acme', 'Acme'],
      listed: ['Acme', '', 'Acme', ''],
    });
  });
});

test('the links that would become titles are known from the manifest', async () => {
  const keeper = await createLinkedKeeper();
  const { classes } = (await openBackup(inMemory(await keeper.backUp()))).manifest;
  expect(findLooseLinks(classes.slice(1), [])).toEqual(['Client']);
  expect(findLooseLinks(classes, [])).toEqual([]);
  expect(findLooseLinks(classes.slice(1), keeper.store.snapshot().classes)).toEqual([]);
});
