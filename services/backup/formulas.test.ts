import { compileFormula, createCatalog } from '@rowlark/core';
import { createKeeper } from '../../test/support/backups';
import { classOf, columnOf, linkTo } from '../../test/support/formulas';

async function withTimeSheet() {
  const keeper = await createKeeper();
  const classes = [
    classOf('Clients', { Rate: 'double', Billed: { type: 'double', formula: 'SUM([Work].[Pay])' } }, [[80]]),
    classOf(
      'Work',
      {
        Client: linkTo('Clients'),
        Hours: 'double',
        Pay: { type: 'double', formula: '[Hours] * [Client].[Rate]' },
      },
      [
        ['Clients0', 1.5],
        ['Clients0', 1],
      ],
    ),
  ];
  await keeper.store.save({
    classes: classes.map(({ id, name }) => ({ id, name })),
    properties: classes
      .flatMap(({ properties }) => properties)
      .map((one) => ({
        ...one,
        formula: one.formula && compileFormula(one.formula, one.classId, createCatalog(classes)).stored,
      })),
    objects: classes.flatMap(({ objects }) => objects),
  });
  return keeper;
}

const named = ({ store }, name: string) => store.snapshot().classes.find((one) => one.name === name);

test('restored formulas read the restored classes, under their new names', async () => {
  const keeper = await withTimeSheet();
  await keeper.restore(await keeper.backUp());
  await keeper.store.save({ objects: [{ id: 'Clients0', values: { 'Clients-0': 1 } }] });
  expect(columnOf(named(keeper, 'Clients'), 'Billed')).toEqual([2.5]);
  expect(columnOf(named(keeper, 'Clients (2)'), 'Billed')).toEqual([200]);
});

test('restored alone, a class reads the account’s own linked class, and without that is flagged', async () => {
  const [keeper, stranger] = [await withTimeSheet(), await createKeeper()];
  const archive = await keeper.backUp({ only: 'Work' });
  for (const account of [keeper, stranger]) await account.restore(archive);
  expect(columnOf(named(keeper, 'Work (2)'), 'Pay')).toEqual([120, 80]);
  expect(named(stranger, 'Work').properties[2].calculation.mistake()).toMatchObject({
    code: 'retyped',
    name: 'Client',
  });
});
