import { createViewEngine } from '../../../services/views';
import { tableOf, viewOf } from '../../../test/support/viewFixtures';
import { coverProperties, initialOf, tilesPerLine } from './galleryModel';

test.each([
  [288, 1, 2],
  [358, 1, 2],
  [358, 2, 1],
  [788, 1, 3],
  [1248, 1, 6],
])('%d points at a text scale of %d hold %d tiles', (width, fontScale, count) => {
  expect(tilesPerLine(width, fontScale)).toBe(count);
});

test('a picture needs no slot, but one in a slot comes first, and movies last', () => {
  const table = tableOf({ Name: 'string', Clip: 'movie', Front: 'picture', Back: 'picture' }, []);
  const coversWith = (slots) => {
    const { columns } = createViewEngine('en-GB').run({ ...table, view: viewOf(slots) });
    return coverProperties(table.properties, columns).map(({ name }) => name);
  };
  expect(coversWith([null, 'Name'])).toEqual(['Front', 'Back', 'Clip']);
  expect(coversWith([null, 'Name', 'Back'])).toEqual(['Back', 'Front', 'Clip']);
});

test('an initial skips punctuation', () => {
  expect(['“émile”', '#12', '…'].map(initialOf)).toEqual(['É', '1', undefined]);
});
