import { viewOf } from '../../test/support/viewFixtures';
import { editSlot } from './slots';

const month = { propertyId: 'Read', precision: 1 };
const filtered = { propertyId: 'Author', filters: [{ op: 'eq', operand: 'X' }] };

test.each([
  ['an empty slot', [null, 'Title', 'Pages', 'Read'], ['Read', 'Title']],
  ['a slot that repeats the group', ['Author', 'Title', 'Pages', 'Author', 'Read'], ['Title', 'Read']],
  ['no slot that has a job', [month, 'Title', 'Author', 'Read', filtered], ['Read', 'Author']],
])('a replaced first property moves to %s', (_, slots, lastTwo) => {
  const edited = editSlot(viewOf(slots).slots, 1, { propertyId: 'Pages' });
  expect(edited.slice(3).map(({ propertyId }) => propertyId)).toEqual(lastTwo);
});
