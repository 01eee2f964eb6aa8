import { notationOfLocale, type PropertyType } from '@rowlark/core';
import { createDrafts } from '../../components/fields/drafts';
import { tableOf } from '../../test/support/viewFixtures';
import { changedValues, fieldsOf, originalValues } from './objectForm';

const notation = notationOfLocale('en-US');
const drafts = createDrafts('en-US', notation);
const TYPES = { title: 'string', pages: 'string', read: 'date', cover: 'picture' } as const;
const values = {
  title: 'Dune',
  pages: '412',
  read: '2024-03-14T09:30:45.123Z',
  cover: 'file-0123456789abcdef',
};

function fieldsWhenClassHas(types: Record<string, PropertyType>) {
  return fieldsOf(
    { properties: tableOf(TYPES, []).properties, values },
    tableOf(types, []).properties,
    drafts,
  );
}

test('a field that reads as it did at first is not saved, so a time keeps its seconds', () => {
  const fields = fieldsWhenClassHas(TYPES);
  const entered = { title: 'Emma ', read: fields[2]!.initial, cover: '' };
  expect(changedValues(fields, { entered }, drafts)).toEqual({ title: 'Emma', cover: null });
  expect(originalValues(fields, notation)).toEqual(values);
});

test('fields keep their places when properties are deleted, moved or added', () => {
  const fields = fieldsWhenClassHas({ rating: 'integer', read: 'date', title: 'string' });
  expect(fields.map(({ id }) => id)).toEqual(['title', 'pages', 'read', 'cover', 'rating']);
});

test('after a change of type, both typed and untouched values are saved in the new one', () => {
  const fields = fieldsWhenClassHas({ ...TYPES, title: 'date', pages: 'integer' });
  expect(changedValues(fields, { entered: { pages: '500' } }, drafts)).toEqual({ pages: 500 });
  expect(originalValues(fields, notation)).toEqual({ ...values, title: null, pages: 412 });
});
