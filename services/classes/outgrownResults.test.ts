import { openWork } from '../../test/support/classEditing';
import { columnOf, linkTo } from '../../test/support/formulas';

test('results that were whole gain fractions with what they read, and one that was set to round stays', async () => {
  const { store, classOf, addClass, as, plan, save } = await openWork({ type: 'integer' }, [2]);
  await addClass('owners', [{ id: 'name', type: 'string' }], ['Ann']);
  const whole = (classId, name, formula, order) => ({
    id: name,
    classId,
    name,
    type: 'integer' as const,
    formula,
    order,
  });
  const format = { kind: 'unit', unit: 'kg' } as const;
  await store.save({
    properties: [
      { id: 'owner', classId: 'work', name: 'owner', type: 'string', format: linkTo('owners'), order: 2 },
      whole('work', 'triple', '[a] * 3', 3),
      whole('work', 'half', '[a] / 2', 4),
      whole('work', 'rounded', 'ROUND([a])', 5),
      { ...whole('owners', 'sum', 'SUM([work].[triple])', 1), format },
    ],
  });

  expect(plan(as('double')).losses).toEqual([]);
  await save(as('double'));
  await store.save({ objects: [{ id: 'work0', values: { a: 2.5, owner: 'owners0' } }] });

  expect(['triple', 'half', 'rounded'].flatMap((name) => columnOf(classOf(), name))).toEqual([7.5, 1, 3]);
  expect(classOf().properties.at(-1)!.type).toBe('integer');
  expect(columnOf(classOf('owners'), 'sum')).toEqual([7.5]);
  expect(classOf('owners').properties[1].format).toEqual(format);
});
