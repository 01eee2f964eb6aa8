import { tableOf } from '../../test/support/viewFixtures';
import { isWorthAdding, openingFor } from './openings';

const log = { ...tableOf({ When: 'date', Cups: 'integer', Photo: 'picture' }, []), views: [] };

test('a repeat moves the leading date to now even where that has no default, and leaves the picture', () => {
  const properties = log.properties.map((property) => ({ ...property, default: { kind: 'none' } as const }));
  const entry = { When: '2024-03-13T08:00:00.000Z', Cups: 2, Photo: 'file-0123456789abcdef' };
  const { clocks, values } = openingFor('repeat', { ...log, properties }, entry, 0);
  expect([clocks, values.Cups, values.Photo]).toEqual([{ When: 'now' }, 2, undefined]);
});

test.each([
  ['add', { When: '2024-03-14' }, {}, false],
  ['add', { When: '2024-03-14', Cups: 1 }, {}, true],
  ['add', { When: '2024-03-13' }, { When: '2024-03-13' }, true],
  ['addAnother', { When: '2024-03-14', Cups: 1 }, {}, false],
  ['repeat', { When: '2024-03-14' }, {}, true],
] as const)('to %s %j, of which %j was entered, adds an object: %s', (purpose, values, changed, adds) => {
  expect(isWorthAdding(purpose, log, values, changed)).toBe(adds);
});
