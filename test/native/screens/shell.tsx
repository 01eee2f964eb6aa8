import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';
import { loadSession } from '../../../services/session/savedSession';
import { createPhone } from '../renderApp';

test('the app opens on the classes that the server holds', async () => {
  const phone = await createPhone();
  await phone.account.api.createClass('Books', { Title: 'string' }, [['Dune']]);
  phone.open();
  expect(await screen.findByText('Books')).toBeOnTheScreen();
});

test('a 401 clears the token and returns to Sign-in', async () => {
  const phone = await createPhone();
  phone.server.interfere({ status: 401 });
  phone.open();
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(loadSession(phone.services)).toBeUndefined();
});

test('a first launch without a connection says so instead of looking empty', async () => {
  const phone = await createPhone();
  phone.server.interfere({ loses: 'request', times: Infinity });
  phone.open();
  expect(await screen.findByText('Cannot reach Rowlark')).toBeOnTheScreen();
});

test('the chosen theme reaches what the system draws', async () => {
  const setColorScheme = jest.fn();
  const watched = { ...Appearance, setColorScheme };
  jest.spyOn(jest.requireActual<any>('react-native'), 'Appearance', 'get').mockReturnValue(watched);
  (await createPhone()).open('/settings');
  fireEvent.press(await screen.findByText('Dark'));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  fireEvent.press(screen.getByText('System'));
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test("a screen reader says a field's error", async () => {
  (await createPhone()).open('/new-class');
  fireEvent.press(await screen.findByText('Save'));
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/name: \w/i),
    ),
  );
});
