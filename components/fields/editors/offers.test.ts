import { tableOf } from '../../../test/support/viewFixtures';
import { createFinder, inPickingOrder, offerLabels, usedLabels } from './offers';

function offered(kind, labels: string[], values: string[]) {
  const options = labels.map((label) => ({ label }));
  const { properties, objects } = tableOf(
    { Kind: { kind, options } },
    values.map((value) => [value]),
  );
  return offerLabels(properties[0], usedLabels(properties[0], objects));
}

test('the label that was used last comes first, and values outside the list come after it', () => {
  expect(offered('choice', ['a', 'b', 'c'], ['x, y', 'a', 'c']).chips).toEqual(['c', 'a', 'b', 'x, y']);
  expect(offered('tags', ['a', 'b', 'c'], ['x, y', 'b, a']).chips).toEqual(['b', 'a', 'c', 'x', 'y']);
});

test('a long list shows its latest labels, and keeps the others for the search', () => {
  const { chips, all } = offered('choice', [...'abcdefghijklm'], ['m', 'k']);
  expect([chips.join(''), all.join('')]).toEqual(['kmabcd', 'abcdefghijklm']);
});

test('a search ignores case and accents, and puts the closest first', () => {
  const find = createFinder(['Old Café', 'Café Rouge', 'Tea', 'Cafe'], String);
  expect(find('cafe')).toEqual(['Cafe', 'Café Rouge', 'Old Café']);
  expect(find('rouge CAF')).toEqual(['Café Rouge']);
  expect(find(' ')).toHaveLength(4);
});

test('objects are offered from A to Z, those without a title last', () => {
  const table = tableOf({ Name: 'string' }, [['zoe'], [null], ['Émile'], ['Anna']]);
  expect(inPickingOrder(table).map(({ values }) => values.Name)).toEqual(['Anna', 'Émile', 'zoe', null]);
});
