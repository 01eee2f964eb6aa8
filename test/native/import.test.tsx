import { screen, userEvent } from '@testing-library/react-native';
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
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  expect(await screen.findByText('In Visited, what is 03/04/2024?')).toBeOnTheScreen();
  expect(screen.getByText('京都')).toBeOnTheScreen();

  await userEvent.press(await screen.findByRole('button', { name: 'Import 2 objects' }));
  expect(await screen.findByText('2 added, 0 skipped')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
