import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { Platform } from 'react-native';
import { VERSION_1_BACKUP } from '../../support/backups';
import { offerDocument } from '../files';
import { expectText, press } from '../gestures';
import { createPhone } from '../renderApp';

/** From the share sheet on iOS, and from the folder that the picker gives on Android. */
async function deliveredFile() {
  const folder = await Directory.pickDirectoryAsync();
  folder.create({ intermediates: true, idempotent: true });
  if (Platform.OS === 'android') {
    await press('Save to a folder');
    await expectText('File saved');
  } else await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(
    jest.mocked(shareAsync).mock.calls.pop()?.[0] ?? folder.list().find(({ exists }) => exists)!.uri,
  );
  const delivered = { name: file.name, bytes: Buffer.from(await file.bytes()) };
  file.delete();
  return delivered;
}

async function chooseBackup(bytes: Uint8Array) {
  offerDocument('picked.zip', bytes);
  await press(/^Choose a backup/);
}

async function phoneWithBooks({ deleted = 0 } = {}) {
  const phone = await createPhone('t99');
  const { api } = phone.account;
  const books = await api.createClass('Books', { Title: 'string', Price: 'double', Notes: 'text' }, [
    ['Dune', 9.995, 'Lent to Ana'],
    ['Emma', 4.5, null],
  ]);
  await api.mustPost('/objects/bulk', { deletes: books.objectIds.slice(0, deleted) });
  const countOnServer = async () => (await api.get('/objects')).body.length;
  return { ...phone, books, countOnServer };
}

test('Export copies and shares after a lapse, and says when the clipboard refuses', async () => {
  const { server, account, books, open } = await phoneWithBooks();
  await server.setPlan(account.id, 't99', -1);
  open(`/class/${books.id}/export?view=0&search=dune`);
  await expectText('1 of 2 objects, Price rounded, 1 property left out');
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Title,Price\r\nDune,10');

  for (const label of ['All objects, unrounded', 'Semicolons and decimal commas'])
    await press(new RegExp(label), 'switch');
  await press('Save/Share');
  const { name, bytes } = await deliveredFile();
  expect([name, `${bytes}`]).toEqual(['Books.csv', '\ufeffTitle;Price\r\nDune;9,995\r\nEmma;4,5']);

  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Too large'));
  await press('Copy');
  await expectText(/Use Save\/Share instead/);
});

test('a workbook and a report are handed over under the class’s name', async () => {
  const { books, open } = await phoneWithBooks();
  const printed = new File(Paths.cache, 'random-name.pdf');
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    printed.create();
    printed.write('%PDF');
    return { uri: printed.uri, numberOfPages: 1 };
  });
  open(`/class/${books.id}/export?view=0`);
  await press('Excel', 'radio');
  await press('Save/Share');
  const workbook = await deliveredFile();
  expect(workbook.name).toBe('Books.xlsx');
  expect(Object.keys(unzipSync(workbook.bytes))).toContain('xl/worksheets/sheet2.xml');

  await press('PDF', 'radio');
  fireEvent(await screen.findByLabelText('The report’s first page'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  await press('Save/Share');
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  const { name, bytes } = await deliveredFile();
  expect([name, `${bytes}`, printed.exists]).toEqual(['Books.pdf', '%PDF', false]);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('Lent to Ana'), textZoom: 100 }),
  );
});

test('Recently deleted exports with text, restores, and deletes for good', async () => {
  const { open, countOnServer } = await phoneWithBooks({ deleted: 2 });
  open('/recently-deleted');
  await expectText('2 objects · 30 days left');
  await press(/^Dune/, 'checkbox');
  await press('Export');
  expect(`${(await deliveredFile()).bytes}`).toBe('\ufeffTitle,Price,Notes\r\nDune,9.995,Lent to Ana');
  await press('Restore');
  await expectText('1 object restored');

  await press('Select all');
  await press('Delete for good');
  await expectText('Delete 1 object for good?');
  await press('Delete for good');
  await expectText('Nothing deleted');
  await waitFor(async () => expect(await countOnServer()).toBe(1));
});

test('a change that the server refuses needs attention, and can be exported and retried', async () => {
  const { server, open, countOnServer } = await phoneWithBooks({ deleted: 1 });
  server.interfere({ pushing: 'objects', status: 422, times: 2 });
  open('/recently-deleted');
  await press('Select all');
  await press('Restore');
  await press('Done');
  await press('Sync: Needs attention');
  await press(/^Not saved/);
  await expectText(/^The server refused this/);
  await press('Export');
  expect(`${(await deliveredFile()).bytes}`).toContain('Dune,9.995,Lent to Ana');

  await press('Retry');
  await expectText('Still not saved');
  await press('Retry');
  await expectText('Nothing is held back');
  expect(await countOnServer()).toBe(2);
});

test('an item that keeps failing can be set aside, and is discarded only after a question', async () => {
  const { server, open } = await phoneWithBooks({ deleted: 1 });
  server.interfere({ pushing: 'objects', status: 500, times: Infinity });
  open('/recently-deleted');
  await press('Select all');
  await press('Restore');
  act(() => router.push('/sync'));
  await expectText('1 waiting');
  await screen.findByText(/^Books: 1 object\./, {}, { timeout: 60_000, interval: 500 });
  await press('Set aside');
  await press(/^Not saved/);
  await press('Discard');
  await expectText('Discard 1 object?');
  await press('Discard');
  await press('Done');
  await press('Sync now');
  await expectText('Up to date');
});

test('a restore says first what will not fit, and what it adds can be backed up again', async () => {
  const { account, open } = await createPhone('t99');
  await account.api.createClass('Counts', { Count: 'integer' }, Array(97).fill([1]));
  open('/backup');
  await chooseBackup(VERSION_1_BACKUP.subarray(0, 900));
  await expectText(/cut short or damaged/);
  await chooseBackup(VERSION_1_BACKUP);
  await expectText('It holds 3 objects, and your plan has room for 2 more.');
  expect(screen.getByRole('button', { name: 'Restore 2 classes' })).toBeDisabled();
  await press(/^Weather/, 'checkbox');
  await press('Restore 1 class');
  await screen.findByRole('button', { name: 'Books, 2 objects' });

  act(() => router.push('/backup'));
  await expectText('2 classes, 99 objects');
  await press('Create backup');
  const { bytes } = await deliveredFile();
  await expectText(/^1 picture or movie is not in it/);
  const mediaIn = (archive: Uint8Array) =>
    Object.values(unzipSync(archive, { filter: ({ name }) => name.startsWith('media/') }));
  expect(mediaIn(bytes)).toEqual(mediaIn(VERSION_1_BACKUP));
});

test('only iOS, which clones it, lets the picker copy a backup on the main thread', async () => {
  (await createPhone()).open('/backup');
  await chooseBackup(VERSION_1_BACKUP);
  await screen.findByRole('button', { name: 'Restore 2 classes' });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});

test('a backup is not called created after a share sheet, which may have been closed', async () => {
  (await phoneWithBooks()).open('/backup');
  await press('Create backup');
  if (Platform.OS === 'android') await press(/^Share/);
  await expectText('Check that your backup was saved');
  expect(screen.queryByText('Backup created')).toBeNull();
  jest.mocked(shareAsync).mockClear();
});
