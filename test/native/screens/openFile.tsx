import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { copyAsync, moveAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { redirectSystemPath } from '../../../app/+native-intent';
import { saveSession } from '../../../services/session/savedSession';
import { VERSION_1_BACKUP } from '../../support/backups';
import { workbookOf } from '../../support/workbooks';
import { cachedFile } from '../files';
import { expectText, press, type } from '../gestures';
import { createPhone } from '../renderApp';

const takeFile = jest.mocked(Platform.OS === 'ios' ? moveAsync : copyAsync);

/** The address at which this system hands over a file. */
function hand(name: string, bytes: Uint8Array) {
  takeFile.mockImplementation(async ({ to }) => void cachedFile(new File(to).name, bytes));
  return Platform.OS === 'ios'
    ? `file:///private/var/mobile/Containers/Data/Application/1/Documents/Inbox/${encodeURIComponent(name)}`
    : `content://com.android.externalstorage.documents/document/${encodeURIComponent(`primary:Download/${name}`)}`;
}

// The test renderer keeps only the path of its first address, where a phone passes all of it.
const atLaunch = (path: string) => redirectSystemPath({ path, initial: true })!;

const openWhileRunning = (path: string) =>
  act(async () => expect(redirectSystemPath({ path, initial: false })).toBeNull());

test('a workbook that starts the app waits for the sign-in, and lands in its preview', async () => {
  const { server, account, services, open } = await createPhone();
  saveSession(services, undefined);
  const address = hand(
    'my books.xlsx',
    workbookOf([
      {
        rows: [
          ['Title', 'Pages'],
          ['Dune', 412],
        ],
      },
    ]),
  );
  open(atLaunch(address));
  await type('E-mail', account.email);
  await press('Send code');
  await type('Code', server.codeFor(account.email));
  await press('Sign in');

  await expectText('my books.xlsx');
  expect(takeFile.mock.calls).toEqual([
    [{ from: address, to: new File(Paths.cache, 'opened-document').uri }],
  ]);
  await press('Import 1 object');
  await press('Done');
  expect(await screen.findByRole('heading', { name: 'My books' })).toBeOnTheScreen();
});

test('a running app takes a CSV file into the class that is chosen, shows a backup, and names a failure', async () => {
  const { account, open } = await createPhone();
  await account.api.createClass('Books', { Title: 'string' }, [['Dune']]);
  open(atLaunch(hand('first.json', Buffer.from('[{"Title":"Dune"}]'))));
  await expectText('JSON · 1 row');

  await openWhileRunning(hand('books.csv', Buffer.from('Title\nDune\nEmma')));
  await expectText('books.csv');
  await press('Import into: A new class');
  await press('Books', 'menuitem');
  await press('Import 1 object');
  await expectText('1 added, 1 skipped (already there)');

  await openWhileRunning(hand('backup.zip', VERSION_1_BACKUP));
  await expectText('backup.zip');
  expect(screen.getByRole('button', { name: /^Restore \d+ class/ })).toBeOnTheScreen();

  takeFile.mockRejectedValueOnce(new Error('Permission denial'));
  await openWhileRunning(hand('gone.csv', Buffer.from('')));
  await expectText('The file could not be opened');
});

test("a link cannot pass one of the app's own files off as an opened one", () => {
  for (const path of ['rowlark://open-file?file=1', 'file:///data/Documents/SQLite/account.db'])
    expect(redirectSystemPath({ path, initial: false })).toBe(path);
});
