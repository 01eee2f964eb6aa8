import { eventually } from '../../test/support/eventually';
import { openLocalStore } from '../../test/support/localStore';
import { createDraftWriter, findFormDraft, waitingDraftsOf } from '../store/formDrafts';
import { recoverWaitingDrafts, secureWaitingDrafts } from './waitingDrafts';

const PATH = '/new-class';

async function openForm() {
  const kept = new Map();
  const preferences = { get: (key) => kept.get(key) ?? null, set: (key, value) => void kept.set(key, value) };
  const store = await openLocalStore();
  const writer = createDraftWriter(store, PATH);
  return {
    store,
    writer,
    type: (content: string) => writer.keep(() => ({ newId: 'new', content })),
    leave: () => secureWaitingDrafts(store, preferences, 'me'),
    /** What an account would recover if the app were ended now. */
    async recovered(accountId = 'me') {
      const atEnd = new Map(kept);
      const reopened = await openLocalStore();
      await recoverWaitingDrafts(reopened, { get: (key) => atEnd.get(key) ?? null, set() {} }, accountId);
      return findFormDraft(reopened.state, PATH)?.content;
    },
  };
}

test('a waiting draft is recovered by its own account, and only until the store has it', async () => {
  const { type, leave, recovered } = await openForm();
  type('Boo');
  const stored = leave();
  expect(await Promise.all([recovered(), recovered('other')])).toEqual(['Boo', undefined]);
  await stored;
  expect(await recovered()).toBeUndefined();
});

test('a form that has been saved or discarded since does not come back', async () => {
  const { type, writer, leave, recovered } = await openForm();
  type('Boo');
  void leave();
  void writer.end();
  void leave();
  expect(await recovered()).toBeUndefined();
});

test('what was secured earlier does not replace a newer draft that the store has', async () => {
  const { store, type, leave, recovered } = await openForm();
  type('Boo');
  let isBusy = true;
  void store.updateInSteps(function* () {
    while (isBusy) yield 0;
    return undefined;
  });
  void leave();
  type('Books');
  await eventually(() => waitingDraftsOf(store).length === 0);
  void leave();
  const found = await recovered();
  isBusy = false;
  expect(found).toBeUndefined();
});
