import { calculated, classOf, EUROS } from '../../test/support/formulas';
import { viewOf } from '../../test/support/viewFixtures';
import { createCalculations } from '../store/calculations';
import { createViewEngine, formatterFor, highlightIn, tableColumnOf } from '.';

/** Amounts, and a third of each as the calculated property `result`. */
function thirdsOf(amounts, format) {
  const kinds = { Amount: 'double', Third: { type: 'double', format, formula: '[Amount] / 3' } };
  const rows = amounts.map((amount) => [amount]);
  const [{ properties, objects }] = calculated([classOf('Bills', kinds, rows)]);
  const run = (view) => createViewEngine('en-US').run({ properties, objects, view });
  return { result: properties[1], objects, run };
}

test.each([
  ['in a slot', { precision: 2 }, EUROS, [428.757, 428.73], 'gte', '142.92', ['€142.92']],
  ['in a fine slot', { precision: 3 }, EUROS, [428.757, 428.76], 'gte', '142.92', ['€142.92']],
  ['in no slot', null, EUROS, [428.757, 428.73], 'gte', '142.92', ['€142.92']],
  ['in no slot', null, EUROS, [428.757, 428.73], 'lt', '142.92', ['€142.91']],
  ['that is tiny', null, null, [0.012, 0], 'gt', '0', ['0.004']],
])('a result %s is compared as the table shows it', (_, slot, format, amounts, op, operand, expected) => {
  const { result, objects, run } = thirdsOf(amounts, format);
  const propertyId = result.id;
  const view = viewOf([null, slot && { ...slot, propertyId }], { filters: [{ propertyId, op, operand }] });
  const column = tableColumnOf(view, result, objects, formatterFor('en-US'));
  expect(run(view).total.members.map((row) => column.format(column.keyIn(row)))).toEqual(expected);
});

test('a highlight compares what its slot shows', () => {
  const { result, run } = thirdsOf([428.757, 428.73], EUROS);
  const highlights = [{ op: 'gte', operand: '142.92', color: '#DC2626' }];
  const found = run(viewOf([null, { propertyId: result.id, highlights }]));
  expect(found.total.members.map((row) => highlightIn(row, result, found))).toEqual(['#DC2626', undefined]);
});

test('a filter follows the precision when other results change it', () => {
  const kinds = { Amount: 'double', Third: { type: 'double', formula: '[Amount] / 3' } };
  const bills = classOf('Bills', kinds, [[3], [0.012]]);
  const view = viewOf([], { filters: [{ propertyId: bills.properties[1].id, op: 'gt', operand: '0' }] });
  const [calculations, engine] = [createCalculations(), createViewEngine('en-US')];
  function passingAmong(objects) {
    const [dataClass] = calculations.attach([{ ...bills, objects }], 0);
    return engine.run({ ...dataClass, view, now: 0 }).total.members.map(({ object }) => object.id);
  }
  expect(passingAmong(bills.objects)).toEqual(['Bills0']);
  expect(passingAmong(bills.objects.slice(1))).toEqual(['Bills1']);
});
