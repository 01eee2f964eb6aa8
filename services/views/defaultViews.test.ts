import { EDIT_SCHEMAS, readView } from '@rowlark/core';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { adaptViews, defaultViews } from './defaultViews';

const propertiesOf = (types) => tableOf(types, []).properties;
const idsOf = ({ slots }) => slots.map(({ propertyId }) => propertyId);

describe('a new class', () => {
  test('shows its first basic properties, then the same by month, then a pair to chart', () => {
    const views = defaultViews(
      'class',
      propertiesOf({ Cover: 'picture', Title: 'string', Pages: 'integer', Read: 'date' }),
    );
    expect(views.map((view) => idsOf(EDIT_SCHEMAS.views.parse(view)))).toEqual([
      [null, 'Title', 'Pages', 'Read', 'Cover'],
      ['Read', 'Title', 'Pages', 'Read', 'Cover'],
      [null, 'Read', 'Pages', 'Title', 'Cover'],
    ]);
  });

  test('made from a file is grouped by the column that repeats, at precisions that show its data', () => {
    const { properties, objects } = tableOf({ Id: 'string', At: 'date', Kind: 'string', Depth: 'double' }, [
      ['a', '2024-03-01T10:15:00.000Z', 'quake', 1.125],
      ['b', '2024-03-02', 'quake', 2],
      ['c', null, 'blast', null],
      ['d', null, 'blast', 0.5],
    ]);
    const [first, , chart] = defaultViews(
      'class',
      properties,
      objects.map(({ values }) => values),
    );
    expect(idsOf(first)).toEqual(['Kind', 'Id', 'At', 'Depth', null]);
    expect([first.slots[2].precision, first.slots[3].precision]).toEqual([4, 3]);
    expect(chart).toMatchObject({ displayMode: 'chart', chartKind: 'line' });
  });
});

describe('when properties change', () => {
  const before = propertiesOf({ Title: 'string', Pages: 'integer' });
  const pages = { propertyId: 'Pages', aggregation: 'sum', filters: [{ op: 'gt', operand: '150' }] };
  const view = viewOf(['Title', null, pages]);

  test('only the added ones go into empty slots', () => {
    const after = propertiesOf({ Title: 'string', Pages: 'integer', Cover: 'picture', Read: 'date' });
    expect(adaptViews([view], before, after).map(idsOf)).toEqual([['Title', 'Read', 'Pages', 'Cover', null]]);
  });

  test('a number that becomes a string loses its filters and its sum', () => {
    const [{ slots }] = adaptViews([view], before, propertiesOf({ Title: 'string', Pages: 'string' }));
    expect(slots[2]).toMatchObject({ propertyId: 'Pages', filters: [], aggregation: null });
  });

  test('an integer that becomes a double keeps them', () => {
    expect(adaptViews([view], before, propertiesOf({ Title: 'string', Pages: 'double' }))).toEqual([]);
  });

  test('a picture stops being the group and takes no filters', () => {
    const read = readView(view, propertiesOf({ Title: 'picture', Pages: 'picture' }));
    expect([idsOf(read), read.slots[2].filters]).toEqual([[null, null, 'Pages', null, null], []]);
  });
});
