import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { defaultValues, isRepetitive, latestEntry } from '.';

const NOON = new Date(2024, 2, 14, 12);
const EVE = new Date(2024, 2, 13, 20).toISOString();

function startOf(rows, settings = {}, views = []) {
  const { properties, objects } = tableOf({ When: 'date', Place: 'string', Pulse: 'integer' }, rows);
  const set = properties.map((property) => ({ ...property, ...settings[property.id] }));
  return defaultValues({ properties: set, objects, views }, NOON.getTime());
}

test.each([
  [[], '2024-03-14'],
  [[['1965-08-01']], '2024-03-14'],
  [[[null]], '2024-03-14'],
  [[[EVE], [null]], NOON.toISOString()],
])('after the entries %j, a leading date starts as %s', (rows, When) => {
  expect(startOf(rows)).toEqual({ When });
});

test('a first entry has a time where a view shows times', () => {
  const views = [viewOf([null, { propertyId: 'When', precision: 4 }])];
  expect(startOf([], {}, views)).toEqual({ When: NOON.toISOString() });
});

test('a default is none, the last value used or a fixed one', () => {
  const settings = {
    When: { default: { kind: 'none' } },
    Place: { default: { kind: 'last' } },
    Pulse: { default: { kind: 'value', value: 0 } },
  };
  expect(startOf([[EVE, 'Gym'], [EVE, 'Home'], [EVE]], settings)).toEqual({ Place: 'Home', Pulse: 0 });
});

test('a default that does not suit its property, or leads to a deleted object, is left out', () => {
  const settings = {
    When: { default: { kind: 'value', value: 'soon' } },
    Place: { default: { kind: 'value', value: 'gym' }, findTarget: () => ({ isDeleted: true }) },
    Pulse: { default: { kind: 'now' } },
  };
  expect(startOf([], settings)).toEqual({});
});

test('the latest entry goes by its date, and by its subject once that is chosen', () => {
  const { properties, objects } = tableOf(
    { When: 'date', Car: { kind: 'choice', options: [] }, Km: 'integer' },
    [
      ['2024-03-10', 'Van', 66_611],
      ['2024-03-12', 'Mini', 12_000],
      ['2024-02-01', 'Van', 65_000],
    ],
  );
  const lastKm = (car) => latestEntry(properties, objects, car).Km;
  expect([null, 'Van', 'Bus'].map(lastKm)).toEqual([12_000, 66_611, undefined]);
  expect([isRepetitive(properties), isRepetitive(properties.slice(1))]).toEqual([true, false]);
});
