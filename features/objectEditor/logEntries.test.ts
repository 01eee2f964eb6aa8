import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { startingValues, viewsShowingTimes } from './logEntries';

const NOON = new Date(2024, 2, 14, 12);
const EVE = new Date(2024, 2, 13, 20).toISOString();

function logOf(dates, views = []) {
  const { properties, objects } = tableOf(
    { When: 'date', Pulse: 'integer' },
    dates.map((date) => [date, 60]),
  );
  return { properties, views, objects: objects.map((object) => ({ ...object, createdAt: EVE })) };
}

test.each([
  [EVE, { When: NOON.toISOString() }],
  ['2024-03-13', { When: '2024-03-14' }],
  ['1965-08-01', {}],
  [null, {}],
])('after an entry of %s yesterday evening, a new one starts with %j', (date, values) => {
  expect(startingValues(logOf([date]), NOON.getTime())).toEqual(values);
});

test('a first entry starts with the time only where a view shows times', () => {
  const startAt = (precision) =>
    startingValues(logOf([], [viewOf([null, { propertyId: 'When', precision }])]), NOON.getTime());
  expect([startAt(4), startAt(2)]).toEqual([{ When: NOON.toISOString() }, {}]);
});

test('the first entry with a time shows it in the rows, and leaves groups and charts alone', () => {
  const views = [viewOf(['When', 'When']), { ...viewOf([null, 'When']), displayMode: 'chart' }];
  const edits = viewsShowingTimes(logOf([], views), { When: EVE });
  expect(edits.map(({ slots }) => [slots[0].precision, slots[1].precision])).toEqual([[2, 4]]);
  expect(viewsShowingTimes(logOf([], views), { When: '2024-03-13' })).toEqual([]);
  expect(viewsShowingTimes(logOf([EVE], views), { When: EVE })).toEqual([]);
});
