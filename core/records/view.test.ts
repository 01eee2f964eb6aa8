import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { readView, viewSchema } from './view';

const { properties } = tableOf({ Title: 'string', Pages: 'integer', Cover: 'picture' }, []);
const atLeast = { op: 'gte', operand: '100' };
const view = viewOf([null, 'Title'], {
  filters: [
    { ...atLeast, propertyId: 'Pages' },
    { op: 'empty', operand: '', propertyId: 'Cover' },
  ],
  rowOrder: { propertyId: 'Pages', sort: 'desc' },
});

test('a view that still applies is read as it is', () => {
  for (const intact of [view, viewOf([null, 'Title'])]) expect(readView(intact, properties)).toBe(intact);
});

test.each([
  ['deleted', { presence: 'deleted' }, null],
  ['a picture', { type: 'picture' }, view.rowOrder],
])('what it asks of a property that is now %s is left out', (_, change, rowOrder) => {
  const changed = properties.map((one) => (one.id === 'Pages' ? { ...one, ...change } : one));
  expect(readView(view, changed)).toEqual({ ...view, filters: view.filters.slice(1), rowOrder });
});

test('a slot holds only the operators that release 1.0.0 knows', () => {
  expect(viewSchema.safeParse(view).success).toBe(true);
  const { error } = viewSchema.safeParse(viewOf([null, { propertyId: 'Pages', filters: [atLeast] }]));
  expect(error.issues[0].message).toContain("Others go in the view's own filters");
});
