import { screen } from '@testing-library/react-native';
import { loadSession } from '../../services/session/savedSession';
import { createPhone } from './renderApp';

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
