import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { viewsShowingTimes } from './firstEntry';

const EVE = new Date(2024, 2, 13, 20).toISOString();

function logOf(dates, views = []) {
  const { properties, objects } = tableOf(
    { When: 'date', Pulse: 'integer' },
    dates.map((date) => [date, 60]),
  );
  return { properties, views, objects: objects.map((object) => ({ ...object, createdAt: EVE })) };
}

test('the first entry with a time shows it in the rows, and leaves groups and charts alone', () => {
  const views = [viewOf(['When', 'When']), { ...viewOf([null, 'When']), displayMode: 'chart' }];
  const edits = viewsShowingTimes(logOf([], views), { When: EVE });
  expect(edits.map(({ slots }) => [slots[0].precision, slots[1].precision])).toEqual([[2, 4]]);
  expect(viewsShowingTimes(logOf([], views), { When: '2024-03-13' })).toEqual([]);
  expect(viewsShowingTimes(logOf([EVE], views), { When: EVE })).toEqual([]);
});
