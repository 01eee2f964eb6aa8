import { screen } from '@testing-library/react-native';
import { expectText, press } from '../gestures';
import { offerDocument } from '../files';
import { createPhone } from '../renderApp';

test('a picked UTF-16 file is previewed and becomes a class', async () => {
  const text = '\ufeffTown\tVisited\nŁódź\t03/04/2024\n京都\t05/06/2024';
  offerDocument('trips.txt', Buffer.from(text, 'utf16le'));
  (await createPhone()).open('/import');
  await press('Choose a file');
  await expectText('In Visited, what is 03/04/2024?');
  expect(screen.getByText('京都')).toBeOnTheScreen();

  await press('2 new');
  await expectText('Line 3');
  await press('Done');

  await press('Import 2 objects');
  await expectText('2 added, 0 skipped');
  await press('Done');
  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
