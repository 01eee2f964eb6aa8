import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { saveSession } from '../../../services/session/savedSession';
import { BARE_JPEG } from '../../support/placedMedia';
import { cachedFile } from '../files';
import { expectText, moveAppTo, press, type } from '../gestures';
import { createPhone } from '../renderApp';

beforeEach(() => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as any);
});

function photo() {
  const file = cachedFile('taken', BARE_JPEG);
  return { canceled: false as const, assets: [{ uri: file.uri, width: 4, height: 3 }] };
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function expectField(label: string, text: string) {
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
}

async function createBirds() {
  const phone = await createPhone();
  const { api, id: accountId } = phone.account;
  const birds = await api.createClass('Birds', { Name: 'string', Count: 'integer', Photo: 'picture' }, [
    ['Wren', 1, null],
  ]);
  const [wrenId] = birds.objectIds;

  /** Nothing that the app does while it is taken down reaches the disk, as when its process is ended. */
  async function endApp() {
    await settle();
    for (const { value } of opening.mock.results) await (await value).closeAsync();
    screen.unmount();
    await settle();
  }
  const opening = jest.spyOn(phone.services.databases, 'open');

  return {
    ...phone,
    ...birds,
    api,
    wrenId,
    wrenPath: `/class/${birds.id}/object/${wrenId}`,
    newPath: `/class/${birds.id}/new-object`,
    endApp,
    /** Nothing reaches the disk after the next transaction. */
    async stallAfterNextCommit() {
      await settle();
      const database = await opening.mock.results.at(-1)!.value;
      const execute = database.execAsync.bind(database);
      database.execAsync = async (sql: string) => {
        await execute(sql);
        if (sql === 'COMMIT') database.execAsync = () => Promise.reject(new Error('The app has ended.'));
      };
    },
    async restart() {
      await endApp();
      phone.open();
    },
    async expectNoDraft() {
      await endApp();
      phone.open();
      await expectText('New class');
      await settle();
      expect(screen).toHavePathname('/');
    },
    expectRows: (rows: unknown[][]) =>
      waitFor(async () => {
        const { body } = await api.get('/objects');
        expect(body.map(({ values }) => birds.properties.map(({ id }) => values[id]))).toEqual(rows);
      }),
    unsentFiles: () => new Directory(Paths.document, 'media', accountId).list(),
  };
}

test('a half-filled object and its photo outlast two restarts, and are saved once', async () => {
  const phone = await createBirds();
  jest.mocked(launchCameraAsync).mockResolvedValueOnce(photo());
  phone.open(phone.newPath);
  await type('Name', 'Robin');
  await press('Photo from Camera');
  await screen.findByLabelText('Remove Photo');
  for (const _ of [1, 2]) {
    await phone.restart();
    await expectField('Name', 'Robin');
  }
  await press('Save');
  await phone.expectRows([
    ['Wren', 1, null],
    ['Robin', null, expect.any(String)],
  ]);
  await waitFor(async () =>
    expect((await phone.api.get('/changes?since=0')).body.media).toMatchObject([
      { byteSize: BARE_JPEG.length },
    ]),
  );
  await phone.expectNoDraft();
});

test('a photo arrives after the app was ended behind the camera, and goes with the discarded form', async () => {
  const phone = await createBirds();
  jest.mocked(launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
  phone.open(phone.wrenPath);
  await press('Photo from Camera');
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(photo());
  await phone.restart();
  await screen.findByLabelText('Remove Photo');
  expect(phone.unsentFiles()).toHaveLength(1);

  await phone.restart();
  await screen.findByLabelText('Remove Photo');
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(phone.unsentFiles()).toHaveLength(0));
  await phone.expectNoDraft();
});

test.each([
  ['Keep newer', 7],
  ['Use mine', 2],
])('a restored edit leaves later changes alone, and asks about its own field: %s', async (answer, count) => {
  const phone = await createBirds();
  phone.open(phone.wrenPath);
  await type('Count', '2');
  await phone.endApp();
  const values = { [phone.ids.Name]: 'Winter wren', [phone.ids.Count]: 7 };
  await phone.api.patch(`/objects/${phone.wrenId}`, { values });
  phone.open();
  await expectField('Count', '2');
  await settle();
  await press('Save');
  await expectText('Count is now “7”.');
  await press(answer);
  await expectText('View settings');
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await phone.expectRows([['Winter wren', count, null]]);
});

test('an edit comes back although its object was deleted meanwhile', async () => {
  const phone = await createBirds();
  phone.open(phone.wrenPath);
  await type('Count', '2');
  await phone.api.delete(`/objects/${phone.wrenId}`);
  for (const _ of [1, 2]) {
    await phone.restart();
    await expectText(/Saving brings it back/);
  }
  await press('Save');
  await phone.expectRows([['Wren', 2, null]]);
});

test('a form that a 401 closed comes back for its own account alone', async () => {
  const phone = await createBirds();
  phone.open(phone.newPath);
  await type('Name', 'Robin');
  phone.server.interfere({ status: 401 });
  moveAppTo('background');
  moveAppTo('active');
  await expectText('Send code');
  saveSession(phone.services, await phone.server.createAccount('t99'));
  await phone.expectNoDraft();

  saveSession(phone.services, undefined);
  await phone.restart();
  await type('E-mail', phone.account.email);
  await press('Send code');
  await type('Code', phone.server.codeFor(phone.account.email));
  await press('Sign in');
  await expectField('Name', 'Robin');
});

test("a class's edit comes back, and gives way to what was done to the class meanwhile", async () => {
  const phone = await createBirds();
  phone.open(`/class/${phone.id}/edit`);
  await type('Name', 'Garden birds');
  await act(async () => fireEvent.changeText(screen.getByDisplayValue('Count'), 'Number'));
  await phone.endApp();
  await phone.api.patch(`/properties/${phone.ids.Count}`, { name: 'Seen' });
  await phone.api.delete(`/properties/${phone.ids.Photo}`);
  phone.open();
  await expectField('Name', 'Garden birds');
  await screen.findByDisplayValue('Seen');
  await press('Save');
  const namesAt = async (path: string) => (await phone.api.get(path)).body.map(({ name }) => name);
  await waitFor(async () => expect(await namesAt('/classes')).toEqual(['Garden birds']));
  expect(await namesAt('/properties')).toEqual(['Name', 'Seen']);
  await phone.expectNoDraft();
});

test('a half-written formula comes back in its editor until it is discarded', async () => {
  const phone = await createBirds();
  phone.open(`/class/${phone.id}/edit`);
  for (const name of [/^Type of Name/, /^Calculated/, 'Close', /^Calculated/, 'Insert Count', 'Insert +'])
    await press(name);
  await phone.restart();
  await screen.findByDisplayValue('[Count] +');
  for (const name of ['Close', 'Discard']) await press(name);
  await phone.restart();
  await screen.findByDisplayValue('Birds');
  expect(screen.queryByDisplayValue('[Count] +')).toBeNull();
});

test('a class’s edit that was saved just before the app ended does not count as unsaved', async () => {
  const phone = await createBirds();
  phone.open(`/class/${phone.id}/edit`);
  await type('Name', 'Garden birds');
  await phone.stallAfterNextCommit();
  await press('Save');
  await phone.restart();
  await expectField('Name', 'Garden birds');
  expect(screen.queryByText('Your unsaved changes are back.')).toBeNull();
  await phone.expectNoDraft();
});

test("a feed's restored setting gives way to one that was saved meanwhile, once that arrives", async () => {
  const phone = await createBirds();
  phone.open(`/class/${phone.id}/feed`);
  await type('URL', 'http://sensor.invalid/old');
  await phone.endApp();
  await phone.api.mustPost('/feeds', { classId: phone.id, url: 'http://sensor.invalid/new' });
  phone.server.interfere({ loses: 'request' });
  phone.open();
  await expectField('URL', 'http://sensor.invalid/old');
  await expectField('URL', 'http://sensor.invalid/new');
});

test.each([
  ['a new class', () => '/new-class', 'Name', 'Trees'],
  ['a feed', (id: string) => `/class/${id}/feed`, 'URL', 'http://sensor.invalid/now'],
])('the form of %s comes back until it is saved', async (_, pathOf, label, text) => {
  const phone = await createBirds();
  phone.open(pathOf(phone.id));
  await type(label, text);
  await phone.restart();
  await expectField(label, text);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText(label)).not.toBeOnTheScreen());
  await phone.expectNoDraft();
});

test.each([
  ['class', () => '/new-class', '/classes'],
  ['object', (id: string) => `/class/${id}/new-object`, '/objects'],
])('a new %s that was saved just before the app ended is not offered again', async (_, pathOf, records) => {
  const phone = await createBirds();
  phone.open(pathOf(phone.id));
  await type('Name', 'Robin');
  await phone.stallAfterNextCommit();
  await press('Save');
  await phone.endApp();

  phone.open(pathOf(phone.id));
  await expectField('Name', '');
  await waitFor(async () => expect((await phone.api.get(records)).body).toHaveLength(2));
  await phone.expectNoDraft();
});
