import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { ActionSheetIOS, Platform } from 'react-native';
import { createTestDatabases } from '../../support/sqlite';
import { expectText, press, type } from '../gestures';
import { createPhone } from '../renderApp';

type Phone = Awaited<ReturnType<typeof createPhone>>;

async function createDune({ account }: Phone) {
  const { id, objectIds } = await account.api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Read: 'date', Notes: 'text', Cover: 'picture' },
    [['Dune', 412, '2024-03-14']],
  );
  return `/class/${id}/object/${objectIds[0]}`;
}

test('a class needs a name, and then appears on Classes', async () => {
  (await createPhone()).open();
  await press('New class');
  await type('Property name', 'Title');
  await press('Save');
  await expectText('Enter a name.');
  await type('Name', 'Books');
  await press('Save');
  expect(await screen.findByLabelText('Books, 0 objects')).toBeOnTheScreen();
});

test("a long press opens the platform's action sheet, and deleting asks and vibrates", async () => {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, choose) => choose(options.indexOf('Delete')));
  const phone = await createPhone();
  await createDune(phone);
  phone.open();
  fireEvent(await screen.findByLabelText('Books, 1 object'), 'longPress');
  if (Platform.OS === 'android') {
    await act(() => jest.advanceTimersByTimeAsync(500));
    await press('Delete');
  }
  await screen.findByText('Delete “Books”?');
  await press('Delete');
  await expectText('Create your first class');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a template opens as a class with its views', async () => {
  (await createPhone()).open('/templates');
  await press('Expenses');
  await expectText('Months');
});

test('an object is edited with the number pad, its sign button and the calendar', async () => {
  const phone = await createPhone();
  phone.open(await createDune(phone));
  expect(await screen.findByLabelText('Pages')).toHaveProp('inputMode', 'numeric');
  fireEvent(screen.getByLabelText('Pages'), 'focus');
  await press('Change the sign of Pages');
  await press('Pick Read from a calendar');
  await press('Mar 20, 2024');
  await press('Save');
  await waitFor(async () => {
    const [dune] = (await phone.account.api.get('/objects')).body;
    expect(Object.values(dune.values)).toEqual(['Dune', -412, '2024-03-20', null, null]);
  });
});

test('a write that the device cannot store keeps the form filled, and can be tried again', async () => {
  const databases = createTestDatabases();
  let isFull = false;
  const open = async (name: string) => {
    const database = await databases.open(name);
    const runAsync: typeof database.runAsync = (...query) =>
      isFull ? Promise.reject(new Error('database or disk is full')) : database.runAsync(...query);
    return { ...database, runAsync };
  };
  const phone = await createPhone('t99', { databases: { ...databases, open } });
  phone.open(await createDune(phone));
  await type('Title', 'Dune Messiah');
  isFull = true;
  await press('Save');
  await expectText(/^Not saved: this device/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dune Messiah');
  isFull = false;
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
});

test('after a lapse an object can be read, but not changed', async () => {
  const phone = await createPhone();
  const path = await createDune(phone);
  await phone.server.setPlan(phone.account.id, 't9999', -1);
  phone.open(path);
  await expectText('412');
  expect(screen.queryByRole('button', { name: /Save|Delete|Duplicate/ })).toBeNull();
});
