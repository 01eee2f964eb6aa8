import { notationOfLocale, type Format, type PropertyType } from '@rowlark/core';
import { createDrafts } from '../../components/fields/drafts';
import { tableOf } from '../../test/support/viewFixtures';
import { objectDraftOf, objectDraftSchema, openingWith } from './objectDraft';
import { changedValues, fieldsOf, untouchedValues } from './objectForm';

const notation = notationOfLocale('en-US');
const drafts = createDrafts('en-US', notation);
const TYPES = { title: 'string', pages: 'string', read: 'date', cover: 'picture' } as const;
const values = {
  title: 'Dune',
  pages: '412',
  read: '2024-03-14T09:30:45.123Z',
  cover: 'file-0123456789abcdef',
};

function fieldsWhenClassHas(types: Record<string, PropertyType | Format>) {
  return fieldsOf(
    { properties: tableOf(TYPES, []).properties, values, clocks: {} },
    tableOf(types, []).properties,
    { drafts, notation, now: 0 },
  );
}

test('a field that reads as it did at first is not saved, so a time keeps its seconds', () => {
  const fields = fieldsWhenClassHas(TYPES);
  const entered = { title: 'Emma ', read: fields[2]!.initial, cover: '' };
  expect(changedValues(fields, { entered }, drafts)).toEqual({ title: 'Emma', cover: null });
  expect(untouchedValues(fields)).toEqual(values);
});

test('fields keep their places when properties are deleted, moved or added', () => {
  const fields = fieldsWhenClassHas({ rating: 'integer', read: 'date', title: 'string' });
  expect(fields.map(({ id }) => id)).toEqual(['title', 'pages', 'read', 'cover', 'rating']);
});

test('after a change of type, both typed and untouched values are saved in the new one', () => {
  const fields = fieldsWhenClassHas({ ...TYPES, title: 'date', pages: 'integer' });
  expect(changedValues(fields, { entered: { pages: '500' } }, drafts)).toEqual({ pages: 500 });
  expect(untouchedValues(fields)).toEqual({ ...values, title: null, pages: 412 });
});

test('a change of format is followed too, but typed text never becomes a link', () => {
  const fields = fieldsWhenClassHas({
    ...TYPES,
    title: { kind: 'link', classId: 'books' },
    pages: { kind: 'percent' },
  });
  expect(fields.map(({ edited, stored }) => edited === stored)).toEqual([false, true, true, true]);
  expect(untouchedValues(fields)).toEqual({ ...values, title: null, pages: 4.12 });
  expect(changedValues(fields, { entered: { pages: '15' } }, drafts)).toEqual({ pages: 0.15 });
});

test('a kept draft knows its formats, and its untouched "now" goes on following the clock', () => {
  const before = tableOf({ at: 'date', done: { kind: 'yesNo' }, note: 'string' }, []).properties;
  const after = tableOf({ at: 'date', done: 'string', note: 'string' }, []).properties;
  const opening = { properties: before, values: { done: 1 }, clocks: { at: 'now' } } as const;
  const fields = fieldsOf(opening, before, { drafts, notation, now: 0 });
  const { content } = objectDraftOf(
    fields,
    { entered: { note: 'x' } },
    { isStored: false, pickingId: undefined },
  );

  const kept = objectDraftSchema.parse(JSON.parse(JSON.stringify(content)));
  const reopened = openingWith(kept, { properties: after, values: {}, clocks: {} });
  const now = Date.UTC(2024, 2, 14, 9);
  expect(untouchedValues(fieldsOf(reopened, after, { drafts, notation, now }))).toEqual({
    at: '2024-03-14T09:00:00.000Z',
    done: 'Yes',
    note: null,
  });
});
