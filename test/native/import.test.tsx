import { screen } from '@testing-library/react-native';
import { expectText, press } from './gestures';
import { createPhone } from './renderApp';

const mockFile = Buffer.from('\ufeffTown\tVisited\nŁódź\t03/04/2024\n京都\t05/06/2024', 'utf16le');

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: 'trips.txt', uri: 'file:///trips.txt' }],
  }),
}));
jest.mock('../../services/platform/fileBytes', () => ({
  openFileBytes: () => ({ size: mockFile.length, read: async () => new Uint8Array(mockFile) }),
}));

test('a picked UTF-16 file is previewed and becomes a class', async () => {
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
