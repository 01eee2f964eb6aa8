import { openBooks } from '../../test/support/historyScene';
import { isOutdated } from './outdated';

const changesTo = (classId: string) => ({
  'a new class': { classes: [{ id: 'films', name: 'Films' }] },
  'a new name': { classes: [{ id: classId, name: 'Novels' }] },
  'a new object': { objects: [{ classId, values: { title: 'Kim' } }] },
  'an edit of Dune': { objects: [{ id: 'dune', values: { pages: 1 } }] },
  'an edit of Emma': { objects: [{ id: 'emma', values: { pages: 1 } }] },
  'a new type': { properties: [{ id: 'pages', type: 'double' }] },
});

test.each([
  ['a new class', []],
  ['a new name', []],
  ['a new object', ['a new type']],
  ['an edit of Dune', ['an edit of Dune', 'a new type']],
  ['a new type', ['a new name', 'a new object', 'an edit of Dune', 'an edit of Emma', 'a new type']],
])('%s outdates %j', async (meanwhile, outdated) => {
  const { store, classId } = await openBooks();
  const changes = changesTo(classId);
  const before = store.snapshot().classes;
  await store.save(changes[meanwhile]);
  const now = store.snapshot().classes;
  expect(Object.keys(changes).filter((name) => isOutdated(changes[name], before, now))).toEqual(outdated);
});
