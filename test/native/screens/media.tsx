import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { BARE_JPEG, COORDINATES, PLACED_MOVIE } from '../../support/placedMedia';
import { cachedFile } from '../files';
import { press } from '../gestures';
import { createPhone } from '../renderApp';

const system = picker as unknown as Record<keyof typeof picker, jest.Mock>;

async function openEditor({ granted }: { granted: boolean }) {
  system.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const phone = await createPhone();
  const { id } = await phone.account.api.createClass('Birds', {
    Name: 'string',
    Photo: 'picture',
    Clip: 'movie',
  });
  phone.open(`/class/${id}`);
  await press('Add');
  return phone;
}

function pickerResult(bytes: number[]) {
  const file = cachedFile('picked', bytes);
  return { canceled: false, assets: [{ uri: file.uri, width: 4_032, height: 3_024 }] };
}

async function expectDenial(reason: RegExp) {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  await press('Open system settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
}

test('a denied camera says why it is needed and links to system settings', async () => {
  await openEditor({ granted: false });
  await press('Photo from Camera');
  await expectDenial(/so that you can take a picture/);
  expect(system.launchCameraAsync).not.toHaveBeenCalled();
});

test('denied access to photos, where the system asks for it, does the same', async () => {
  system.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await openEditor({ granted: true });
  await press('Photo from Camera');
  await expectDenial(/needs access to photos and storage/);
});

test.each([
  ['Photo', BARE_JPEG],
  ['Clip', [...PLACED_MOVIE]],
])('%s from Library asks for no access', async (property, bytes) => {
  system.launchImageLibraryAsync.mockResolvedValue(pickerResult(bytes));
  await openEditor({ granted: false });
  await press(`${property} from Library`);
  expect(await screen.findByRole('button', { name: `Remove ${property}` })).toBeOnTheScreen();
  expect(system.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(system.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a picked file has lost its position before the app keeps it', async () => {
  system.launchImageLibraryAsync.mockResolvedValue(pickerResult([...PLACED_MOVIE]));
  const { account } = await openEditor({ granted: true });
  await press('Clip from Library');
  await screen.findByRole('button', { name: 'Remove Clip' });
  const [kept] = new Directory(Paths.document, 'media', account.id).list();
  const bytes = Buffer.from(await (kept as File).bytes());
  expect(bytes).toHaveLength(PLACED_MOVIE.length);
  expect([bytes.includes('the frames'), bytes.includes(COORDINATES)]).toEqual([true, false]);
});

test("a photo waits in the app's documents, and joins its thumbnail in the cache once it is uploaded", async () => {
  system.launchCameraAsync.mockResolvedValue(pickerResult(BARE_JPEG));
  const { account } = await openEditor({ granted: true });
  const unsent = () => new Directory(Paths.document, 'media', account.id).list();
  await press('Photo from Camera');
  await press('View Photo');
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  expect(unsent()).toHaveLength(1);

  await press('Save');
  await waitFor(() => expect(unsent()).toHaveLength(0));
  expect((await account.api.get('/changes?since=0')).body.media).toMatchObject([
    { status: 'stored', byteSize: BARE_JPEG.length },
  ]);
  expect(await screen.findByRole('img', { name: 'Photo' })).toBeOnTheScreen();
  const cachedSizes = () =>
    new Directory(Paths.cache, 'media', account.id).list().map(({ name }) => name.split('-')[0]);
  await waitFor(() => expect(cachedSizes()).toEqual(expect.arrayContaining(['original', 'thumbnail'])));
});

test('a picked movie shows a frame and its length, and plays from the device', async () => {
  system.launchImageLibraryAsync.mockResolvedValue(pickerResult([...PLACED_MOVIE]));
  await openEditor({ granted: true });
  await press('Clip from Library');
  expect(await screen.findByText('1:23')).toBeOnTheScreen();
  const reader = jest.mocked(createVideoPlayer).mock.results[0]!.value;
  expect(reader.generateThumbnailsAsync).toHaveBeenCalledWith([1], { maxWidth: 1_080, maxHeight: 1_080 });
  expect(reader.release).toHaveBeenCalledTimes(1);
  await press('Play Clip');
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.mp4$/)));
  expect(jest.mocked(useVideoPlayer).mock.results[0]!.value.play).toHaveBeenCalledTimes(1);
});

describe('Save while a picked file is still being copied', () => {
  async function saveTooEarly() {
    let handOver!: (result: unknown) => void;
    system.launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (handOver = resolve)));
    await openEditor({ granted: true });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Wren');
    await press('Photo from Library');
    await press('Save');
    return { handOver: (result: unknown) => act(async () => handOver(result)) };
  }

  test('waits for it', async () => {
    const { handOver } = await saveTooEarly();
    await handOver(pickerResult(BARE_JPEG));
    expect(await screen.findByText('Wren')).toBeOnTheScreen();
    expect(await screen.findByRole('img', { name: 'Photo' })).toBeOnTheScreen();
  });

  test('stays in the form if the file is refused, and saves at the next press', async () => {
    const { handOver } = await saveTooEarly();
    await handOver({ assets: [{ ...pickerResult([1]).assets[0], width: 50_000, height: 50_000 }] });
    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    await press('Save');
    expect(await screen.findAllByTestId('object-row')).toHaveLength(1);
  });

  test('saves nothing if the form is discarded meanwhile', async () => {
    const { handOver } = await saveTooEarly();
    await press('Close');
    await press('Discard');
    await handOver(pickerResult(BARE_JPEG));
    expect(await screen.findByText('View settings')).toBeOnTheScreen();
    expect(screen.queryByText('Wren')).toBeNull();
  });
});
