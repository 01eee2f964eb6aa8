import { VIEW_DEFAULTS, viewIdOf, type Slot, type Tier, type Values } from '@rowlark/core';
import { changeSlot } from '../../services/views';
import { openLocalStore } from './localStore';

/** Two books on a device that never syncs, with a clock that can be put forward. */
export async function openBooks(tier?: Tier) {
  let passed = 0;
  const store = await openLocalStore(tier, { now: () => Date.now() + passed, elapsed: () => 0 });
  const classId = 'books';
  const viewId = viewIdOf(classId, 0);
  const created = await store.save({
    classes: [{ id: classId, name: 'Books' }],
    properties: [
      { id: 'title', classId, name: 'Title', type: 'string' },
      { id: 'pages', classId, name: 'Pages', type: 'integer' },
      { id: 'notes', classId, name: 'Notes', type: 'text' },
    ],
    views: [{ classId, index: 0, slots: changeSlot(VIEW_DEFAULTS.slots, 1, { propertyId: 'pages' }) }],
    objects: [
      { id: 'dune', classId, values: { title: 'Dune', pages: 412 } },
      { id: 'emma', classId, values: { title: 'Emma', pages: 474 } },
    ],
  });
  const books = () => store.snapshot().classes[0];
  return {
    store,
    classId,
    viewId,
    created,
    books,
    pass: (milliseconds: number) => (passed += milliseconds),
    rows: () => books().objects.map(({ values }) => books().properties.map(({ id }) => values[id] ?? null)),
    set: (ids: string[], values: Values) => store.save({ objects: ids.map((id) => ({ id, values })) }),
    slot: () => books().views[0].slots[1],
    setSlot: (patch: Partial<Slot>) =>
      store.save({ views: [{ id: viewId, slots: changeSlot(books().views[0].slots, 1, patch) }] }),
  };
}
