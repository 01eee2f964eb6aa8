import { DAY_MS } from '@rowlark/core';
import { createI18n } from '../../services/i18n';
import { changeTo, chosenDeletions, describeDeletions, layOutDeletions, listDeletions } from './deletedModel';

const { t } = createI18n('en-US');
const now = Date.UTC(2025, 5, 30);

function deleted(id: string, daysAgo: number, changeId = id) {
  return { id, changeId, presence: 'deleted', updatedAt: new Date(now - daysAgo * DAY_MS).toISOString() };
}

const deletedObjects = [
  deleted('a', 0.5),
  deleted('b', 3, 'bulk'),
  deleted('c', -0.1),
  deleted('d', 3, 'bulk'),
  deleted('e', 31),
];
const deletions = listDeletions(
  {
    classes: [{ id: 'books', presence: 'live', objects: [{ id: 'kept' }], deletedObjects }],
    deletedClasses: [
      { ...deleted('films', 1), objects: [{ id: 'film' }], deletedObjects: [deleted('older', 2)] },
    ],
  } as any,
  now,
);

test('the newest come first, a bulk delete stays together, and each says how long it has left', () => {
  const lines = layOutDeletions(deletions, now).map((item) =>
    item.kind === 'object' ? item.object.id : `${item.kind} ${item.dataClass.id} ${item.daysLeft}`,
  );
  expect(lines).toEqual([
    'heading books 30',
    'c',
    'a',
    'class films 29',
    'heading books 27',
    'b',
    'd',
    'heading books 1',
    'e',
  ]);
});

test('a choice touches only what is still deleted, and a class without rewriting its objects', () => {
  const chosen = chosenDeletions(deletions, new Set(['films', 'a', 'b', 'kept', 'books']));
  expect(describeDeletions(chosen, t)).toBe('1 class and 2 objects');
  expect(changeTo('erased', chosen)).toEqual({
    classes: [{ id: 'films', presence: 'erased' }],
    objects: ['a', 'b'].map((id) => ({ id, presence: 'erased' })),
  });
});
