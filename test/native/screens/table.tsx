import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestDatabases } from '../../support/sqlite';
import { viewOf } from '../../support/viewFixtures';
import { createPhone } from '../renderApp';

async function openBooks() {
  const databases = createTestDatabases();
  const disk = { isFull: false };
  const open = async (name: string) => {
    const database = await databases.open(name);
    const runAsync: typeof database.runAsync = (...query) =>
      disk.isFull ? Promise.reject(new Error('database or disk is full')) : database.runAsync(...query);
    return { ...database, runAsync };
  };
  const phone = await createPhone('t99', { databases: { ...databases, open } });
  const { api } = phone.account;
  const books = await api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Read: { kind: 'yesNo' } },
    [
      ['Dune', 400, 1],
      ['Emma', 300, 0],
    ],
  );
  const { slots } = viewOf([null, books.ids.Title]);
  await api.mustPost('/views', { classId: books.id, index: 0, slots, layout: 'table' });
  phone.open(`/class/${books.id}`);
  fireEvent.press(await screen.findByLabelText('Pages of Dune: 400'));
  const storedPages = async () =>
    (await api.get(`/objects?classId=${books.id}`)).body.map(({ values }) => values[books.ids.Pages]);
  return { disk, storedPages };
}

test('Next keeps the same field and selects its text, and leaving the screen saves the open cell', async () => {
  const { storedPages } = await openBooks();
  const input = screen.getByLabelText('Pages of Dune');
  fireEvent.changeText(input, '412');
  fireEvent(input, 'submitEditing');
  // Another input would close the keyboard and open it again.
  expect((await screen.findByLabelText('Pages of Emma')) === input).toBe(true);
  expect(input.props.selection).toEqual({ start: 0, end: 3 });
  fireEvent.changeText(input, '474');
  act(() => router.push('/settings'));
  await waitFor(async () => expect(await storedPages()).toEqual([412, 474]));
});

test('an entry that the device cannot store waits, and can be saved later', async () => {
  const { disk, storedPages } = await openBooks();
  fireEvent.changeText(screen.getByLabelText('Pages of Dune'), '412');
  disk.isFull = true;
  fireEvent.press(screen.getByText('Next'));
  expect(await screen.findByText(/^You entered “412”. Not saved: this device/)).toBeOnTheScreen();
  disk.isFull = false;
  fireEvent.press(screen.getByText('Show'));
  expect(screen.getByLabelText('Pages of Dune')).toHaveDisplayValue('412');
  fireEvent.press(screen.getByLabelText('Done with this cell'));
  await waitFor(async () => expect(await storedPages()).toEqual([412, 300]));
  expect(screen.queryByText(/is not saved/)).toBeNull();
});
