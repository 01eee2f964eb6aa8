import { MONDAY } from '@rowlark/core';
import { tableOf } from '../../test/support/viewFixtures';
import { createClassSearch, excerptOf } from './classSearch';
import { runNow } from '../async/steps';
import type { ClassData } from '../store/snapshot';
import { formatterFor } from '../views';

const classOf = (name: string, rows: string[][]) =>
  ({ id: name, name, ...tableOf({ Title: 'string', Notes: 'text' }, rows) }) as ClassData;

const NOTE = 'We sat for a long while on the terrace and shared a crème brûlée.';
const CLASSES = [
  classOf('Cafés', [['Aurora', NOTE], ['Roxy']]),
  classOf('Recipes', [['Creme caramel'], ['Soup'], ['CRÈME fraîche']]),
];

test('a search finds objects and class names without regard to accents, the newest first', () => {
  const searchClasses = createClassSearch('en-US', MONDAY);
  const find = (search: string) =>
    runNow(searchClasses(CLASSES, search)).map(({ dataClass, objects }) => [
      dataClass.name,
      ...objects.map(({ values }) => values.Title),
    ]);
  expect(find('creme')).toEqual([
    ['Cafés', 'Aurora'],
    ['Recipes', 'CRÈME fraîche', 'Creme caramel'],
  ]);
  expect(find('creme aur')).toEqual([['Cafés', 'Aurora']]);
  expect(find('cafe')).toEqual([['Cafés']]);
  expect(find('tea')).toEqual([]);
});

test('a long search pauses often', () => {
  const long = classOf('Notes', Array(200).fill(['Note', NOTE.repeat(100)]));
  expect([...createClassSearch('en-US', MONDAY)([long], 'tea')].length).toBeGreaterThan(20);
});

test('an excerpt shows the keyword that the title lacks', () => {
  const { objects, properties } = CLASSES[0]!;
  const excerpt = (search: string) =>
    excerptOf(objects[0]!, properties, search, 'Aurora', formatterFor('en-US'));
  expect(excerpt('aurora')).toBeUndefined();
  expect(excerpt('aurora brulee')).toEqual({ name: 'Notes', text: '…shared a crème brûlée.' });
});
